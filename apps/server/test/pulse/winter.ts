import { buildPulse } from '../../src/features/pulse';
import { bangkok, DAY, homeIn, readPortals } from './simulator';

const many = (count, place, fields) => Array.from({ length: count }, (_, index) => homeIn(place, fields(index)));

/**
 * Thirteen weeks that end with the one of 26 February 2024, for the screens' tests. Nothing was read in the week of
 * 8 January, a portal was out in that of 5 February, and ten villas came to Rawai in the last.
 */
export async function seedWinter(server) {
  const rawai = many(21, 'Rawai', (index) => ({ price: 18_000 + index * 700, bedrooms: 1 + (index % 2) }));
  const forSale = many(9, 'Rawai', (index) => ({ deal: 'sale', price: 4_000_000 + index * 300_000 }));
  const homes = [
    ...rawai,
    ...forSale,
    ...many(9, 'Kata', (index) => ({ price: 21_000 + index * 1000, portals: ['B'] })),
    ...many(4, 'Kata', () => ({ deal: 'sale', price: 6_000_000 })),
    ...many(6, 'Patong', (index) => ({ deal: 'sale', price: 120_000_000 + index })),
  ];
  for (let week = 0; week < 13; week++) {
    for (const home of week < 12 ? rawai : []) home.price += [300, 500, -200, 400][week % 4];
    for (const home of forSale) home.price -= 20_000;
    for (const home of homes) if (home.type === 'house') home.listed = false;
    homes.push(...many(1 + (week % 3), 'Rawai', () => ({ type: 'house', bedrooms: 3, price: 30_000 + week })));
    if (week === 12) homes.push(...many(10, 'Rawai', () => ({ type: 'villa', bedrooms: 4, price: 150_000 })));
    const options = { portals: ['A', 'B'], down: week === 9 ? ['B'] : [] };
    if (week !== 5) await readPortals(server, homes, bangkok('2023-12-07T01:00') + week * 7 * DAY, options);
  }
  await buildPulse(server.services, { asOf: '2024-03-04T04:00:00+07:00' }, () => {});
}
