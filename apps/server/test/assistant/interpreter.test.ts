import { filtersSchema } from '@haabaan/core/filters';
import { AREAS, CITIES } from '@haabaan/core/places';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { interpret } from '../../src/features/interpreter';
import { filtersOf, labelled, NO_PLACES, readQueries } from './labelled';

const queries = readQueries('queries.txt');
const misread = (rows) =>
  rows.filter(([text, label]) => filtersOf(text) !== labelled(label)).map(([text]) => [text, filtersOf(text)]);
const read = (text) => interpret(text, NO_PLACES);

test('gets every filter right on the 200 model-labelled queries, half of them Thai', () => {
  expect(queries).toHaveLength(200);
  expect(queries.filter(([text]) => /[ก-ฮ]/.test(text))).toHaveLength(100);
  expect(misread(queries)).toEqual([]);
});

test('reads the harder queries', () => expect(misread(readQueries('harder-queries.txt'))).toEqual([]));

test('reads Thai written without spaces', () => {
  expect(read('เช่าคอนโดป่าตอง2ห้องนอนไม่เกิน4หมื่น')).toMatchObject({
    filters: { deal: 'rent', types: ['condo'], areas: ['Patong'], bedroomsMin: 2, priceMax: 40_000 },
    unused: [],
  });
});

test('finds every place of the table by both of its names', () => {
  const missed = [...AREAS, ...CITIES].filter(({ en, th }) =>
    [`house in ${en} under 30k`, `เช่าบ้าน${AREAS.some((area) => area.en === en) ? 'แถว' : 'จังหวัด'}${th}ไม่เกิน3หมื่น`].some(
      (text) => {
        const { areas, cities, priceMax } = read(text).filters;
        return [...areas, ...cities].join() !== en || priceMax !== 30_000;
      },
    ),
  );
  expect(missed.map(({ en }) => en)).toEqual([]);
});

test('names the words that it did not use', () => {
  expect(read('I want a quiet 2 bed condo near the airport, no pool').unused).toEqual([
    'quiet',
    'near the airport',
    'no pool',
  ]);
  expect(read('คอนโดใกล้ห้างไม่เกิน2หมื่นครับ').unused).toEqual(['ใกล้ห้าง']);
  expect(read('condo under $900').unused).toEqual(['under $900']);
});

test('an unknown place stays a filter, and one that has listings is known', () => {
  expect(read('villa in Khao Lak')).toMatchObject({ filters: { areas: ['Khao Lak'] }, unknownPlaces: ['Khao Lak'] });
  const listed = { cities: [{ name: 'Phang Nga', nameTh: 'พังงา', areas: [{ name: 'Khao Lak', nameTh: 'เขาหลัก' }] }] };
  expect(interpret('วิลล่าเขาหลัก', listed)).toMatchObject({ filters: { areas: ['Khao Lak'] }, unknownPlaces: [] });
});

test('any text gives valid filters', () => {
  const word = fc.constantFrom(
    ...queries.flatMap(([text]) => text.split(' ')),
    '0',
    '9'.repeat(40),
    'half',
    'ครึ่ง',
    'ล้าน',
    '-',
    'm',
    'ไม่',
  );
  const mixed = fc
    .tuple(fc.array(word, { maxLength: 12 }), fc.constantFrom(' ', ''))
    .map(([words, gap]) => words.join(gap));
  fc.assert(
    fc.property(fc.oneof(mixed, mixed, fc.string({ unit: 'grapheme', maxLength: 80 })), (text) => {
      expect(filtersSchema.safeParse(read(text).filters).error).toBeUndefined();
    }),
    { seed: 6, numRuns: 3000 },
  );
});
