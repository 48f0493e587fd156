import { dayStart, shiftDay, type BangkokDay } from '@haabaan/core/calendar';

/** A week's first moment, the first moment after it, and the start of the week before. */
export interface WeekSpan {
  before: Date;
  start: Date;
  end: Date;
}

export function spanOf(week: BangkokDay): WeekSpan {
  return { before: dayStart(shiftDay(week, -7)), start: dayStart(week), end: dayStart(shiftDay(week, 7)) };
}
