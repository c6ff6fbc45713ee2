import type { Urge } from './schemas';

export interface UrgePassRate {
  urgeCount: number;
  passedCount: number;
  /** A whole percent. Null when there are no urges. */
  percent: number | null;
}

export function calculateUrgePassRate(urges: readonly Urge[]): UrgePassRate {
  const urgeCount = urges.length;
  const passedCount = urges.filter(({ passed }) => passed).length;
  return { urgeCount, passedCount, percent: urgeCount === 0 ? null : Math.round((100 * passedCount) / urgeCount) };
}
