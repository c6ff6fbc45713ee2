import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { Icon } from '@/components/base/icon';
import type { Reset } from '@/domain/schemas';
import { countTriggers } from '@/domain/trigger-statistics';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';

import { ProportionBar } from './proportion-bar';

function NoTriggersCard({ hasResets }: { hasResets: boolean }): ReactElement {
  return (
    <Card className="items-center gap-1 px-4 py-6">
      <Icon name="tag" size={24} color="link" />
      <AppText variant="bodyStrong" className="mt-1.5 text-center">
        No relapses tagged yet
      </AppText>
      <AppText variant="caption" color="foregroundMuted" className="text-center">
        {hasResets
          ? 'Tap a reset below to add what led to it.'
          : 'If you ever log a reset, tag what led to it. The tags add up here.'}
      </AppText>
    </Card>
  );
}

export function TriggerCountsCard({ resets }: { resets: readonly Reset[] }): ReactElement {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const triggerCounts = countTriggers(resets);
  const maxResetCount = triggerCounts[0]?.resetCount;
  if (maxResetCount === undefined) return <NoTriggersCard hasResets={resets.length > 0} />;

  return (
    <Card className="gap-3.5 p-4 pb-5">
      {triggerCounts.map(({ label, resetCount }) => {
        const countText = `×${formatNumber(resetCount)}`;
        return (
          <View key={label} accessible role="group" aria-label={`${label} ${countText}`} className="gap-1.5">
            <View className="flex-row items-center justify-between gap-3">
              <AppText className="shrink">{label}</AppText>
              <AppText variant="dataStrong">{countText}</AppText>
            </View>
            <ProportionBar fraction={resetCount / maxResetCount} color={colors.relapseFill} />
          </View>
        );
      })}
    </Card>
  );
}
