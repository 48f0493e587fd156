import { bangkokDay, dayStart, HOUR_MS, mondayOf, shiftDay, type BangkokDay } from '@haabaan/core/calendar';

const HISTORY_WEEKS = 14;
const RUN_HOUR = 3;
/** Earlier weeks are read on Sunday only, which is all that Market Pulse needs of them. */
const DAYS_READ_DAILY = 7;

/** The daily runs before today that the store lacks, oldest first. `lastRun` is the latest that it has. */
export function missedRuns(lastRun: Date | null, today: BangkokDay): Date[] {
  const runs: Date[] = [];
  const firstDay = shiftDay(mondayOf(today), -7 * HISTORY_WEEKS - 1);
  const dailyFrom = shiftDay(today, -DAYS_READ_DAILY);
  for (let day = firstDay; day < today; day = shiftDay(day, 1)) {
    const wanted = day >= dailyFrom || new Date(day).getUTCDay() === 0;
    if (wanted && (!lastRun || day > bangkokDay(lastRun))) runs.push(new Date(+dayStart(day) + RUN_HOUR * HOUR_MS));
  }
  return runs;
}
