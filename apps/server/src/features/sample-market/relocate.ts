import { sql } from 'drizzle-orm';
import { nextRevision } from '../../db/revision';
import { adverts, listings, sources } from '../../db/schema/catalogue';
import type { Services } from '../../services';

/** Where the portals were when they were last read. */
export async function storedOrigin({ db }: Services): Promise<string | null> {
  const [source] = await db.select({ origin: sources.origin }).from(sources).limit(1);
  return source?.origin ?? null;
}

/** The portals move with the server's port and address, so stored links and photos must follow them. */
export async function relocate(services: Services, origin: string): Promise<void> {
  const before = await storedOrigin(services);
  if (before === null || before === origin) return;
  const [from, to] = [`${before}/`, `${origin}/`];
  await services.db.transaction(async (tx) => {
    const revision = await nextRevision(tx);
    await tx.update(adverts).set({
      // A site's adverts go by their addresses.
      ref: sql`replace(${adverts.ref}, ${from}, ${to})`,
      url: sql`replace(${adverts.url}, ${from}, ${to})`,
      photos: sql`replace(${adverts.photos}::text, ${from}, ${to})::text[]`,
    });
    await tx.update(listings).set({ revision });
    await tx.update(sources).set({ origin });
  });
  await services.search.refresh();
}
