import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { NotchedBar } from '@/components/base/notched-bar';
import { TimelineItem, type TimelineState } from '@/components/base/timeline-item';
import { useMilestoneProgress } from '@/components/habit/use-milestone-progress';
import type { HabitSummary } from '@/domain/habit-summary';
import { CONQUERED_MILESTONE_KEY, getMilestoneTimestamp, listMilestones } from '@/domain/milestones';
import { getLocalDate } from '@/domain/time/timestamp';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';

/** Earlier milestones are collapsed, so that the next one is in the initial viewport. */
const MAX_VISIBLE_REACHED_COUNT = 5;

function NextMilestoneProgress({ summary }: { summary: HabitSummary }): ReactElement {
  const { colors } = useTheme();
  const { progress, remainingText } = useMilestoneProgress(summary);
  return (
    <View className="gap-2">
      <AppText variant="caption" color="foregroundMuted">
        {remainingText} to go
      </AppText>
      <NotchedBar progress={progress} color={colors.highlight} />
    </View>
  );
}

function getTimelineState(index: number, reachedCount: number): TimelineState {
  if (index < reachedCount) return 'reached';
  return index === reachedCount ? 'next' : 'later';
}

/** The current streak's milestones, each with the date on which it was or will be reached. */
export function MilestoneList({ summary }: { summary: HabitSummary }): ReactElement {
  const { formatCount, formatMilestone, formatRelativeDate } = useFormatter();
  const { streakStartAt, reachedMilestones } = summary;
  const milestones = listMilestones(streakStartAt, reachedMilestones.length);
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = isExpanded ? 0 : Math.max(0, reachedMilestones.length - MAX_VISIBLE_REACHED_COUNT);

  return (
    <View>
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenCount, 'earlier milestone')}`}
          icon="chevron-up"
          variant="link"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {milestones.map((milestone, index) => {
        if (index < hiddenCount) return null;
        const state = getTimelineState(index, reachedMilestones.length);
        return (
          <TimelineItem key={milestone.key} state={state} isLast={index === milestones.length - 1}>
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <AppText variant="heading">{formatMilestone(milestone)}</AppText>
              <AppText variant="data" color={state === 'reached' ? 'clean' : 'foregroundMuted'}>
                {formatRelativeDate(getLocalDate(getMilestoneTimestamp(streakStartAt, milestone)))}
              </AppText>
            </View>
            {milestone.key === CONQUERED_MILESTONE_KEY && (
              <AppText variant="captionStrong" color="conquered">
                Conquered
              </AppText>
            )}
            {state === 'next' && <NextMilestoneProgress summary={summary} />}
          </TimelineItem>
        );
      })}
    </View>
  );
}
