import { comparablePrice } from '@haabaan/core/money';
import { sql } from 'drizzle-orm';
import { breathe } from '../../breathe';
import type { Database } from '../../db/database';
import { catalogue, sources } from '../../db/schema/catalogue';
import { CARD_COLUMNS, epochMs, SHOWN_ADVERT, type CardRow } from '../cards';
import type { Entry, SourceState } from './entry';
import { packCard } from './packed-card';

/** An answer is parsed in one go, so a server that is already taking requests asks for little at a time. */
const ROWS_PER_QUERY = { atStart: 2000, later: 50 };
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

type ChangedRow = CardRow & { revision: number; sourceIds: string; confirmingSourceIds: string; confirmedAt: number };

export interface Changes {
  revision: number;
  /** Null for a listing that is no longer active. */
  entries: Map<string, Entry | null>;
}

/** One copy of each value that many entries share. */
function interner<Value>(make: (key: string) => Value): (key: string) => Value {
  const values = new Map<string, Value>();
  return (key) => values.get(key) ?? values.set(key, make(key)).get(key)!;
}

function entryMaker(): (row: ChangedRow) => Entry {
  const word = interner(String) as <Word extends string>(word: Word) => Word;
  const list = interner((key) => JSON.parse(`[${key}]`) as never[]);
  return (row) => ({
    // A page reads only these of most entries. Coming first, they share a cache line with the object's header.
    cardAt: -1,
    cardBytes: 0,
    cardEdition: 0,
    id: row.id,
    deal: word(row.deal),
    type: word(row.type),
    city: word(row.city),
    areaName: word(row.areaName),
    areaNameTh: word(row.areaNameTh),
    priceThb: row.priceThb,
    rentPeriod: row.rentPeriod && word(row.rentPeriod),
    price: comparablePrice(row.priceThb, row.rentPeriod),
    bedrooms: row.bedrooms,
    facilities: list(JSON.stringify(row.facilities).slice(1, -1)),
    lat: row.lat,
    lng: row.lng,
    firstSeenAt: row.firstSeenAt,
    sourcePortal: word(row.sourcePortal),
    packedCard: packCard(row),
    sourceIds: list(row.sourceIds),
    confirmingSourceIds: list(row.confirmingSourceIds),
    confirmedAt: row.confirmedAt,
    position: 0,
  });
}

export async function currentRevision(db: Database): Promise<number> {
  const [row] = await db.select().from(catalogue);
  return row?.revision ?? 0;
}

/**
 * The listings that changed after a revision, read in short queries. One that changes meanwhile moves to the end
 * and is read again, so the result is the catalogue as it stood at the last query.
 */
export async function readChanges(db: Database, since: number, atLeast: number, serving: boolean): Promise<Changes> {
  const limit = serving ? ROWS_PER_QUERY.later : ROWS_PER_QUERY.atStart;
  const entries: Changes['entries'] = new Map();
  const makeEntry = entryMaker();
  // A first load need not hear of listings that went before it began.
  const matters = since === 0 ? sql`(inactive_at is null or revision > ${atLeast})` : sql`true`;
  let last = { revision: since, id: LAST_ID };
  for (;;) {
    const { rows } = await db.execute<ChangedRow>(sql`
      select ${CARD_COLUMNS}, l.revision, live.*
      from (
        select * from listings where (revision, id) > (${last.revision}, ${last.id}::uuid) and ${matters}
        order by revision, id limit ${limit}
      ) l ${SHOWN_ADVERT}, lateral (
        select coalesce(string_agg(source_id::text, ','), '') as "sourceIds",
          coalesce(string_agg(source_id::text, ',') filter (where confirmed_at is null), '') as "confirmingSourceIds",
          ${epochMs(sql`max(greatest(confirmed_at, link_confirmed_at, first_seen_at))`)} as "confirmedAt"
        from adverts where listing_id = l.id and inactive_at is null
      ) live
      order by l.revision, l.id`);
    for (const row of rows) {
      entries.set(row.id, row.inactiveAt === null ? makeEntry(row) : null);
      if (serving) await breathe();
    }
    last = rows.at(-1) ?? last;
    if (rows.length < limit) return { revision: Math.max(atLeast, last.revision), entries };
  }
}

export async function readSources(db: Database): Promise<Map<number, SourceState>> {
  const rows = await db.select().from(sources);
  return new Map(rows.map((row) => [row.id, { portal: row.portal, lastGoodReadAt: Number(row.lastGoodReadAt) }]));
}
