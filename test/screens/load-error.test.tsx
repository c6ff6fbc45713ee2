import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@/backup/backup-file';
import { createAppDataRepository } from '@/storage/app-data-repository';

import { stubPickedFile } from '../fakes/fake-picked-file';
import { createFakeServices } from '../fakes/fake-services';
import { buildAppData, buildHabit, buildReset, NOW } from '../fixtures/builders';
import { renderApp } from '../setup/render-app';
import { press } from '../setup/user-actions';

type LockSetting = 'on' | 'off' | 'unknown';

async function createStoredServices(isLockEnabled = false) {
  const services = createFakeServices();
  const appData = buildAppData({
    habits: [buildHabit()],
    resets: [buildReset()],
    settings: { lockEnabled: isLockEnabled },
  });
  await createAppDataRepository(services.keyValueStore).saveAppData(appData);
  return services;
}

/** Damages a chunk, or the manifest for an unknown lock setting. */
async function renderDamagedApp(lockSetting: LockSetting = 'off') {
  const services = await createStoredServices(lockSetting === 'on');
  const { values } = services.keyValueStore;
  for (const key of values.keys()) {
    if (key.includes(lockSetting === 'unknown' ? 'manifest' : 'resets')) values.set(key, '{');
  }
  const damagedValues = new Map(values);
  return { ...(await renderApp({ services })), damagedValues };
}

async function startOver() {
  await press(/^Start over/);
  await press('Delete everything');
}

it('opens the app when Retry succeeds', async () => {
  const services = await createStoredServices();
  services.keyValueStore.failReads();
  await renderApp({ services });
  expect(screen.getByText(/storage didn't respond/)).toBeOnTheScreen();
  services.keyValueStore.clearFailures();

  await press('Retry');

  expect(screen.getByText('Vaping')).toBeOnTheScreen();
});

it('says that Retry failed, without authenticating or writing', async () => {
  const { services, damagedValues } = await renderDamagedApp('on');

  await press('Retry');

  expect(screen.getByText(/That didn't work/)).toBeOnTheScreen();
  expect(services.authenticator.authenticate).not.toHaveBeenCalled();
  expect(services.keyValueStore.values).toEqual(damagedValues);
});

it('asks for an update when the data is from a newer version', async () => {
  const services = await createStoredServices();
  const { values } = services.keyValueStore;
  values.forEach((value, key) => values.set(key, value.replace('"schemaVersion":1', '"schemaVersion":999')));

  await renderApp({ services });

  expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
});

it('exports the raw data without a prompt when the lock is off', async () => {
  const { services, damagedValues } = await renderDamagedApp();

  await press(/^Export raw data/);

  const [{ name, text }] = services.fileExporter.shareTextFile.mock.lastCall;
  expect(name).toBe('daymark-raw-data-2027-01-10.json');
  expect(JSON.parse(text).values).toEqual(Object.fromEntries(damagedValues));
  expect(services.authenticator.authenticate).not.toHaveBeenCalled();
});

it.each(['on', 'unknown'] as const)(
  'refuses every action when the lock is %s and the prompt is cancelled',
  async (lockSetting) => {
    const { services, damagedValues } = await renderDamagedApp(lockSetting);
    services.authenticator.authenticate.mockResolvedValue('cancelled');

    await press(/^Export raw data/);
    await press(/^Restore from a backup/);
    await startOver();

    expect(services.authenticator.authenticate).toHaveBeenCalledTimes(3);
    expect(services.fileExporter.shareTextFile).not.toHaveBeenCalled();
    expect(services.fileImporter.pickFile).not.toHaveBeenCalled();
    expect(services.keyValueStore.values).toEqual(damagedValues);
  },
);

it('reports a failed authentication', async () => {
  const { services } = await renderDamagedApp('on');
  services.authenticator.authenticate.mockResolvedValue('failed');

  await press(/^Export raw data/);

  expect(screen.getByText("We couldn't confirm it's you")).toBeOnTheScreen();
  expect(services.fileExporter.shareTextFile).not.toHaveBeenCalled();
});

it('changes nothing when Start over is cancelled', async () => {
  const { services, damagedValues } = await renderDamagedApp();

  await press(/^Start over/);
  await press('Cancel');

  expect(services.keyValueStore.values).toEqual(damagedValues);
});

it('keeps the damaged data when Start over cannot be saved', async () => {
  const { services, damagedValues } = await renderDamagedApp();
  services.keyValueStore.failWrites();

  await startOver();

  expect(screen.getByText("We couldn't save that")).toBeOnTheScreen();
  expect(services.keyValueStore.values).toEqual(damagedValues);
});

it('starts over with the lock off on a device without a passcode', async () => {
  const { services, loadStoredAppData } = await renderDamagedApp('unknown');
  services.authenticator.authenticate.mockResolvedValue('noPasscode');
  services.authenticator.getSecurityLevel.mockResolvedValue('none');

  await startOver();

  expect((await loadStoredAppData()).settings.lockEnabled).toBe(false);
});

describe.each([
  ['on', true],
  ['off', false],
  ['unknown', true],
] as const)('when the lock is %s', (lockSetting, isLockExpected) => {
  it(`starts over with lockEnabled=${isLockExpected}`, async () => {
    const { loadStoredAppData } = await renderDamagedApp(lockSetting);

    await startOver();

    expect(screen.getByRole('button', { name: 'Add your first habit' })).toBeOnTheScreen();
    expect((await loadStoredAppData()).settings.lockEnabled).toBe(isLockExpected);
  });

  it(`restores a backup with lockEnabled=${isLockExpected}`, async () => {
    const { services, loadStoredAppData } = await renderDamagedApp(lockSetting);
    const appData = buildAppData({
      habits: [buildHabit({ name: 'Sugar' })],
      settings: { lockEnabled: !isLockExpected },
    });
    stubPickedFile(services, serializeBackup(appData, NOW));

    await press(/^Restore from a backup/);
    await press('Replace my data');

    expect(screen.getByText('Sugar')).toBeOnTheScreen();
    expect((await loadStoredAppData()).settings.lockEnabled).toBe(isLockExpected);
  });
});
