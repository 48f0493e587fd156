/** A calendar day in Bangkok, written YYYY-MM-DD. */
export type BangkokDay = string;

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

// Thailand keeps no summer time, so a fixed offset is exact and needs no time-zone data on the phone.
const BANGKOK_OFFSET_MS = 7 * HOUR_MS;

export function bangkokDay(moment: Date | string | number): BangkokDay {
  return new Date(new Date(moment).getTime() + BANGKOK_OFFSET_MS).toISOString().slice(0, 10);
}

/** The midnight at which a Bangkok day begins. */
export function dayStart(day: BangkokDay): Date {
  return new Date(Date.parse(day) - BANGKOK_OFFSET_MS);
}

export function shiftDay(day: BangkokDay, days: number): BangkokDay {
  return bangkokDay(dayStart(day).getTime() + days * DAY_MS);
}

export function daysApart(earlier: BangkokDay, later: BangkokDay): number {
  return (Date.parse(later) - Date.parse(earlier)) / DAY_MS;
}

/** The Monday that begins the week of a day. */
export function mondayOf(day: BangkokDay): BangkokDay {
  return shiftDay(day, -((new Date(day).getUTCDay() + 6) % 7));
}

export function nextBangkokMidnight(moment: Date): Date {
  return dayStart(shiftDay(bangkokDay(moment), 1));
}
