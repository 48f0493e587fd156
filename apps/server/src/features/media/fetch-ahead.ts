import { sql, type SQL } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Services } from '../../services';
import { mediaStoreOf } from './media-store';
import { keyInSql, type SourcePhoto } from './source-photo';

export const PHOTOS_AHEAD_PER_RUN = 1000;
const TIME_AHEAD_MS = 2 * 60_000;
const NEWEST_ADVERTS = 2000;

/** Every photo of every advert of a saved listing, since any may come to be the one shown. */
const OF_SAVED = sql`
  select a.id, a.source_id, a.photos from adverts a
  where a.listing_id in (select listing_id from saved_listings)`;

const NEWEST_COVERS = sql`
  select id, source_id, photos[1:1] as photos from adverts
  where inactive_at is null order by id desc limit ${NEWEST_ADVERTS}`;

async function missingPhotos({ db, now }: Services, adverts: SQL, limit: number): Promise<SourcePhoto[]> {
  const { rows } = await db.execute<SourcePhoto>(sql`
    select u.url, s.origin
    from (${adverts}) a join sources s on s.id = a.source_id
      cross join unnest(a.photos) with ordinality as u(url, position)
      left join photos p on p.key = ${keyInSql(sql`s.origin`, sql`u.url`)}
    where p.key is null or (p.content is null and p.retry_at <= ${now()})
    group by u.url, s.origin order by min(u.position), max(a.id) desc limit ${limit}`);
  return rows;
}

/** Fetches saved listings' photos, which must outlive their adverts, and then the covers that search shows first. */
export async function fetchAhead(services: Services, budget = PHOTOS_AHEAD_PER_RUN): Promise<void> {
  const store = mediaStoreOf(services);
  const ending = AbortSignal.timeout(TIME_AHEAD_MS);
  let left = budget;
  for (const adverts of [OF_SAVED, NEWEST_COVERS]) {
    const wanted = await missingPhotos(services, adverts, left);
    left -= wanted.length;
    // One at a time for each source: polite to it, and people's own requests keep their turn.
    const queues = new Map(wanted.map(({ origin }) => [origin, pLimit(1)]));
    await Promise.all(
      wanted.map((photo) =>
        queues.get(photo.origin)!(async () => {
          if (!ending.aborted && !services.stopping.aborted) await store.get(photo, 'blur');
        }),
      ),
    );
  }
}
