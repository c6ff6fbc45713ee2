import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { getStreakLabel } from '@/formatting/habit-text';
import { useElapsedMs } from '@/hooks/use-elapsed-ms';
import { useFormatter } from '@/hooks/use-formatter';
import type { HabitOverview } from '@/store/habit-selectors';

const MIN_REGULAR_WINDOW_WIDTH = 375;
const COMPACT_VALUE_STYLE = { fontSize: 25, lineHeight: 34 };

export function HabitCardCounter({ overview: { habit, summary } }: { overview: HabitOverview }): ReactElement {
  const { formatCounterParts, formatSpokenDuration } = useFormatter();
  const elapsedMs = useElapsedMs(summary.streakStartAt);
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;

  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatSpokenDuration(elapsedMs)} ${getStreakLabel(habit.mode)}`}
      className="shrink flex-row flex-wrap gap-x-2"
    >
      {formatCounterParts(elapsedMs).map(({ value, unit }) => (
        <AppText key={unit} variant="counter" style={isCompact && COMPACT_VALUE_STYLE}>
          {value}
          <AppText variant="counterUnit" color="foregroundMuted" maxFontSizeMultiplier={1.25}>
            {unit}
          </AppText>
        </AppText>
      ))}
    </View>
  );
}
