import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { dailyRun } from '../../src/jobs/daily-run';

export const CONDOS = { name: 'Kata condos', deal: 'rent', cities: ['Phuket'], types: ['condo'], priceMax: 30_000 };

/** A new member with one watch, and short ways to ask about it. */
export async function watcher(server, fields = {}) {
  const member = await server.member();
  const { body: watch } = await member.call('POST', '/watches', { ...CONDOS, ...fields });
  return {
    ...member,
    watch,
    change: (changes) => member.call('PATCH', `/watches/${watch.id}`, changes),
    unseen: async () => (await member.call('GET', '/watches')).body.items.find(({ id }) => id === watch.id).unseenCount,
    alerts: async () => (await member.call('GET', '/alerts')).body.items,
    /** The listings of every page. */
    async matches() {
      const listings = [];
      for (let query = ''; query !== null;) {
        const { body } = await member.call('GET', `/watches/${watch.id}/matches${query}`);
        listings.push(...body.items.map(({ listing }) => listing));
        query = body.nextCursor && `?cursor=${body.nextCursor}`;
      }
      return listings;
    },
  };
}

let adverts = 0;

/** Adds Phuket condos for rent, with any other fields, to a feed file beside a sources file. */
export async function publish({ dir, sourcesFile }, homes) {
  const feed = join(dir, 'arrivals.json');
  const rows = JSON.parse(await readFile(feed, 'utf8').catch(() => '[]'));
  for (const home of homes) {
    const ref = `N${++adverts}`;
    const place = { city: 'Phuket', area: 'Kata', lat: 7.82 + adverts * 0.0005, lng: 98.3 };
    const titles = { title_en: `Sea-view condo ${ref}`, title_th: `คอนโดวิวทะเล ${ref}` };
    rows.push({
      ref,
      deal: 'rent',
      type: 'condo',
      price: 25_000,
      bedrooms: 2,
      area_m2: 60,
      ...titles,
      ...place,
      ...home,
    });
  }
  await writeFile(feed, JSON.stringify(rows));
  await writeFile(
    sourcesFile,
    JSON.stringify([{ portal: 'Arrivals', format: 'json', location: feed, checkLinks: false }]),
  );
}

/** Publishes homes, then does a whole daily run. */
export async function ingest(server, homes) {
  await publish(server, homes);
  const { matches, alerts } = await dailyRun(server.services, { sourcesFile: server.sourcesFile }, () => {});
  return { matches, alerts };
}
