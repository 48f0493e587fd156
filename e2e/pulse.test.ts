import { readFile } from 'node:fs/promises';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildPulse } from '../apps/server/src/features/pulse';
import { bangkok, homeIn, readPortals } from '../apps/server/test/pulse/simulator';
import { seedWinter } from '../apps/server/test/pulse/winter';
import { axeViolations, cards, screenshot, setUpWebsite } from './support';
import { callerFor, chooseSampleAccount, openSignedIn } from './support/sign-in';

const site = setUpWebsite();
const shown = (locator) => locator.filter({ visible: true });
const role = (within, name, label) => shown(within.getByRole(name, { name: label }));
const text = (within, words) => shown(within.getByText(words)).first().waitFor();
const areaCards = (page) => shown(page.getByTestId('area-card'));
const cardOf = (page, name) => areaCards(page).filter({ has: page.getByRole('heading', { name }) });
const cardNames = (page) => areaCards(page).getByRole('heading').allInnerTexts();

test('a new install says when its first Pulse will come', async () => {
  site.server.setTime(Date.parse('2024-02-28T18:00Z'));
  const page = await site.open('/pulse');
  await expect.poll(() => page.innerText('body')).toContain('The first one comes on Monday 4 Mar 2024');
  site.server.setTime(null);
});

