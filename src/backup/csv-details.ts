import { LIMITS } from '@/domain/limits';
import type { DayOverride, Habit, MilestoneSeen, Reset, Urge, UseLog } from '@/domain/schemas';

const SOURCE_DESCRIPTIONS: Record<Reset['source'], string> = {
  app: 'Logged in the app',
  shortcut: 'Logged by voice',
  watch: 'Logged on the watch',
  calendar: 'Added in the calendar',
};

const MILESTONE_UNITS: Record<string, string> = { d: 'day', w: 'week', m: 'month', y: 'year' };

/** Joins the non-empty `parts`. Free text goes last, because it can contain the separator. */
function joinParts(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' | ');
}

function formatField(label: string, value: string | null | undefined): string | null {
  return value ? `${label}: ${value}` : null;
}

export function describeHabit(habit: Habit, currency: string): string {
  const previousLimits = habit.previousLimits.map(({ dailyLimit, untilDate }) => `${dailyLimit} until ${untilDate}`);
  return joinParts(
    habit.mode === 'quit' ? 'Quit' : `Cut back to ${habit.dailyLimit} ${habit.unitLabel} a day`,
    formatField('Earlier limits', previousLimits.join(', ')),
    formatField('Category', habit.category),
    habit.dailyCost !== null && `Daily cost: ${habit.dailyCost.toFixed(2)} ${currency}`,
    habit.archived && 'Archived',
    formatField('Reason', habit.reason),
  );
}

export function describeReset({ source, triggers, note }: Reset): string {
  return joinParts(
    SOURCE_DESCRIPTIONS[source],
    formatField('Triggers', triggers.join(', ')),
    formatField('Note', note),
  );
}

export function describeUseLog({ amount }: UseLog, { unitLabel }: Habit): string {
  return joinParts(`Amount: ${amount}`, formatField('Unit', unitLabel));
}

export function describeDayOverride({ status }: DayOverride): string {
  return status === 'clean' ? 'Day marked as clean' : 'Day marked as a relapse';
}

export function describeUrge({ intensity, passed, viaSos, note }: Urge): string {
  return joinParts(
    `Intensity: ${intensity} of ${LIMITS.intensity}`,
    passed ? 'Passed' : 'Did not pass',
    viaSos && 'Used Craving SOS',
    formatField('Note', note),
  );
}

export function describeMilestoneSeen({ milestoneKey }: MilestoneSeen): string {
  const quantity = milestoneKey.slice(0, -1);
  return `Milestone seen: ${quantity} ${MILESTONE_UNITS[milestoneKey.slice(-1)]}${quantity === '1' ? '' : 's'}`;
}
