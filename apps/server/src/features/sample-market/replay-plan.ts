import { bangkokDay, dayStart, HOUR_MS, mondayOf, shiftDay, type BangkokDay } from '@haabaan/core/calendar';

const HISTORY_WEEKS = 14;
const RUN_HOUR = 3;
/** Earlier weeks are read on Thursday and Sunday only: enough for Market Pulse, in a third of the time. */
const DAYS_READ_DAILY = 7;
const THINNED_WEEKDAYS = [4, 0];

/** The daily runs before today that the store lacks, oldest first. `lastRun` is the latest that it has. */
export function missedRuns(lastRun: Date | null, today: BangkokDay): Date[] {
  const runs: Date[] = [];
  const firstDay = shiftDay(mondayOf(today), -7 * HISTORY_WEEKS - 1);
  const dailyFrom = shiftDay(today, -DAYS_READ_DAILY);
  for (let day = firstDay; day < today; day = shiftDay(day, 1)) {
    const wanted = day >= dailyFrom || THINNED_WEEKDAYS.includes(new Date(day).getUTCDay());
    if (wanted && (!lastRun || day > bangkokDay(lastRun))) runs.push(new Date(+dayStart(day) + RUN_HOUR * HOUR_MS));
  }
  return runs;
}
