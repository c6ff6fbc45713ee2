import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { Touchable } from '@/components/base/touchable';
import { EmojiTile } from '@/components/habit/emoji-tile';
import { GradeBadge } from '@/components/habit/grade-badge';
import { LogOneButton } from '@/components/habit/log-one-button';
import { applyAlpha } from '@/formatting/color';
import { FIRST_DAY_GRADE_CAPTION, formatSpokenGrade, isLongName } from '@/formatting/habit-text';
import { useFormatter } from '@/hooks/use-formatter';
import { useHabitColor } from '@/hooks/use-habit-color';
import { useTheme } from '@/hooks/use-theme';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { selectHabitOverview, type HabitOverview } from '@/store/habit-selectors';
import { useAppSelector } from '@/store/hooks';

import { HabitCardCounter } from './habit-card-counter';
import { HabitCardProgress } from './habit-card-progress';
import { formatCardSubtitle } from './habit-card-subtitle';

function HabitCardContent({ overview }: { overview: HabitOverview }): ReactElement {
  const { habit, summary } = overview;
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const color = useHabitColor(overview);
  const subtitle = formatCardSubtitle(overview, useFormatter());
  const openDetail = (): void => navigation.navigate('HabitDetail', { habitId: habit.id });

  // The whole card is a touch target, but not one accessibility element: that would hide the buttons inside it.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={openDetail}
      className="mb-3 gap-2.5 overflow-hidden rounded-card border bg-card p-4 active:opacity-80"
      style={{ borderColor: summary.isConquered ? applyAlpha(color, 0.6) : colors.outline }}
    >
      <LinearGradient
        colors={[applyAlpha(color, 0.18), applyAlpha(color, 0)]}
        locations={[0, 0.65]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Touchable
        aria-label={`${habit.name}, ${formatSpokenGrade(summary.grade)}, ${subtitle}`}
        onPress={openDetail}
        className="flex-row items-center gap-3"
      >
        <EmojiTile emoji={habit.emoji} color={color} />
        <View className="flex-1">
          <AppText variant={isLongName(habit.name) ? 'button' : 'heading'}>{habit.name}</AppText>
          <AppText variant="caption" color="foregroundMuted">
            {summary.isConquered && (
              <AppText variant="captionStrong" color="conquered">
                {'Conquered · '}
              </AppText>
            )}
            {subtitle}
          </AppText>
        </View>
        <GradeBadge summary={summary} />
      </Touchable>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <HabitCardCounter overview={overview} />
        <View className="grow flex-row justify-end gap-2">
          {habit.mode === 'cutback' && <LogOneButton habit={habit} />}
          <Button
            label="SOS"
            accessibilityLabel={`Craving SOS for ${habit.name}`}
            icon="wind"
            variant="outlined"
            isCompact
            onPress={() => navigation.navigate('Sos', { habitId: habit.id })}
          />
        </View>
      </View>
      <HabitCardProgress overview={overview} color={color} />
      {summary.gradeInputs.trackedDayCount === 0 && (
        <AppText variant="caption" color="foregroundMuted">
          {FIRST_DAY_GRADE_CAPTION}
        </AppText>
      )}
    </Pressable>
  );
}

export function HabitCard({ habitId }: { habitId: string }): ReactElement | null {
  const overview = useAppSelector((state) => selectHabitOverview(state, habitId));
  return overview && <HabitCardContent overview={overview} />;
}
