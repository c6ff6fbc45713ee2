import { CURRENT_SCHEMA_VERSION, type AppData } from './schemas';

const BUILT_IN_TRIGGER_LABELS = ['Stress', 'Boredom', 'Social', 'Tired', 'Lonely', 'Anger', 'Celebration', 'Routine'];

/** Returns the data of a first launch. `currency` is an ISO 4217 code. */
export function createInitialAppData(currency: string, createId: () => string): AppData {
  return {
    habits: [],
    resets: [],
    useLogs: [],
    dayOverrides: [],
    urges: [],
    journalEntries: [],
    milestonesSeen: [],
    triggerTags: BUILT_IN_TRIGGER_LABELS.map((label) => ({ id: createId(), label, builtIn: true })),
    settings: {
      tone: 'encouraging',
      theme: 'system',
      lockEnabled: false,
      currency,
      schemaVersion: CURRENT_SCHEMA_VERSION,
    },
  };
}
