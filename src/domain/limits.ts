/** Input limits, shared by the record schemas, the forms and the import. Lengths count code points. */
export const LIMITS = {
  habitNameLength: 40,
  reasonLength: 500,
  noteLength: 500,
  journalTextLength: 5000,
  unitLabelLength: 20,
  triggerLabelLength: 30,
  triggerCount: 5,
  amount: 999,
  dailyCost: 100_000,
  intensity: 5,
  earliestDate: '1900-01-01',
} as const;
