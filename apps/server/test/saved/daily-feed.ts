import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ingestSources } from '../../src/features/catalogue';
import { parseSources } from '../../src/features/sources';

/** Really ingests a day's feed of rentals, given as `{ title: { price, status } }`. Returns their listing ids by title. */
export async function ingestFeed(server, homes) {
  const rows = Object.entries(homes).map(([title, { price = 30_000, status = '' }], index) => ({
    ...{ ref: title, title_en: title, deal: 'rent', type: 'villa', price, status, bedrooms: 3, city: 'Phuket' },
    ...{ area: 'Rawai', lat: 7.78 + index / 100, lng: 98.32, description: `${title} has a garden of mango trees.` },
  }));
  await writeFile(join(server.dir, 'feed.json'), JSON.stringify(rows));
  const sources = parseSources([{ portal: 'Daily', format: 'json', location: 'feed.json' }], server.dir);
  await ingestSources(server.services, { sources, checkLinks: false }, () => {});
  const { items } = (await server.call('GET', '/listings?areas=Rawai')).body;
  return Object.fromEntries(items.map((item) => [item.titleEn, item.id]));
}
