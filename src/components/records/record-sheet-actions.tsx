import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/base/button';
import type { RecordReference } from '@/domain/edits/record-edits';
import { useDeleteRecord } from '@/hooks/use-delete-record';

interface RecordSheetActionsProps {
  collection: RecordReference['collection'];
  /** The record being edited. Without it, the sheet adds a record and has no Delete button. */
  record: { id: string; habitId: string } | undefined;
  addLabel: string;
  onSubmit: () => void;
  onClose: () => void;
}

export function RecordSheetActions({
  collection,
  record,
  addLabel,
  onSubmit,
  onClose,
}: RecordSheetActionsProps): ReactElement {
  const deleteRecord = useDeleteRecord();
  if (!record) return <Button label={addLabel} onPress={onSubmit} />;

  const handleDelete = (): void => {
    deleteRecord(collection, record);
    onClose();
  };
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button label="Delete" icon="trash-2" variant="danger" className="grow" onPress={handleDelete} />
      <Button label="Save" className="grow-[3]" onPress={onSubmit} />
    </View>
  );
}
