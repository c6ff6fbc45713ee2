import fc from 'fast-check';

import { addDaysToDate } from '@/domain/time/local-date';
import { createTimestamp, getEpochMs, getLocalDate } from '@/domain/time/timestamp';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/domain/time/units';

import { buildDayOverride, buildHabit, buildReset, buildUseLog, NOW } from '../fixtures/builders';

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 400 };

const MINUTES_PER_DAY = MS_PER_DAY / MS_PER_MINUTE;
const DAY_COUNT_BEFORE_START = 4;

const utcOffsetArbitrary = fc.constantFrom(-720, -480, -300, 0, 60, 345, 780, 840);
const amountArbitrary = fc.integer({ min: 1, max: 5 });

/** Whole days are generated as often as arbitrary minutes, so that 24-hour boundaries and equal instants occur. */
function createTimestampArbitrary(baseMs: number, firstDay: number, lastDay: number) {
  const minuteArbitrary = fc.oneof(
    fc.integer({ min: firstDay * MINUTES_PER_DAY, max: lastDay * MINUTES_PER_DAY }),
    fc.integer({ min: firstDay, max: lastDay }).map((day) => day * MINUTES_PER_DAY),
  );
  return fc
    .tuple(minuteArbitrary, utcOffsetArbitrary)
    .map(([minute, utcOffset]) => createTimestamp(baseMs + minute * MS_PER_MINUTE, utcOffset));
}

function createInputArbitrary(startAt: string, dayCount: number, mode: string) {
  const startMs = getEpochMs(startAt);
  const isCutback = mode === 'cutback';
  const dateArbitrary = fc
    .integer({ min: -DAY_COUNT_BEFORE_START, max: dayCount })
    .map((day) => addDaysToDate(getLocalDate(startAt), day));
  const limitChangeArbitrary = fc.record({ untilDate: dateArbitrary, dailyLimit: amountArbitrary });
  const habitArbitrary = fc.record({
    dailyLimit: isCutback ? amountArbitrary : fc.constant(null),
    previousLimits: fc.array(limitChangeArbitrary, { maxLength: isCutback ? 3 : 0 }),
    dailyCost: fc.option(fc.integer({ min: 0, max: 10_000_000 }).map((cents) => cents / 100)),
  });
  const resetArbitrary = fc.record({ at: createTimestampArbitrary(startMs, 0, dayCount) });
  const useLogArbitrary = fc.record({
    at: createTimestampArbitrary(startMs, -DAY_COUNT_BEFORE_START, dayCount),
    amount: amountArbitrary,
  });
  const overrideArbitrary = fc.record({ date: dateArbitrary, status: fc.constantFrom('clean', 'relapse') });
  return fc.record({
    habit: habitArbitrary.map((fields) => buildHabit({ ...fields, mode, startAt })),
    records: fc.record({
      resets: fc.array(resetArbitrary.map(buildReset), { maxLength: Math.ceil(dayCount / 3), size: 'max' }),
      useLogs: fc.array(useLogArbitrary.map(buildUseLog), { maxLength: isCutback ? 30 : 0, size: 'max' }),
      dayOverrides: fc.uniqueArray(overrideArbitrary.map(buildDayOverride), {
        maxLength: 3,
        selector: ({ date }) => date,
      }),
    }),
    now: createTimestampArbitrary(startMs, dayCount - 2, dayCount + 2),
  });
}

/** One habit with records in mixed UTC offsets. Some precede the start, and some follow `now`, as may the start. */
export const summaryInputArbitrary = fc
  .tuple(
    createTimestampArbitrary(getEpochMs(NOW), 0, 450),
    fc.oneof(fc.integer({ min: 0, max: 12 }), fc.integer({ min: 85, max: 95 }), fc.integer({ min: 0, max: 150 })),
    fc.constantFrom('quit', 'cutback'),
  )
  .chain(([startAt, dayCount, mode]) => createInputArbitrary(startAt, dayCount, mode));

/** As `summaryInputArbitrary`, without records dated after today and without an override for today. */
export const pastSummaryInputArbitrary = summaryInputArbitrary.map(({ habit, records, now }) => {
  const isNotFutureDated = ({ at }) => getLocalDate(at) <= getLocalDate(now);
  const pastRecords = {
    resets: records.resets.filter(isNotFutureDated),
    useLogs: records.useLogs.filter(isNotFutureDated),
    dayOverrides: records.dayOverrides.filter(({ date }) => date < getLocalDate(now)),
  };
  return { habit, records: pastRecords, now };
});
