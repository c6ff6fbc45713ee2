import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import type { Streak } from '@/domain/streaks';
import { getLocalDate } from '@/domain/time/timestamp';
import { useFormatter } from '@/hooks/use-formatter';

import { formatDateRange } from './chart-axis';
import { ProportionBar } from './proportion-bar';

interface StreakRowProps {
  streak: Streak;
  bestDurationMs: number;
  color: string;
}

export function StreakRow({
  streak: { startAt, endAt, durationMs },
  bestDurationMs,
  color,
}: StreakRowProps): ReactElement {
  const formatter = useFormatter();
  const startDate = getLocalDate(startAt);
  const datesText =
    endAt === null
      ? `${formatter.formatDate(startDate)} – now`
      : formatDateRange(startDate, getLocalDate(endAt), formatter);

  return (
    <View
      accessible
      role="group"
      aria-label={`${datesText}: ${formatter.formatSpokenDuration(durationMs)}`}
      className="gap-2 pb-4 pt-3"
    >
      <View className="flex-row items-center justify-between gap-3">
        <AppText variant={endAt === null ? 'bodyStrong' : 'body'} className="shrink">
          {datesText}
        </AppText>
        <AppText variant="dataStrong">{formatter.formatShortDuration(durationMs)}</AppText>
      </View>
      <ProportionBar fraction={bestDurationMs === 0 ? 0 : durationMs / bestDurationMs} color={color} />
    </View>
  );
}
