import { screen } from '@testing-library/react-native';

import { buildReset, buildUrge, getTimestampBefore } from '../fixtures/builders';
import { renderHabitDetail } from '../setup/render-app';
import { press } from '../setup/user-actions';

async function openTriggers(records: Parameters<typeof renderHabitDetail>[1] = {}) {
  await renderHabitDetail({}, records);
  await press(/^Triggers/);
}

const listNames = (role: string, name: RegExp) =>
  screen.getAllByRole(role, { name }).map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

it('acceptance check 3: a reset tagged Stress restarts the counter and is listed as Stress ×1', async () => {
  await renderHabitDetail();
  expect(screen.getByRole('timer', { name: '10 days clean' })).toBeOnTheScreen();

  await press('Log reset');
  await press('Stress', 'checkbox');
  await press('Log reset');
  expect(screen.getByRole('timer', { name: 'less than a minute clean' })).toBeOnTheScreen();

  await press(/^Triggers/);
  expect(screen.getByRole('group', { name: 'Stress ×1' })).toBeOnTheScreen();
});

it('acceptance check 4: an urge that passed keeps the streak and gives a pass rate of 100%', async () => {
  await renderHabitDetail();

  await press('Log urge');
  await press('Yes', 'radio');
  await press('Log urge');
  expect(screen.getByRole('timer', { name: '10 days clean' })).toBeOnTheScreen();

  await press('Triggers, 100% of urges passed');
  expect(screen.getByRole('group', { name: /^Urges that passed: 100%, 1 of 1/ })).toBeOnTheScreen();
});

it('shows the urge figures when no relapse is tagged', async () => {
  await openTriggers({ urges: [buildUrge(), buildUrge(), buildUrge({ passed: false })] });

  expect(screen.getByText('No relapses tagged yet')).toBeOnTheScreen();
  expect(screen.getByText('67%')).toBeOnTheScreen();
});

it('shows no percent without urges', async () => {
  await openTriggers();

  expect(screen.getByText('No urges yet')).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

it('lists tags in descending order of count', async () => {
  await openTriggers({ resets: [buildReset({ triggers: ['Anger', 'Tired'] }), buildReset({ triggers: ['Tired'] })] });

  expect(listNames('group', /×/)).toEqual(['Tired ×2', 'Anger ×1']);
});

it.each([
  [9, 'Too few urges to show a pattern yet.'],
  [10, /^Most often between 2\sPM and 4\sPM\.$/],
])('states a time of day only with enough records: %i urges', async (urgeCount, expectedText) => {
  await openTriggers({ urges: Array.from({ length: urgeCount }, () => buildUrge()) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('lists urges and resets together, newest first', async () => {
  const urges = [3, 1].map((days) => buildUrge({ at: getTimestampBefore({ days }) }));
  await openTriggers({ urges, resets: [buildReset({ at: getTimestampBefore({ days: 2 }) })] });

  expect(listNames('button', /^Edit /).map((name) => name.split(',')[0])).toEqual([
    'Edit Urge · Yesterday',
    'Edit Reset · Jan 8',
    'Edit Urge · Jan 7',
  ]);
});

it('lists the urges again after the last reset is deleted under the Resets filter', async () => {
  await openTriggers({ urges: [buildUrge()], resets: [buildReset()] });
  await press('Resets', 'radio');
  expect(screen.queryByRole('button', { name: /^Edit Urge/ })).toBeNull();

  await press(/^Edit Reset/);
  await press('Delete');

  expect(screen.getByRole('button', { name: /^Edit Urge/ })).toBeOnTheScreen();
});

it('updates the counts after a reset is tagged from the list', async () => {
  await openTriggers({ resets: [buildReset()] });

  await press(/^Edit Reset/);
  await press('Stress', 'checkbox');
  await press('Save');

  expect(screen.getByRole('group', { name: 'Stress ×1' })).toBeOnTheScreen();
});

it('updates the pass rate after an urge is edited from the list', async () => {
  await openTriggers({ urges: [buildUrge()] });

  await press(/^Edit Urge/);
  await press('No', 'radio');
  await press('Save');

  expect(screen.getByText('0%')).toBeOnTheScreen();
});
