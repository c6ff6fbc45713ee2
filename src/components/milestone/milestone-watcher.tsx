import { useEffect, useEffectEvent } from 'react';

import { useIsContentVisible } from '@/hooks/use-is-content-visible';
import { useHasOpenOverlay, useOpenOverlay } from '@/hooks/use-overlays';
import { useServices } from '@/hooks/use-services';
import { markMilestonesSeen } from '@/store/data-slice';
import { selectOverviewToCelebrate, type HabitOverview } from '@/store/habit-selectors';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectMilestonesSeen } from '@/store/record-selectors';
import { selectHasActiveTask, selectNow } from '@/store/selectors';

import { Celebration } from './celebration';

/** Lets a screen transition finish, and the next screen register as a task, before an overlay covers it. */
const CELEBRATION_DELAY_MS = 400;

/** The celebration that first covers this milestone, also a higher one after a backdated start, suggests a backup. */
const BACKUP_REMINDER_MILESTONE_KEY = '1w';

/** Opens the celebration of an unseen milestone, one habit at a time, when nothing else is in progress. */
export function MilestoneWatcher(): null {
  const store = useAppStore();
  const { haptics } = useServices();
  const openOverlay = useOpenOverlay();
  const isContentVisible = useIsContentVisible();
  const hasOpenOverlay = useHasOpenOverlay();
  const hasActiveTask = useAppSelector(selectHasActiveTask);
  const overview = useAppSelector(selectOverviewToCelebrate);
  const isIdle = isContentVisible && !hasOpenOverlay && !hasActiveTask;

  const openCelebration = useEffectEvent((celebratedOverview: HabitOverview) => {
    const habitId = celebratedOverview.habit.id;
    const isReminderMilestoneSeen = (): boolean =>
      selectMilestonesSeen(store.getState(), habitId).some(
        ({ milestoneKey }) => milestoneKey === BACKUP_REMINDER_MILESTONE_KEY,
      );
    const wasReminderMilestoneSeen = isReminderMilestoneSeen();
    store.dispatch(markMilestonesSeen({ habitId, now: selectNow(store.getState()) }));
    const hasBackupReminder = !wasReminderMilestoneSeen && isReminderMilestoneSeen();
    haptics.play('success');
    openOverlay('celebration', (close) => (
      <Celebration overview={celebratedOverview} hasBackupReminder={hasBackupReminder} onClose={close} />
    ));
  });

  useEffect(() => {
    if (!overview || !isIdle) return;
    const timer = setTimeout(() => openCelebration(overview), CELEBRATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [overview, isIdle]);

  return null;
}
