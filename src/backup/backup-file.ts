import * as z from 'zod';

import { findIntegrityViolation } from '@/domain/app-data-integrity';
import { appDataSchema, CURRENT_SCHEMA_VERSION, type AppData } from '@/domain/schemas';
import type { Timestamp } from '@/domain/time/timestamp';
import { MIGRATION_STEPS, runMigrations, type MigrationStep, type UnvalidatedData } from '@/storage/migrations';
import { RAW_DATA_FORMAT } from '@/storage/raw-data';

import { CSV_FIELDS } from './csv-export';
import { describeIntegrityViolation, describeSchemaIssue, getIssueMessage } from './record-errors';

/** Compare a picked file's size with this before reading it. */
export const MAX_BACKUP_SIZE_BYTES = 100 * 1024 * 1024;

/** `error` is shown to the user. */
export type BackupParseResult = { success: true; appData: AppData } | { success: false; error: string };

const BACKUP_FORMAT = 'daymark-backup';

const FILE_ERRORS = {
  empty: 'This file is empty. Choose another copy of your backup.',
  foreign: 'This file isn’t a Daymark backup. Choose a .json file that you exported from Daymark.',
  csv: 'This is a CSV export, which is for spreadsheets and can’t be imported. Choose a .json backup instead.',
  rawData: 'This is a raw data export, which can’t be imported. Choose a backup instead.',
  damaged: 'This file is incomplete or damaged. Choose another copy of your backup.',
  unknownVersion: 'This backup doesn’t name a version that Daymark knows. Choose another copy of it.',
  newerVersion: 'This backup comes from a newer version of Daymark. Update the app, then try again.',
  migrationFailed: 'This backup comes from an older version of Daymark and couldn’t be converted.',
} as const;

const envelopeSchema = z.looseObject({ format: z.string() });

export function serializeBackup(appData: AppData, exportedAt: Timestamp): string {
  return JSON.stringify({ format: BACKUP_FORMAT, schemaVersion: CURRENT_SCHEMA_VERSION, exportedAt, ...appData });
}

function createFailure(error: string): BackupParseResult {
  return { success: false, error };
}

function describeInvalidJson(text: string): string {
  if (text === '') return FILE_ERRORS.empty;
  if (text.startsWith(CSV_FIELDS.join(','))) return FILE_ERRORS.csv;
  if (text.startsWith('{') || text.includes(BACKUP_FORMAT)) return FILE_ERRORS.damaged;
  return FILE_ERRORS.foreign;
}

function validateAppData(data: UnvalidatedData): BackupParseResult {
  const result = appDataSchema.safeParse(data, { error: getIssueMessage });
  if (!result.success) {
    const [issue] = result.error.issues;
    return createFailure(issue ? describeSchemaIssue(data, issue) : FILE_ERRORS.damaged);
  }
  const violation = findIntegrityViolation(result.data);
  if (violation) return createFailure(describeIntegrityViolation(result.data, violation));
  return { success: true, appData: result.data };
}

function parseEnvelope(value: unknown, migrationSteps: readonly MigrationStep[]): BackupParseResult {
  const envelope = envelopeSchema.safeParse(value).data;
  if (envelope?.format === RAW_DATA_FORMAT) return createFailure(FILE_ERRORS.rawData);
  if (envelope?.format !== BACKUP_FORMAT) return createFailure(FILE_ERRORS.foreign);

  const { format, exportedAt, schemaVersion: versionValue, ...data } = envelope;
  const schemaVersion = z.int().safeParse(versionValue).data;
  const oldestVersion = Math.min(CURRENT_SCHEMA_VERSION, ...migrationSteps.map((step) => step.schemaVersion));
  if (schemaVersion === undefined || schemaVersion < oldestVersion) return createFailure(FILE_ERRORS.unknownVersion);
  if (schemaVersion > CURRENT_SCHEMA_VERSION) return createFailure(FILE_ERRORS.newerVersion);

  let migratedData: UnvalidatedData;
  try {
    migratedData = runMigrations(data, schemaVersion, migrationSteps);
  } catch {
    return createFailure(FILE_ERRORS.migrationFailed);
  }
  return validateAppData(migratedData);
}

/** Migrates and validates the whole file. Never throws. Unknown fields are dropped. */
export function parseBackup(
  text: string,
  migrationSteps: readonly MigrationStep[] = MIGRATION_STEPS,
): BackupParseResult {
  // `trim` also removes a byte order mark, which JSON.parse rejects.
  const json = text.trim();
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    return createFailure(describeInvalidJson(json));
  }
  return parseEnvelope(value, migrationSteps);
}
