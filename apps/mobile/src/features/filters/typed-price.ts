import { MAX_PRICE_THB } from '@haabaan/core/money';

const THAI_ZERO = 0x0e50;

/** A typed price: null when empty, and NaN, which the filters' schema refuses, when it is not whole baht. */
export function readTypedPrice(text: string): number | null {
  const digits = text.replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO)).replace(/[\s,฿]/g, '');
  if (digits === '') return null;
  return /^\d+$/.test(digits) && Number(digits) <= MAX_PRICE_THB ? Number(digits) : NaN;
}
