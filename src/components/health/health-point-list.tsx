import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { useFormatter } from '@/hooks/use-formatter';
import type { HabitOverview } from '@/store/habit-selectors';

import { HealthPointItem } from './health-point-item';
import { useHealthTimeline } from './use-health-timeline';

export function HealthPointList({ overview }: { overview: HabitOverview }): ReactElement {
  const { formatTimestamp } = useFormatter();
  const { startAt, points } = useHealthTimeline(overview);
  const isSinceLastUse = startAt !== overview.summary.streakStartAt;

  return (
    <>
      {overview.habit.mode === 'cutback' && (
        <AppText variant="caption" color="foregroundMuted" className="px-0.5">
          {isSinceLastUse
            ? `These points describe time without any use, so they count from your last one: ${formatTimestamp(startAt)}.`
            : 'These points describe time without any use, so they start again each time you log one.'}
        </AppText>
      )}
      <View>
        {points.map((point, index) => (
          <HealthPointItem key={point.fact.text} point={point} isLast={index === points.length - 1} />
        ))}
      </View>
    </>
  );
}
