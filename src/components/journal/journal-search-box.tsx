import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/base/icon';
import { IconButton } from '@/components/base/icon-button';
import { TextBox } from '@/components/base/text-box';

export function JournalSearchBox({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}): ReactElement {
  return (
    <View className="px-4 pb-2 pt-1">
      <TextBox
        aria-label="Search notes"
        placeholder="Search notes"
        value={query}
        onChangeText={onChange}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        leading={<Icon name="search" size={18} color="foregroundMuted" />}
        trailing={
          query !== '' && (
            <View className="-mr-3">
              <IconButton icon="x" label="Clear search" variant="plain" onPress={() => onChange('')} />
            </View>
          )
        }
      />
    </View>
  );
}
