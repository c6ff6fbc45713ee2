import { screen, within } from '@testing-library/react-native';

import type { Habit } from '@/domain/schemas';

import { getTimestampBefore } from '../fixtures/builders';
import { renderHabit, renderHabitDetail } from '../setup/render-app';
import { advanceTimers, press } from '../setup/user-actions';

const FAILURE_TITLE = "We couldn't share your card";
const CONQUERED_START_AT = getTimestampBefore({ days: 2104 });

async function openShareCard(habit: Partial<Habit> = {}) {
  const { services } = await renderHabitDetail(habit);
  await press('Share');
  return services.imageSharer;
}

function listCardTexts() {
  return within(screen.getByRole('img', { name: /^Share card/ })).getAllByText(/\w|\p{Emoji}/u, {
    includeHiddenElements: true,
  });
}

it.each([
  ['a quit habit', { dailyCost: 5, reason: 'Private' }, ['💨', '10', 'days clean', 'Vaping', 'A+']],
  ['a cut-back habit', { mode: 'cutback' as const }, ['💨', '10', 'days cutting back', 'Vaping', 'A+']],
  [
    'a first day',
    { startAt: getTimestampBefore({ hours: 1 }) },
    ['💨', '1', 'hour clean', 'Vaping', 'F', 'Rises after the first day'],
  ],
  [
    'a Conquered habit',
    { startAt: CONQUERED_START_AT },
    ['💨', '2,104', 'days clean', '5 years 9 months', 'Vaping', 'A+', 'Conquered'],
  ],
])('holds only the emoji, duration, name and grade of %s', async (_, habit, expectedTexts) => {
  await openShareCard(habit);

  expect(listCardTexts().map(({ props }) => props.children)).toEqual(expectedTexts);
});

it('does not follow the system text size', async () => {
  await openShareCard({ startAt: CONQUERED_START_AT });

  expect(new Set(listCardTexts().map(({ props }) => props.allowFontScaling))).toEqual(new Set([false]));
});

it('shares a 1080 × 1350 image and shows no message', async () => {
  const imageSharer = await openShareCard();

  await press('Share image');

  expect(imageSharer.shareView.mock.calls.map(([, size]) => size)).toEqual([{ width: 1080, height: 1350 }]);
  expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
});

it('ignores a second tap while the share sheet is open', async () => {
  const imageSharer = await openShareCard();
  imageSharer.shareView.mockReturnValue(new Promise(jest.fn()));

  await press('Share image');
  await press('Share image');

  expect(imageSharer.shareView).toHaveBeenCalledTimes(1);
});

it('shows a message and allows a retry after a failure', async () => {
  const imageSharer = await openShareCard();
  imageSharer.shareView.mockRejectedValue(new Error('Capture failed'));

  await press('Share image');

  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled();
});

it('opens from a celebration', async () => {
  await renderHabit({}, {}, { hasUnseenMilestones: true });
  await advanceTimers(1000);

  await press('Share');

  expect(screen.getByRole('img', { name: 'Share card: Vaping, 10 days clean, Grade A plus' })).toBeOnTheScreen();
});