describe('with thirteen weeks', () => {
  beforeAll(() => seedWinter(site.server));

  test('Acceptance check 12: in Thai, tabs, filters and Market Pulse are Thai, with Buddhist-era dates', async () => {
    const page = await site.open('/profile');
    await role(page, 'radio', 'ไทย').click();
    for (const tab of ['ค้นหา', 'ที่บันทึก', 'ติดตาม', 'ผู้ช่วย', 'โปรไฟล์']) await text(page, new RegExp(`^${tab}$`));
    await page.goto('/');
    await role(page, 'button', /^ตัวกรอง/).click();
    await role(page, 'checkbox', 'คอนโด').waitFor();
    expect(await page.getByRole('dialog').innerText()).not.toMatch(/[a-z]/i);

    await page.goto('/pulse');
    await text(cardOf(page, 'ราไวย์').locator('svg'), '2567');
    await text(cardOf(page, 'ราไวย์').locator('svg'), '26 ก.พ.');
    expect(await page.innerText('body')).not.toMatch(/[a-z]|202\d/);
    await role(page, 'button', '26 ก.พ. – 3 มี.ค. 2567').click();
    await role(page, 'radio', '25 ธ.ค. – 31 ธ.ค. 2566').click();
    await text(cardOf(page, 'ราไวย์').locator('svg'), '25 ธ.ค.');
  });

  test('a guest reads the busiest areas, the mix of homes, the gap and the value under the pointer', async () => {
    const page = await site.open('/', { profile: 'desktop' });
    await role(page.getByRole('navigation'), 'link', 'Market Pulse').click();
    await expect.poll(() => cardNames(page)).toEqual(['Rawai', 'Kata', 'Patong']);
    const rawai = cardOf(page, 'Rawai');
    await text(rawai, 'Prices of the same homes did not change.');
    expect(await role(cardOf(page, 'Kata'), 'radio', 'sale').innerText()).toMatch(/Not enough data\s+4 listings/);
    await expect.poll(() => rawai.getByTestId('price-line').count()).toBe(2);

    await role(rawai, 'radio', 'Median sale price').click();
    expect(await role(rawai, 'radio', 'sale').innerText()).toMatch(/4,940,000[^]*−0\.4%/);
    const chart = role(rawai, 'slider', 'from 5,160,000 THB in the week of 11 Dec 2023 to 4,940,000 THB');
    await chart.hover({ position: { x: 48, y: 50 } });
    await text(rawai, '5,160,000 THB');
    for (let step = 0; step < 4; step++) await chart.press('ArrowRight');
    expect(await chart.getAttribute('aria-valuetext')).toBe('8 Jan 2024: No data');

    await page.goto('/pulse?week=2024-02-05');
    await text(page, 'Partial week: a portal could not be read');
    const [download] = await Promise.all([page.waitForEvent('download'), role(page, 'button', 'Download CSV').click()]);
    expect(await readFile(await download.path(), 'utf8')).toContain('"2024-02-05","Partial","Phuket","Kata","Rent"');
  });

  test('an area page narrows to a segment and opens its listings, which say where their price stands', async () => {
    const page = await site.open('/pulse');
    await role(page, 'link', 'Kata').click();
    await role(page, 'radio', 'Condo').click();
    await role(page, 'radio', '2 beds').click();
    await role(page, 'img', 'between 23,000 THB and 27,000 THB').waitFor();
    await role(page, 'link', 'See these listings').click();
    await role(page, 'heading', '9 homes').waitFor();
    await cards(page).first().waitFor();
    const query = Object.fromEntries(new URL(page.url()).searchParams);
    expect(query).toMatchObject({ deal: 'rent', areas: 'Kata', types: 'condo', bedroomsMin: '2', bedroomsMax: '2' });

    const idOf = async (query) => (await site.server.call('GET', `/listings?areas=Kata&${query}`)).body.items[0].id;
    await page.goto(`/listing/${await idOf('priceMin=23000&priceMax=23000')}`);
    await shown(page.getByText('8% below the median for 2-bed condos in Kata (9 listings)')).scrollIntoViewIfNeeded();
    await screenshot(page, 'pulse-context');
    const answered = page.waitForResponse(/api\/pulse/);
    await page.goto(`/listing/${await idOf('deal=sale')}`);
    await (await answered).finished();
    expect(await page.innerText('body')).not.toContain('median');
  });

  test('a member finds areas in either language, keeps ten on every device and is refused an eleventh', async () => {
    const page = await site.open('/pulse');
    await role(page, 'button', 'Choose areas').click();
    await chooseSampleAccount(page);
    const find = role(page, 'textbox', 'Search areas');
    const names = ['Kata', 'Phuket', 'Rawai', 'Patong', 'Karon', 'Kamala', 'Chalong', 'Kathu', 'Bang Tao', 'Sathon'];
    for (const name of [...names, 'Nai Harn']) {
      await find.fill(name === 'Kata' ? 'กะตะ' : name);
      await role(page, 'checkbox', name).first().click();
    }
    await text(page, 'You can keep up to 10 areas.');
    await find.fill('');
    await screenshot(page, 'pulse-favourites');
    expect(await axeViolations(page)).toEqual([]);
    const call = await callerFor(site.server, 'Nok');
    await expect.poll(async () => (await call('GET', '/me')).body.favouriteAreas).toEqual(names);
    const desktop = await openSignedIn(site, '/pulse', { profile: 'desktop' });
    await expect.poll(() => cardNames(desktop)).toEqual(names);
  });

  test('a failure gets the Retry row, and the last Pulse opens offline with its charts', async () => {
    site.server.faults.add('/pulse', 500, { times: 1 });
    const page = await site.open('/pulse', { serviceWorkers: 'allow' });
    await role(page, 'button', 'Retry').click();
    await page.evaluate(() => navigator.serviceWorker.ready);
    await page.waitForFunction(() => Object.values(localStorage).some((value) => value.includes('likeForLikePct')));
    await page.context().setOffline(true);
    await page.reload();
    await cardOf(page, 'Rawai').getByTestId('price-line').first().waitFor();
    await expect.poll(() => role(page, 'button', 'Download CSV').isDisabled()).toBe(true);
  });
});

describe('with plots of many sizes', () => {
  const plots = setUpWebsite();

  test('land is placed among other land by its price per square metre', async () => {
    const sizes = [
      [400, 8000],
      [800, 9000],
      [1600, 10_000],
      [200, 11_000],
      [300, 12_000],
    ];
    const homes = sizes.map(([area, perM2]) =>
      homeIn('Rawai', { deal: 'sale', type: 'land', bedrooms: 0, area_m2: area, price: area * perM2 }),
    );
    await readPortals(plots.server, homes, bangkok('2024-02-28T03:00'));
    await buildPulse(plots.server.services, { asOf: '2024-03-04T04:00:00+07:00' }, () => {});

    // Twice the median's price, but cheaper by the square metre.
    const { body } = await plots.server.call('GET', '/listings?priceMin=7200000&priceMax=7200000');
    const page = await plots.open(`/listing/${body.items[0].id}`);
    await text(page, '10% below the median for land, per m², in Rawai (5 listings)');
    await text(page, 'Median asking price 10,000 THB/m²');
  });
});
