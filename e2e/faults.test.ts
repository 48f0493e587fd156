import { afterEach, beforeAll, expect, test } from 'vitest';
import { cards, setUpWebsite } from './support';
import { callerFor, eraseSampleAccounts, openSignedIn } from './support/sign-in';

const site = setUpWebsite();
const button = (page, name) => page.getByRole('button', { name, exact: true });
let home;
beforeAll(async () => void ([home] = await site.server.seed([{}])));
afterEach(() => eraseSampleAccounts(site.server));

async function searchByText(page) {
  await page.getByRole('textbox').fill('condo in Patong');
  await page.getByRole('textbox').press('Enter');
}

test('a 401 makes one refresh and repeats the call, and a refused refresh opens the Sign-in sheet', async () => {
  const page = await openSignedIn(site, '/saved');
  await page.getByText('Synced').waitFor();
  await page.getByRole('tab', { name: 'Search' }).tap();
  let refreshes = 0;
  page.on('request', (request) => (refreshes += Number(request.url().endsWith('/auth/refresh'))));

  site.server.faults.add('/ai-search', 401, { times: 1, method: 'POST' });
  await searchByText(page);
  await page.getByText('1 match · Quota 1/20 today').waitFor();
  expect(refreshes).toBe(1);

  site.server.faults.add('/ai-search', 401, { method: 'POST' });
  site.server.faults.add('/auth/refresh', 401);
  await searchByText(page);
  await page.getByText('Your session has ended.').waitFor();
  expect(refreshes).toBe(2);
});

test('a 429 with a quota disables the input and shows the reset time, and one without gets the Retry row', async () => {
  const page = await site.open();
  site.server.faults.add('/ai-search', 429, { times: 1, method: 'POST' });
  await searchByText(page);
  const quota = { used: 5, limit: 5, resetsAt: '2099-01-01T17:00:00.000Z' };
  await button(page, 'Retry').waitFor();
  site.server.faults.add('/ai-search', 429, { method: 'POST', body: { code: 'quota', quota } });
  await button(page, 'Retry').tap();
  await page.getByText('Resets at 00:00').waitFor();
  expect(await page.getByRole('textbox').isEditable()).toBe(false);
});

test('a server that stalls is given up on after 10 seconds, with the Retry row', async () => {
  site.server.faults.add('/listings', 'stall');
  const page = await site.open('/api/health');
  // The stall ends in a 504, so a request that failed with no answer is one that the app gave up.
  const givenUp = page.waitForEvent('requestfailed', (request) => request.url().includes('/api/listings'));
  await page.goto('/');
  await givenUp;
  await button(page, 'Retry').waitFor();
  site.server.faults.clear();
  await button(page, 'Retry').tap();
  await cards(page).waitFor();
});

test.each([500, 429])('a heart that meets a %i stays filled, and is sent again unaided', async (status) => {
  const page = await openSignedIn(site);
  site.server.faults.add('/saved', status, { times: 1, method: 'PUT' });
  await button(page, 'Save listing').tap();
  await button(page, 'Remove from Saved').waitFor();
  const nok = await callerFor(site.server);
  await expect.poll(async () => (await nok('GET', '/saved')).body.items).toMatchObject([{ listing: { id: home } }]);
});
