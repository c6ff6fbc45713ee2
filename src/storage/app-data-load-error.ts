/**
 * - `unreadable`: the key-value store rejected a read, so a retry may succeed.
 * - `damaged`: a manifest or chunk is missing or malformed.
 * - `newerVersion`: the stored `schemaVersion` is above `CURRENT_SCHEMA_VERSION`.
 * - `migrationFailed`: a migration step, the validation of its result or its commit failed.
 */
export type LoadFailureReason = 'unreadable' | 'damaged' | 'newerVersion' | 'migrationFailed';

export class AppDataLoadError extends Error {
  readonly reason: LoadFailureReason;

  constructor(reason: LoadFailureReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppDataLoadError';
    this.reason = reason;
  }
}
