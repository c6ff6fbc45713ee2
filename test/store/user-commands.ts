// Random edits that a user can make, restricted to the input that the forms and the day editor allow.
import fc from 'fast-check';

import { applyHabitDetails, createHabit } from '@/domain/habit-details';
import { clampTimestamp } from '@/domain/record-time';
import { convertPassedRelapses } from '@/domain/start-change';
import { addDaysToDate } from '@/domain/time/local-date';
import { createZonedTimestamp, getLocalDate } from '@/domain/time/timestamp';
import { MS_PER_HOUR } from '@/domain/time/units';
import { readTimestamp } from '@/services/read-timestamp';
import * as actions from '@/store/data-slice';
import { selectHabitHistory } from '@/store/habit-selectors';
import { selectDayOverrides } from '@/store/record-selectors';
import { selectAppData } from '@/store/selectors';

import { buildHabit, buildJournalEntry, buildReset, buildUrge, buildUseLog } from '../fixtures/builders';

function pickElement(elements, index) {
  return elements[index % elements.length];
}

function pickRecord({ appData, habit, index }, collection) {
  return pickElement(
    appData[collection].filter(({ habitId }) => habitId === habit.id),
    index,
  );
}

function createStartChange({ state, services, habit, history, at, now }) {
  const newStartAt = clampTimestamp(at, '1900-01-01T00:00:00.000Z', history.resets[0]?.at ?? now);
  const dayOverrides = selectDayOverrides(state, habit.id);
  const convertedResets = convertPassedRelapses(
    { history, dayOverrides, newStartAt, now },
    services.clock,
    services.createId,
  );
  return { habit: { ...habit, startAt: newStartAt }, convertedResets, now };
}

// Each creator returns an action, or a falsy value when the user could not make that edit.
const UNDOABLE_CREATORS = {
  addReset: ({ habit, resetAt, now }) =>
    actions.logResets({ resets: [buildReset({ habitId: habit.id, at: resetAt })], now }),
  moveReset(context) {
    const reset = pickRecord(context, 'resets');
    return reset && actions.logResets({ resets: [{ ...reset, at: context.resetAt }], now: context.now });
  },
  addUse: ({ habit, at, amount }) =>
    habit.mode === 'cutback' && actions.logUse({ useLog: buildUseLog({ habitId: habit.id, at, amount }) }),
  editUse(context) {
    const useLog = pickRecord(context, 'useLogs');
    return useLog && actions.updateUseLog({ useLog: { ...useLog, at: context.at, amount: context.amount } });
  },
  addUrge: ({ habit, at }) => actions.logUrge({ urge: buildUrge({ habitId: habit.id, at }) }),
  addNote: ({ habit, now }) => actions.saveJournalEntry({ entry: buildJournalEntry({ habitId: habit.id, at: now }) }),
  deleteRecord(context) {
    const collection = pickElement(['resets', 'useLogs', 'urges', 'journalEntries'], context.amount);
    const record = pickRecord(context, collection);
    return record && actions.deleteRecord({ collection, id: record.id, habitId: record.habitId, now: context.now });
  },
  markClean: ({ dayEdit }) => actions.markDayClean(dayEdit),
  markRelapse: ({ dayEdit, history, now }) =>
    dayEdit.date < history.startDate && dayEdit.date < getLocalDate(now) && actions.markRelapseBeforeStart(dayEdit),
  clearDay: ({ dayEdit }) => actions.clearDay(dayEdit),
  moveStart: (context) => actions.moveStartFromCalendar(createStartChange(context)),
};

const OTHER_CREATORS = {
  undo: () => actions.undoLatestAction(),
  addHabit: ({ services, at, amount }) =>
    actions.addHabit({
      habit: buildHabit({ id: services.createId(), startAt: at, mode: amount % 2 ? 'quit' : 'cutback' }),
    }),
  changeLimit({ habit, amount, index, now }) {
    if (habit.mode === 'quit') return null;
    const options = { today: getLocalDate(now), isLimitCorrection: index % 4 === 0 };
    return actions.updateHabit({
      habit: applyHabitDetails(habit, { ...habit, dailyLimit: amount }, options),
      convertedResets: [],
      now,
    });
  },
  switchToQuit({ services, habit, now }) {
    const quitHabit = { ...createHabit(buildHabit({ startAt: now }), '', now), id: services.createId() };
    return habit.mode === 'cutback' && actions.switchToQuit({ habitId: habit.id, quitHabit, now });
  },
  toggleArchived: ({ habit, now }) => actions.setHabitArchived({ habitId: habit.id, isArchived: !habit.archived, now }),
  deleteHabit: ({ appData, habit }) => appData.habits.length > 2 && actions.deleteHabit({ habitId: habit.id }),
  celebrate: ({ habit, now }) => actions.markMilestonesSeen({ habitId: habit.id, now }),
};

const CREATORS = { ...UNDOABLE_CREATORS, ...OTHER_CREATORS };

export function createCommandArbitrary(names: string[]) {
  return fc.record({
    name: fc.constantFrom(...names),
    index: fc.nat(50),
    hourCount: fc.nat(24 * 20),
    amount: fc.integer({ min: 1, max: 5 }),
  });
}

export const undoableCommandArbitrary = createCommandArbitrary(Object.keys(UNDOABLE_CREATORS));
export const commandArbitrary = createCommandArbitrary(Object.keys(CREATORS));

/** Dispatches the edit that `command` describes. Returns the dispatched action, or null. */
export function runCommand({ store, services }, { name, index, hourCount, amount }) {
  const state = store.getState();
  const appData = selectAppData(state);
  const habit = pickElement(appData.habits, index);
  const now = readTimestamp(services.clock);
  const at = createZonedTimestamp(services.clock.getEpochMs() - hourCount * MS_PER_HOUR, services.clock);
  const action = CREATORS[name]({
    state,
    services,
    appData,
    habit,
    index,
    amount,
    now,
    at,
    history: selectHabitHistory(state, habit.id),
    resetAt: clampTimestamp(at, habit.startAt, now),
    dayEdit: { habitId: habit.id, date: addDaysToDate(getLocalDate(now), -Math.floor(hourCount / 24)), now },
  });
  return action ? store.dispatch(action) : null;
}
