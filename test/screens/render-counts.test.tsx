import { AppText } from '@/components/base/app-text';
import { summarizeHistory } from '@/domain/habit-summary';

import { buildAppData, buildHabit, createUniqueId, getTimestampBefore } from '../fixtures/builders';
import { renderApp } from '../setup/render-app';
import { advanceTimers, openHabit, press } from '../setup/user-actions';

jest.mock('@/components/base/app-text', () => ({
  AppText: jest.fn(jest.requireActual('@/components/base/app-text').AppText),
}));
jest.mock('@/domain/habit-summary', () => ({
  summarizeHistory: jest.fn(jest.requireActual('@/domain/habit-summary').summarizeHistory),
}));

// Hours, minutes and seconds, each with its unit.
const CARD_TICK_VARIANTS = ['counter', 'counterUnit', 'counter', 'counterUnit', 'counter', 'counterUnit'];

async function renderHabits() {
  const habits = [
    buildHabit({ startAt: getTimestampBefore({ hours: 2 }) }),
    buildHabit({ id: createUniqueId(), name: 'Wine', mode: 'cutback' }),
  ];
  return renderApp({ appData: buildAppData({ habits }) });
}

async function recordCalls(mockFunction, action) {
  mockFunction.mockClear();
  await action();
  return mockFunction.mock.calls.map(([firstArgument]) => firstArgument);
}

it('renders only the counter of the habit under one day on a Home tick', async () => {
  await renderHabits();

  const renderedProps = await recordCalls(AppText, () => advanceTimers(1000));

  expect(renderedProps.map(({ variant }) => variant)).toEqual(CARD_TICK_VARIANTS);
});

it('renders only one more text, in the dial, on a Detail tick', async () => {
  await renderHabits();
  await openHabit();

  const renderedProps = await recordCalls(AppText, () => advanceTimers(1000));

  expect(renderedProps.map(({ variant }) => variant)).toEqual([...CARD_TICK_VARIANTS, 'counterUnit']);
});

it('computes no summary on a tick', async () => {
  await renderHabits();

  expect(await recordCalls(summarizeHistory, () => advanceTimers(60_000))).toEqual([]);
});

it('computes only the summary of the habit that changed', async () => {
  await renderHabits();

  const histories = await recordCalls(summarizeHistory, () => press('Log one for Wine'));

  expect(histories.map(({ habit }) => habit.name)).toEqual(['Wine']);
});

it('runs no timer in the background', async () => {
  const app = await renderHabits();
  await advanceTimers(2000);

  await app.setActivity('background');

  expect(jest.getTimerCount()).toBe(0);
});
