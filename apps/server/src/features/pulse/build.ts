import { shiftDay, type BangkokDay } from '@haabaan/core/calendar';
import { eq, max, sql } from 'drizzle-orm';
import { breathe } from '../../breathe';
import type { Database } from '../../db/database';
import { listingHistory } from '../../db/schema/catalogue';
import { pulseSnapshots, pulseWeeks } from '../../db/schema/pulse';
import type { Services } from '../../services';
import type { Task } from '../../task';
import { dueWeeks, type DueWeek } from './due-weeks';
import { addressOf, tallySegments, type SegmentAddress } from './segments';
import { figuresOf } from './tally';
import { spanOf } from './week';

const ROWS_PER_INSERT = 1000;

/** A week's medians by segment, or null if it is a gap. */
async function mediansOf(db: Database, week: BangkokDay): Promise<Map<string, number> | null> {
  if ((await db.$count(pulseWeeks, eq(pulseWeeks.weekStart, week))) === 0) return null;
  const { rows } = await db.execute<SegmentAddress & { median: number } & Record<string, unknown>>(sql`
    select * from (
      select place, deal, segment, (figures ->> 'medianPriceThb')::bigint as median
      from pulse_snapshots where week_start = ${week}
    ) medians where median is not null`);
  return new Map(rows.map((row) => [addressOf(row), row.median]));
}

async function buildWeek(services: Services, { week, ...coverage }: DueWeek, lastEventId: number): Promise<void> {
  const { db } = services;
  const medians = await mediansOf(db, shiftDay(week, -7));
  const rows: string[] = [];
  for (const { tallies, areaName, ...address } of await tallySegments(services, spanOf(week))) {
    const figures = figuresOf(tallies, medians && { median: medians.get(addressOf(address)) ?? null });
    rows.push(JSON.stringify({ ...address, area_name: areaName, week_start: week, figures }));
    await breathe();
  }

  await db.transaction(async (tx) => {
    await tx.delete(pulseWeeks).where(eq(pulseWeeks.weekStart, week));
    await tx.delete(pulseSnapshots).where(eq(pulseSnapshots.weekStart, week));
    await tx.insert(pulseWeeks).values({ weekStart: week, ...coverage, lastEventId });
    for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
      const batch = `[${rows.slice(start, start + ROWS_PER_INSERT).join()}]`;
      await tx.execute(sql`
        insert into pulse_snapshots select * from json_populate_recordset(null::pulse_snapshots, ${batch})`);
    }
  });
}

/** Builds every finished week that is missing. */
export const buildPulse: Task<{ asOf?: string }, { weeks: string[] }> = (services, { asOf }, report) =>
  services.exclusively('pulse', async () => {
    const { db } = services;
    const [newest] = await db.select({ id: max(listingHistory.id) }).from(listingHistory);
    const due = await dueWeeks(db, asOf ? new Date(asOf) : services.now());
    for (const [done, week] of due.entries()) {
      report({ step: 'Building Market Pulse', done, total: due.length });
      await buildWeek(services, week, newest?.id ?? 0);
    }
    return { weeks: due.map(({ week }) => week) };
  });
