import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/theme';

import { AppText } from './app-text';
import { Card } from './card';
import { FittedText } from './fitted-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

export interface Statistic {
  label: string;
  value: string;
  color?: ColorToken;
  /** Replaces "label: value" for screen readers. */
  accessibilityLabel?: string;
  /** Opens an explanation of the figure. */
  onPress?: () => void;
}

const CELL_CLASS_NAME = 'min-h-11 items-center justify-center gap-0.5 px-1.5';
/** Cells have equal widths up to this many characters. A longer value takes width from the others. */
const REGULAR_VALUE_LENGTH = 8;

function StatisticCell({ label, value, color, onPress, accessibilityLabel }: Statistic): ReactElement {
  const accessibleName = accessibilityLabel ?? `${label}: ${value}`;
  const style = { flex: Math.max(REGULAR_VALUE_LENGTH, value.length) };
  const content = (
    <>
      <FittedText text={value} variant="statistic" color={color} />
      <View className="max-w-full flex-row items-center gap-1">
        <AppText variant="label" color="foregroundMuted" maxFontSizeMultiplier={1.3} className="shrink text-center">
          {label}
        </AppText>
        {onPress && <Icon name="info" size={11} color="foregroundMuted" />}
      </View>
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibleName} onPress={onPress} className={CELL_CLASS_NAME} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={accessibleName} className={CELL_CLASS_NAME} style={style}>
      {content}
    </View>
  );
}

export function StatisticRow({ statistics }: { statistics: Statistic[] }): ReactElement {
  return (
    <Card className="flex-row items-center py-3">
      {statistics.map((statistic, index) => (
        <Fragment key={statistic.label}>
          {index > 0 && <View className="h-9 w-px bg-outline" />}
          <StatisticCell {...statistic} />
        </Fragment>
      ))}
    </Card>
  );
}
