import { bangkokDay } from '@haabaan/core/calendar';
import { expect, it } from 'vitest';
import { readText } from './support';

const sheet = (dates) =>
  ['ref,deal,type,price,city,posted_at', ...dates.map((date, ref) => `${ref},rent,condo,9000,Phuket,${date}`), ''].join(
    '\n',
  );
const outcomes = ({ rows }) =>
  rows.map((row) => (row.facts ? bangkokDay(row.facts.postedAt) : (row.reason ?? row.kind)));
const ambiguous = expect.stringMatching(/"03\/04\/2026" may have its day or its month first. Set "monthFirst"/);
const contrary = expect.stringMatching(/"03\/25\/2026" has its month first, unlike .* Set "monthFirst"/);

it.each([
  [['03/04/2026', '25/03/2026'], {}, ['2026-04-03', '2026-03-25']],
  [['03/04/2026', '03/25/2026', '05/06/2026'], {}, ['2026-03-04', '2026-03-25', '2026-05-06']],
  [['03/04/2569'], {}, ['2026-04-03']],
  [['03.04.2026'], {}, ['2026-04-03']],
  [['03/04/2026', '04/04/2026', '2026-03-25'], {}, [ambiguous, '2026-04-04', '2026-03-25']],
  [['25/03/2026', '03/25/2026'], {}, ['2026-03-25', contrary]],
  [['03/04/2026'], { monthFirst: true }, ['2026-03-04']],
  [['03/04/2026', '03/25/2026'], { monthFirst: false }, ['2026-04-03', contrary]],
])('reads the dates %j with %j', async (dates, settings, expected) => {
  expect(outcomes(await readText('csv', sheet(dates), settings))).toEqual(expected);
});

it('remembers the order from rows that have not changed since, until a row shows another', async () => {
  const first = await readText('csv', sheet(['03/25/2026']));
  const second = await readText('csv', sheet(['03/25/2026', '03/04/2026']), {}, first);
  expect(outcomes(second)).toEqual(['unchanged', '2026-03-04']);
  const savedInThailand = await readText('csv', sheet(['4/3/2026', '25/3/2026']), {}, second);
  expect(outcomes(savedInThailand)).toEqual(['2026-03-04', '2026-03-25']);
});
