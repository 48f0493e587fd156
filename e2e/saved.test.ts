import { beforeAll, beforeEach, expect, test } from 'vitest';
import { savedListings } from '../apps/server/src/db/schema/saved';
import { ingestFeed } from '../apps/server/test/saved/daily-feed';
import { cards, screenshot, setUpWebsite, swipe } from './support';
import { callerFor, chooseSampleAccount, eraseSampleAccounts, openSignedIn } from './support/sign-in';

const site = setUpWebsite();
const button = (within, name) => within.getByRole('button', { name, exact: true });
const card = (page, title) => cards(page).filter({ hasText: title });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true }).waitFor();
/** From the top, since the list reuses its cells in any order. */
const titles = (page) =>
  cards(page).evaluateAll((all) =>
    all
      .filter((each) => !each.closest('[aria-hidden="true"]'))
      .map((each) => [each.getBoundingClientRect(), /Home \w/.exec(each.innerText)[0]])
      .sort(([a], [b]) => a.y - b.y || a.x - b.x)
      .map(([, title]) => title),
  );

let a, b, c, nok;
const savedOnServer = async () => (await nok('GET', '/saved')).body.items.map((item) => item.listing.id);
async function save(...ids) {
  for (const id of ids) await nok('PUT', `/saved/${id}`);
}

beforeAll(async () => {
  const home = (letter, age, rest) => ({ titleEn: `Home ${letter}`, firstSeenAt: new Date(Date.now() - age), ...rest });
  [a, b, c] = await site.server.seed([
    home('A', 1000, { facilities: ['pool', 'gym', 'security'] }),
    home('B', 2000, { areaM2: null, bedrooms: 0 }),
    home('C', 3000, { deal: 'sale', priceThb: 125_000_000, areaM2: 500, city: 'Bangkok', areaName: 'Sathorn' }),
  ]);
});
beforeEach(async () => {
  await eraseSampleAccounts(site.server);
  nok = await callerFor(site.server);
});

test("Acceptance check 2: a guest's heart opens the Sign-in sheet, and after sign-in the listing is in Saved", async () => {
  const page = await site.open('/?deal=rent');
  await button(card(page, 'Home B'), 'Save listing').tap();
  await button(page, 'Continue as Nok (sample)').waitFor();
  await button(page, 'Close').tap();
  await page.getByText('You can delete it all in Profile.').waitFor({ state: 'hidden' });

  await button(card(page, 'Home A'), 'Save listing').tap();
  await chooseSampleAccount(page);
  await button(card(page, 'Home A'), 'Remove from Saved').waitFor();
  await page
    .getByRole('link', { name: 'Saved' })
    .or(page.getByRole('tab', { name: 'Saved' }))
    .tap();
  await shown(page, 'Synced');
  expect([await titles(page), await savedOnServer()]).toEqual([['Home A'], [a]]);
});

test('Acceptance check 3: a swipe removes a listing, and Undo puts it back where it was', async () => {
  await save(a, b);
  const before = (await nok('GET', '/saved')).body.items;
  const page = await openSignedIn(site, '/saved');
  await swipe(page.getByTestId(`swipe-${b}`), { x: -220 });
  await button(page, 'Undo').tap();
  await expect.poll(async () => (await nok('GET', '/saved')).body).toMatchObject({ items: before, revision: 4 });
  await expect.poll(() => titles(page)).toEqual(['Home B', 'Home A']);

  await button(card(page, 'Home B'), 'Remove from Saved').press('Enter');
  await swipe(page.getByTestId(`swipe-${a}`), { x: -220 });
  await shown(page, 'Tap the heart on a listing to keep it here.');
  await button(page, 'Undo').waitFor({ state: 'hidden' });
  expect(await savedOnServer()).toEqual([]);
});

test('Acceptance check 4: a heart on the phone shows on the desktop with no refresh, and back', async () => {
  const desktop = await openSignedIn(site, '/saved', { profile: 'desktop' });
  const phone = await openSignedIn(site, '/?deal=rent');
  await shown(desktop, 'Nothing saved yet');
  await button(card(phone, 'Home A'), 'Save listing').tap();
  await button(card(desktop, 'Home A'), 'Remove from Saved').click();
  await button(card(phone, 'Home A'), 'Save listing').waitFor();
  expect(await savedOnServer()).toEqual([]);
});

test('an old tap from a phone whose clock is years ahead does not undo a newer one on the website', async () => {
  await save(a, b);
  const phone = await openSignedIn(site, '/saved');
  await shown(phone, 'Synced');
  await phone.clock.setSystemTime('2035-01-01');
  await phone.context().setOffline(true);
  for (const title of ['Home B', 'Home A']) await button(card(phone, title), 'Remove from Saved').tap();
  await shown(phone, '2 changes waiting');

  await phone.waitForTimeout(3000);
  await nok('DELETE', `/saved/${a}`);
  await save(a);
  await phone.context().setOffline(false);
  await shown(phone, 'Synced');
  expect(await savedOnServer()).toEqual([a]);
  await expect.poll(() => titles(phone)).toEqual(['Home A']);
});

