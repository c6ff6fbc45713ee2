import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Icon } from '@/components/base/icon';
import { NotchedBar } from '@/components/base/notched-bar';
import { TimelineItem } from '@/components/base/timeline-item';
import type { HealthPoint } from '@/domain/health-timeline';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';

function CautionMarker(): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label="Caution"
      className="h-7 w-7 items-center justify-center rounded-full border-2 border-overLimit bg-background"
    >
      <Icon name="alert-triangle" size={13} color="overLimit" />
    </View>
  );
}

export function HealthPointItem({ point, isLast }: { point: HealthPoint; isLast: boolean }): ReactElement {
  const { fact, state, remainingMs, progress } = point;
  const { colors } = useTheme();
  const { formatCount, formatRemainingDuration } = useFormatter();
  const remainingText = formatRemainingDuration(remainingMs);

  return (
    <TimelineItem
      state={fact.isCaution ? 'later' : state}
      marker={fact.isCaution ? <CautionMarker /> : undefined}
      isLast={isLast}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" variant="heading">
          {formatCount(fact.quantity, fact.unit)}
        </AppText>
        <AppText variant="data" color="foregroundMuted" aria-label={`Source: ${fact.source}`} className="shrink">
          {fact.source}
        </AppText>
      </View>
      <AppText color={state === 'later' && !fact.isCaution ? 'foregroundMuted' : 'foreground'}>{fact.text}</AppText>
      {fact.isCaution && (
        <AppText variant="dataStrong" color="overLimit">
          {state === 'reached' ? 'Caution' : `Caution · in ${remainingText}`}
        </AppText>
      )}
      {state === 'next' && (
        <View className="gap-2 pb-1">
          <AppText variant="dataStrong" color="highlight">
            {remainingText} to go
          </AppText>
          <NotchedBar progress={progress} color={colors.highlight} />
        </View>
      )}
    </TimelineItem>
  );
}
