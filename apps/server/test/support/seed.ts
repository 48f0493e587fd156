import { randomUUID } from 'node:crypto';
import { placeName } from '@haabaan/core/places';
import { sql } from 'drizzle-orm';
import { nextRevision } from '../../src/db/revision';
import { adverts, listingHistory, listings, sources } from '../../src/db/schema/catalogue';

const HOME = {
  portal: 'Test Portal',
  url: null,
  deal: 'rent',
  type: 'condo',
  titleTh: 'คอนโดใกล้ทะเล',
  titleEn: 'Condo near the sea',
  description: 'Bright and quiet.',
  priceThb: 25_000,
  bedrooms: 2,
  bathrooms: 1,
  areaM2: 60,
  facilities: [],
  city: 'Phuket',
  areaName: 'Patong',
  lat: 7.893,
  lng: 98.3,
  approximate: false,
  photos: [],
};

/** Writes active listings of one advert each straight to the store, for tests that are not about ingestion. Returns their ids. */
export async function seedListings(services, homes) {
  const ids = [];
  for (let start = 0; start < homes.length; start += 1000) {
    await services.db.transaction(async (tx) => {
      const revision = await nextRevision(tx);
      const batch = homes.slice(start, start + 1000).map((given) => {
        const home = { ...HOME, ref: randomUUID(), listingId: randomUUID(), firstSeenAt: services.now(), ...given };
        const rentPeriod = home.deal === 'rent' ? 'month' : null;
        return { rentPeriod, areaNameTh: placeName(home.areaName, 'th'), fingerprint: '', ...home };
      });
      const portals = await tx
        .insert(sources)
        .values(
          [...new Set(batch.map((home) => home.portal))].map((portal) => ({ portal, lastGoodReadAt: services.now() })),
        )
        .onConflictDoUpdate({ target: sources.portal, set: { lastGoodReadAt: sql`excluded.last_good_read_at` } })
        .returning();
      const stored = await tx
        .insert(adverts)
        .values(batch.map((home) => ({ ...home, sourceId: portals.find((each) => each.portal === home.portal).id })))
        .returning({ id: adverts.id });
      await tx.insert(listings).values(
        batch.map(({ listingId, firstSeenAt }, index) => ({
          id: listingId,
          advertId: stored[index].id,
          firstSeenAt,
          newAt: firstSeenAt,
          revision,
        })),
      );
      await tx
        .insert(listingHistory)
        .values(batch.map((home) => ({ ...home, kind: 'seen', at: home.firstSeenAt, revision })));
      ids.push(...batch.map((home) => home.listingId));
    });
  }
  await services.search.refresh();
  return ids;
}
