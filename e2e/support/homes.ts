import { listenOnLoopback } from '@haabaan/sample-market';
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { loadSources } from '../../apps/server/src/features/sources';
import { ingestSources } from '../../apps/server/src/features/catalogue';

const VILLA = {
  deal: 'rent',
  type: 'villa',
  title_en: 'Pool villa by the sea',
  title_th: 'ที่ตั้ง ผู้ใช้ น้ำ',
  description: 'Five minutes from the beach.',
  bedrooms: 3,
  bathrooms: 2,
  area_m2: 180,
  facilities: 'pool|sea view',
  city: 'Phuket',
  area: 'Rawai',
  lat: 7.78,
  lng: 98.32,
};
const COLOURS = ['teal', 'tomato', 'gold'];

/**
 * Two portals that advertise one villa, taken in on two days between which its rent fell.
 * `rentOut` has both mark it as rented on the third. A server has one such pair.
 */
export async function advertiseVilla(server) {
  const feeds = {};
  const site = await listenOnLoopback(async ({ path }, response) => {
    const name = path.slice(1);
    if (feeds[name]) return void response.end(JSON.stringify(feeds[name]));
    if (!COLOURS.includes(name)) return void response.setHeader('content-type', 'text/html').end('<h1>Pool villa</h1>');
    const picture = sharp({ create: { width: 1500, height: 1000, channels: 3, background: name } });
    response.end(await picture.jpeg().toBuffer());
  });
  server.services.stopping.addEventListener('abort', site.close);
  const photos = COLOURS.map((name) => `${site.origin}/${name}`).join('|');
  const advert = (ref, price, more) => ({ ...VILLA, ref, price, url: `${site.origin}/homes/${ref}`, photos, ...more });
  const entries = ['Alpha', 'Beta'].map((portal) => ({ portal, format: 'json', location: `${site.origin}/${portal}` }));
  await writeFile(server.sourcesFile, JSON.stringify(entries));

  async function ingest(day, price, status = '') {
    const neighbour = advert('N1', 70_000, { title_en: 'The villa next door', lat: 7.79 });
    feeds.Alpha = [advert('A1', price, { status }), neighbour];
    feeds.Beta = [advert('B1', price, { status })];
    server.setTime(`${day}T18:00:00Z`);
    await ingestSources(
      server.services,
      { sources: await loadSources(server.sourcesFile), checkLinks: false },
      () => {},
    );
  }
  await ingest('2024-02-28', 80_000);
  await ingest('2024-03-01', 75_000);
  server.rentOut = () => ingest('2024-03-03', 75_000, 'rented');
  const { body } = await server.call('GET', '/listings?priceMin=75000&priceMax=75000&deal=rent');
  return body.items[0];
}

export const rentOut = (server) => server.rentOut();
