import { bangkokDay, dayStart, mondayOf, type BangkokDay } from '@haabaan/core/calendar';
import { gt, min, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { listingHistory } from '../../db/schema/catalogue';
import { pulseWeeks } from '../../db/schema/pulse';
import { spanOf } from './week';

export interface DueWeek {
  week: BangkokDay;
  allRead: boolean;
  wentStale: boolean;
}

/** The finished weeks in which a source was read, oldest first, and whether every source tried had a good read. */
async function weeksRead(db: Database, now: Date): Promise<{ week: BangkokDay; allRead: boolean }[]> {
  const { rows } = await db.execute<{ week: BangkokDay; allRead: boolean }>(sql`
    select week, bool_and(good) as "allRead" from (
      select to_char(date_trunc('week', at at time zone interval '+07:00'), 'YYYY-MM-DD') as week,
        bool_or(outcome = 'good') as good, bool_or(outcome <> 'failed') as answered
      from source_reads where at < ${dayStart(mondayOf(bangkokDay(now)))} group by 1, source_id
    ) by_source group by week having bool_or(answered) order by week`);
  return rows;
}

async function anyWentStale(db: Database, week: BangkokDay): Promise<boolean> {
  const { start, end } = spanOf(week);
  const { rows } = await db.execute(sql`
    select from listing_history where kind = 'gone' and reason = 'stale' and at >= ${start} and at < ${end} limit 1`);
  return rows.length > 0;
}

/** The date of the earliest event recorded since a week was built, as when dated exports are loaded late. */
async function earliestEventAfter(db: Database, eventId: number): Promise<Date | null> {
  const [row] = await db
    .select({ at: min(listingHistory.at) })
    .from(listingHistory)
    .where(gt(listingHistory.id, eventId));
  return row?.at ?? null;
}

/** Every finished week from the first that is missing or out of date, since each week's change rests on the one before. */
export async function dueWeeks(db: Database, now: Date): Promise<DueWeek[]> {
  const built = await db.select().from(pulseWeeks).orderBy(pulseWeeks.weekStart);
  const lateEvent = built.length > 0 ? await earliestEventAfter(db, built.at(-1)!.lastEventId) : null;
  const read = await weeksRead(db, now);
  const firstDue = read.findIndex(({ week, allRead }) => {
    const stored = built.find(({ weekStart }) => weekStart === week);
    return stored?.allRead !== allRead || (lateEvent !== null && lateEvent < spanOf(week).end);
  });
  const due: DueWeek[] = [];
  for (const { week, allRead } of firstDue < 0 ? [] : read.slice(firstDue)) {
    due.push({ week, allRead, wentStale: await anyWentStale(db, week) });
  }
  return due;
}
