import { beforeAll, expect, test } from 'vitest';
import { cards, setUpWebsite, swipe } from './support';

const site = setUpWebsite();
const button = (page, name) => page.getByRole('button', { name });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const list = (page) => page.getByTestId('browse-list').filter({ visible: true });
const query = (page) => Object.fromEntries(new URL(page.url()).searchParams);

/** Scrolls round the list until it has seen `total` cards, and returns the text of each. */
async function readAllCards(page, total) {
  const seen = new Map();
  await expect
    .poll(
      async () => {
        const shown = await cards(page).evaluateAll((all) =>
          all.map((card) => [card.querySelector('a').href, card.innerText]),
        );
        for (const [href, text] of shown) seen.set(href, text);
        await list(page).evaluate((element) => {
          const before = element.scrollTop;
          element.scrollBy(0, 500);
          if (element.scrollTop === before) element.scrollTop = 0;
        });
        return seen.size;
      },
      { interval: 100, timeout: 60_000 },
    )
    .toBe(total);
  return [...seen.values()];
}

beforeAll(() =>
  site.server.seed(
    Array.from({ length: 96 }, (_, index) => ({
      deal: index < 80 ? 'rent' : 'sale',
      priceThb: index < 80 ? 10_000 + index * 500 : 4_000_000 + index,
      bedrooms: index % 4,
      ...(index % 5 === 0 ? { city: 'Bangkok', areaName: 'Sathorn' } : { areaName: index % 2 ? 'Kata' : 'Patong' }),
      photos: [1, 2, 3].map((photo) => `${site.server.url}/api/missing-photo-${photo}`),
    })),
  ),
);

test('Acceptance check 1: a guest who chooses Rent, Phuket and 2 bedrooms sees only such homes', async () => {
  const page = await site.open();
  await page.getByRole('radio', { name: 'Rent' }).tap();
  await button(page, 'Filters').tap();
  await page.getByRole('checkbox', { name: 'Phuket', exact: true }).tap();
  await page.getByRole('radio', { name: '2+' }).tap();
  await button(page, 'Apply · 32 homes').tap();
  await heading(page, '32 homes').waitFor();

  expect(query(page)).toEqual({ deal: 'rent', cities: 'Phuket', bedroomsMin: '2' });
  for (const text of await readAllCards(page, 32)) expect(text).toMatch(/For rent[^]*Phuket[^]*[23] beds/);
});

test('a minimum above the maximum cannot be applied, and closing the panel changes nothing', async () => {
  const page = await site.open();
  await button(page, /^Price/).tap();
  await page.getByLabel('Minimum').fill('50,000');
  await page.getByLabel('Maximum').fill('20000');
  await page.getByText('The minimum must not be more than the maximum.').waitFor();
  expect(await button(page, /^Apply/).isDisabled()).toBe(true);

  await page.getByLabel('Minimum').fill('๑๙๐๐๐');
  await button(page, 'Apply · 3 homes').waitFor();
  await button(page, 'Close').tap();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await heading(page, '80 homes').waitFor();
});

/** Until its script has come a plain sheet stands in, so this opens the filters until it gets the one that slides. */
async function openSlidingFilters(page) {
  for (;;) {
    await button(page, 'Filters').tap();
    await button(page, 'Close').waitFor();
    if (await page.getByTestId('sliding-sheet').count()) return;
    await button(page, 'Close').tap();
  }
}

test('a sheet opens before its script has come, and Back closes it', async () => {
  const page = await site.open('/api/health');
  await page.route(/parts.*\.js/, () => {});
  await page.goto('/profile', { waitUntil: 'domcontentloaded' });
  await page.getByRole('tab', { name: 'Search' }).tap();
  await button(page, 'Filters').tap();
  await button(page, 'Apply · 80 homes').waitFor();
  await page.goBack();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
});

test('a sheet that is asked for while it slides away comes back', async () => {
  const page = await site.open();
  await openSlidingFilters(page);
  await page.evaluate(async () => {
    for (const label of ['Close', 'Bedrooms']) {
      document.querySelector(`button[aria-label="${label}"]`).click();
      await new Promise((resolve) => setTimeout(resolve));
    }
    window.first = document.querySelector('[aria-modal]');
  });
  await page.waitForFunction(() => !window.first?.isConnected);
  await page.getByRole('radio', { name: 'Studio' }).tap();
  await button(page, 'Apply · 20 homes').waitFor();
});

test('a finger drags the filter sheet shut, and scrolls it', async () => {
  const page = await site.open();
  await openSlidingFilters(page);
  await swipe(page.getByRole('group', { name: 'City' }), { y: 160 });
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await button(page, 'Filters').tap();
  const top = async (locator) => (await locator.boundingBox()).y;
  const villa = page.getByRole('checkbox', { name: 'Villa' });
  await villa.hover({ trial: true });
  const before = await top(villa);
  await swipe(page.getByRole('group', { name: 'Area' }), { y: -200 });
  await expect.poll(() => top(villa)).toBeLessThan(before - 100);
});

