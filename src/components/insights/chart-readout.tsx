import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import type { ColorToken } from '@/constants/theme';

interface ChartReadoutProps {
  label: string;
  value: string;
  unitText: string;
  valueColor?: ColorToken;
}

/** The figure above a chart. Each text has one line, so that the chart does not move under a dragging finger. */
export function ChartReadout({ label, value, unitText, valueColor }: ChartReadoutProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value} ${unitText}`}>
      <AppText variant="label" color="foregroundMuted" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
      <AppText variant="counter" color={valueColor} numberOfLines={1} adjustsFontSizeToFit>
        {value}
        <AppText variant="counterUnit" color="foregroundMuted" maxFontSizeMultiplier={1.3}>{` ${unitText}`}</AppText>
      </AppText>
    </View>
  );
}
