import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sources } from '../apps/server/src/db/schema/catalogue';
import { startTestServer } from '../apps/server/test/support/server';
import { axeViolations, cards, screenshot, setUpWebsite } from './support';

let release = 1;

/** Serves the built service worker with a mark that a test changes to publish a new release. */
const releases = {
  pages(app) {
    app.get('/sw.js', async (_, reply) => {
      const script = await readFile(new URL('../apps/mobile/dist/sw.js', import.meta.url), 'utf8');
      return reply.type('text/javascript').send(`${script}\n// ${release}`);
    });
  },
};

const site = setUpWebsite(() => startTestServer({}, { features: [releases] }));
const picture = sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } }).jpeg();
const portal = createServer(async (_, response) =>
  response.setHeader('content-type', 'image/jpeg').end(await picture.toBuffer()),
);

beforeAll(async () => {
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${portal.address().port}`;
  await site.server.seed([{ areaName: 'Kata', photos: [`${origin}/kata.jpg`] }, { areaName: 'Patong' }]);
  await site.server.services.db.update(sources).set({ origin }).where(eq(sources.portal, 'Test Portal'));
});
afterAll(() => portal.close());

async function openInstalled(path) {
  const page = await site.open(path, { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  return page;
}

const photoShows = (page) =>
  page.waitForFunction(() =>
    [...document.images].some((image) => image.src.includes('size=card') && image.naturalWidth > 0),
  );

test('Acceptance check 11: after a relaunch with no network the last results, their photos and the banner show', async () => {
  const first = await openInstalled('/?deal=sale');
  await first.goto('/?deal=rent&areas=Kata');
  await photoShows(first);
  await first.waitForFunction(async () => (await (await caches.open('photos')).keys()).length > 0);
  await expect.poll(() => first.evaluate(() => Object.values(localStorage).join())).toContain('"areaName":"Kata"');

  const context = first.context();
  await (await context.newCDPSession(first)).send('Network.clearBrowserCache');
  await first.close();
  await context.setOffline(true);
  const page = await context.newPage();
  await page.goto('/');

  await page.getByText("You're offline").waitFor();
  await expect.poll(() => cards(page).allInnerTexts()).toEqual([expect.stringContaining('Kata, Phuket')]);
  await photoShows(page);
  await screenshot(page, 'offline');
  expect(await axeViolations(page)).toEqual([]);

  await page.getByRole('radio', { name: 'Buy' }).tap();
  await page.getByText('This will load when you’re back online.').waitFor();
  await context.setOffline(false);
  await page.getByRole('heading', { name: '0 homes' }).waitFor();
  expect(await page.getByText("You're offline").count()).toBe(0);
});

test('results stay stored after the server fails to refresh them', async () => {
  const page = await site.open('/?deal=rent');
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain('"areaName":"Kata"');
  site.server.faults.add('/listings', 500);
  for (let launch = 0; launch < 2; launch++) {
    await page.reload();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await expect.poll(() => cards(page).count()).toBe(2);
  }
});

test('an open page offers to reload when a new release is installed', async () => {
  const page = await openInstalled('/');
  expect(await page.getByText('A new version is ready').count()).toBe(0);
  release++;
  await expect
    .poll(async () => {
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      return page.getByText('A new version is ready').count();
    })
    .toBe(1);
  await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name: 'Reload' }).tap()]);
  await cards(page).first().waitFor();
});
