import { MS_PER_MINUTE } from './time/units';

/** How long the app stays unlocked behind its own share sheet, file picker or credential prompt. */
export const GRACE_PERIOD_MS = MS_PER_MINUTE;

type Activity = 'active' | 'inactive' | 'background';

/** The user can change the wall clock, and the monotonic clock stops while the phone sleeps, so both are read. */
export interface ClockReading {
  epochMs: number;
  monotonicMs: number;
}

/** Independent of the lock setting: while the setting is off, the state is tracked and has no effect. */
export interface LockState {
  isLocked: boolean;
  activity: Activity;
  /** Whether the current lock has had its automatic prompt. */
  hasPrompted: boolean;
  /** Null until a prompt ends without unlocking. */
  rejection: 'cancelled' | 'failed' | null;
  isAuthenticating: boolean;
  /** The number of the app's own share sheets and file pickers that are open. */
  systemUiCount: number;
  graceStart: ClockReading | null;
}

export type LockEvent =
  | {
      type: 'activityChanged';
      activity: Activity;
      at: ClockReading;
      /** True on Android, which reports the app's own system UI as `background`. */
      isSystemUiReportedAsBackground: boolean;
    }
  | { type: 'systemUiOpened' | 'systemUiClosed' | 'authenticationStarted' }
  | { type: 'authenticationSucceeded'; at: ClockReading }
  | { type: 'authenticationRejected'; rejection: 'cancelled' | 'failed' };

/** Hidden and locked until the first events arrive. */
export const INITIAL_LOCK_STATE: LockState = {
  isLocked: true,
  activity: 'inactive',
  hasPrompted: false,
  rejection: null,
  isAuthenticating: false,
  systemUiCount: 0,
  graceStart: null,
};

function applyLock(state: LockState): LockState {
  return { ...state, isLocked: true, hasPrompted: false, rejection: null, graceStart: null };
}

function hasGraceExpired(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.epochMs - start.epochMs;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, end.monotonicMs - start.monotonicMs) > GRACE_PERIOD_MS;
}

function applyActivity(state: LockState, event: Extract<LockEvent, { type: 'activityChanged' }>): LockState {
  const { activity, at, isSystemUiReportedAsBackground } = event;
  const nextState = { ...state, activity };
  if (activity === state.activity || activity === 'inactive') return nextState;

  if (activity === 'background') {
    const hasGrace = isSystemUiReportedAsBackground && (state.systemUiCount > 0 || state.isAuthenticating);
    return hasGrace ? { ...nextState, graceStart: state.graceStart ?? at } : applyLock(nextState);
  }
  if (state.graceStart && hasGraceExpired(state.graceStart, at)) return applyLock(nextState);
  return { ...nextState, graceStart: null };
}

function applyAuthenticationSuccess(state: LockState, at: ClockReading): LockState {
  const nextState = { ...state, isAuthenticating: false };
  const hasUserLeft = state.activity === 'background' && state.graceStart === null;
  if (hasUserLeft) return nextState;
  // Time spent in the credential prompt does not count as time away.
  return { ...nextState, isLocked: false, graceStart: state.graceStart && at };
}

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'activityChanged':
      return applyActivity(state, event);
    case 'systemUiOpened':
      return { ...state, systemUiCount: state.systemUiCount + 1 };
    case 'systemUiClosed':
      return { ...state, systemUiCount: state.systemUiCount - 1 };
    case 'authenticationStarted':
      return { ...state, isAuthenticating: true, hasPrompted: true, rejection: null };
    case 'authenticationSucceeded':
      return applyAuthenticationSuccess(state, event.at);
    case 'authenticationRejected':
      return { ...state, isAuthenticating: false, rejection: event.rejection };
  }
}

export function shouldHideContent({ isLocked, activity }: LockState): boolean {
  return isLocked || activity !== 'active';
}

/** Face ID makes the app `inactive` and then `active` again, so a prompt on every activation would loop. */
export function shouldPrompt({ isLocked, activity, hasPrompted, isAuthenticating }: LockState): boolean {
  return isLocked && activity === 'active' && !hasPrompted && !isAuthenticating;
}
