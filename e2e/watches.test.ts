import { afterEach, expect, test } from 'vitest';
import { CONDOS, ingest } from '../apps/server/test/watches/support';
import { axeViolations, cards, screenshot, setUpWebsite } from './support';
import { callerFor, chooseSampleAccount, eraseSampleAccounts, openSignedIn } from './support/sign-in';

const site = setUpWebsite();
afterEach(() => eraseSampleAccounts(site.server));

const patiently = { timeout: 30_000 };
const ALLOWED = { permissions: ['notifications'] };
const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const row = (page) => page.getByTestId('watch-row').filter({ visible: true });
const api = async (...args) => (await (await callerFor(site.server))(...args)).body;
const addWatch = (fields = {}) => api('POST', '/watches', { ...CONDOS, ...fields });
const stored = async () => (await api('GET', '/watches')).items;
const allAcknowledged = () => expect.poll(async () => (await api('GET', '/alerts')).items, patiently).toEqual([]);

/** Chromium has no tray to look at, so each notification that a page makes is kept in `window.notices`. */
function keepNotices() {
  globalThis.notices = [];
  globalThis.Notification = class extends Notification {
    constructor(...args) {
      super(...args);
      globalThis.notices.push(this);
    }
  };
}
const titles = (page) => page.evaluate(() => globalThis.notices.map(({ title }) => title));

/** Opens the Watches tab, and waits until its socket is in the member's room. */
async function openListening(options = {}, prepare = keepNotices) {
  const page = await openSignedIn(site, '/api/health', options);
  await page.context().addInitScript(prepare);
  const connected = site.server.services.io.of('/').sockets;
  await expect.poll(() => connected.size, patiently).toBe(0);
  await page.goto('/watches');
  await expect.poll(() => connected.size, patiently).toBe(1);
  return page;
}

test('Acceptance check 5: with min 50,000 and max 20,000, Save stays disabled and an error shows', async () => {
  const page = await openSignedIn(site, '/watches');
  await button(page, 'New watch').tap();
  await field(page, 'Name').fill('Kata condos');
  await expect.poll(() => button(page, 'Save').isEnabled()).toBe(true);
  await field(page, 'Minimum (THB)').fill('50,000');
  await field(page, 'Maximum (THB)').fill('20,000');
  await shown(page, 'The minimum must not be more than the maximum.').waitFor();
  expect(await button(page, 'Save').isDisabled()).toBe(true);
  await screenshot(page, 'watch-editor-error');

  await field(page, 'Maximum (THB)').fill('60,000');
  await button(page, 'Save').tap();
  await row(page).getByText('Rent · 50,000–60,000 THB').waitFor();
});

test('Acceptance check 6: one notification and a count of 1 at 25,000, and no match at 35,000', async () => {
  const page = await openListening(ALLOWED);
  await button(page, 'Create a watch').tap();
  await field(page, 'Name').fill('Kata condos');
  for (const name of ['Phuket', 'Condo']) await page.getByRole('checkbox', { name, exact: true }).tap();
  await field(page, 'Maximum (THB)').fill('30000');
  await button(page, 'Save').tap();
  await row(page).getByText('Rent · Phuket · Condo · ≤ 30,000 THB').waitFor();

  await ingest(site.server, [{ price: 25_000 }]);
  await shown(page, '1 new').waitFor();
  await allAcknowledged();
  expect(await ingest(site.server, [{ price: 35_000 }])).toEqual({ matches: 0, alerts: 0 });
  expect(await titles(page)).toEqual(['1 new match for Kata condos']);
  expect((await site.server.services.pool.query('select push_token from users')).rows).toEqual([
    { push_token: expect.stringMatching(/^local-/) },
  ]);

  await page.evaluate(() => globalThis.notices[0].dispatchEvent(new Event('click')));
  await expect.poll(() => cards(page).allInnerTexts(), patiently).toEqual([expect.stringContaining('25,000')]);
  await ingest(site.server, [{ price: 26_000 }]);
  await expect.poll(() => cards(page).count(), patiently).toBe(2);
  await button(page, 'Back').tap();
  await row(page).waitFor();
  await shown(page, '1 new').waitFor({ state: 'hidden' });
  expect(await stored()).toMatchObject([{ unseenCount: 0 }]);
});

