import { getBreathingState } from '../breathing';

it.each([
  [0, 0, 'inhale', 4],
  [3, 0, 'inhale', 1],
  [4, 0, 'hold', 4],
  [8, 0, 'exhale', 6],
  [13, 0, 'exhale', 1],
  [14, 1, 'inhale', 4],
  [299, 21, 'hold', 3],
])(
  'at second %i is in cycle %i, phase %s, with %i seconds left',
  (elapsedSecondCount, cycleIndex, name, remainingSecondCount) => {
    expect(getBreathingState(elapsedSecondCount)).toMatchObject({ cycleIndex, phase: { name }, remainingSecondCount });
  },
);
