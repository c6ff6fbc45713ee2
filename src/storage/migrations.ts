import { CURRENT_SCHEMA_VERSION } from '@/domain/schemas';

/** The collections and `settings` of any schema version, before validation. */
export type UnvalidatedData = Readonly<Record<string, unknown>>;

export interface MigrationStep {
  /** The version that `migrateData` reads. It returns the next version. */
  schemaVersion: number;
  migrateData(data: UnvalidatedData): UnvalidatedData;
}

/** Applied to stored data and to backup files. Empty while version 1 is the only version. */
export const MIGRATION_STEPS: readonly MigrationStep[] = [];

/**
 * Converts `data` from `schemaVersion` to `CURRENT_SCHEMA_VERSION`, and updates `settings.schemaVersion` after each step.
 * Throws when a step is missing or throws. The caller validates the result.
 */
export function runMigrations(
  data: UnvalidatedData,
  schemaVersion: number,
  steps: readonly MigrationStep[],
): UnvalidatedData {
  if (schemaVersion === CURRENT_SCHEMA_VERSION) return data;

  const step = steps.find((candidate) => candidate.schemaVersion === schemaVersion);
  if (!step) throw new Error(`Missing migration step: schemaVersion=${schemaVersion}`);

  const migratedData = step.migrateData(data);
  const settings = Object.assign({}, migratedData.settings, { schemaVersion: schemaVersion + 1 });
  return runMigrations({ ...migratedData, settings }, schemaVersion + 1, steps);
}
