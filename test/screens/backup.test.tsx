import { act, screen } from '@testing-library/react-native';
import Papa from 'papaparse';

import { MAX_BACKUP_SIZE_BYTES, serializeBackup } from '@/backup/backup-file';
import { COLLECTION_NAMES } from '@/domain/schemas';

import { stubPickedFile } from '../fakes/fake-picked-file';
import type { FakeServices } from '../fakes/fake-services';
import { buildAppData, buildHabit, buildReset, createUniqueId, DEFAULT_HABIT_ID, NOW } from '../fixtures/builders';
import { createSampleAppData } from '../fixtures/sample-app-data';
import { deferResult } from '../setup/defer-result';
import { openSettings } from '../setup/open-settings';
import { renderApp } from '../setup/render-app';
import { openHabit, press, pressAndroidBack } from '../setup/user-actions';

const OTHER_HABIT = buildHabit({ id: createUniqueId(), name: 'Sugar' });
const OTHER_BACKUP = serializeBackup(buildAppData({ habits: [OTHER_HABIT] }), NOW);

async function renderSettings(appData = buildAppData({ habits: [buildHabit()], resets: [buildReset()] })) {
  const app = await renderApp({ appData });
  await openSettings();
  return app;
}

function getSharedFile(services: FakeServices) {
  return services.fileExporter.shareTextFile.mock.lastCall[0];
}

async function pickBackup(services: FakeServices, text: string) {
  stubPickedFile(services, text);
  await press('Import backup');
}

describe('export', () => {
  it('acceptance check 10: the CSV has the header and one row per record', async () => {
    const { services, loadStoredAppData } = await renderSettings(createSampleAppData());
    const appData = await loadStoredAppData();
    const recordCount = COLLECTION_NAMES.filter((name) => name !== 'triggerTags').flatMap<unknown>(
      (name) => appData[name],
    ).length;

    await press('Export CSV');

    const { name, mimeType, text } = getSharedFile(services);
    const [header, ...rows] = Papa.parse<string[]>(text).data;
    expect([name, mimeType]).toEqual(['daymark-2027-01-10.csv', 'text/csv']);
    expect(header).toEqual(['habit', 'type', 'at', 'details']);
    expect(rows).toHaveLength(recordCount);
    expect(new Set(rows.map(([habitName]) => habitName)).size).toBe(appData.habits.length);
  });

  it('shares the backup under a dated name', async () => {
    const { services } = await renderSettings();

    await press('Export backup');

    expect(getSharedFile(services)).toMatchObject({
      name: 'daymark-backup-2027-01-10.json',
      mimeType: 'application/json',
    });
  });

  it('includes changes that could not be saved', async () => {
    const { services } = await renderSettings();
    services.keyValueStore.failWrites();
    await press('Plain', 'radio');

    await press('Export backup');

    expect(JSON.parse(getSharedFile(services).text).settings.tone).toBe('plain');
  });

  it('shows progress and starts nothing else until it ends', async () => {
    const { services } = await renderSettings();
    const closeShareSheet = deferResult(services.fileExporter.shareTextFile);

    await press('Export backup');
    await press('Export backup');
    await press('Export CSV');

    expect(screen.getByRole('button', { name: 'Export backup' })).toBeBusy();
    await closeShareSheet();
    expect(screen.getByRole('button', { name: 'Export backup' })).not.toBeBusy();
    expect(services.fileExporter.shareTextFile).toHaveBeenCalledTimes(1);
  });

  it('reports a failure', async () => {
    const { services } = await renderSettings();
    services.fileExporter.shareTextFile.mockRejectedValue(new Error('Disk full'));

    await press('Export backup');

    expect(screen.getByText("We couldn't export the file")).toBeOnTheScreen();
  });

  it('deletes earlier exports at launch', async () => {
    const { services } = await renderApp();

    expect(services.fileExporter.deleteExportedFiles).toHaveBeenCalledTimes(1);
  });
});

