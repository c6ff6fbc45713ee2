import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';

export const AXIS_FONT_SIZE = 11;

/** Axis text has a fixed size, because the chart does. The chart's summary carries the same information. */
export function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="data" color="foregroundMuted" allowFontScaling={false} style={{ fontSize: AXIS_FONT_SIZE }}>
      {text}
    </AppText>
  );
}

/** Spreads `labels` evenly from edge to edge. */
export function AxisLabelRow({ labels }: { labels: string[] }): ReactElement {
  return (
    <View className={`flex-row flex-wrap gap-x-1.5 ${labels.length === 1 ? 'justify-center' : 'justify-between'}`}>
      {labels.map((text, index) => (
        <AxisLabel key={index} text={text} />
      ))}
    </View>
  );
}
