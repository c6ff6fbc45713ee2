import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { IconButton } from '@/components/base/icon-button';
import { Sheet } from '@/components/overlay/sheet';
import { deleteTriggerTag } from '@/store/data-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectTriggerTags } from '@/store/selectors';

export function CustomTagsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const customTags = useAppSelector(selectTriggerTags).filter(({ builtIn }) => !builtIn);

  return (
    <Sheet title="Your tags" description="Deleting a tag takes it off the list. Past resets keep it." onClose={onClose}>
      <View className="gap-2">
        {customTags.map(({ id, label }) => (
          <View key={id} className="flex-row items-center gap-2 rounded-control bg-cardRaised py-1 pl-4 pr-1">
            <AppText className="flex-1">{label}</AppText>
            <IconButton
              icon="trash-2"
              label={`Delete ${label}`}
              variant="plain"
              onPress={() => dispatch(deleteTriggerTag({ tagId: id }))}
            />
          </View>
        ))}
        {customTags.length === 0 && <AppText color="foregroundMuted">You have no tags of your own.</AppText>}
      </View>
      <Button label="Done" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
