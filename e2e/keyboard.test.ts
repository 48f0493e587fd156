import { beforeAll, expect, test } from 'vitest';
import { cards, setUpWebsite } from './support';
import { callerFor, openSignedIn } from './support/sign-in';

const site = setUpWebsite();
const desktop = { profile: 'desktop' };
let ids;
beforeAll(async () => {
  const homes = Array.from({ length: 40 }, (_, index) => ({ priceThb: 10_000 + index, titleEn: `Home ${index}` }));
  ids = await site.server.seed([...homes, { priceThb: 95_000, areaName: 'Rawai', lat: 7.78, lng: 98.32 }]);
});

const focused = (page) => page.evaluate(() => document.activeElement.ariaLabel ?? document.activeElement.innerText);
const expectFocus = (page, text) => expect.poll(async () => (await focused(page)).slice(0, 80)).toMatch(text);
async function tabTo(page, text, key = 'Tab') {
  for (let presses = 0; presses < 80; presses++) {
    await page.keyboard.press(key);
    if (text.test(await focused(page))) return;
  }
  throw new Error(`Tab never reached ${text}`);
}
async function choose(page, text) {
  await tabTo(page, text);
  await page.keyboard.press('Enter');
}
async function openSearch() {
  const page = await site.open('/?deal=rent&sort=price_asc', desktop);
  await cards(page).first().waitFor();
  return page;
}

test('the skip link comes first, and a dialog holds the focus, closes on Escape and gives it back', async () => {
  const page = await openSearch();
  await page.keyboard.press('Tab');
  await expectFocus(page, 'Skip to content');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');
  await expectFocus(page, 'list of portals');

  await choose(page, /Bedrooms/);
  await expectFocus(page, 'Close');
  await tabTo(page, /^Any$/);
  await page.keyboard.press('ArrowRight');
  await expectFocus(page, 'Studio');
  await tabTo(page, /^Apply/);
  await page.keyboard.press('Tab');
  await expectFocus(page, 'Close');
  await page.keyboard.press('Escape');
  await expectFocus(page, 'Bedrooms');

  await tabTo(page, /^Filters/, 'Shift+Tab');
  await page.keyboard.press('Enter');
  await tabTo(page, /^Rawai$/);
  await page.keyboard.press('Space');
  await choose(page, /^Apply/);
  await page.getByRole('heading', { name: '1 home' }).waitFor();
});

test('Tab meets cards in their order though cells are reused, and Back returns to the card that was opened', async () => {
  const page = await openSearch();
  const step = async (index, key) => {
    await page.getByText(`Home ${index}`, { exact: true }).waitFor();
    await tabTo(page, /Home \d/, key);
    await expectFocus(page, `Home ${index}\n`);
  };
  for (let index = 0; index < 27; index++) await step(index, 'Tab');
  for (let index = 25; index >= 10; index--) await step(index, 'Shift+Tab');

  await page.keyboard.press('Enter');
  await expect.poll(() => page.title()).toBe('Home 10 · Haabaan');
  const top = async () => (await page.getByRole('heading', { name: 'Home 10' }).boundingBox()).y;
  const before = await top();
  await page.keyboard.press('PageDown');
  await expect.poll(top).toBeLessThan(before);
  await page.goBack();
  await expect.poll(() => page.evaluate(() => document.activeElement.pathname)).toBe(`/listing/${ids[10]}`);
});

test('the map is one skip away, and a pin hands the focus to its card and gets it back', async () => {
  const page = await openSearch();
  await page.getByRole('button', { name: /^95K/ }).waitFor();
  await choose(page, /Skip to the map/);
  await expectFocus(page, 'Map of results');
  await choose(page, /^95K/);
  await page.getByTestId('mini-card').waitFor();
  await page.keyboard.press('Tab');
  await expectFocus(page, '95,000 THB/month');
  await page.keyboard.press('Escape');
  await expectFocus(page, /^95K/);
});

test('removing a saved listing puts the focus on Undo', async () => {
  await (
    await callerFor(site.server)
  )('PUT', `/saved/${ids[0]}`);
  const page = await openSignedIn(site, '/saved', desktop);
  await page.getByText('Synced').waitFor();
  await choose(page, /Remove from Saved/);
  await expectFocus(page, 'Undo');
  await page.keyboard.press('Enter');
  await cards(page).waitFor();
});

test('trips between pages and tabs leave no hidden copies, and Back retraces each', async () => {
  const page = await openSearch();
  const go = async (name) => {
    await page.getByRole('navigation').getByRole('link', { name, exact: true }).press('Enter');
    await expect.poll(() => page.title()).toBe(`${name} · Haabaan`);
  };
  const trail = ['Search', ...Array(4).fill(['Market Pulse', 'Saved', 'Market Pulse', 'Search']).flat()];
  for (const name of trail.slice(1)) await go(name);
  await cards(page).first().waitFor();
  expect(await page.getByTestId('browse-list').count()).toBe(1);
  expect(await page.locator('[data-screen]').count()).toBeLessThanOrEqual(4);

  for (const name of trail.slice(0, -1).reverse()) {
    await page.goBack();
    await expect.poll(() => page.title()).toBe(`${name} · Haabaan`);
  }
  await expect.poll(() => cards(page).first().innerText()).toContain('Home 0');
});
