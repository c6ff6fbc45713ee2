import {
  GRACE_PERIOD_MS,
  INITIAL_LOCK_STATE,
  reduceLockState,
  shouldHideContent,
  shouldPrompt,
  type LockEvent,
  type LockState,
} from '../lock-state';

function createActivityEvent(activity: LockState['activity'], epochMs = 0, monotonicMs = epochMs): LockEvent {
  return { type: 'activityChanged', activity, at: { epochMs, monotonicMs }, isSystemUiReportedAsBackground: true };
}

function createSuccessEvent(epochMs = 0): LockEvent {
  return { type: 'authenticationSucceeded', at: { epochMs, monotonicMs: epochMs } };
}

function applyEvents(state: LockState, ...events: LockEvent[]) {
  return events.reduce(reduceLockState, state);
}

const ACTIVE = createActivityEvent('active');
const INACTIVE = createActivityEvent('inactive');
const BACKGROUND = createActivityEvent('background');
const IOS_BACKGROUND = { ...BACKGROUND, isSystemUiReportedAsBackground: false };
const START: LockEvent = { type: 'authenticationStarted' };
const CANCEL: LockEvent = { type: 'authenticationRejected', rejection: 'cancelled' };
const OPEN: LockEvent = { type: 'systemUiOpened' };
const CLOSE: LockEvent = { type: 'systemUiClosed' };

const LOCKED = applyEvents(INITIAL_LOCK_STATE, ACTIVE);
const UNLOCKED = applyEvents(LOCKED, START, createSuccessEvent());

describe('at launch', () => {
  it('hides the content before any event', () => {
    expect(shouldHideContent(INITIAL_LOCK_STATE)).toBe(true);
  });

  it('does not prompt in the background', () => {
    expect(shouldPrompt(applyEvents(INITIAL_LOCK_STATE, BACKGROUND))).toBe(false);
  });

  it('prompts once active', () => {
    expect(shouldPrompt(LOCKED)).toBe(true);
  });
});

describe('authentication', () => {
  it('shows the content after a success', () => {
    expect(shouldHideContent(UNLOCKED)).toBe(false);
  });

  it.each(['cancelled', 'failed'] as const)('stays locked without a second prompt when %s', (rejection) => {
    const state = applyEvents(LOCKED, START, { type: 'authenticationRejected', rejection });

    expect(state).toMatchObject({ isLocked: true, rejection });
    expect(shouldPrompt(state)).toBe(false);
  });

  it('clears the rejection on a retry', () => {
    expect(applyEvents(LOCKED, START, CANCEL, START).rejection).toBeNull();
  });

  it('does not prompt again when a cancelled Face ID reactivates the app', () => {
    expect(shouldPrompt(applyEvents(LOCKED, START, INACTIVE, CANCEL, ACTIVE))).toBe(false);
  });

  it('stays unlocked when a successful Face ID reactivates the app', () => {
    expect(shouldHideContent(applyEvents(LOCKED, START, INACTIVE, createSuccessEvent(), ACTIVE))).toBe(false);
  });

  it('ignores a success that arrives after the user left', () => {
    expect(applyEvents(LOCKED, START, IOS_BACKGROUND, createSuccessEvent(), ACTIVE).isLocked).toBe(true);
  });

  it('does not prompt while an interrupted prompt is still open', () => {
    expect(shouldPrompt(applyEvents(LOCKED, START, IOS_BACKGROUND, ACTIVE))).toBe(false);
  });

  it('does not prompt again after a cancelled Android credential prompt', () => {
    expect(shouldPrompt(applyEvents(LOCKED, START, BACKGROUND, CANCEL, ACTIVE))).toBe(false);
  });

  it('unlocks after an Android credential prompt that outlasted the grace period', () => {
    const endMs = 2 * GRACE_PERIOD_MS;

    const state = applyEvents(
      LOCKED,
      START,
      BACKGROUND,
      createSuccessEvent(endMs),
      createActivityEvent('active', endMs),
    );

    expect(state.isLocked).toBe(false);
  });
});

describe('leaving the app', () => {
  it('covers the content without locking when inactive', () => {
    const state = applyEvents(UNLOCKED, INACTIVE);

    expect(shouldHideContent(state)).toBe(true);
    expect(state.isLocked).toBe(false);
  });

  it('locks in the background', () => {
    expect(applyEvents(UNLOCKED, BACKGROUND).isLocked).toBe(true);
  });

  it('prompts on return from the background', () => {
    expect(shouldPrompt(applyEvents(LOCKED, START, CANCEL, BACKGROUND, ACTIVE))).toBe(true);
  });

  it('locks on iOS even while system UI is open', () => {
    expect(applyEvents(UNLOCKED, OPEN, IOS_BACKGROUND).isLocked).toBe(true);
  });
});

describe('system UI on Android', () => {
  const behindSystemUi = applyEvents(UNLOCKED, OPEN, BACKGROUND);

  it('covers the content', () => {
    expect(shouldHideContent(behindSystemUi)).toBe(true);
  });

  it.each([
    ['at the end of the grace period', GRACE_PERIOD_MS, GRACE_PERIOD_MS, false],
    ['after the grace period', GRACE_PERIOD_MS + 1, GRACE_PERIOD_MS + 1, true],
    ['after the phone slept', GRACE_PERIOD_MS + 1, 1000, true],
    ['after the clock was set back into the grace period', 1000, GRACE_PERIOD_MS + 1, true],
    ['after the clock was set back before the departure', -1, 1000, true],
  ])('on return %s (epochMs=%d, monotonicMs=%d), isLocked is %s', (_, epochMs, monotonicMs, isLocked) => {
    const state = applyEvents(behindSystemUi, CLOSE, createActivityEvent('active', epochMs, monotonicMs));

    expect(state.isLocked).toBe(isLocked);
  });

  it('ignores a repeated background event', () => {
    expect(applyEvents(behindSystemUi, CLOSE, BACKGROUND)).toEqual(applyEvents(behindSystemUi, CLOSE));
  });

  it('locks on the next departure after it has closed', () => {
    expect(applyEvents(behindSystemUi, CLOSE, ACTIVE, BACKGROUND).isLocked).toBe(true);
  });

  it('does not unlock a locked app', () => {
    expect(applyEvents(LOCKED, OPEN, BACKGROUND, CLOSE, ACTIVE).isLocked).toBe(true);
  });
});
