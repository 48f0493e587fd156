import { load } from 'cheerio';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { withLinkPreview } from '../src/features/share/link-preview';
import { startTestServer } from './support/server';

const PAGE = '<!doctype html><html><head><title>Haabaan</title></head><body><div id="root"></div></body></html>';
let server;

async function previewOf(home, language, changes = {}) {
  const [id] = await server.seed([home]);
  const { body } = await server.call('GET', `/listings/${id}`);
  const $ = load(withLinkPreview(PAGE, { ...body, ...changes }, language, 'https://homes.example'));
  return { $, id, tag: (name) => $(`meta[property="og:${name}"]`).attr('content') };
}

beforeAll(async () => {
  server = await startTestServer({ APPLE_APP_IDS: 'TEAM123456.app.haabaan', ANDROID_CERT_FINGERPRINTS: 'AA:BB,CC:DD' });
});
afterAll(() => server.close());

test('a link previews the price, title, place and photo', async () => {
  const { $, id, tag } = await previewOf({ photos: ['https://portal.example/1.jpg'] }, 'en');
  expect(tag('title')).toBe('25,000 THB/month · Condo near the sea');
  expect(tag('description')).toBe('Condo for rent · 2 bed · 60 m² · Patong, Phuket');
  expect(tag('url')).toBe(`https://homes.example/listing/${id}`);
  expect(tag('image')).toMatch(/^https:\/\/homes\.example\/api\/media\/\d+\/\w+\?size=preview$/);
  expect($('title').text()).toBe(tag('title'));
});

test('a Thai link previews in Thai, and land has no bedrooms', async () => {
  const land = { deal: 'sale', type: 'land', bedrooms: 0, titleTh: null, titleEn: null, areaNameTh: 'ป่าตอง' };
  const { tag } = await previewOf({ ...land, priceThb: 5_000_000, areaM2: 1600 }, 'th');
  expect(tag('title')).toBe('5,000,000 บาท · ขายที่ดิน');
  expect(tag('description')).toBe('ขายที่ดิน · 1,600 ตร.ม. · ป่าตอง, ภูเก็ต');
  expect(tag('image')).toBeUndefined();
});

test("a source's words stay text", async () => {
  const titleEn = `"></title><script>alert('$&')</script>`;
  const { $, tag } = await previewOf({ titleEn }, 'en');
  expect($('script')).toHaveLength(0);
  expect(tag('title')).toBe(`25,000 THB/month · ${titleEn}`);
});

test('a gone listing says so and asks not to be indexed', async () => {
  const { $, tag } = await previewOf({}, 'en', { status: 'inactive' });
  expect(tag('title')).toMatch(/^No longer available/);
  expect($('meta[name="robots"]').attr('content')).toBe('noindex');
});

test('the universal-link files name the configured apps', async () => {
  const read = async (name) => (await fetch(`${server.url}/.well-known/${name}`)).json();
  expect((await read('apple-app-site-association')).applinks.details).toEqual([
    { appIDs: ['TEAM123456.app.haabaan'], components: [{ '/': '/listing/*' }] },
  ]);
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { package_name: 'app.haabaan', sha256_cert_fingerprints: ['AA:BB', 'CC:DD'] } },
  ]);
});
