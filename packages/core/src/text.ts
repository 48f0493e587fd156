import { z } from 'zod';

/** Trimmed text of a bounded length that PostgreSQL can store: it takes no NUL and no half of a surrogate pair. */
export function boundedText(min: number, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine((text) => !/[\0\ud800-\udfff]/u.test(text), 'Contains a character that is not text');
}
