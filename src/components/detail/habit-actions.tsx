import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/base/button';
import type { IconName } from '@/components/base/icon';
import { useRecordSheets } from '@/components/records/use-record-sheets';
import type { Habit } from '@/domain/schemas';
import { useAppNavigation } from '@/navigation/use-app-navigation';

const MIN_WINDOW_WIDTH_FOR_ICONS = 360;

export function HabitActions({ habit }: { habit: Habit }): ReactElement {
  const navigation = useAppNavigation();
  const { openResetSheet, openUrgeSheet, openAmountSheet } = useRecordSheets();
  const hasIcons = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICONS;

  const actions: { label: string; icon: IconName; onPress: () => void }[] = [
    { label: 'Log urge', icon: 'activity', onPress: () => openUrgeSheet({ habit }) },
    habit.mode === 'quit'
      ? { label: 'Log reset', icon: 'rotate-ccw', onPress: () => openResetSheet({ habit }) }
      : { label: 'Log use', icon: 'plus', onPress: () => openAmountSheet({ habit }) },
    { label: 'Share', icon: 'share', onPress: () => navigation.navigate('ShareCard', { habitId: habit.id }) },
  ];

  return (
    <>
      <Button label="Craving SOS" icon="wind" onPress={() => navigation.navigate('Sos', { habitId: habit.id })} />
      <View className="flex-row flex-wrap gap-2">
        {actions.map(({ label, icon, onPress }) => (
          <Button
            key={label}
            label={label}
            icon={hasIcons ? icon : undefined}
            variant="secondary"
            isCompact
            className="grow py-3.5"
            onPress={onPress}
          />
        ))}
      </View>
    </>
  );
}
