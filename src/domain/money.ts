import type { Usage } from './usage';

export function convertToCents(amount: number): number {
  return Math.round(amount * 100);
}

/** `usage` is null for a quit habit. A cut-back habit saves only the unused fraction of its limits. */
export function calculateMoneySavedCents(dailyCost: number | null, cleanDayCount: number, usage: Usage | null): number {
  const fullCents = cleanDayCount * convertToCents(dailyCost ?? 0);
  if (usage === null || usage.limitSum === 0) return fullCents;

  // Rounds half up, in BigInt because fullCents × unusedAmount can exceed 2^53.
  const unusedAmount = BigInt(Math.max(0, usage.limitSum - usage.amountSum));
  const limitSum = BigInt(usage.limitSum);
  return Number((2n * BigInt(fullCents) * unusedAmount + limitSum) / (2n * limitSum));
}
