import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';

import { AppText } from '@/components/base/app-text';

export const AXIS_FONT_SIZE = 10.5;

/** Axis text has a fixed size, because the chart does. The chart's summary carries the same information. */
export function AxisLabel({ text, style }: { text: string; style?: TextStyle }): ReactElement {
  return (
    <AppText
      variant="data"
      color="foregroundMuted"
      allowFontScaling={false}
      style={[{ fontSize: AXIS_FONT_SIZE }, style]}
    >
      {text}
    </AppText>
  );
}

function getAlignment(index: number, labelCount: number): 'left' | 'center' | 'right' {
  const isFirst = index === 0;
  const isLast = index === labelCount - 1;
  if (isFirst === isLast) return 'center';
  return isFirst ? 'left' : 'right';
}

/** Centres each inner label on its position, at equal intervals, and aligns the outer ones with the edges. */
export function AxisLabelRow({ labels }: { labels: string[] }): ReactElement {
  return (
    <View className="flex-row">
      {labels.map((text, index) => {
        const textAlign = getAlignment(index, labels.length);
        // With three labels or fewer, equal cells already centre the inner one and leave more room for long dates.
        const flex = textAlign === 'center' && labels.length > 3 ? 2 : 1;
        return <AxisLabel key={index} text={text} style={{ flex, textAlign }} />;
      })}
    </View>
  );
}
