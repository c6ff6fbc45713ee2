import { screen } from '@testing-library/react-native';

import { buildReset, getTimestampBefore } from '../fixtures/builders';
import { renderHabitDetail } from '../setup/render-app';
import { press } from '../setup/user-actions';

it('acceptance check 6: a habit started 5 years and 1 day ago shows the Conquered badge', async () => {
  await renderHabitDetail({ startAt: '2022-01-09T14:00:00.000-05:00' });

  expect(screen.getByText('Conquered')).toBeOnTheScreen();
});

it('removes the Conquered badge after a reset', async () => {
  await renderHabitDetail({ startAt: '2022-01-09T14:00:00.000-05:00' });

  await press('Log reset');
  await press('Log reset');

  expect(screen.queryByText('Conquered')).toBeNull();
});

it('shows the calendar duration from one month on', async () => {
  await renderHabitDetail({ startAt: '2026-01-06T09:00:00.000-05:00' });

  expect(screen.getByText('1 year 4 days · since Jan 6, 2026')).toBeOnTheScreen();
});

it('shows the best streak', async () => {
  await renderHabitDetail({}, { resets: [buildReset({ at: getTimestampBefore({ days: 3 }) })] });

  expect(screen.getByLabelText('Best streak: 7 days')).toBeOnTheScreen();
});

describe('the grade explanation', () => {
  beforeEach(async () => {
    await renderHabitDetail({}, { resets: [buildReset({ at: getTimestampBefore({ days: 3 }) })] });
    await press('Grade A minus');
  });

  it("uses the user's own numbers", () => {
    expect(screen.getByText('9 of 10 days clean: 90%')).toBeOnTheScreen();
    expect(screen.getByText('Bonus for 3 days: +1%')).toBeOnTheScreen();
  });

  it('says when the grade next rises', () => {
    expect(screen.getByText(/It rises to A after 2 more days clean/)).toBeOnTheScreen();
  });
});

it('explains the money saved', async () => {
  await renderHabitDetail({ dailyCost: 4.5 });

  await press('Saved: $45.00');

  expect(screen.getByText('10 days × $4.50')).toBeOnTheScreen();
});

it('leads to the form when the habit has no cost', async () => {
  await renderHabitDetail();

  await press('Saved: $0.00');
  await press('Add a daily cost');

  expect(screen.getByLabelText('Daily cost')).toBeOnTheScreen();
});

it('lists the date on which a milestone was reached', async () => {
  await renderHabitDetail();

  await press(/^Milestones/);

  expect(screen.getByText('Jan 7')).toBeOnTheScreen();
});

it('lists the milestone after Conquered', async () => {
  await renderHabitDetail({ startAt: '2022-01-09T14:00:00.000-05:00' });

  await press(/^Milestones/);

  expect(screen.getByText('6 years')).toBeOnTheScreen();
});

it('shows collapsed earlier milestones on request', async () => {
  await renderHabitDetail({ startAt: '2022-01-09T14:00:00.000-05:00' });
  await press(/^Milestones/);

  await press('Show 7 earlier milestones');

  expect(screen.getByText('1 day')).toBeOnTheScreen();
});

it('offers to edit a reset that is ahead of the clock', async () => {
  await renderHabitDetail({}, { resets: [buildReset({ at: '2027-03-01T09:00:00.000-05:00' })] });

  await press('Edit that reset');

  expect(screen.getByRole('heading', { name: 'Edit reset' })).toBeOnTheScreen();
});
