import * as z from 'zod';

import { habitSchema, resetSchema, useLogSchema } from '@/domain/schemas';
import { normalizeDigits } from '@/domain/text';
import { getEpochMs, isBefore, type Timestamp } from '@/domain/time/timestamp';
import { MS_PER_MINUTE } from '@/domain/time/units';

interface TimeFieldRules {
  readNow: () => Timestamp;
  /** The stored value of the record being edited. It stays valid even when the clock has been set back since. */
  storedAt?: Timestamp;
  minimum?: { at: Timestamp; message: string };
  maximum?: { at: Timestamp; message: string };
}

function isSameMinute(first: Timestamp, second: Timestamp): boolean {
  return Math.floor(getEpochMs(first) / MS_PER_MINUTE) === Math.floor(getEpochMs(second) / MS_PER_MINUTE);
}

/** Resolves a DateTimeField value, where null means the moment of Save, and checks its limits. */
export function createTimeFieldSchema({
  readNow,
  storedAt,
  minimum,
  maximum,
}: TimeFieldRules): z.ZodType<Timestamp, Timestamp | null> {
  return z
    .string()
    .nullable()
    .transform((value, context) => {
      if (value === storedAt) return value;
      const now = readNow();
      const at = value ?? now;
      if (isBefore(now, at)) context.addIssue("That's in the future. Choose an earlier time.");
      if (maximum && isBefore(maximum.at, at)) context.addIssue(maximum.message);
      if (!minimum || !isBefore(at, minimum.at)) return at;
      // The picker has no seconds, and "now" precedes the minimum only when the clock was set back.
      if (value !== null && !isSameMinute(at, minimum.at)) context.addIssue(minimum.message);
      return minimum.at;
    })
    .pipe(habitSchema.shape.startAt);
}

export const noteFieldSchema = z
  .string()
  .transform((text): string | null => text.trim() || null)
  .pipe(resetSchema.shape.note);

export const amountFieldSchema = z
  .string()
  .trim()
  .transform(normalizeDigits)
  .transform((text) => (/^\d+$/.test(text) ? Number(text) : NaN))
  .pipe(useLogSchema.shape.amount);
