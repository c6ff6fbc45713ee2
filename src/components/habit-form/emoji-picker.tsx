import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Emoji } from '@/components/base/emoji';
import { Field } from '@/components/base/field';
import { TextBox } from '@/components/base/text-box';
import { Touchable } from '@/components/base/touchable';
import { COMMON_EMOJI } from '@/constants/habit-presets';
import { findEmoji } from '@/domain/text';

export function EmojiPicker({ value, onPick }: { value: string; onPick: (emoji: string) => void }): ReactElement {
  const [typedText, setTypedText] = useState('');

  const handleChangeText = (text: string): void => {
    const emoji = findEmoji(text).at(-1);
    if (emoji) onPick(emoji);
    else setTypedText(text);
  };

  return (
    <Field error={typedText === '' ? undefined : 'Switch to your emoji keyboard and choose one.'}>
      <View role="radiogroup" aria-label="Emoji" className="flex-row flex-wrap">
        {COMMON_EMOJI.map((emoji) => (
          <Touchable
            key={emoji}
            role="radio"
            aria-label={emoji}
            aria-checked={emoji === value}
            onPress={() => onPick(emoji)}
            className={`h-12 w-[16.66%] items-center justify-center rounded-control ${emoji === value ? 'bg-primary/20' : 'bg-primary/0'}`}
          >
            <Emoji emoji={emoji} size={24} />
          </Touchable>
        ))}
      </View>
      <TextBox
        aria-label="Any emoji"
        placeholder="Or type any emoji"
        autoCorrect={false}
        value={typedText}
        onChangeText={handleChangeText}
      />
    </Field>
  );
}
