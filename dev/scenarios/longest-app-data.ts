import { markMilestonesSeen } from '@/domain/edits/milestone-edits';
import { LIMITS } from '@/domain/limits';
import type { AppData, Habit } from '@/domain/schemas';
import { addMilliseconds, type Timestamp } from '@/domain/time/timestamp';
import { MS_PER_DAY } from '@/domain/time/units';

import { createDemoAppData } from './demo-app-data';

const LONGEST_STREAK_DAY_COUNT = 12_345;
const DARKEST_AND_LIGHTEST_COLORS = ['#000000', '#FFFFFF'];

function createText(length: number): string {
  return 'Wholehearted mornings without any of it, written out to the very end. '.repeat(80).slice(0, length);
}

function maximizeHabit(habit: Habit, index: number, now: Timestamp): Habit {
  const isCutback = habit.mode === 'cutback';
  return {
    ...habit,
    name: `${habit.name} ${createText(LIMITS.habitNameLength)}`.slice(0, LIMITS.habitNameLength).trim(),
    color: DARKEST_AND_LIGHTEST_COLORS[index] ?? habit.color,
    reason: createText(LIMITS.reasonLength),
    dailyCost: LIMITS.dailyCost,
    dailyLimit: isCutback ? LIMITS.amount : null,
    unitLabel: isCutback ? createText(LIMITS.unitLabelLength) : null,
    startAt: index === 2 ? addMilliseconds(now, -LONGEST_STREAK_DAY_COUNT * MS_PER_DAY) : habit.startAt,
  };
}

/** The demo data with every text and figure at its limit, for checking that nothing is clipped. */
export function createLongestAppData(now: Timestamp): AppData {
  const demo = createDemoAppData(now);
  const appData: AppData = {
    ...demo,
    habits: demo.habits.map((habit, index) => maximizeHabit(habit, index, now)),
    resets: demo.resets.map((reset) => ({
      ...reset,
      triggers: [createText(LIMITS.triggerLabelLength), ...reset.triggers].slice(0, LIMITS.triggerCount),
      note: createText(LIMITS.noteLength),
    })),
    journalEntries: demo.journalEntries.map((entry) => ({ ...entry, text: createText(LIMITS.journalTextLength) })),
  };
  return appData.habits.reduce((data, { id }) => markMilestonesSeen(data, { habitId: id, now }), appData);
}