describe('import', () => {
  it('acceptance check 11: a backup returns every habit and record after all habits are deleted', async () => {
    const sample = createSampleAppData();
    const { services, loadStoredAppData } = await renderSettings({
      ...sample,
      habits: sample.habits.map((habit) => ({ ...habit, archived: false })),
    });
    const expectedAppData = await loadStoredAppData();
    await press('Export backup');
    await pressAndroidBack();
    for (const { name } of expectedAppData.habits) {
      await openHabit(name);
      await press('Edit habit');
      await press('Delete');
      await press('Delete for good');
    }
    expect((await loadStoredAppData()).habits).toEqual([]);

    stubPickedFile(services, getSharedFile(services).text);
    await press('Restore from a backup');
    await press('Restore');

    expect(await loadStoredAppData()).toEqual(expectedAppData);
    expect(screen.getAllByRole('timer')).toHaveLength(sample.habits.length);
  });

  it('shows what the file holds and what it replaces', async () => {
    const { services } = await renderSettings();

    await pickBackup(services, OTHER_BACKUP);

    expect(screen.getByText('In the backup: 1 habit')).toBeOnTheScreen();
    expect(screen.getByText('On this phone: 1 habit, 1 reset')).toBeOnTheScreen();
  });

  it('changes nothing when the confirmation is cancelled', async () => {
    const { services, loadStoredAppData } = await renderSettings();
    const expectedAppData = await loadStoredAppData();
    await pickBackup(services, OTHER_BACKUP);

    await press('Cancel');

    expect(await loadStoredAppData()).toEqual(expectedAppData);
  });

  it('shows nothing when the picker is cancelled', async () => {
    await renderSettings();

    await press('Import backup');

    expect(screen.getByRole('button', { name: 'Import backup' })).not.toBeBusy();
  });

  it.each([
    ['truncated', OTHER_BACKUP.slice(0, 200), /incomplete or damaged/],
    ['foreign', '{"items":[]}', /isn.t a Daymark backup/],
    ['newer', OTHER_BACKUP.replace('"schemaVersion":1', '"schemaVersion":999'), /newer version/],
  ])('explains a %s file and writes nothing', async (_, text, expectedMessage) => {
    const { services } = await renderSettings();
    const writeCount = services.keyValueStore.getWriteOperationCount();

    await pickBackup(services, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.keyValueStore.getWriteOperationCount()).toBe(writeCount);
  });

  it('refuses an oversized file without reading it', async () => {
    const { services } = await renderSettings();
    const file = stubPickedFile(services, OTHER_BACKUP, MAX_BACKUP_SIZE_BYTES + 1);

    await press('Import backup');

    expect(screen.getByText(/over 100 MB/)).toBeOnTheScreen();
    expect(file.readText).not.toHaveBeenCalled();
    expect(file.release).toHaveBeenCalledTimes(1);
  });

  it('reports an unreadable file and deletes its copy', async () => {
    const { services } = await renderSettings();
    const file = stubPickedFile(services, '');
    file.readText.mockRejectedValue(new Error('Read failed'));

    await press('Import backup');

    expect(screen.getByText("We couldn't read that file")).toBeOnTheScreen();
    expect(file.release).toHaveBeenCalledTimes(1);
  });

  it('keeps the old data on screen and in storage when the commit fails', async () => {
    const { services, loadStoredAppData } = await renderSettings();
    const expectedAppData = await loadStoredAppData();
    await pickBackup(services, OTHER_BACKUP);
    services.keyValueStore.failWrites({ afterOperationCount: 1 });

    await press('Replace my data');

    expect(screen.getByText("We couldn't save that")).toBeOnTheScreen();
    await press('OK');
    await pressAndroidBack();
    expect(screen.getByText('Vaping')).toBeOnTheScreen();
    expect(await loadStoredAppData()).toEqual(expectedAppData);
  });

  it('blocks all input during the commit', async () => {
    const { services } = await renderSettings();
    await pickBackup(services, OTHER_BACKUP);
    jest.spyOn(services.keyValueStore, 'setItem').mockReturnValue(new Promise(() => undefined));

    await press('Replace my data');
    await pressAndroidBack();

    expect(screen.getByRole('progressbar', { name: 'Restoring your backup' })).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
  });

  it.each([true, false])("keeps this device's lockEnabled=%s", async (isLockEnabled) => {
    const { services, loadStoredAppData } = await renderSettings(
      buildAppData({ settings: { lockEnabled: isLockEnabled } }),
    );
    await pickBackup(
      services,
      serializeBackup(buildAppData({ settings: { lockEnabled: !isLockEnabled, tone: 'tough' } }), NOW),
    );

    await press('Restore');

    expect((await loadStoredAppData()).settings).toMatchObject({ lockEnabled: isLockEnabled, tone: 'tough' });
  });

  it('cancels Undo', async () => {
    const { services } = await renderApp({ appData: buildAppData({ habits: [buildHabit()] }) });
    await openHabit();
    await press('Log reset');
    await press('Log reset');
    await press('Back');
    await openSettings();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    await pickBackup(services, OTHER_BACKUP);

    await press('Replace my data');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('closes the screen of a replaced habit that a deep link opened', async () => {
    const { services } = await renderSettings();
    const finishReading = deferResult(stubPickedFile(services, '').readText);
    await press('Import backup');
    await act(async () => services.links.emitUrl(`daymark://habit/${DEFAULT_HABIT_ID}`));
    await finishReading(OTHER_BACKUP);

    await press('Replace my data');

    expect(screen.getByRole('button', { name: /^Sugar, Grade/ })).toBeOnTheScreen();
  });
});
