import { comparablePrice } from '@haabaan/core/money';
import { sql } from 'drizzle-orm';
import type { AdvertFacts } from '../sources';
import type { Reading } from './reading/read';
import type { Sketch } from './reading/sightings';
import { readExtent, type Batch } from './reading/spool';
import type { Run } from './revise';
import { cellsNear, kindOf, marksOf, placeArrivals, REMEMBERED_FOR_MS } from './rules/duplicates';
import type { Candidate, Home, Placement } from './rules/duplicates';
import { file } from './rules/pairing';
import { batchesOf, selectFrom, valueRows } from './sql';

const CELLS_PER_QUERY = 2000;
const NO_MARKS: readonly number[] = [];

type CandidateRow = Pick<AdvertFacts, 'lat' | 'lng' | 'areaM2' | 'priceThb' | 'rentPeriod'> & {
  listingId: string;
  role: Candidate['role'];
  marked: Parameters<typeof marksOf>[0] | null;
};

export async function sketchesOf({ feed }: Reading, batch: Batch): Promise<Sketch[]> {
  return JSON.parse((await readExtent(feed.spool, batch.sketches)).toString()) as Sketch[];
}

/** The stored adverts near some arrivals whose listings have room for an advert of that source. */
async function loadCandidates(
  { services, at }: Run,
  { feed, hadAdverts }: Reading,
  kind: number,
  arrivals: Home[],
): Promise<Candidate[]> {
  const cells = new Set<number>();
  for (const home of arrivals) for (const cell of cellsNear(kind, home)) cells.add(cell);

  const own = sql`a.source_id = ${feed.stored.id}`;
  // A held advert may well be on offer, so only its own repost can take its place.
  const hasRoom = sql`not exists (
    select from adverts o where o.listing_id = a.listing_id and o.source_id + 0 = ${feed.stored.id}
      and o.inactive_at is null and coalesce(o.expires_at > ${at}, true)
      and (o.standing in ('listed', 'unreadable') or (o.standing = 'held' and o.id <> a.id)) offset 0)`;
  const candidates: Candidate[] = [];
  for (const batch of batchesOf([...cells], CELLS_PER_QUERY)) {
    const { rows } = await services.db.execute<CandidateRow>(sql`
      select ${selectFrom('a', ['listingId', 'lat', 'lng', 'areaM2', 'priceThb', 'rentPeriod'])},
        case when ${own} then 'vanished' when a.inactive_at is null then 'active' else 'gone' end as role,
        case when ${own} then json_build_object('titleTh', title_th, 'titleEn', title_en, 'photos', photos) end as marked
      from ${valueRows(batch, 'cell', 'bigint')}, lateral (select * from adverts where cell = r.cell offset 0) a
      where coalesce(a.inactive_at >= ${new Date(at.getTime() - REMEMBERED_FOR_MS)}, true)
        and (${own} or (a.standing not in ('sold', 'rented') and coalesce(a.inactive_reason not in ('sold', 'rented'), true)))
        and ${hadAdverts ? hasRoom : sql`true`}`);
    for (const { listingId: key, role, lat, lng, areaM2, priceThb, rentPeriod, marked } of rows) {
      const price = comparablePrice(priceThb, rentPeriod);
      candidates.push({ key, lat, lng, areaM2, price, marks: marked ? marksOf(marked) : NO_MARKS, role });
    }
  }
  return candidates;
}

/** The listings that a read's new adverts join, by ref. The others begin their own. */
export async function findPlacements(run: Run, reading: Reading): Promise<Map<string, Placement>> {
  const placed = new Map<string, Placement>();
  const { rows } = await run.services.db.execute(sql`select from adverts limit 1`);
  if (rows.length === 0) return placed;

  const byKind = new Map<number, Home[]>();
  for (const batch of reading.arrivals) {
    for (const [key, cell, lat, lng, areaM2, price, marks] of await sketchesOf(reading, batch))
      if (cell !== null)
        file(byKind, kindOf(cell), { key, lat, lng, areaM2, price, marks: marks.length > 0 ? marks : NO_MARKS });
  }
  for (const [kind, arrivals] of [...byKind].sort(([a], [b]) => a - b))
    placeArrivals(arrivals, await loadCandidates(run, reading, kind, arrivals), placed);
  return placed;
}