test('a link sets the filters and the sort, and what is wrong in it is left out', async () => {
  const page = await site.open('/?deal=rent&areas=Kata&sort=price_desc&types=castle&priceMin=lots');
  await heading(page, '32 homes').waitFor();
  await expect.poll(() => cards(page).first().innerText()).toContain('49,500 THB/month');
  await button(page, /^Sort by/).tap();
  await page.getByRole('radio', { name: 'Lowest price' }).tap();
  await expect.poll(() => cards(page).first().innerText()).toContain('10,500 THB/month');
  expect(query(page)).toEqual({ deal: 'rent', areas: 'Kata', sort: 'price_asc' });
});

test('a launch resumes the last search, and a new search starts at its top', async () => {
  const page = await site.open('/?deal=rent&areas=Kata');
  await heading(page, '32 homes').waitFor();
  await page.goto('/');
  await expect.poll(() => query(page)).toEqual({ deal: 'rent', areas: 'Kata' });
  await page.getByRole('radio', { name: 'Buy' }).tap();
  await heading(page, '6 homes').waitFor();
  await list(page).evaluate((element) => (element.scrollTop = 1200));
  await page.getByRole('radio', { name: 'Rent' }).tap();
  await expect.poll(() => list(page).evaluate((element) => element.scrollTop)).toBe(0);
});

test('a search that finds nothing offers to clear the filters', async () => {
  const page = await site.open('/?deal=sale&priceMax=5');
  await button(page, 'Clear filters').waitFor();
  expect(await button(page, 'Map').count()).toBe(0);
  await button(page, 'Clear filters').tap();
  await heading(page, '16 homes').waitFor();
});

test.each(['phone', 'desktop'])(
  'back and forward keep the filters and the scroll position on a %s',
  async (profile) => {
    const page = await site.open('/?deal=rent&cities=Phuket', { profile });
    await cards(page).first().waitFor();
    await list(page).evaluate((element) => (element.scrollTop = 1500));
    const inView = () =>
      list(page).evaluate((element) =>
        [...element.querySelectorAll('a')]
          .filter(
            (link) => link.getBoundingClientRect().top > 100 && link.getBoundingClientRect().top < innerHeight - 150,
          )
          .map((link) => `${link.pathname} ${Math.round(link.getBoundingClientRect().top)}`)
          .sort(),
      );
    await expect.poll(inView).not.toEqual([]);
    const before = await inView();

    await page.locator(`a[href="${before[0].split(' ')[0]}"]`).dispatchEvent('click');
    await page.waitForURL(/\/listing\//);
    for (const step of ['goBack', 'goForward', 'goBack']) {
      await page[step]();
      await list(page).waitFor({ state: step === 'goBack' ? 'visible' : 'hidden' });
    }
    await expect.poll(inView).toEqual(before);
    expect(await list(page).evaluate((element) => element.scrollTop)).toBe(1500);
    expect(query(page)).toEqual({ deal: 'rent', cities: 'Phuket' });
  },
);

test('another tab hides Search, which keeps its place until its own tab is pressed again', async () => {
  const page = await site.open();
  const offset = () => list(page).evaluate((element) => element.scrollTop);
  await cards(page).first().waitFor();
  await list(page).evaluate((element) => (element.scrollTop = 1500));
  await page.getByRole('tab', { name: 'Profile' }).tap();
  await list(page).waitFor({ state: 'hidden' });
  await page.getByRole('tab', { name: 'Search' }).tap();
  expect(await offset()).toBe(1500);
  await page.getByRole('tab', { name: 'Search' }).tap();
  await expect.poll(offset).toBe(0);
});

test('the Retry row recovers the first page and a later one', async () => {
  site.server.faults.add('/listings', 500);
  const page = await site.open('/?deal=rent&areas=Kata');
  await button(page, 'Retry').waitFor();
  site.server.faults.clear();
  await button(page, 'Retry').tap();
  await cards(page).first().waitFor();

  site.server.faults.add('/listings', 500);
  await expect
    .poll(() => (list(page).evaluate((element) => element.scrollBy(0, 9000)), button(page, 'Retry').count()))
    .toBe(1);
  site.server.faults.clear();
  await button(page, 'Retry').dispatchEvent('click');
  await readAllCards(page, 32);
});

test('a swipe turns the photos of a card without opening it', async () => {
  const page = await site.open();
  await swipe(cards(page).first().getByRole('group'), { x: -220 });
  await page.getByText('2/3').waitFor();
  const turned = (photos) => Math.round(photos.scrollLeft - photos.clientWidth);
  await expect.poll(() => cards(page).first().getByRole('group').evaluate(turned)).toBe(0);
  expect(new URL(page.url()).pathname).toBe('/');
});

test('pulling down brings in new listings', async () => {
  const page = await site.open('/?deal=sale&types=land');
  await heading(page, '0 homes').waitFor();
  await site.server.seed([{ deal: 'sale', type: 'land', priceThb: 9_000_000, bedrooms: 0 }]);
  await swipe(list(page), { y: 240 });
  await heading(page, '1 home').waitFor();
  expect(await cards(page).innerText()).not.toContain('Studio');
});
