import { eq } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { listings } from '../apps/server/src/db/schema/catalogue';
import { matchWatches } from '../apps/server/src/features/watches';
import { seedWinter } from '../apps/server/test/pulse/winter';
import { axeViolations, cards, clippedText, layoutShift, screenshot, setUpWebsite, wording } from './support';
import { advertiseVilla } from './support/homes';
import { callerFor, chooseSampleAccount, eraseSampleAccounts } from './support/sign-in';

const site = setUpWebsite();
const STACKED_MARKS = 'ที่ตั้ง ผู้ใช้ น้ำ';
const KRABI = {
  titleEn: 'Hillside',
  titleTh: STACKED_MARKS,
  description: '',
  city: 'Krabi',
  areaName: '',
  lat: 8.06,
  lng: 98.91,
};
let villa, others;

beforeAll(async () => {
  await seedWinter(site.server);
  villa = await advertiseVilla(site.server);
  others = await site.server.seed([
    { ...KRABI, deal: 'sale', priceThb: 125_000_000, areaM2: 1500, facilities: ['pool', 'security', 'pet_friendly'] },
    KRABI,
  ]);
  const gone = { inactiveAt: new Date('2024-03-01'), inactiveReason: 'rented' };
  await site.server.services.db.update(listings).set(gone).where(eq(listings.id, others[1]));
});

/** References, names and listings' own words, which stay as they are in either language. */
const AS_GIVEN =
  /[\da-f-]{36}|Five minutes from the beach|Test Portal|OpenStreetMap|Google|English|DELETE|Alpha|Beta|Alex|Nok|CSV|AI|ไทย|ที่ตั้ง ผู้ใช้ น้ำ/g;
const FOREIGN = { th: /[a-z]{2,}/gi, en: /[\u0e00-\u0e7f]+/g };