test('the service worker shows one Thai notification for two tabs, and its tap opens the matches', async () => {
  const { id } = await addWatch({ name: 'คอนโดกะตะ' });
  const page = await openListening({ ...ALLOWED, language: 'th', serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const second = await page.context().newPage();
  await second.goto('/watches');
  await row(second).waitFor();
  await ingest(site.server, [{}, {}, {}]);
  for (const tab of [page, second]) await shown(tab, 'ใหม่ 3').waitFor();
  await allAcknowledged();
  await second.close();

  const [worker] = page.context().serviceWorkers();
  const inTray = () =>
    worker.evaluate(async () => (await self.registration.getNotifications()).map((each) => each.title));
  await expect.poll(inTray, patiently).toEqual(['มีประกาศใหม่ 3 รายการตรงกับ คอนโดกะตะ']);
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    // Only a real tap may extend the event or focus a tab.
    const event = Object.assign(new Event('notificationclick'), {
      notification,
      waitUntil: (work) => work.catch(() => {}),
    });
    self.dispatchEvent(event);
  });
  await page.waitForURL(`/watch/${id}`);
  await expect.poll(() => cards(page).count(), patiently).toBe(3);
});

test('alerts that waited make one notification, which a lost acknowledgement does not repeat', async () => {
  await addWatch();
  await ingest(site.server, [{}]);
  await ingest(site.server, [{}, {}]);
  const page = await openSignedIn(site, '/api/health', ALLOWED);
  await page.addInitScript(keepNotices);
  await page.route('**/alerts/acknowledge', (route) => route.abort());
  await Promise.all([page.waitForRequest('**/alerts/acknowledge'), page.goto('/')]);
  expect(await titles(page)).toEqual(['3 new matches for Kata condos']);

  await page.goto('/api/health');
  await page.unrouteAll();
  await page.goto('/');
  await allAcknowledged();
  expect(await titles(page)).toEqual([]);
});

test('permission is asked at the first save; denied, the banner shows and counts still work', async () => {
  const page = await openListening({}, () => {
    let permission = 'default';
    Object.defineProperty(Notification, 'permission', { get: () => permission });
    Notification.requestPermission = async () => (permission = 'denied');
  });
  await button(page, 'Create a watch').tap();
  await field(page, 'Name').fill('Everything');
  expect(await page.evaluate(() => Notification.permission)).toBe('default');
  await button(page, 'Save').tap();
  await shown(page, 'Notifications are off. New matches are still counted here.').waitFor();
  await ingest(site.server, [{}]);
  await shown(page, '1 new').waitFor();
  await screenshot(page, 'watches-denied');
  await button(page, 'Settings').tap();
  await page
    .getByText(/site settings/)
    .filter({ visible: true })
    .waitFor();
  expect((await api('GET', '/alerts')).items).toHaveLength(1);
});

test('“Save as watch” takes a guest through sign-in and loses no filter', async () => {
  const page = await site.open(
    '/?deal=sale&cities=Phuket&areas=Kata,Bang Tao&types=villa,house&priceMin=0&priceMax=9000000&bedroomsMin=2&bedroomsMax=3&facilities=pool,sea_view',
  );
  await button(page, 'Save as watch').tap();
  await chooseSampleAccount(page);
  await button(page, 'Save as watch').waitFor({ state: 'hidden' });
  await button(page, 'Save').tap();
  await button(page, 'Save as watch').waitFor();
  await screenshot(page, 'watch-saved-from-search');
  expect(await stored()).toMatchObject([
    {
      name: 'Buy · Kata · Bang Tao · Villa · House',
      deal: 'sale',
      cities: ['Phuket'],
      areas: ['Kata', 'Bang Tao'],
      types: ['villa', 'house'],
      priceMin: 0,
      priceMax: 9_000_000,
      bedroomsMin: 2,
      bedroomsMax: 3,
      facilities: ['pool', 'sea_view'],
    },
  ]);
});

