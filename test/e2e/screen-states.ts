import type { Page } from '@playwright/test';

import { pickDate, press, pressEach } from './preview-test';

const QUIT_HABIT = /^Vaping.*, Grade/;
const CUTBACK_HABIT = /^Wine.*, Grade/;
const CONQUERED_HABIT = /^Smoking.*, Grade/;

/** Opens a state from the first screen of its scenario. */
type OpenState = (page: Page) => Promise<void>;

const pressButtons =
  (...names: (string | RegExp)[]): OpenState =>
  (page) =>
    pressEach(page, names);

const pressInSettings =
  (...names: (string | RegExp)[]): OpenState =>
  async (page) => {
    await press(page, 'Settings', 'tab');
    await pressEach(page, names);
  };

const pressInNewHabit =
  (preset: string, startDate: string | null, ...names: (string | RegExp)[]): OpenState =>
  async (page) => {
    await press(page, 'Add your first habit');
    await press(page, preset, 'radio');
    if (startDate) await pickDate(page, startDate);
    await pressEach(page, ['Save', ...names]);
  };

async function openInvalidForm(page: Page) {
  await press(page, 'Add your first habit');
  await press(page, 'Drinking', 'radio');
  await press(page, 'Cut back', 'radio');
  await press(page, 'Save');
}

async function openCelebration(page: Page, startDate: string) {
  await pressInNewHabit('Smoking', startDate)(page);
  await page.getByText('Milestone reached').waitFor();
}

async function openLockScreen(page: Page) {
  page.once('dialog', (dialog) => void dialog.accept());
  await press(page, 'Settings', 'tab');
  await page.getByRole('switch').click();
  // The preview's controls exist only in a wide window.
  const phoneSize = page.viewportSize() ?? { width: 390, height: 844 };
  await page.setViewportSize({ width: 1000, height: 900 });
  await press(page, 'Relaunch');
  await page.setViewportSize(phoneSize);
  await page.getByRole('button', { name: 'Unlock' }).waitFor();
}

/** States that need the habits of the `demo`, `large` or `longest` scenario. */
const POPULATED_STATES: Record<string, OpenState> = {
  home: pressButtons(),
  detail: pressButtons(QUIT_HABIT),
  'detail-cutback': pressButtons(CUTBACK_HABIT),
  'detail-conquered': pressButtons(CONQUERED_HABIT),
  'grade-explanation': pressButtons(CUTBACK_HABIT, /^Grade/),
  'edit-habit': pressButtons(CUTBACK_HABIT, 'Edit habit'),
  'delete-habit': pressButtons(QUIT_HABIT, 'Edit habit', 'Delete'),
  sos: pressButtons(/^Craving SOS for Vaping/),
  'sos-question': pressButtons(/^Craving SOS for Vaping/, "I'm ready to finish"),
  'log-reset': pressButtons(QUIT_HABIT, 'Log reset'),
  'log-urge': pressButtons(QUIT_HABIT, 'Log urge'),
  'log-use': pressButtons(CUTBACK_HABIT, 'Log use'),
  'undo-toast': pressButtons(/^Log one for Wine/),
  calendar: pressButtons(CUTBACK_HABIT, 'Calendar'),
  'month-picker': pressButtons(QUIT_HABIT, 'Calendar', /choose a month/),
  'day-editor': pressButtons(CUTBACK_HABIT, /January 10, today/),
  milestones: pressButtons(QUIT_HABIT, /^Milestones/),
  'streak-chart': pressButtons(QUIT_HABIT, /^Streak chart/),
  'streak-chart-cutback': pressButtons(CUTBACK_HABIT, /^Streak chart/),
  triggers: pressButtons(QUIT_HABIT, /^Triggers/),
  journal: pressButtons(QUIT_HABIT, /^Journal/),
  'journal-entry': pressButtons(QUIT_HABIT, /^Journal/, 'Add note'),
  'health-timeline': pressButtons(QUIT_HABIT, /^Health timeline/),
  'health-timeline-alcohol': pressButtons(CUTBACK_HABIT, /^Health timeline/),
  'share-card': pressButtons(QUIT_HABIT, 'Share'),
  'share-card-conquered': pressButtons(CONQUERED_HABIT, 'Share'),
  settings: pressInSettings(),
  currency: pressInSettings(/^Currency/),
  helplines: pressInSettings(/^All helplines/),
  about: pressInSettings(/^About/),
  'archived-habits': async (page) => {
    await pressEach(page, [QUIT_HABIT, 'Edit habit', 'Archive', 'Archive']);
    await pressInSettings(/^Archived habits/)(page);
  },
  lock: openLockScreen,
};

const EMPTY_STATES: Record<string, OpenState> = {
  'empty-home': pressButtons(),
  'new-habit': pressButtons('Add your first habit'),
  'new-habit-pickers': pressButtons('Add your first habit', /^Change emoji/, 'Any colour'),
  'new-habit-invalid': openInvalidForm,
  'first-day-detail': pressInNewHabit('Vaping', null),
  'first-day-streak-chart': pressInNewHabit('Vaping', null, /^Streak chart/),
  'empty-triggers': pressInNewHabit('Vaping', null, /^Triggers/),
  'empty-journal': pressInNewHabit('Vaping', null, /^Journal/),
  'empty-archive': pressInSettings(/^Archived habits/),
  celebration: (page) => openCelebration(page, '2027-01-02'),
  'celebration-conquered': (page) => openCelebration(page, '2022-01-02'),
};

function listStates(states: Record<string, OpenState>, scenario: string) {
  return Object.entries(states).map(([name, openState]) => ({
    name,
    async open(page: Page) {
      await page.goto(`/?scenario=${scenario}`);
      await page.getByRole('heading').first().waitFor();
      await openState(page);
      // Sheets, fades and the dial's sweep run on timers that the page does not expose.
      await page.waitForTimeout(1100);
    },
  }));
}

/** Every screen and overlay of the app. `populatedScenario` supplies the habits. */
export function listScreenStates(populatedScenario: 'demo' | 'large' | 'longest') {
  return [
    ...listStates(POPULATED_STATES, populatedScenario),
    ...listStates(EMPTY_STATES, 'empty'),
    ...listStates({ 'load-error': pressButtons() }, 'damaged'),
  ];
}
