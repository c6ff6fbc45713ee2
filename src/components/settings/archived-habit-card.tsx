import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { Card } from '@/components/base/card';
import { EmojiTile } from '@/components/habit/emoji-tile';
import type { Habit } from '@/domain/schemas';
import { getLocalDate } from '@/domain/time/timestamp';
import { adjustColorForDisplay } from '@/formatting/color';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import { useAppNavigation } from '@/navigation/use-app-navigation';

import { useRestoreHabit } from './use-restore-habit';

export function ArchivedHabitCard({ habit }: { habit: Habit }): ReactElement {
  const navigation = useAppNavigation();
  const { scheme } = useTheme();
  const { formatDate } = useFormatter();
  const restoreHabit = useRestoreHabit();

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <EmojiTile emoji={habit.emoji} color={adjustColorForDisplay(habit.color, scheme)} />
        <View className="flex-1">
          <AppText variant="heading">{habit.name}</AppText>
          <AppText variant="caption" color="foregroundMuted">
            {`${habit.mode === 'quit' ? 'Quit' : 'Cut back'} · started ${formatDate(getLocalDate(habit.startAt))}`}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          label="History"
          accessibilityLabel={`History of ${habit.name}`}
          icon="clock"
          variant="secondary"
          isCompact
          className="grow"
          onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
        />
        <Button
          label="Restore"
          accessibilityLabel={`Restore ${habit.name}`}
          icon="corner-up-left"
          variant="outlined"
          isCompact
          className="grow"
          onPress={() => restoreHabit(habit.id)}
        />
      </View>
    </Card>
  );
}
