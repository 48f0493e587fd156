import { inArabicDigits } from '@haabaan/core/amounts';
import { MAX_PRICE_THB } from '@haabaan/core/money';

/** A typed price: null when empty, and NaN, which the filters' schema refuses, when it is not whole baht. */
export function readTypedPrice(text: string): number | null {
  const digits = inArabicDigits(text).replace(/[\s,฿]/g, '');
  if (digits === '') return null;
  return /^\d+$/.test(digits) && Number(digits) <= MAX_PRICE_THB ? Number(digits) : NaN;
}
