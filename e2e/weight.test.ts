import { beforeAll, expect, test } from 'vitest';
import { cards, FIRST_SCREEN_BYTES, loadedScripts, setUpWebsite, totalBytes } from './support';

const site = setUpWebsite();
beforeAll(() => site.server.seed(Array.from({ length: 200 }, () => ({}))));

test('the first screen needs at most 700 KB of compressed script, and the map comes on demand', async () => {
  const page = await site.open();
  await cards(page).first().waitFor();
  const first = await loadedScripts(page);
  expect(totalBytes(first)).toBeGreaterThan(0);
  expect(totalBytes(first)).toBeLessThanOrEqual(FIRST_SCREEN_BYTES);
  for (const { name } of first) expect((await (await fetch(name)).text()).includes('leaflet-pane')).toBe(false);

  await page.getByRole('button', { name: 'Map' }).tap();
  await expect.poll(async () => (await loadedScripts(page)).length).toBeGreaterThan(first.length);
});

test('scrolling on reuses cards instead of adding them', async () => {
  const page = await site.open();
  await cards(page).first().waitFor();
  const scroll = () => page.getByTestId('browse-list').evaluate((list) => (list.scrollBy(0, 1500), list.scrollTop));
  await expect.poll(scroll, { interval: 100, timeout: 90_000 }).toBeGreaterThan(40_000);
  expect(await cards(page).count()).toBeLessThan(20);
});
