import * as z from 'zod';

import { CURRENT_SCHEMA_VERSION } from '@/domain/schemas';

import { AppDataLoadError } from './app-data-load-error';

// The schemas are loose because a manifest can belong to any schema version.
const versionedSettingsSchema = z.looseObject({ schemaVersion: z.int() });
const versionHeaderSchema = z.object({ settings: versionedSettingsSchema });
const manifestSchema = z.object({
  settings: versionedSettingsSchema.nullable(),
  chunkKeys: z.record(z.string(), z.array(z.string())),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** Precedes the first chunks ever written, so that an interrupted first save loads as a first launch, not as damage. */
export const EMPTY_MANIFEST: Manifest = { settings: null, chunkKeys: {} };

/** Throws `AppDataLoadError` when the value of `key` is missing or is not JSON. */
export function parseStoredJson(key: string, json: string | null | undefined): unknown {
  if (typeof json !== 'string') throw new AppDataLoadError('damaged', `Missing value: key=${key}`);
  try {
    return JSON.parse(json);
  } catch (cause) {
    throw new AppDataLoadError('damaged', `Invalid JSON: key=${key}`, { cause });
  }
}

export function parseManifest(key: string, json: string | null): Manifest {
  const value = parseStoredJson(key, json);

  // Checked first, because a newer version may have changed the rest of the manifest.
  const schemaVersion = versionHeaderSchema.safeParse(value).data?.settings.schemaVersion;
  if (schemaVersion !== undefined && schemaVersion > CURRENT_SCHEMA_VERSION) {
    throw new AppDataLoadError('newerVersion', `Unsupported schemaVersion=${schemaVersion}: key=${key}`);
  }

  const result = manifestSchema.safeParse(value);
  if (!result.success) throw new AppDataLoadError('damaged', `Invalid manifest: key=${key}`, { cause: result.error });
  return result.data;
}
