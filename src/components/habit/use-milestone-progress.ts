import type { HabitSummary } from '@/domain/habit-summary';
import { calculateMilestoneProgress } from '@/domain/milestones';
import { MS_PER_DAY } from '@/domain/time/units';
import { useElapsedMs } from '@/hooks/use-elapsed-ms';
import { useFormatter } from '@/hooks/use-formatter';

interface MilestoneProgress {
  elapsedMs: number;
  /** 0 to 1. */
  progress: number;
  /** `3 months`. */
  milestoneText: string;
  /** `43d`. */
  remainingText: string;
}

/** Live progress towards the next milestone. The calling component renders on every counter change. */
export function useMilestoneProgress(summary: HabitSummary): MilestoneProgress {
  const { formatMilestone, formatRemainingDuration } = useFormatter();
  const elapsedMs = useElapsedMs(summary.streakStartAt);
  return {
    elapsedMs,
    progress: calculateMilestoneProgress(summary, elapsedMs),
    milestoneText: formatMilestone(summary.nextMilestone),
    remainingText: formatRemainingDuration(summary.nextMilestone.dayCount * MS_PER_DAY - elapsedMs),
  };
}
