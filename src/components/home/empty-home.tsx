import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RestoreBackupButton } from '@/components/backup/restore-backup-button';
import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { Dial } from '@/components/base/dial';
import { ScreenScrollView } from '@/components/base/screen-scroll-view';
import { DialFigure } from '@/components/habit/dial-figure';
import { BRAND_ACCENT } from '@/constants/theme';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { useAppSelector } from '@/store/hooks';
import { selectArchivedHabits } from '@/store/selectors';

export function EmptyHome(): ReactElement {
  const navigation = useAppNavigation();
  const hasArchivedHabits = useAppSelector(selectArchivedHabits).length > 0;
  const dialSize = Math.min(228, useWindowDimensions().height * 0.3);

  return (
    <ScreenScrollView>
      <View className="grow items-center justify-center gap-3 px-3">
        <Dial size={dialSize} progress={0.03} color={BRAND_ACCENT}>
          <DialFigure dialSize={dialSize} value="0" label="days, for now" />
        </Dial>
        <AppText role="heading" variant="subtitle" className="mt-2 text-center">
          Day one starts here
        </AppText>
        <AppText color="foregroundMuted" className="text-center">
          Pick something to quit or cut back on. No&nbsp;account. Nothing leaves this phone.
        </AppText>
        <View className="mt-2 gap-1 self-stretch">
          <Button
            label={hasArchivedHabits ? 'Add a habit' : 'Add your first habit'}
            icon="plus"
            onPress={() => navigation.navigate('NewHabit')}
          />
          {hasArchivedHabits ? (
            <Button label="See archived habits" variant="link" onPress={() => navigation.navigate('ArchivedHabits')} />
          ) : (
            <RestoreBackupButton />
          )}
        </View>
      </View>
    </ScreenScrollView>
  );
}
