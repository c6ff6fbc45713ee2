import type { ReactElement, ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { Notice } from '@/components/base/notice';
import { Screen } from '@/components/base/screen';
import { ScreenFooter } from '@/components/base/screen-footer';
import { ScreenHeader } from '@/components/base/screen-header';
import { ALCOHOL_WARNING } from '@/constants/alcohol-warning';
import { CONTENT_GAP } from '@/constants/theme';
import { useContentPadding } from '@/hooks/use-content-padding';

import type { HabitFormControl } from './habit-form-schema';

/** Keeps a field's hint or error visible above the keyboard. */
const KEYBOARD_CLEARANCE = 64;

interface HabitFormLayoutProps {
  title: string;
  control: HabitFormControl;
  onSave: () => void;
  children: ReactNode;
}

export function HabitFormLayout({ title, control, onSave, children }: HabitFormLayoutProps): ReactElement {
  const contentPadding = useContentPadding(true);
  const category = useWatch({ control, name: 'category' });
  const { errors } = useFormState({ control });

  return (
    <Screen>
      <ScreenHeader title={title} hasCloseButton />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ ...contentPadding, gap: CONTENT_GAP }}
      >
        {children}
      </KeyboardAwareScrollView>
      <ScreenFooter>
        {category === 'alcohol' && <Notice kind="caution" text={ALCOHOL_WARNING} isPinned />}
        {Object.keys(errors).length > 0 && (
          <AppText variant="caption" color="relapse" className="text-center">
            Not saved yet. A field above needs a change.
          </AppText>
        )}
        <Button label="Save" onPress={onSave} />
      </ScreenFooter>
    </Screen>
  );
}
