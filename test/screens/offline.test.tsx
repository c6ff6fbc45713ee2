import { screen } from '@testing-library/react-native';

import { stubPickedFile } from '../fakes/fake-picked-file';
import { openSettings } from '../setup/open-settings';
import { renderApp } from '../setup/render-app';
import { advanceTimers, enterText, pickDate, press } from '../setup/user-actions';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

async function pressEach(names) {
  for (const name of names) await press(name);
}

async function addCutbackHabit() {
  await press('Add your first habit');
  await press('Drinking', 'radio');
  await press('Cut back', 'radio');
  await enterText('Daily limit', '2');
  await pickDate('2027-01-05');
  await press('Save');
  await advanceTimers(1000);
  await press('Keep going');
}

async function exerciseHabitScreens() {
  await pressEach(['Craving SOS', "I'm ready to finish", 'Yes', 'Log urge', 'Log urge', 'Log use', 'Log use']);
  await pressEach(['Calendar', /January 7,/, 'Add relapse', 'Log reset', 'Close', 'Back']);
  await pressEach([/^Streak chart/, 'Back', /^Triggers/, 'Back', /^Health timeline/, 'Back', /^Milestones/, 'Back']);
  await pressEach([/^Journal/, 'Add note']);
  await enterText('Note', 'Slept well.');
  await pressEach(['Save note', 'Back', 'Share', 'Share image', 'Close', 'Back']);
}

async function exerciseSettings({ services }) {
  await openSettings();
  await pressEach([/^Currency/, 'Back', /^All helplines/, 'Back', /^About/, 'Back', /^Export CSV/, /^Export backup/]);
  await press(/^Lock with/, 'switch');
  stubPickedFile(services, services.fileExporter.shareTextFile.mock.lastCall[0].text);
  await pressEach([/^Import backup/, 'Replace my data']);
}

it('acceptance check 12: every feature works without the network', async () => {
  const callNetwork = jest.fn(() => {
    throw new Error('Network request failed');
  });
  NETWORK_GLOBALS.forEach((name) =>
    Object.defineProperty(globalThis, name, { value: callNetwork, configurable: true }),
  );
  const app = await renderApp();

  await addCutbackHabit();
  await exerciseHabitScreens();
  await exerciseSettings(app);

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(callNetwork).not.toHaveBeenCalled();
});