test('a search for both deals is saved only once one is chosen', async () => {
  const page = await openSignedIn(site, '/?types=villa&priceMax=50000');
  await button(page, 'Save as watch').tap();
  await shown(page, 'Choose Rent or Buy to save.').waitFor();
  await page.getByRole('radio', { name: 'Rent' }).filter({ visible: true }).tap();
  await button(page, 'Save').tap();
  await expect.poll(stored, patiently).toMatchObject([{ deal: 'rent', types: ['villa'], priceMax: 50_000 }]);
});

test('an edit survives Back, a failed save and a change made elsewhere; then the watch is deleted', async () => {
  const { id } = await addWatch({ types: ['condo', 'villa'] });
  const page = await openListening({ profile: 'desktop' });
  await page.getByRole('switch', { name: 'Watch Kata condos' }).click();
  await expect.poll(stored, patiently).toMatchObject([{ active: false }]);

  await page.getByRole('link', { name: 'Edit Kata condos' }).click();
  await field(page, 'Name').fill('Near the beach');
  await field(page, 'Maximum (THB)').fill('');
  await page.getByRole('checkbox', { name: 'Condo' }).click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await api('PATCH', `/watches/${id}`, { name: 'From the phone', notify: false });
  await page.getByRole('switch', { name: 'Notify me', checked: false }).waitFor();

  await page.route(`**/api/watches/${id}`, (route) => route.fulfill({ status: 500, json: {} }), { times: 1 });
  await button(page, 'Save').click();
  await shown(page, 'We couldn’t save this. Try again.').waitFor();
  await button(page, 'Save').click();
  await row(page).getByText('Near the beach').waitFor();
  expect(new URL(page.url()).pathname).toBe('/watches');
  expect(await stored()).toMatchObject([{ types: ['villa'], priceMax: null, active: false, notify: false }]);

  await row(page).getByText('Near the beach').click();
  await page.getByRole('link', { name: 'Edit watch' }).click();
  await field(page, 'Name').fill('Never saved');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await page.getByRole('link', { name: 'Edit watch' }).click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await shown(page, 'Hear about new homes first').waitFor();
  await page.goto(`/watch/${id}`);
  await shown(page, 'This watch has been deleted').waitFor();
});

test('offline the list stays and every edit is disabled; at twenty watches so is “+”', async () => {
  await addWatch();
  const page = await openListening();
  await row(page).waitFor();
  await page.context().setOffline(true);
  await shown(page, 'Watches can be changed when you’re back online.').waitFor();
  for (const control of [button(page, 'New watch'), page.getByRole('switch'), page.getByLabel('Edit Kata condos')])
    expect(await control.isDisabled()).toBe(true);
  await screenshot(page, 'watches-offline');

  for (let count = 1; count < 20; count++) await addWatch();
  await page.context().setOffline(false);
  await page.getByText(/maximum of 20 watches/).waitFor();
  expect(await button(page, 'New watch').isDisabled()).toBe(true);
});

test('the empty list passes axe in Thai, and so does a long name, which leaves its count on the screen', async () => {
  const page = await openListening({ language: 'th' });
  await shown(page, 'รู้ก่อนใครเมื่อมีประกาศใหม่').waitFor();
  expect(await axeViolations(page)).toEqual([]);

  await addWatch({ name: 'W'.repeat(60) });
  await ingest(site.server, [{}]);
  const { x, width } = await shown(page, 'ใหม่ 1').boundingBox();
  expect(x + width).toBeLessThan(page.viewportSize().width);
  expect(await axeViolations(page)).toEqual([]);
});
