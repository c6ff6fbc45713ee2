import { useState } from 'react';

import { resetSchema } from '@/domain/schemas';
import { normalizeLabel } from '@/domain/text';
import { useServices } from '@/hooks/use-services';
import { addTriggerTag } from '@/store/data-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectTriggerTags } from '@/store/selectors';

interface TriggerEditorOptions {
  getSelectedLabels: () => string[];
  onChange: (labels: string[]) => void;
}

export interface TriggerEditor {
  /** The text of the user's own tag. Null while its input is closed. */
  customText: string | null;
  error: string | undefined;
  setCustomText: (text: string | null) => void;
  toggleLabel: (label: string) => void;
  /** Selects the typed tag and adds it to the list. Returns false, and keeps the text, when it is invalid. */
  commitCustomText: () => boolean;
}

export function useTriggerEditor({ getSelectedLabels, onChange }: TriggerEditorOptions): TriggerEditor {
  const { createId } = useServices();
  const dispatch = useAppDispatch();
  const tags = useAppSelector(selectTriggerTags);
  const [customText, setCustomText] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  const listOtherLabels = (label: string): string[] =>
    getSelectedLabels().filter((selectedLabel) => normalizeLabel(selectedLabel) !== normalizeLabel(label));

  const applyLabels = (labels: string[]): boolean => {
    const result = resetSchema.shape.triggers.safeParse(labels);
    setError(result.error?.issues[0]?.message);
    if (result.success) onChange(labels);
    return result.success;
  };

  const toggleLabel = (label: string): void => {
    const otherLabels = listOtherLabels(label);
    applyLabels(otherLabels.length < getSelectedLabels().length ? otherLabels : [...otherLabels, label]);
  };

  const commitCustomText = (): boolean => {
    const typedLabel = customText?.trim();
    if (typedLabel) {
      const label = tags.find((tag) => normalizeLabel(tag.label) === normalizeLabel(typedLabel))?.label ?? typedLabel;
      if (!applyLabels([...listOtherLabels(label), label])) return false;
      dispatch(addTriggerTag({ tag: { id: createId(), label, builtIn: false } }));
    }
    setCustomText(null);
    return true;
  };

  return { customText, error, setCustomText, toggleLabel, commitCustomText };
}
