import { CURRENT_SCHEMA_VERSION } from '@/domain/schemas';

import { createFakeKeyValueStore } from '../../../test/fakes/fake-key-value-store';
import { createSampleAppData } from '../../../test/fixtures/sample-app-data';
import storageV1 from '../../../test/fixtures/storage-v1.json';
import { createAppDataRepository } from '../app-data-repository';
import { MIGRATION_STEPS, runMigrations } from '../migrations';

function throwStepError() {
  throw new Error('Step failed');
}

describe('runMigrations', () => {
  const createStep = (schemaVersion) => ({
    schemaVersion,
    migrateData: (data) => ({ ...data, inputVersions: [...data.inputVersions, data.settings.schemaVersion] }),
  });

  it('has one step for each version before the current one', () => {
    const expectedVersions = Array.from({ length: CURRENT_SCHEMA_VERSION - 1 }, (_, index) => index + 1);

    expect(MIGRATION_STEPS.map(({ schemaVersion }) => schemaVersion)).toEqual(expectedVersions);
  });

  it('returns data of the current version unchanged', () => {
    const data = createSampleAppData();

    expect(runMigrations(data, CURRENT_SCHEMA_VERSION, [createStep(CURRENT_SCHEMA_VERSION - 1)])).toBe(data);
  });

  it('applies the steps from the given version in order and updates the version', () => {
    const versions = [3, 2, 1].map((distance) => CURRENT_SCHEMA_VERSION - distance);
    const data = { inputVersions: [], settings: { theme: 'dark', schemaVersion: versions[1] } };

    expect(runMigrations(data, versions[1], versions.map(createStep))).toEqual({
      inputVersions: versions.slice(1),
      settings: { theme: 'dark', schemaVersion: CURRENT_SCHEMA_VERSION },
    });
  });

  it('throws when a step is missing', () => {
    expect(() => runMigrations({}, 0, [])).toThrow('Missing migration step: schemaVersion=0');
  });
});

describe('migration at load', () => {
  // A synthetic version 0, in which the urges collection has another name.
  const oldValues = {
    ...storageV1,
    'daymark:manifest:3': storageV1['daymark:manifest:3']
      .replace('"schemaVersion":1', '"schemaVersion":0')
      .replace('"urges":', '"cravings":'),
  };
  const renameCollection = ({ cravings, ...data }) => ({ ...data, urges: cravings });
  const createRepository = (store, migrateData) =>
    createAppDataRepository(store, [{ schemaVersion: 0, migrateData }, ...MIGRATION_STEPS]);

  it('returns the migrated data', async () => {
    const repository = createRepository(createFakeKeyValueStore(oldValues), renameCollection);

    expect(await repository.loadAppData()).toEqual(createSampleAppData());
  });

  it('commits the result, so the next load runs no step', async () => {
    const store = createFakeKeyValueStore(oldValues);
    await createRepository(store, renameCollection).loadAppData();

    expect(await createRepository(store, throwStepError).loadAppData()).toEqual(createSampleAppData());
  });

  it.each([
    ['throws', throwStepError],
    ['returns data that fails the schema', (data) => data],
    ['returns data with a broken reference', (data) => ({ ...renameCollection(data), habits: [] })],
  ])('writes nothing when a step %s', async (_description, migrateData) => {
    const store = createFakeKeyValueStore(oldValues);

    await expect(createRepository(store, migrateData).loadAppData()).rejects.toMatchObject({
      reason: 'migrationFailed',
    });
    expect(store.getWriteOperationCount()).toBe(0);
  });

  it('keeps the old data when the commit fails, and succeeds on retry', async () => {
    const store = createFakeKeyValueStore(oldValues);
    const repository = createRepository(store, renameCollection);
    store.failWrites({ afterOperationCount: 3 });
    await expect(repository.loadAppData()).rejects.toMatchObject({ reason: 'migrationFailed' });
    expect(Object.fromEntries(store.values)).toMatchObject(oldValues);
    store.clearFailures();

    expect(await repository.loadAppData()).toEqual(createSampleAppData());
  });
});
