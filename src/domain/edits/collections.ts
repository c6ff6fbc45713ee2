/** Replaces the record that has `record.id`, or appends `record`. */
export function upsertRecord<Item extends { id: string }>(records: readonly Item[], record: Item): Item[] {
  const index = records.findIndex(({ id }) => id === record.id);
  const updatedRecords = records.slice();
  updatedRecords[index === -1 ? records.length : index] = record;
  return updatedRecords;
}

/** Returns `records` itself when nothing matches, so that selectors and storage see an unchanged collection. */
export function removeRecords<Item>(records: Item[], shouldRemove: (record: Item) => boolean): Item[] {
  const remainingRecords = records.filter((record) => !shouldRemove(record));
  return remainingRecords.length === records.length ? records : remainingRecords;
}