test.each([
  ['th', 'a small phone', { viewport: { width: 320, height: 640 } }],
  ['en', 'a phone with text at 200% and reduced motion', { reducedMotion: 'reduce', fontSize: 32 }],
  ['th', 'a desktop', { profile: 'desktop' }],
  ['en', 'a desktop', { profile: 'desktop' }],
])(
  'every screen in %s on %s is accessible, whole, translated and steady',
  { timeout: 600_000 },
  async (language, device, { fontSize, ...options }) => {
    await eraseSampleAccounts(site.server);
    const page = await site.open('/api/health', { language, ...options });
    if (fontSize) {
      await (await page.context().newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    }
    const say = (en, th) => (language === 'th' ? th : en);
    const find = (role, en, th) =>
      page
        .getByRole(role, { name: en && say(en, th) })
        .filter({ visible: true })
        .first();

    const faults = [];
    async function review(name, ready) {
      await ready.waitFor();
      const foreign = (await wording(page)).replace(AS_GIVEN, '').match(FOREIGN[language]) ?? [];
      const found = [...(await axeViolations(page)), ...(await clippedText(page)), ...new Set(foreign)];
      faults.push(...found.map((fault) => `${name}: ${fault}`));
      await screenshot(page, `${name}-${language}-${device.split(' ').slice(1, 3).join('-')}`);
    }
    async function visit(name, path, ready) {
      await page.goto(path);
      await review(name, ready);
      const shift = await layoutShift(page);
      if (shift > 0.05) faults.push(`${name}: layout shift of ${shift}`);
      expect(await page.title()).toMatch(say(/. · Haabaan$/, /. · หาบ้าน$/));
    }

    await visit('search', '/?deal=rent&types=villa&priceMax=80000', cards(page).first());
    expect(await page.locator('html').getAttribute('lang')).toBe(language);
    const priceSize = await cards(page)
      .first()
      .getByText(/^7\d,000/)
      .evaluate((price) => getComputedStyle(price).fontSize);
    expect(priceSize).toBe(fontSize ? '33px' : '22px');
    const motions = () => page.getByTestId('ticker').evaluate((row) => row.getAnimations({ subtree: true }).length);
    await expect.poll(motions).toBe(options.reducedMotion ? 0 : 1);
    await find('button', 'Filters', 'ตัวกรอง').click();
    await review('filters', find('button', 'Apply ·', 'ใช้ตัวกรอง ·'));

    await visit('no-results', `/?deal=sale&areas=${STACKED_MARKS}`, find('button', 'Clear filters', 'ล้างตัวกรอง'));
    await find('textbox').fill(say('villa in Rawai under 80k', `วิลล่าราไวย์ไม่เกิน8หมื่น ${STACKED_MARKS}`));
    await find('textbox').press('Enter');
    await review('ai-search', cards(page).first());
    if (!options.profile) await find('button', 'Map', 'แผนที่').click();
    const pin = page.getByTestId('results-map').getByRole('button', { name: /,000/ }).first();
    const openPin = async () => (await pin.dispatchEvent('click'), page.getByTestId('mini-card').count());
    await expect.poll(openPin, { interval: 500 }).toBe(1);
    await review('map', page.getByTestId('mini-card'));

    await visit('listing', `/listing/${villa.id}`, page.locator('.leaflet-container'));
    await visit('photos', `/listing/${villa.id}/photos`, page.getByTestId('shown-photo'));
    await visit('gone', `/listing/${others[1]}`, page.getByRole('status').filter({ hasText: /2024|2567/ }));
    await visit('pulse', '/pulse', page.getByTestId('price-line').first());
    await find('button', 'How we count', 'เรานับอย่างไร').click();
    await review('method', find('heading', 'Same homes', 'เฉพาะที่พักเดิม'));
    await visit('area', '/pulse/area?name=Rawai', page.getByTestId('price-line').first());
    await visit('not-found', '/nowhere', find('link', 'Search homes', 'ค้นหาบ้าน'));

    const nok = await callerFor(site.server);
    const saved = [villa.id, ...others];
    for (const id of saved) await nok('PUT', `/saved/${id}`);
    await visit('guest', '/saved', find('button', 'Sign in', 'เข้าสู่ระบบ'));
    await find('button', 'Sign in', 'เข้าสู่ระบบ').click();
    await review('sign-in', find('button', 'Nok', 'Nok'));
    await chooseSampleAccount(page);
    await visit('saved', '/saved', cards(page).first());
    await find('button', 'Select to compare', 'เลือกเพื่อเทียบ').click();
    await review('choosing', find('checkbox'));
    await visit('compare', `/compare?ids=${saved}`, find('table'));

    const { body: watch } = await nok('POST', '/watches', { name: STACKED_MARKS, deal: 'sale', cities: ['Krabi'] });
    await site.server.seed([{ ...KRABI, deal: 'sale', priceThb: 3_000_000 }]);
    await matchWatches(site.server.services);
    await visit('watches', '/watches', page.getByTestId('watch-row'));
    await visit('matches', `/watch/${watch.id}`, cards(page).first());
    await visit('watch-editor', `/watch/${watch.id}/edit`, find('checkbox'));

    await visit('concierge', '/concierge', find('heading', 'Ask about homes', 'ถามเรื่องบ้าน'));
    await find('button', 'New chat', 'แชตใหม่').click();
    await find('button', 'Kata', 'กะตะ').click();
    await review('thread', page.getByTestId('assistant-message'));
    await visit('threads', '/concierge', find('link', 'Kata', 'กะตะ'));

    await visit('favourites', '/pulse/favourites', find('checkbox'));
    await visit('profile', '/profile', page.getByText('Nok'));
    await find('button', 'Delete my account', 'ลบบัญชี').click();
    await review('delete', find('textbox'));

    site.server.faults.add('/listings', 500);
    await visit('failure', '/?deal=sale', find('button', 'Retry', 'ลองอีกครั้ง'));
    await page.context().setOffline(true);
    await review('offline', page.getByText(say("You're offline", 'คุณออฟไลน์อยู่')));
    expect(faults).toEqual([]);
  },
);
