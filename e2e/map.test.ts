import { listenOnLoopback } from '@haabaan/sample-market';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../apps/server/test/support/server';
import { axeViolations, cards, screenshot, setUpWebsite } from './support';

const pin = (page, name) => page.getByTestId('results-map').getByRole('button', { name });

describe('over the outline', () => {
  const site = setUpWebsite();
  let flats, villa;
  beforeAll(async () => {
    flats = await site.server.seed(Array.from({ length: 40 }, (_, index) => ({ priceThb: 20_000 + index * 100 })));
    [villa] = await site.server.seed([
      { type: 'villa', priceThb: 95_000, areaName: 'Rawai', lat: 7.78, lng: 98.32 },
      { priceThb: 31_500, city: 'Chiang Mai', areaName: '', lat: 18.79, lng: 98.98 },
    ]);
  });

  test('the map loads only when asked for, and a cluster parts into pins that lead to a listing', async () => {
    const page = await site.open('/?deal=rent');
    await page.getByRole('heading', { name: '42 homes' }).waitFor();
    expect(await page.locator('script[src*="leaflet"]').count()).toBe(0);
    await page.getByRole('button', { name: 'Map' }).click();
    await pin(page, '41 homes from 20,000 THB').press('Enter');
    await expect.poll(() => page.evaluate(() => document.activeElement.ariaLabel)).toBe('Map of results');
    await pin(page, '95,000 THB').click();
    await page.getByTestId('mini-card').waitFor();
    await screenshot(page, 'map-mini-card');
    expect(await axeViolations(page)).toEqual([]);
    await page.getByTestId('mini-card').getByRole('link').click();
    await page.waitForURL(`/listing/${villa}`);
    await page.goBack();
    await page.getByTestId('mini-card').waitFor();
    expect(await pin(page, '95,000 THB').isVisible()).toBe(true);
  });

  test('each of 40 flats on one coordinate is reachable, by keyboard too', async () => {
    const page = await site.open('/?deal=rent&areas=Patong', { profile: 'desktop' });
    await pin(page, '40 homes from 20,000 THB').press('Enter');
    await page.getByRole('heading', { name: '40 homes here' }).waitFor();
    expect(await axeViolations(page)).toEqual([]);
    const list = page.getByTestId('homes-at-pin');
    const seen = new Set();
    const scroll = async () => {
      for (const link of await list.locator('a').evaluateAll((all) => all.map((a) => a.pathname))) seen.add(link);
      await list.evaluate((element) => element.scrollBy(0, 300));
      return seen;
    };
    await expect.poll(scroll).toEqual(new Set(flats.map((id) => `/listing/${id}`)));
  });

  test('places are named in Thai, and the map follows the filters', async () => {
    const page = await site.open('/?deal=rent&cities=Phuket', { profile: 'desktop', language: 'th' });
    await page.getByTestId('results-map').getByText('ป่าตอง', { exact: true }).waitFor();
    await screenshot(page, 'map-thai');
    await page.getByRole('radio', { name: 'ซื้อ' }).click();
    await page.getByTestId('results-map').getByText('ไม่มีประกาศที่ตรงกับตัวกรอง').waitFor();
    expect(await page.locator('.leaflet-marker-pane button').count()).toBe(0);
  });

  test('a map opened with no signal finds its matches when the signal returns, and the list keeps its place', async () => {
    const page = await site.open('/?deal=rent&cities=Phuket');
    const list = page.getByTestId('browse-list');
    await cards(page).first().waitFor();
    await list.evaluate((element) => (element.scrollTop = 1500));
    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Map' }).tap();
    await page.getByText('This will load when you’re back online.').waitFor();
    await page.context().setOffline(false);
    await pin(page, '95,000 THB').waitFor();

    await page.getByRole('button', { name: 'List', exact: true }).tap();
    await cards(page).first().waitFor();
    expect(await list.evaluate((element) => element.scrollTop)).toBe(1500);
  });

  test('a failing server gets the Retry row', async () => {
    site.server.faults.add('/map', 500);
    const page = await site.open('/?deal=rent', { profile: 'desktop' });
    await page.locator('.leaflet-container').waitFor();
    await pin(page, 'Retry').waitFor();
    site.server.faults.clear();
    await pin(page, 'Retry').click();
    await pin(page, '41 homes').waitFor();
  });
});

describe('far from the coast and from any area', () => {
  const site = setUpWebsite();

  test("a home's map draws back until it has a place to name", async () => {
    const [id] = await site.server.seed([{ city: 'Nonthaburi', areaName: '', lat: 13.87, lng: 100.36 }]);
    const page = await site.open(`/listing/${id}`);
    const map = page.locator('.leaflet-container');
    await map.scrollIntoViewIfNeeded();
    await expect.poll(() => map.innerText()).toContain('Taling Chan');
    await screenshot(page, 'map-inland');
  });
});

describe("over the operator's tiles", () => {
  const requested = [];
  const site = setUpWebsite(async () => {
    const tile = await sharp({ create: { width: 256, height: 256, channels: 3, background: 'tan' } })
      .png()
      .toBuffer();
    const tiles = await listenOnLoopback(async ({ path }, response) => {
      requested.push(path);
      response.end(tile);
    });
    const server = await startTestServer({ MAP_TILE_URL: `${tiles.origin}/{z}/{x}/{y}.png` });
    server.services.stopping.addEventListener('abort', tiles.close);
    return server;
  });

  test('tiles come from MAP_TILE_URL', async () => {
    const page = await site.open('/', { profile: 'desktop' });
    await page.locator('img.leaflet-tile-loaded').first().waitFor();
    expect(requested[0]).toMatch(/^\/\d+\/\d+\/\d+\.png$/);
  });
});
