import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/base/button';
import { Chip } from '@/components/base/chip';
import { Field } from '@/components/base/field';
import { Icon } from '@/components/base/icon';
import { TextBox } from '@/components/base/text-box';
import { LIMITS } from '@/domain/limits';
import { normalizeLabel } from '@/domain/text';
import { useOpenOverlay } from '@/hooks/use-overlays';
import { useAppSelector } from '@/store/hooks';
import { selectTriggerTags } from '@/store/selectors';

import { CustomTagsSheet } from './custom-tags-sheet';
import type { TriggerEditor } from './use-trigger-editor';

export function TriggerField({
  selectedLabels,
  editor,
}: {
  selectedLabels: string[];
  editor: TriggerEditor;
}): ReactElement {
  const openOverlay = useOpenOverlay();
  const tags = useAppSelector(selectTriggerTags);
  const selectedKeys = selectedLabels.map(normalizeLabel);
  // A past reset can carry a label whose tag has been deleted.
  const unlistedLabels = selectedLabels.filter(
    (label) => !tags.some((tag) => normalizeLabel(tag.label) === normalizeLabel(label)),
  );

  return (
    <Field label="What led to it" status={`${selectedLabels.length} of ${LIMITS.triggerCount}`} error={editor.error}>
      <View className="flex-row flex-wrap gap-x-2">
        {[...tags.map(({ label }) => label), ...unlistedLabels].map((label) => {
          const isSelected = selectedKeys.includes(normalizeLabel(label));
          return (
            <Chip
              key={label}
              role="checkbox"
              label={label}
              isSelected={isSelected}
              leading={isSelected && <Icon name="check" size={14} color="link" />}
              onPress={() => editor.toggleLabel(label)}
            />
          );
        })}
        {editor.customText === null && (
          <Chip
            role="button"
            label="Your own"
            accessibilityLabel="Add your own tag"
            leading={<Icon name="plus" size={14} />}
            onPress={() => editor.setCustomText('')}
          />
        )}
        {tags.some(({ builtIn }) => !builtIn) && (
          <Button
            label="Edit tags"
            variant="link"
            isCompact
            onPress={() => openOverlay('customTags', (close) => <CustomTagsSheet onClose={close} />)}
          />
        )}
      </View>
      {editor.customText !== null && (
        <TextBox
          aria-label="Your own tag"
          placeholder="Your own tag"
          autoFocus
          returnKeyType="done"
          value={editor.customText}
          isInvalid={editor.error !== undefined}
          onChangeText={editor.setCustomText}
          onSubmitEditing={editor.commitCustomText}
          trailing={<Button label="Add" variant="link" isCompact onPress={editor.commitCustomText} />}
        />
      )}
    </Field>
  );
}
