import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildAppData, buildHabit, buildReset, buildUseLog, getTimestampBefore } from '../fixtures/builders';
import { renderApp } from '../setup/render-app';
import { advanceTimers, openHabit, press } from '../setup/user-actions';

const CHART_WIDTH = 320;

const THREE_STREAKS = {
  habits: [buildHabit({ startAt: getTimestampBefore({ days: 66 }) })],
  resets: [61, 46].map((days) => buildReset({ at: getTimestampBefore({ days }) })),
};
const CUTBACK = {
  habits: [buildHabit({ mode: 'cutback' })],
  useLogs: [buildUseLog({ at: getTimestampBefore({ days: 10 }), amount: 4 })],
};

async function openStreakChart(records: Parameters<typeof buildAppData>[0]) {
  await renderApp({ appData: buildAppData(records) });
  await openHabit();
  await press(/^Streak chart/);
  for (const chart of screen.getAllByRole('img')) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  }
  await advanceTimers();
}

// fireGestureHandler always completes a gesture, and the reading is visible only while the finger is down.
async function emitGestureEvent(testId: string, event: { state: State; oldState?: State; x: number }) {
  const eventName = event.oldState === undefined ? 'onGestureHandlerEvent' : 'onGestureHandlerStateChange';
  await act(async () =>
    DeviceEventEmitter.emit(eventName, { handlerTag: getByGestureTestId(testId).handlerTag, ...event }),
  );
}

const touchChart = (testId: string, x: number) =>
  emitGestureEvent(testId, { oldState: State.UNDETERMINED, state: State.BEGAN, x });

it('shows the best streak, the average and the reset count', async () => {
  await openStreakChart(THREE_STREAKS);

  for (const name of ['Best streak: 46 days', 'Average streak: 22 days', 'Resets: 2']) {
    expect(screen.getByRole('group', { name })).toBeOnTheScreen();
  }
});

it('lists every streak, newest first', async () => {
  await openStreakChart(THREE_STREAKS);

  expect(screen.getAllByRole('group', { name: /–.*: / }).map(({ props }) => props['aria-label'])).toEqual([
    'Nov 25, 2026 – now: 46 days',
    'Nov 10, 2026 – Nov 25, 2026: 15 days',
    'Nov 5, 2026 – Nov 10, 2026: 5 days',
  ]);
});

it.each([
  ['All time', 'Streak length since Nov 5, 2026. 2 resets. Longest: 46 days. Now: 46 days.'],
  ['30 days', 'Streak length since Dec 11, 2026. 0 resets. Longest: 46 days. Now: 46 days.'],
])('summarises the range "%s" for screen readers', async (rangeName, expectedSummary) => {
  await openStreakChart(THREE_STREAKS);

  await press(rangeName, 'radio');

  expect(screen.getByRole('img', { name: expectedSummary })).toBeOnTheScreen();
});

it('reads the date and length under a dragging finger', async () => {
  await openStreakChart(THREE_STREAKS);

  await touchChart('streak-chart', CHART_WIDTH);
  await emitGestureEvent('streak-chart', { state: State.ACTIVE, x: 114 });

  expect(screen.getByRole('group', { name: 'Wed, Nov 25, 2026: 15 days, then a reset' })).toBeOnTheScreen();
});

it('returns the reading to today on release', async () => {
  await openStreakChart(THREE_STREAKS);

  await touchChart('streak-chart', 114);
  await emitGestureEvent('streak-chart', { oldState: State.ACTIVE, state: State.END, x: 114 });

  expect(screen.getByRole('group', { name: 'Today: 46 days' })).toBeOnTheScreen();
});

it('counts the minutes of a habit that started a minute ago', async () => {
  await openStreakChart({ habits: [buildHabit({ startAt: getTimestampBefore({ minutes: 1 }) })] });

  await advanceTimers(60_000);

  expect(screen.getByRole('group', { name: 'Today: 2 minutes' })).toBeOnTheScreen();
  expect(screen.getByText(/^Your line starts here/)).toBeOnTheScreen();
});

it('summarises daily use against the limit for a cut-back habit', async () => {
  await openStreakChart(CUTBACK);

  expect(
    screen.getByRole('img', { name: 'Daily use since Dec 31, 2026. Over the limit on 1 of 11 days.' }),
  ).toBeOnTheScreen();
});

it('reads the use of the touched date', async () => {
  await openStreakChart(CUTBACK);

  await touchChart('usage-chart', 0);

  expect(screen.getByRole('group', { name: 'Thu, Dec 31, 2026: 4 of 3 glasses' })).toBeOnTheScreen();
});
