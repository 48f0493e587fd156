import { createHash } from 'node:crypto';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { adverts, sources } from '../../db/schema/catalogue';
import { photoTag } from '../cards';

/** A photo's URL, with the one private origin that its source may reach. */
export type SourcePhoto = { url: string; origin: string | null };

export const hostOf = (url: string): string => URL.parse(url)?.host ?? '';

/** With the origin in it, one source never gets a private photo that only another may fetch. */
export function keyOf({ url, origin }: SourcePhoto): string {
  return createHash('md5')
    .update(`${origin ?? ''} ${url}`)
    .digest('hex');
}

/** `keyOf`, for the database to compute. */
export const keyInSql = (origin: SQL, url: SQL): SQL => sql`md5(coalesce(${origin}, '') || ' ' || ${url})`;

export async function findSourcePhoto(db: Queryable, advertId: number, tag: string): Promise<SourcePhoto | null> {
  const [advert] = await db
    .select({ urls: adverts.photos, origin: sources.origin })
    .from(adverts)
    .innerJoin(sources, eq(sources.id, adverts.sourceId))
    .where(eq(adverts.id, advertId));
  const url = advert?.urls.find((each) => photoTag(each) === tag);
  return advert && url ? { url, origin: advert.origin } : null;
}
