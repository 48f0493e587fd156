import { daysApart, shiftDay, type BangkokDay } from '@haabaan/core/calendar';

const ORIGIN = '1900-01-01';

/** Days are counted inside the market, where they are compared millions of times. */
export const dayNumber = (day: BangkokDay): number => daysApart(ORIGIN, day);

export const dayOfNumber = (day: number): BangkokDay => shiftDay(ORIGIN, day);
