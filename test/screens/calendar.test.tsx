import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildReset, buildUseLog, getTimestampBefore } from '../fixtures/builders';
import { renderHabitDetail } from '../setup/render-app';
import { press } from '../setup/user-actions';

async function renderCalendar(...parameters) {
  await renderHabitDetail(...parameters);
  await press('Calendar');
}

async function swipe(translationX) {
  await act(async () => fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX }]));
}

it.each([
  'Friday, January 1, Unknown',
  'Monday, January 4, Within limit',
  'Friday, January 8, Over limit',
  'Saturday, January 9, Relapse',
  'Sunday, January 10, today, In progress',
])('labels %s', async (expectedName) => {
  await renderCalendar(
    { mode: 'cutback', startAt: getTimestampBefore({ days: 6 }) },
    { resets: [buildReset()], useLogs: [buildUseLog({ at: getTimestampBefore({ days: 2 }), amount: 4 })] },
  );

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it('disables future days', async () => {
  await renderCalendar();

  expect(screen.getByRole('button', { name: 'Monday, January 11' })).toBeDisabled();
});

it('marks the local date of a reset whose UTC date is the next day', async () => {
  await renderCalendar({}, { resets: [buildReset({ at: '2027-01-05T19:00:00.000-06:00' })] });

  expect(screen.getByRole('button', { name: 'Tuesday, January 5, Relapse' })).toBeOnTheScreen();
});

it('keeps the date of a reset that was logged in another time zone', async () => {
  await renderCalendar(
    {},
    { resets: [buildReset({ at: '2027-01-05T09:00:00.000+08:00' })] },
    { now: '2027-01-10T14:00:00.000-08:00' },
  );

  expect(screen.getByRole('button', { name: 'Tuesday, January 5, Relapse' })).toBeOnTheScreen();
});

it("shows the month's totals", async () => {
  await renderCalendar({}, { resets: [buildReset()] });

  expect(screen.getByLabelText('Clean: 8')).toBeOnTheScreen();
  expect(screen.getByLabelText('Relapse: 1')).toBeOnTheScreen();
});

it('describes the heatmap for screen readers', async () => {
  await renderCalendar({}, { resets: [buildReset()] });

  expect(screen.getByRole('img', { name: '9 days clean, 1 relapse day' })).toBeOnTheScreen();
});

it('steps to the previous month with a tap', async () => {
  await renderCalendar();

  await press('Previous month');

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
});

it('steps to the previous month with a swipe', async () => {
  await renderCalendar();

  await swipe(120);

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
});

it('does not swipe past the current month', async () => {
  await renderCalendar();

  await swipe(-120);

  expect(screen.getByText('January 2027')).toBeOnTheScreen();
});

it('jumps to a month of another year in three taps', async () => {
  await renderCalendar();

  await press(/choose a month/);
  await press('2021', 'radio');
  await press('March 2021');

  expect(screen.getByRole('button', { name: 'Monday, March 1, 2021, Unknown' })).toBeOnTheScreen();
});
