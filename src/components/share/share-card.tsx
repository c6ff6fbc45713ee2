import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, ShouldScaleTextContext } from '@/components/base/app-text';
import { Dial } from '@/components/base/dial';
import { Emoji } from '@/components/base/emoji';
import { ConqueredBadge } from '@/components/habit/conquered-badge';
import { DialFigure } from '@/components/habit/dial-figure';
import { GradeBadge } from '@/components/habit/grade-badge';
import { THEME_COLORS } from '@/constants/theme';
import { getStreakCalendarDuration } from '@/domain/streaks';
import { countCodePoints } from '@/domain/text';
import { applyAlpha } from '@/formatting/color';
import { formatSpokenGrade, getStreakLabel } from '@/formatting/habit-text';
import { getLargestUnit } from '@/formatting/largest-unit';
import { useElapsedMs } from '@/hooks/use-elapsed-ms';
import { useFormatter } from '@/hooks/use-formatter';
import { useHabitColor } from '@/hooks/use-habit-color';
import { ColorSchemeContext } from '@/hooks/use-theme';
import type { HabitOverview } from '@/store/habit-selectors';

/** In points. The layout is the same on every device. */
export const SHARE_CARD_SIZE = { width: 360, height: 450 } as const;

const SHORT_NAME_LAYOUT = { dialSize: 270, nameVariant: 'title' } as const;
const LONG_NAME_LAYOUT = { dialSize: 250, nameVariant: 'statistic' } as const;
const MAX_SHORT_NAME_LENGTH = 18;

function ShareCardContent({ overview }: { overview: HabitOverview }): ReactElement {
  const { habit, summary } = overview;
  const color = useHabitColor(overview);
  const { count, noun } = getLargestUnit(useElapsedMs(summary.streakStartAt));
  const { formatNumber, formatCalendarDuration } = useFormatter();
  const duration = getStreakCalendarDuration(summary.streakStartAt, summary.streakDayCount);
  const value = formatNumber(count);
  const label = `${noun} ${getStreakLabel(habit.mode)}`;
  const { dialSize, nameVariant } =
    countCodePoints(habit.name) > MAX_SHORT_NAME_LENGTH ? LONG_NAME_LAYOUT : SHORT_NAME_LAYOUT;
  const conqueredText = summary.isConquered ? ', Conquered' : '';

  return (
    <View
      accessible
      role="img"
      aria-label={`Share card: ${habit.name}, ${value} ${label}, ${formatSpokenGrade(summary.grade)}${conqueredText}`}
      className="flex-1 items-center justify-center gap-3.5 px-6"
    >
      <LinearGradient
        colors={[applyAlpha(color, 0.42), applyAlpha(color, 0.04)]}
        locations={[0, 0.75]}
        start={{ x: 0.15, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Dial size={dialSize} progress={1} color={color} shouldSweep={false}>
        <Emoji emoji={habit.emoji} size={dialSize * 0.14} />
        <DialFigure dialSize={dialSize} value={value} label={label} />
        <AppText variant="data" className="mt-1 min-h-[18px]">
          {duration.yearCount > 0 && formatCalendarDuration({ ...duration, dayCount: 0 })}
        </AppText>
      </Dial>
      <AppText variant={nameVariant} className="self-stretch text-center">
        {habit.name}
      </AppText>
      <View className="flex-row items-center gap-2.5">
        <GradeBadge summary={summary} />
        {summary.isConquered && <ConqueredBadge />}
        {summary.gradeInputs.trackedDayCount === 0 && (
          <AppText variant="caption" color="foregroundMuted">
            Rises after the first day
          </AppText>
        )}
      </View>
    </View>
  );
}

/** The view that is captured. It is opaque, and follows neither the theme nor the system text size. */
export function ShareCard({ overview, ref }: { overview: HabitOverview; ref: Ref<View> }): ReactElement {
  // Gold turns grey over navy, so its card has the darker background.
  const backgroundColor = THEME_COLORS.dark[overview.summary.isConquered ? 'background' : 'card'];
  return (
    <View ref={ref} collapsable={false} style={{ ...SHARE_CARD_SIZE, backgroundColor }}>
      <ColorSchemeContext value="dark">
        <ShouldScaleTextContext value={false}>
          <ShareCardContent overview={overview} />
        </ShouldScaleTextContext>
      </ColorSchemeContext>
    </View>
  );
}