test('two tabs agree while offline, and one sends the tap of the other that was closed', async () => {
  const one = await openSignedIn(site, '/?deal=rent', { profile: 'desktop' });
  const two = await one.context().newPage();
  await two.goto('/saved');
  await Promise.all([shown(two, 'Synced'), card(one, 'Home A').waitFor()]);
  await one.context().setOffline(true);
  await button(card(one, 'Home A'), 'Save listing').click();
  await card(two, 'Home A').waitFor();
  await one.close();
  await two.context().setOffline(false);
  await expect.poll(savedOnServer).toEqual([a]);
});

test('Acceptance check 7: an open list shows a price drop, a listing that goes, and its return', async () => {
  const ids = await ingestFeed(site.server, { 'Home V': {}, 'Home W': {} });
  await save(ids['Home V'], ids['Home W']);
  const page = await openSignedIn(site, '/saved', { profile: 'desktop' });
  await card(page, 'Home V').waitFor();

  await ingestFeed(site.server, { 'Home V': { status: 'rented' }, 'Home W': { price: 28_000 } });
  await shown(card(page, 'Home V'), 'No longer available');
  await shown(card(page, 'Home W'), 'down 2,000 THB since you saved it');
  await screenshot(page, 'saved-changes');
  const search = await site.open('/?deal=rent&areas=Rawai');
  await expect.poll(() => titles(search)).toEqual(['Home W']);

  await ingestFeed(site.server, { 'Home V': {}, 'Home W': {} });
  await page.getByText('No longer available').waitFor({ state: 'hidden' });
});

test('Acceptance check 11: after a relaunch offline, saved listings show with details that were never opened', async () => {
  await save(a, b);
  const page = await openSignedIn(site, '/saved', { serviceWorkers: 'allow' });
  const ready = () =>
    page.evaluate(
      async (id) => !!navigator.serviceWorker.controller && !!(await caches.match(`/saved-details/${id}`)),
      b,
    );
  await expect.poll(ready, { timeout: 90_000 }).toBe(true);
  await page.context().setOffline(true);
  await button(card(page, 'Home A'), 'Remove from Saved').tap();
  await page.reload();

  await shown(page, '1 change waiting');
  await expect.poll(() => titles(page)).toEqual(['Home B']);
  await card(page, 'Home B').getByRole('link').tap();
  await shown(page, 'Bright and quiet.');
  await page.context().setOffline(false);
  await expect.poll(savedOnServer).toEqual([b]);
});

test('the Rent and Buy filter narrows the list, and Compare sets two or three side by side', async () => {
  await save(a, b, c);
  const page = await openSignedIn(site, '/saved', { profile: 'desktop' });
  await page.getByRole('radio', { name: 'Buy' }).click();
  await expect.poll(() => titles(page)).toEqual(['Home C']);
  await page.getByRole('radio', { name: 'All' }).click();

  await button(page, 'Select to compare').click();
  await page.getByRole('checkbox', { name: /Home B/ }).click();
  expect(
    await page
      .getByLabel('Compare', { exact: true })
      .or(page.getByRole('link', { name: 'Compare' }))
      .isDisabled(),
  ).toBe(true);
  await page.getByRole('checkbox', { name: /Home C/ }).click();
  await page.getByRole('link', { name: 'Compare' }).click();
  await page.getByRole('table').waitFor();
  const rows = await page
    .getByRole('row')
    .evaluateAll((all) => all.slice(1).map((row) => [...row.children].map((cell) => cell.innerText)));
  expect(rows).toEqual([
    ['Price', '25,000 THB/month', '125,000,000 THB'],
    ['Price/m²', '–', '250,000 THB/m²'],
    ['Beds', 'Studio', '2 beds'],
    ['Baths', '1 bath', '1 bath'],
    ['Area', '–', '500 m²'],
    ['Facilities', '–', '–'],
    ['City', 'Phuket', 'Bangkok'],
  ]);
});

test('a failing server gives the Retry row and signs nobody out', async () => {
  await save(a);
  site.server.faults.add('/auth/refresh', 500);
  const page = await openSignedIn(site, '/saved');
  await button(page, 'Retry').waitFor();
  site.server.faults.clear();
  await expect.poll(() => titles(page)).toEqual(['Home A']);
});

test('a thousand saves draw only the cards in view, and a removal sends only itself', async () => {
  const homes = await site.server.seed(Array.from({ length: 1000 }, () => ({ city: 'Krabi', areaName: '' })));
  const userId = (await nok('GET', '/me')).body.id;
  await site.server.services.db
    .insert(savedListings)
    .values(homes.map((listingId) => ({ userId, listingId, savedAt: new Date() })));
  const page = await openSignedIn(site, '/saved');
  await shown(page, 'Synced');
  const answer = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await button(page, 'Remove from Saved').first().tap();
  expect((await (await answer).body()).length).toBeLessThan(200);
  expect(await cards(page).count()).toBeLessThan(20);
  expect(await savedOnServer()).toHaveLength(999);
});
