import * as z from 'zod';

import { habitSchema } from '@/domain/schemas';
import { normalizeDigits } from '@/domain/text';

const COST_PATTERN = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;
const GROUPED_OR_PRECISE_PATTERN = /^[\d.,\s]+$/;

/** Accepts a point or a comma before up to two decimals. `1,000` could mean 1 or 1000, so it is refused. */
export const costFieldSchema = z
  .string()
  .trim()
  .transform(normalizeDigits)
  .transform((text, context) => {
    if (text === '') return null;
    if (COST_PATTERN.test(text)) return Number(text.replace(',', '.'));
    context.addIssue(
      GROUPED_OR_PRECISE_PATTERN.test(text)
        ? 'Leave out thousands separators and use at most two decimals.'
        : 'Enter just the number, without a sign or symbol.',
    );
    return z.NEVER;
  })
  .pipe(habitSchema.shape.dailyCost);
