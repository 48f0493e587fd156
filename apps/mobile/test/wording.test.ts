import { filtersToQuery } from '@haabaan/core/filter-query';
import { filtersSchema, NO_FILTERS } from '@haabaan/core/filters';
import fc from 'fast-check';
import { describeFilters } from '@/features/filters/describe';
import { readTypedPrice } from '@/features/filters/typed-price';
import { searchFromParams } from '@/features/search/search-state';
import { formatters, translators } from '@/i18n';
import * as messages from '@/i18n/messages';

const { en, th } = formatters;
const SEEDED = { seed: 7, numRuns: 500 };

test('dates are Bangkok’s, in the Buddhist era in Thai', () => {
  expect(th.date('2024-02-28T18:00Z')).toBe('29 ก.พ. 2567');
  expect(en.date('2024-02-28T18:00Z')).toBe('29 Feb 2024');
  expect(en.date('2024-12-30')).toBe('30 Dec 2024');
  expect(en.time('2024-02-28T17:00Z')).toBe('00:00');
});

test('“checked” counts Bangkok’s days, not hours', () => {
  const now = '2024-03-10T17:30Z';
  expect(
    ['2024-03-10T17:00Z', '2024-03-10T16:59Z', '2024-03-08T00:00Z', '2024-03-01T00:00Z'].map((at) =>
      en.checked(at, now),
    ),
  ).toEqual(['Checked today', 'Checked yesterday', 'Checked 3 days ago', 'Checked 1 Mar 2024']);
});

test('a listing shows only what is known of it', () => {
  expect(th.price({ priceThb: 300_000, rentPeriod: 'year' })).toBe('300,000 บาท/ปี');
  expect(en.pricePerArea({ priceThb: 5_000_000, areaM2: null })).toBe('–');
  expect(en.bedrooms({ type: 'condo', bedrooms: 0 })).toBe('Studio');
  expect(en.bedrooms({ type: 'land', bedrooms: 0 })).toBeNull();
  expect(en.title({ titleEn: null, titleTh: 'บ้าน' })).toBe('บ้าน');
  expect(en.title({ type: 'villa', city: 'Phuket', areaName: '' })).toBe('Villa in Phuket');
});

test('a value that looks like a placeholder stays as written', () => {
  expect(translators.en('listings.photos', { title: '%{title} $& {{x}}' })).toBe('Photos of %{title} $& {{x}}');
});

test('Thai and English messages take the same values', () => {
  const names = (message) => [...new Set((message.other ?? message).match(/%\{\w+\}/g))].sort();
  for (const texts of Object.values(messages)) {
    for (const key of Object.keys(texts.en)) expect([key, names(texts.th[key])]).toEqual([key, names(texts.en[key])]);
  }
});

test('filters are described one by one, and each can be taken away', () => {
  const filters = { ...NO_FILTERS, deal: 'rent', cities: ['Phuket'], priceMax: 30_000, bedroomsMin: 2 };
  const phrases = describeFilters(filters, 'en');
  expect(phrases.map(({ label }) => label).join(' · ')).toBe('Rent · Phuket · ≤ 30,000 THB · 2+ bed');
  expect(filtersToQuery(phrases[2].without)).toEqual({ deal: 'rent', cities: 'Phuket', bedroomsMin: '2' });
});

test('a typed price is whole baht or is refused, never guessed', () => {
  expect(['25,000', ' ๒๕๐๐๐ ', '', '2.5', '-1', '30k', '9'.repeat(20)].map(readTypedPrice)).toEqual([
    25_000,
    25_000,
    null,
    NaN,
    NaN,
    NaN,
    NaN,
  ]);
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const priceMin = readTypedPrice(text);
      return filtersSchema.safeParse({ priceMin }).success === !Number.isNaN(priceMin);
    }),
    SEEDED,
  );
});

test('any address gives a search that the server accepts', () => {
  const name = fc.constantFrom('deal', 'cities', 'types', 'priceMin', 'priceMax', 'bedroomsMin', 'bedroomsMax', 'sort');
  const value = fc.oneof(fc.string({ unit: 'binary' }), fc.integer().map(String), fc.array(fc.string()));
  fc.assert(
    fc.property(
      fc.dictionary(name, value),
      (params) => filtersSchema.safeParse(searchFromParams(params).filters).success,
    ),
    SEEDED,
  );
});
