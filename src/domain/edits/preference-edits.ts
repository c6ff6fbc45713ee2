import type { AppData, Settings, TriggerTag } from '../schemas';
import { normalizeLabel } from '../text';
import { removeRecords } from './collections';

export function updateSettings(appData: AppData, changes: Partial<Omit<Settings, 'schemaVersion'>>): AppData {
  return { ...appData, settings: { ...appData.settings, ...changes } };
}

/** Adds nothing when a tag with the same normalized label exists. */
export function addTriggerTag(appData: AppData, { tag }: { tag: TriggerTag }): AppData {
  const isDuplicate = appData.triggerTags.some(({ label }) => normalizeLabel(label) === normalizeLabel(tag.label));
  return isDuplicate ? appData : { ...appData, triggerTags: [...appData.triggerTags, tag] };
}

/** Resets store labels, not tag ids, so they keep a deleted tag's label. */
export function deleteTriggerTag(appData: AppData, { tagId }: { tagId: string }): AppData {
  return { ...appData, triggerTags: removeRecords(appData.triggerTags, ({ id }) => id === tagId) };
}
