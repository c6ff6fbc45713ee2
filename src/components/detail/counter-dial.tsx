import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Dial } from '@/components/base/dial';
import { DialFigure } from '@/components/habit/dial-figure';
import { useMilestoneProgress } from '@/components/habit/use-milestone-progress';
import { getStreakLabel } from '@/formatting/habit-text';
import { selectNoun } from '@/formatting/number-formatter';
import { useFormatter } from '@/hooks/use-formatter';
import { useHabitColor } from '@/hooks/use-habit-color';
import type { HabitOverview } from '@/store/habit-selectors';

const MIN_DIAL_SIZE = 200;
const MAX_DIAL_SIZE = 264;

export function CounterDial({ overview }: { overview: HabitOverview }): ReactElement {
  const { habit, summary } = overview;
  const { formatCounterParts, formatSpokenDuration } = useFormatter();
  const { elapsedMs, progress } = useMilestoneProgress(summary);
  const color = useHabitColor(overview);
  // A cut-back habit has one more card above the SOS button, which must stay in the initial viewport.
  const preferredSize = useWindowDimensions().height * (habit.mode === 'quit' ? 0.295 : 0.25);
  const size = Math.max(MIN_DIAL_SIZE, Math.min(MAX_DIAL_SIZE, preferredSize));

  const [mainPart, ...minorParts] = formatCounterParts(elapsedMs);
  const streakLabel = getStreakLabel(habit.mode);
  const unitNoun =
    mainPart.unit === 'd' ? selectNoun(summary.streakDayCount, 'day') : selectNoun(Number(mainPart.value), 'hour');

  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatSpokenDuration(elapsedMs)} ${streakLabel}`}
      className="items-center"
    >
      <Dial size={size} progress={summary.isConquered ? 1 : progress} color={color}>
        <DialFigure dialSize={size} value={mainPart.value} label={`${unitNoun} ${streakLabel}`} />
        <AppText variant="counterUnit" allowFontScaling={false} className="mt-1.5">
          {minorParts.map(({ value, unit }) => value + unit).join(' ')}
        </AppText>
      </Dial>
    </View>
  );
}
