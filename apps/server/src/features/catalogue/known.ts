import { sql } from 'drizzle-orm';
import { eachGently } from '../../breathe';
import type { Database } from '../../db/database';
import type { Observed } from './rules/freshness';
import { OBSERVED } from './sql';

const ROWS_PER_QUERY = 5000;

/** What the store holds of one source's adverts, by ref. */
export interface Known {
  fingerprints: Map<string, string>;
  /** Those that are not simply active and listed. */
  unusual: Map<string, Observed>;
}

type Page = {
  refs: string[] | null;
  fingerprints: string[];
  unusual: (Observed & { ref: string })[] | null;
  last: string;
};

export async function loadKnown(db: Database, sourceId: number): Promise<Known> {
  const known: Known = { fingerprints: new Map(), unusual: new Map() };
  for (let after = sql`true`; ;) {
    const { rows } = await db.execute<Page>(sql`
      select json_agg(ref) as refs, json_agg(fingerprint) as fingerprints, max(ref) as last,
        json_agg(unusual) filter (where unusual is not null) as unusual
      from (
        select ref, fingerprint, case when inactive_at is not null or standing <> 'listed'
          then (select row_to_json(o) from (select a.ref, ${OBSERVED}) o) end as unusual
        from adverts a where source_id = ${sourceId} and ${after} order by ref limit ${ROWS_PER_QUERY}
      ) page`);
    const { refs, fingerprints, unusual, last } = rows[0]!;
    await eachGently(refs ?? [], (ref, index) => known.fingerprints.set(ref, fingerprints[index]!));
    for (const advert of unusual ?? []) known.unusual.set(advert.ref, advert);
    if (!refs || refs.length < ROWS_PER_QUERY) return known;
    after = sql`ref > ${last}`;
  }
}
