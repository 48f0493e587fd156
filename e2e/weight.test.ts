import { beforeAll, expect, test } from 'vitest';
import { cards, FIRST_SCREEN_BYTES, gzippedBytes, loadedFiles, setUpWebsite } from './support';

const site = setUpWebsite();
beforeAll(() => site.server.seed(Array.from({ length: 200 }, () => ({}))));

/** Search, with every script but the page's own out of reach. */
async function openWithOneScript() {
  const html = await (await fetch(site.server.url)).text();
  const own = [...html.matchAll(/<script src="(.+?)"/g)].map(([, path]) => site.server.url + path);
  const page = await site.open('about:blank');
  await page.route('**/*.js', (route) => (own.includes(route.request().url()) ? route.continue() : route.abort()));
  await page.goto('/');
  await cards(page).first().waitFor();
  return { page, own };
}

test('the first screen needs at most 700 KB of script with gzip, without map, charts or gestures', async () => {
  const { own } = await openWithOneScript();
  expect(await gzippedBytes(own.map((name) => ({ name })))).toBeLessThanOrEqual(FIRST_SCREEN_BYTES);
  for (const name of own) {
    expect(
      (await (await fetch(name)).text()).match(/leaflet-pane|preserveAspectRatio|\[Reanimated\]/)?.[0],
    ).toBeUndefined();
  }
});

test('filters still open if the gestures’ script cannot be fetched', async () => {
  const { page } = await openWithOneScript();
  await page.getByRole('button', { name: 'Filters' }).tap();
  await page.getByRole('dialog', { name: 'Filters' }).getByRole('checkbox', { name: 'Phuket' }).waitFor();
});

test.each(['en', 'th'])('the cut-down fonts hold all that Search and a listing show, in %s', async (language) => {
  const page = await site.open('/', { language });
  await cards(page).first().getByRole('link').tap();
  await page.getByText('Bright and quiet.').waitFor();
  await page.evaluate(() => document.fonts.ready);
  expect(await loadedFiles(page, /\.woff2$/)).not.toEqual([]);
  expect(await loadedFiles(page, /\.ttf$/)).toEqual([]);
});

test('scrolling on reuses cards instead of adding them', async () => {
  const page = await site.open();
  await cards(page).first().waitFor();
  const scroll = () => page.getByTestId('browse-list').evaluate((list) => (list.scrollBy(0, 1500), list.scrollTop));
  await expect.poll(scroll, { interval: 100, timeout: 90_000 }).toBeGreaterThan(40_000);
  expect(await cards(page).count()).toBeLessThan(20);
});
