import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/components/base/card';
import { Icon } from '@/components/base/icon';
import { TextField } from '@/components/base/text-field';
import { Touchable } from '@/components/base/touchable';
import { EmojiTile } from '@/components/habit/emoji-tile';
import { LIMITS } from '@/domain/limits';
import { adjustColorForDisplay } from '@/formatting/color';
import { useTheme } from '@/hooks/use-theme';

import { ColorField } from './color-field';
import { EmojiPicker } from './emoji-picker';
import type { HabitFormControl } from './habit-form-schema';

export function AppearanceFields({ control }: { control: HabitFormControl }): ReactElement {
  const { scheme } = useTheme();
  const { field: emojiField } = useController({ control, name: 'emoji' });
  const color = useWatch({ control, name: 'color' });
  const [isEmojiPickerOpen, setIsEmojiPickerOpen] = useState(false);

  const handleEmojiPick = (emoji: string): void => {
    emojiField.onChange(emoji);
    setIsEmojiPickerOpen(false);
  };

  return (
    <Card>
      <View className="flex-row items-start gap-3">
        <Touchable
          aria-label={`Change emoji, ${emojiField.value}`}
          aria-expanded={isEmojiPickerOpen}
          onPress={() => setIsEmojiPickerOpen(!isEmojiPickerOpen)}
        >
          <EmojiTile emoji={emojiField.value} color={adjustColorForDisplay(color, scheme)} size={74} />
          <View className="absolute -bottom-1 -right-1 h-6 w-6 items-center justify-center rounded-full border border-outline bg-cardRaised">
            <Icon name="edit-2" size={11} color="link" />
          </View>
        </Touchable>
        <View className="flex-1">
          <TextField
            control={control}
            name="name"
            label="Name"
            placeholder="Any habit"
            returnKeyType="done"
            lengthLimit={LIMITS.habitNameLength}
          />
        </View>
      </View>
      {isEmojiPickerOpen && <EmojiPicker value={emojiField.value} onPick={handleEmojiPick} />}
      <ColorField control={control} />
    </Card>
  );
}
