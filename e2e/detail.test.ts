import { beforeAll, expect, test } from 'vitest';
import { axeViolations, cards, screenshot, setUpWebsite, swipe } from './support';
import { advertiseVilla, rentOut } from './support/homes';

const site = setUpWebsite();
let villa, path;
const button = (page, name) => page.getByRole('button', { name, exact: true }).filter({ visible: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const shownText = (page) => page.getByRole('main').innerText();
const zoomOf = (page) =>
  page.getByTestId('shown-photo').evaluate((photo) => new DOMMatrix(getComputedStyle(photo).transform).a);
const villaCard = (page) => cards(page).filter({ hasText: 'Pool villa by the sea' });

async function pinch(page, y) {
  const session = await page.context().newCDPSession(page);
  const fingers = (apart) => [
    { id: 0, x: 180 - apart, y },
    { id: 1, x: 180 + apart, y },
  ];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(30) });
  for (let apart = 40; apart <= 150; apart += 10) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(apart) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

beforeAll(async () => {
  villa = await advertiseVilla(site.server);
  path = `/listing/${villa.id}`;
});

const FIELDS = {
  en: [
    '75,000 THB/month',
    'Pool villa by the sea',
    'Rawai, Phuket',
    '180 m²',
    'Sea view',
    'Down 5,000 THB',
    'Also listed on',
    '29 Feb 2024',
    '2 Mar 2024, 01:00',
  ],
  th: ['75,000 บาท/เดือน', 'ที่ตั้ง ผู้ใช้ น้ำ', 'ราไวย์, ภูเก็ต', '180 ตร.ม.', 'วิวทะเล', 'ลดลง 5,000 บาท', '29 ก.พ. 2567'],
};

test.each([
  ['phone', 'en'],
  ['phone', 'th'],
  ['desktop', 'en'],
  ['desktop', 'th'],
])('a listing shows every field on a %s in %s', async (profile, language) => {
  const page = await site.open(path, { profile, language });
  await page.locator('.leaflet-container').waitFor();
  for (const field of [...FIELDS[language], 'Alpha', 'Beta', 'Five minutes from the beach.']) {
    await expect.poll(() => shownText(page)).toContain(field);
  }
  await screenshot(page, `detail-${profile}-${language}`);
  expect(await axeViolations(page)).toEqual([]);
});

test('a card opens at once, with the Retry row for the rest when the server fails', async () => {
  const page = await site.open('/?deal=rent');
  await villaCard(page).waitFor();
  site.server.faults.add(`/listings/${villa.id}`, 500);
  await villaCard(page).getByRole('link').click();
  await heading(page, 'Pool villa by the sea').waitFor();
  await button(page, 'Retry').waitFor();
  site.server.faults.clear();
  await button(page, 'Retry').click();
  await heading(page, 'Price history').waitFor();
  await button(page, 'Back').click();
  await expect.poll(() => villaCard(page).count()).toBe(1);
});

test('offline, a card still opens and what needs the network is disabled', async () => {
  const page = await site.open('/?deal=rent');
  await villaCard(page).waitFor();
  await page.context().setOffline(true);
  await villaCard(page).getByRole('link').click();
  await heading(page, 'Pool villa by the sea').waitFor();
  for (const name of ['View at source', 'Ask concierge about this', 'Report as unavailable']) {
    expect(await button(page, name).isDisabled(), name).toBe(true);
  }
  await page.context().setOffline(false);
  await heading(page, 'Price history').waitFor();
  await page.locator('.leaflet-container').waitFor();
});

test('fingers turn and zoom the photos', async () => {
  const page = await site.open(path);
  await heading(page, 'Pool villa by the sea').waitFor();
  await pinch(page, 160);
  await heading(page, 'Photo 1 of 3').waitFor();
  expect(await page.evaluate(() => visualViewport.scale)).toBe(1);
  await swipe(page.getByTestId('photo-frame'), { x: -240 });
  await heading(page, 'Photo 2 of 3').waitFor();
  const sharpest = page.waitForResponse(/size=high/);
  await pinch(page, 370);
  await expect.poll(() => zoomOf(page)).toBeGreaterThan(1.5);
  expect((await sharpest).status()).toBe(200);
  await swipe(page.getByTestId('photo-frame'), { x: -240 });
  expect(await heading(page, 'Photo 2 of 3').count()).toBe(1);
  await button(page, 'Close').tap();
  await heading(page, 'Pool villa by the sea').waitFor();
});

test('keys and the mouse turn and zoom the photos', async () => {
  const page = await site.open(path, { profile: 'desktop' });
  await button(page, 'Photo 2 of 3').click();
  await heading(page, 'Photo 2 of 3').waitFor();
  await page.keyboard.press('ArrowRight');
  await heading(page, 'Photo 3 of 3').waitFor();
  await page.keyboard.press('+');
  await expect.poll(() => zoomOf(page)).toBe(2);
  await page.getByTestId('photo-frame').hover();
  await page.mouse.wheel(0, 2000);
  await expect.poll(() => zoomOf(page)).toBe(1);
  await page.getByTestId('photo-frame').dblclick();
  await expect.poll(() => zoomOf(page)).toBe(2.5);
  await page.keyboard.press('Escape');
  await heading(page, 'Pool villa by the sea').waitFor();
});

test('Share copies a link whose page previews the price and a JPEG', async () => {
  const page = await site.open(path, { profile: 'desktop', permissions: ['clipboard-read', 'clipboard-write'] });
  await button(page, 'Share').click();
  await page.getByText('Link copied').waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(site.server.url + path);
  const tag = (name) => page.locator(`meta[property="og:${name}"]`).getAttribute('content');
  expect(await tag('title')).toBe('75,000 THB/month · Pool villa by the sea');
  expect((await fetch(await tag('image'))).headers.get('content-type')).toBe('image/jpeg');
});

test('View at source opens the advert, and a report removes nothing by itself', async () => {
  const page = await site.open(path);
  const opened = page.context().waitForEvent('page');
  await button(page, 'View at source').click();
  await (await opened).waitForURL(villa.sourceUrl);
  await button(page, 'Report as unavailable').click();
  await page.getByText('We’ll check this advert again.').waitFor();
  expect((await site.server.call('GET', `/listings/${villa.id}`)).body.status).toBe('active');
});

test.each([crypto.randomUUID(), 'half-a-link'])('a link to no listing says so', async (id) => {
  expect((await fetch(`${site.server.url}/listing/${id}`)).status).toBe(404);
  const page = await site.open(`/listing/${id}`);
  await heading(page, 'We can’t find this listing').waitFor();
});

test('Acceptance check 7: a listing that has gone says when and why, offers similar homes and leaves search', async () => {
  const page = await site.open('/?deal=rent');
  await villaCard(page).waitFor();
  await rentOut(site.server);
  await villaCard(page).getByRole('link').click();
  await page.getByText('Marked as rented on 4 Mar 2024.').waitFor();
  await heading(page, 'Similar homes still on offer').waitFor();
  for (const text of ['No longer available', 'The villa next door']) expect(await shownText(page)).toContain(text);
  await screenshot(page, 'detail-gone');
  expect(await axeViolations(page)).toEqual([]);
  await button(page, 'Back').click();
  await heading(page, '1 home').waitFor();
  expect(await villaCard(page).count()).toBe(0);
});
