import type { Reset, Urge } from './schemas';
import { normalizeLabel } from './text';
import { getLocalTime } from './time/timestamp';

export const HOURS_PER_BUCKET = 2;
export const MIN_URGE_COUNT_FOR_PATTERN = 10;

const BUCKET_COUNT = 24 / HOURS_PER_BUCKET;
const MIN_PEAK_STANDARD_SCORE = 3;

interface TriggerCount {
  label: string;
  resetCount: number;
}

interface UrgeDistribution {
  /** The urge count of each `HOURS_PER_BUCKET` hours from midnight, by the wall clock of the urge. */
  bucketCounts: number[];
  /** Null unless the records support a pattern. */
  peakIndex: number | null;
}

/** Returns the counts in descending order, then by label. Labels that differ only in case are one trigger. */
export function countTriggers(resets: readonly Reset[]): TriggerCount[] {
  const countsByKey = new Map<string, TriggerCount>();
  for (const { triggers } of resets) {
    const labelsByKey = new Map(triggers.map((label) => [normalizeLabel(label), label]));
    labelsByKey.forEach((label, key) => {
      countsByKey.set(key, { label, resetCount: (countsByKey.get(key)?.resetCount ?? 0) + 1 });
    });
  }
  return [...countsByKey]
    .sort(
      ([firstKey, first], [secondKey, second]) =>
        second.resetCount - first.resetCount || (firstKey < secondKey ? -1 : 1),
    )
    .map(([, triggerCount]) => triggerCount);
}

/** A peak is the unique highest bucket, and is higher than uniformly random times would plausibly make it. */
function findPeakIndex(bucketCounts: readonly number[], urgeCount: number): number | null {
  const maxCount = Math.max(...bucketCounts);
  const peakIndex = bucketCounts.indexOf(maxCount);
  if (urgeCount < MIN_URGE_COUNT_FOR_PATTERN || peakIndex !== bucketCounts.lastIndexOf(maxCount)) return null;
  const expectedCount = urgeCount / BUCKET_COUNT;
  const standardDeviation = Math.sqrt(expectedCount * (1 - 1 / BUCKET_COUNT));
  return (maxCount - expectedCount) / standardDeviation >= MIN_PEAK_STANDARD_SCORE ? peakIndex : null;
}

export function calculateUrgeDistribution(urges: readonly Urge[]): UrgeDistribution {
  const bucketCounts = new Array<number>(BUCKET_COUNT).fill(0);
  for (const { at } of urges) {
    const index = Math.floor(Number(getLocalTime(at).slice(0, 2)) / HOURS_PER_BUCKET);
    bucketCounts[index] = (bucketCounts[index] ?? 0) + 1;
  }
  return { bucketCounts, peakIndex: findPeakIndex(bucketCounts, urges.length) };
}
