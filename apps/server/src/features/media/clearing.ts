import { DAY_MS, HOUR_MS } from '@haabaan/core/calendar';
import { between, lt, max, sql } from 'drizzle-orm';
import { adverts } from '../../db/schema/catalogue';
import { photos } from '../../db/schema/media';
import type { Services } from '../../services';
import { PhotoFolder } from './photo-folder';
import { keyInSql } from './source-photo';

/** A gone listing's page keeps its photos this long, and so does one that comes back. */
const KEPT_DAYS = 37;
/** Marking a photo as needed only this often spares six writes in seven. */
const MARK_EVERY_DAYS = 7;
const ADVERTS_PER_STATEMENT = 500;

async function markNeeded({ db, now, stopping }: Services, markedBefore: Date): Promise<void> {
  const [newest] = await db.select({ id: max(adverts.id) }).from(adverts);
  for (let first = 0; first <= (newest?.id ?? 0); first += ADVERTS_PER_STATEMENT) {
    stopping.throwIfAborted();
    await db.execute(sql`
      update photos set needed_at = ${now()} where needed_at < ${markedBefore} and key = any(array(
        select ${keyInSql(sql`s.origin`, sql`u.url`)}
        from adverts a join sources s on s.id = a.source_id cross join unnest(a.photos) as u(url)
        where a.id >= ${first} and a.id < ${first + ADVERTS_PER_STATEMENT}
          and (a.inactive_at is null or exists (select from saved_listings where listing_id = a.listing_id))))`);
  }
}

/** Forgets the photos that no active or saved listing has shown for a month, and removes their files. */
export async function clearUnneeded(services: Services): Promise<void> {
  const { db, settings } = services;
  const now = services.now().getTime();
  const markedBefore = new Date(now - MARK_EVERY_DAYS * DAY_MS);
  if ((await db.$count(photos, lt(photos.neededAt, markedBefore))) > 0) await markNeeded(services, markedBefore);
  await db.delete(photos).where(lt(photos.neededAt, new Date(now - KEPT_DAYS * DAY_MS)));

  const folder = new PhotoFolder(settings.dataDir);
  for (const shelf of await folder.shelves()) {
    const kept = await db
      .select({ content: photos.content })
      .from(photos)
      .where(between(photos.content, shelf.padEnd(64, '0'), shelf.padEnd(64, 'f')));
    // A file is written just before its row, perhaps by another server.
    await folder.sweep(shelf, new Set(kept.map(({ content }) => content)), now - HOUR_MS);
  }
}
