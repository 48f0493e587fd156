import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createDatabase, POSTGRES_URL } from '../support/database';

/** The whole catalogue, less the serial numbers that an interrupted transaction uses up. */
export async function dumpCatalogue(pool) {
  const rows = async (text) => (await pool.query(text)).rows.map(({ row }) => row);
  return {
    sources: await rows(`select to_jsonb(s) - 'id' - 'validator' as row from sources s order by portal`),
    adverts: await rows(`
      select to_jsonb(a) - 'id' - 'source_id' || jsonb_build_object('portal', portal) as row
      from adverts a join sources s on s.id = source_id order by portal, ref`),
    listings: await rows(`
      select to_jsonb(l) - 'advert_id' - 'revision' || jsonb_build_object('shows', ref) as row
      from listings l join adverts a on a.id = advert_id order by l.id`),
    history: await rows(`select to_jsonb(h) - 'id' - 'revision' as row from listing_history h order by listing_id, id`),
  };
}

/** Listings that disagree with their adverts or their history. There must be none at any moment. */
export async function inconsistentListings(pool) {
  const { rows } = await pool.query(`
    select l.id from listings l left join adverts shown on shown.id = l.advert_id and shown.listing_id = l.id,
      lateral (select count(*) as adverts, count(distinct source_id) as portals from adverts
        where listing_id = l.id and inactive_at is null) live,
      lateral (select count(*) as open, min(kind) as kind, min(price_thb) as price from listing_history
        where listing_id = l.id and until is null) latest
    where shown.id is null or live.adverts <> live.portals or latest.open <> 1 or latest.price <> shown.price_thb and l.inactive_at is null
      or (l.inactive_at is null) <> (live.adverts > 0) or (l.inactive_at is null) <> (latest.kind <> 'gone')
    union all select listing_id from adverts where listing_id not in (select id from listings)`);
  return rows;
}

/** Settings for commands on a new, empty store, which lasts for this test. */
export async function emptyInstall() {
  const dir = await mkdtemp(join(tmpdir(), 'haabaan-test-'));
  const database = POSTGRES_URL ? await createDatabase() : null;
  onTestFinished(async () => {
    await database?.drop();
    await rm(dir, { recursive: true, force: true });
  });
  const env = {
    DATA_DIR: dir,
    SOURCES_FILE: join(dir, 'sources.json'),
    ...(database && { DATABASE_URL: database.url }),
  };
  return { dir, env, location: database ? { url: database.url } : { dir: join(dir, 'store') } };
}
