import { screen } from '@testing-library/react-native';

import { ALCOHOL_WARNING } from '@/constants/alcohol-warning';
import type { Habit, UseLog } from '@/domain/schemas';

import { buildUseLog, getTimestampBefore } from '../fixtures/builders';
import { renderHabitDetail } from '../setup/render-app';
import { advanceTimers, press } from '../setup/user-actions';

async function openHealthTimeline(habit: Partial<Habit>, useLogs: UseLog[] = []) {
  await renderHabitDetail(habit, { useLogs });
  await press(/^Health timeline/);
}

const countMarkers = (name: string) => screen.queryAllByRole('img', { name }).length;

it('marks reached, next and later points', async () => {
  await openHealthTimeline({ category: 'nicotine' });

  expect(['Reached', 'Next', 'Not reached yet'].map(countMarkers)).toEqual([3, 1, 6]);
  expect(screen.getByText('4d to go')).toBeOnTheScreen();
});

it('labels the nicotine points as general information about smoking, each with a source', async () => {
  await openHealthTimeline({ category: 'nicotine' });

  expect(screen.getByText(/^General information, not medical advice\..*smoking/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^(WHO|CDC)$/)).toHaveLength(10);
});

it('ticks a point while the screen is open', async () => {
  await openHealthTimeline({ startAt: getTimestampBefore({ minutes: 19 }) });
  expect(countMarkers('Reached')).toBe(0);

  await advanceTimers(60_000);

  expect(countMarkers('Reached')).toBe(1);
});

it('warns about alcohol and never ticks a caution', async () => {
  await openHealthTimeline({ category: 'alcohol', startAt: getTimestampBefore({ days: 2 }) });

  expect(screen.getByText(ALCOHOL_WARNING)).toBeOnTheScreen();
  expect(['Caution', 'Reached'].map(countMarkers)).toEqual([2, 0]);
});

it('leaves cautions out of the summary on Habit Detail', async () => {
  await renderHabitDetail({ category: 'alcohol' });

  expect(screen.getByRole('button', { name: 'Health timeline, 1 of 2 reached' })).toBeOnTheScreen();
});

it('counts a cut-back habit from its last use', async () => {
  await openHealthTimeline({ mode: 'cutback' }, [buildUseLog({ at: getTimestampBefore({ hours: 1 }) })]);

  expect(screen.getByText(/count from your last one: Today, 1:00/)).toBeOnTheScreen();
  expect(countMarkers('Reached')).toBe(1);
});

it('shows milestones only for the category other', async () => {
  await openHealthTimeline({ category: 'other' });

  expect(screen.getByText('3 days')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Source/)).toBeNull();
});
