import { setTimeout } from 'node:timers/promises';
import { sql, type SQL } from 'drizzle-orm';
import type { Services } from '../../services';
import { mediaStoreOf } from './media-store';
import { hostOf, keyInSql, type SourcePhoto } from './source-photo';

export const PHOTOS_AHEAD_PER_RUN = 1000;
const TIME_AHEAD_MS = 10 * 60_000;
const NEWEST_ADVERTS = 2000;

/** Every photo of every advert of a saved listing, since any may come to be the one shown. */
const OF_SAVED = sql`
  select a.id, a.source_id, a.photos from adverts a
  where a.listing_id in (select listing_id from saved_listings)`;

const NEWEST_COVERS = sql`
  select id, source_id, photos[1:1] as photos from adverts
  where inactive_at is null and source_id in (select id from sources where photos_per_second is not null)
  order by id desc limit ${NEWEST_ADVERTS}`;

type Wanted = SourcePhoto & { perSecond: number };

async function missingPhotos({ db, now }: Services, adverts: SQL, limit: number): Promise<Wanted[]> {
  const { rows } = await db.execute<Wanted>(sql`
    select u.url, s.origin, min(s.photos_per_second) as "perSecond"
    from (${adverts}) a join sources s on s.id = a.source_id
      cross join unnest(a.photos) with ordinality as u(url, position)
      left join photos p on p.key = ${keyInSql(sql`s.origin`, sql`u.url`)}
    where s.photos_per_second is not null and (p.key is null or (p.content is null and p.retry_at <= ${now()}))
    group by u.url, s.origin order by min(u.position), max(a.id) desc limit ${limit}`);
  return rows;
}

/** Fetches saved listings' photos, which must outlive their adverts, and then the covers that search shows first. */
export async function fetchAhead(
  services: Services,
  { budget = PHOTOS_AHEAD_PER_RUN, savedOnly = false } = {},
): Promise<void> {
  const store = mediaStoreOf(services);
  const endsAt = performance.now() + TIME_AHEAD_MS;
  let left = budget;
  const byHost = new Map<string, Wanted[]>();
  for (const adverts of savedOnly ? [OF_SAVED] : [OF_SAVED, NEWEST_COVERS]) {
    for (const photo of await missingPhotos(services, adverts, left)) {
      const queue = byHost.get(hostOf(photo.url)) ?? [];
      if (queue.some(({ url, origin }) => url === photo.url && origin === photo.origin)) continue;
      byHost.set(hostOf(photo.url), [...queue, photo]);
      left--;
    }
  }
  // One at a time for each host, at its source's rate. People's own requests keep their turn.
  const fetchInTurn = async (queue: Wanted[]): Promise<void> => {
    let nextAt = 0;
    for (const { perSecond, ...photo } of queue) {
      if (Math.max(nextAt, performance.now()) > endsAt) return;
      await setTimeout(Math.max(0, nextAt - performance.now()), undefined, { signal: services.stopping });
      await store.get(photo, 'blur');
      nextAt = performance.now() + 1000 / perSecond;
    }
  };
  await Promise.all([...byHost.values()].map(fetchInTurn));
}
