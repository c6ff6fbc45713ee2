import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { Touchable } from '@/components/base/touchable';
import type { HabitHistory } from '@/domain/habit-history';
import type { JournalEntry } from '@/domain/schemas';
import { getStreakDurationAt } from '@/domain/streak-series';
import { countWholeDays } from '@/domain/time/duration';
import { useFormatter } from '@/hooks/use-formatter';
import { useAppNavigation } from '@/navigation/use-app-navigation';

const PREVIEW_LINE_COUNT = 5;

export function JournalEntryCard({ entry, history }: { entry: JournalEntry; history: HabitHistory }): ReactElement {
  const navigation = useAppNavigation();
  const { formatNumber, formatTimestamp } = useFormatter();
  const streakDurationMs = getStreakDurationAt(history, entry.at);

  return (
    <Touchable
      accessibilityHint="Opens the note to read or edit"
      onPress={() => navigation.navigate('JournalEntry', { habitId: entry.habitId, entryId: entry.id })}
      className="mb-3"
    >
      <Card className="gap-1.5 p-4">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AppText variant="data" color="foregroundMuted" className="shrink">
            {formatTimestamp(entry.at, 'medium')}
          </AppText>
          {streakDurationMs !== null && (
            <AppText variant="data" color="link">
              {countWholeDays(streakDurationMs) === 0
                ? 'Just started'
                : `Day ${formatNumber(countWholeDays(streakDurationMs))}`}
            </AppText>
          )}
        </View>
        <AppText numberOfLines={PREVIEW_LINE_COUNT}>{entry.text}</AppText>
      </Card>
    </Touchable>
  );
}
