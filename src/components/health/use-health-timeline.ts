import { useMinuteNow } from '@/components/insights/use-minute-now';
import { HEALTH_FACTS } from '@/constants/health-facts';
import { listHealthPoints, type HealthPoint } from '@/domain/health-timeline';
import { getElapsedMs, type Timestamp } from '@/domain/time/timestamp';
import type { HabitOverview } from '@/store/habit-selectors';
import { useAppSelector } from '@/store/hooks';
import { selectHealthStartAt } from '@/store/insight-selectors';

/** The calling component renders every minute. `points` is empty for the category `other`. */
export function useHealthTimeline({ habit, summary }: HabitOverview): { startAt: Timestamp; points: HealthPoint[] } {
  const startAt = useAppSelector((state) => selectHealthStartAt(state, habit.id)) ?? summary.streakStartAt;
  const now = useMinuteNow(startAt);
  return { startAt, points: listHealthPoints(HEALTH_FACTS[habit.category], startAt, getElapsedMs(startAt, now)) };
}
