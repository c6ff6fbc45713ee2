export const BREATHING_PHASES = [
  { name: 'inhale', secondCount: 4 },
  { name: 'hold', secondCount: 4 },
  { name: 'exhale', secondCount: 6 },
] as const;

export type BreathingPhase = (typeof BREATHING_PHASES)[number];

export const SESSION_MINUTE_OPTIONS = [1, 2, 3, 4, 5];
export const DEFAULT_SESSION_MINUTES = 2;

const CYCLE_SECOND_COUNT = BREATHING_PHASES.reduce((sum, { secondCount }) => sum + secondCount, 0);

export interface BreathingState {
  cycleIndex: number;
  phase: BreathingPhase;
  /** Counts down from the phase's length to 1. */
  remainingSecondCount: number;
}

/** Derives the phase from whole seconds since the session began, so it cannot drift. */
export function getBreathingState(elapsedSecondCount: number): BreathingState {
  const cycleIndex = Math.floor(elapsedSecondCount / CYCLE_SECOND_COUNT);
  let phaseEndSecond = cycleIndex * CYCLE_SECOND_COUNT;
  for (const phase of BREATHING_PHASES) {
    phaseEndSecond += phase.secondCount;
    if (elapsedSecondCount < phaseEndSecond)
      return { cycleIndex, phase, remainingSecondCount: phaseEndSecond - elapsedSecondCount };
  }
  throw new Error(`No breathing phase: elapsedSecondCount=${elapsedSecondCount}`);
}
