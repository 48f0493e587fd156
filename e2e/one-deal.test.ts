import { beforeAll, expect, test } from 'vitest';
import { cards, screenshot, setUpWebsite } from './support';

const site = setUpWebsite();

beforeAll(() => site.server.seed([4_000_000, 6_000_000].map((priceThb) => ({ deal: 'sale', priceThb }))));

test.each([
  ['en', 'desktop', 'Rent', 'No homes for rent yet', 'See 2 homes for sale'],
  ['th', 'phone', 'เช่า', 'ยังไม่มีประกาศให้เช่า', 'ดูประกาศขาย 2 รายการ'],
])(
  'with nothing for rent, a first visit in %s opens on Buy, and Rent leads back',
  async (language, profile, rent, none, see) => {
    const page = await site.open('/', { language, profile });
    await expect.poll(() => cards(page).count()).toBe(2);

    await page.getByRole('radio', { name: rent }).click();
    await page.getByText(none).waitFor();
    await page.getByRole('button', { name: see }).waitFor();
    await screenshot(page, `one-deal-${language}-${profile}`);
    await page.getByRole('button', { name: see }).click();
    await expect.poll(() => cards(page).count()).toBe(2);
  },
);
