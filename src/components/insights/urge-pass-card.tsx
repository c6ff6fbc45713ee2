import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { Dial } from '@/components/base/dial';
import { MIN_URGE_COUNT_FOR_PATTERN } from '@/domain/trigger-statistics';
import type { UrgePassRate } from '@/domain/urge-pass-rate';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';

const DIAL_SIZE = 120;

function getCaption({ urgeCount, passedCount }: UrgePassRate): string {
  if (urgeCount === 0) return 'Log an urge when one comes, and see how often they pass.';
  if (urgeCount < MIN_URGE_COUNT_FOR_PATTERN) return 'Each urge that you log makes this picture clearer.';
  return passedCount * 2 > urgeCount
    ? 'Most urges that you logged passed.'
    : 'Urges are hard. Craving SOS can help with the next one.';
}

export function UrgePassCard({ passRate }: { passRate: UrgePassRate }): ReactElement {
  const { urgeCount, passedCount, percent } = passRate;
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const countText = percent === null ? 'No urges yet' : `${formatNumber(passedCount)} of ${formatNumber(urgeCount)}`;
  const caption = getCaption(passRate);

  return (
    <Card
      accessible
      role="group"
      aria-label={`Urges that passed: ${percent === null ? '' : `${percent}%, `}${countText}. ${caption}`}
      className="flex-row items-center gap-4 p-4"
    >
      <Dial size={DIAL_SIZE} progress={(percent ?? 0) / 100} color={colors.cleanFill}>
        <AppText variant="title" color={percent === null ? 'foregroundMuted' : 'foreground'} allowFontScaling={false}>
          {percent === null ? '–' : `${percent}%`}
        </AppText>
      </Dial>
      <View className="flex-1 gap-1">
        <AppText variant="label" color="foregroundMuted">
          Urges that passed
        </AppText>
        <AppText variant="heading">{countText}</AppText>
        <AppText variant="caption" color="foregroundMuted">
          {caption}
        </AppText>
      </View>
    </Card>
  );
}
