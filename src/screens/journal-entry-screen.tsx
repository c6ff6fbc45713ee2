import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/base/button';
import { IconButton } from '@/components/base/icon-button';
import { Screen } from '@/components/base/screen';
import { ScreenFooter } from '@/components/base/screen-footer';
import { ScreenHeader } from '@/components/base/screen-header';
import { TextField } from '@/components/base/text-field';
import { useJournalEntryForm } from '@/components/journal/use-journal-entry-form';
import { LIMITS } from '@/domain/limits';
import { getLocalDate } from '@/domain/time/timestamp';
import { useActiveTask } from '@/hooks/use-active-task';
import { useFormatter } from '@/hooks/use-formatter';
import type { HabitScreenProps } from '@/navigation/routes';

export function JournalEntryScreen({ overview, navigation, route }: HabitScreenProps<'JournalEntry'>): ReactElement {
  const insets = useSafeAreaInsets();
  const { formatRelativeDate } = useFormatter();
  // Unlike goBack, popTo is idempotent, so a double tap on Save does not leave the journal as well.
  const { control, entry, saveEntry, deleteEntry } = useJournalEntryForm(route.params, () =>
    navigation.popTo('Journal', { habitId: overview.habit.id }),
  );
  useActiveTask();

  return (
    <Screen isGold={overview.summary.isConquered}>
      <ScreenHeader
        title={entry ? formatRelativeDate(getLocalDate(entry.at), 'medium') : 'New note'}
        hasCloseButton
        action={entry && <IconButton icon="trash-2" label="Delete note" onPress={deleteEntry} />}
      />
      {/* The keyboard covers the bottom safe area, which the footer already clears. */}
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <View className="flex-1 px-4 pt-1">
          <TextField
            control={control}
            name="text"
            label="Note"
            placeholder="How is it going? What helped today?"
            lengthLimit={LIMITS.journalTextLength}
            autoFocus={!entry}
            multiline
            shouldFillHeight
          />
        </View>
        <ScreenFooter>
          <Button label="Save note" onPress={saveEntry} />
        </ScreenFooter>
      </KeyboardAvoidingView>
    </Screen>
  );
}
