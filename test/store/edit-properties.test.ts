import fc from 'fast-check';

import { findIntegrityViolation } from '@/domain/app-data-integrity';
import { listDates } from '@/domain/calendar';
import { getDayStatus } from '@/domain/day-status';
import { extractHabitHistory } from '@/domain/habit-lookup';
import { summarizeHistory } from '@/domain/habit-summary';
import { addDaysToDate, countDaysBetween } from '@/domain/time/local-date';
import { getLocalDate } from '@/domain/time/timestamp';
import { undoLatestAction } from '@/store/data-slice';
import { selectHabitOverview } from '@/store/habit-selectors';
import { selectAppData } from '@/store/selectors';

import { createTestStore } from './test-store';
import { commandArbitrary, createCommandArbitrary, runCommand, undoableCommandArbitrary } from './user-commands';
import { NOW } from '../fixtures/builders';

const TODAY = getLocalDate(NOW);

/** Runs `check` on a store after a random sequence of edits. */
function assertAfterRandomEdits(check, finalCommandArbitrary = undoableCommandArbitrary) {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(commandsArbitrary, finalCommandArbitrary, (commands, finalCommand) => {
      const context = createTestStore();
      commands.forEach((command) => runCommand(context, command));
      check({
        ...context,
        getAppData: () => selectAppData(context.store.getState()),
        runFinalCommand: () => runCommand(context, finalCommand),
      });
    }),
    { seed: 20270110, numRuns: 150 },
  );
}

function listHistories(appData) {
  return appData.habits.map(({ id }) => extractHabitHistory(appData, id));
}

function listSummaries(appData) {
  return listHistories(appData).map((history) => summarizeHistory(history, NOW));
}

it('restores the exact earlier data on Undo', () => {
  assertAfterRandomEdits(({ store, getAppData, runFinalCommand }) => {
    const appDataBefore = getAppData();
    const expectedAppData = structuredClone(appDataBefore);
    runFinalCommand();
    // The day editor disables an edit that would change nothing.
    fc.pre(getAppData() !== appDataBefore);

    store.dispatch(undoLatestAction());

    expect(getAppData()).toEqual(expectedAppData);
  });
});

it('shows every date with a reset as a relapse', () => {
  assertAfterRandomEdits(({ getAppData }) => {
    const statuses = listHistories(getAppData()).flatMap((history) =>
      history.resets.map(({ at }) => getDayStatus(history, getLocalDate(at), TODAY)),
    );

    expect(statuses.filter((status) => status !== 'relapse')).toEqual([]);
  });
});

it('has no relapse date inside the current streak after its first day', () => {
  assertAfterRandomEdits(({ getAppData }) => {
    const statuses = listHistories(getAppData()).flatMap((history) => {
      const firstDate = getLocalDate(history.streakStartAt);
      return listDates(addDaysToDate(firstDate, 1), countDaysBetween(firstDate, TODAY)).map((date) =>
        getDayStatus(history, date, TODAY),
      );
    });

    expect(statuses).not.toContain('relapse');
  });
});

it('shows a past date as clean after Mark clean', () => {
  assertAfterRandomEdits(
    ({ getAppData, runFinalCommand }) => {
      const { habitId, date } = runFinalCommand().payload;
      fc.pre(date < TODAY);

      expect(getDayStatus(extractHabitHistory(getAppData(), habitId), date, TODAY)).toBe('clean');
    },
    createCommandArbitrary(['markClean']),
  );
});

it('changes no figure when an urge is logged', () => {
  assertAfterRandomEdits(
    ({ getAppData, runFinalCommand }) => {
      const expectedSummaries = listSummaries(getAppData());

      runFinalCommand();

      expect(listSummaries(getAppData())).toEqual(expectedSummaries);
    },
    createCommandArbitrary(['addUrge']),
  );
});

it('selects the same summaries as a calculation without memoization', () => {
  assertAfterRandomEdits(({ store, getAppData }) => {
    const selectedSummaries = getAppData().habits.map(({ id }) => selectHabitOverview(store.getState(), id).summary);

    expect(selectedSummaries).toEqual(listSummaries(getAppData()));
  });
});

it('keeps the rules that an import checks', () => {
  assertAfterRandomEdits(({ getAppData }) => {
    expect(findIntegrityViolation(getAppData())).toBeNull();
  });
});
