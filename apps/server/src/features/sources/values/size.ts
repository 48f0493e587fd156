import { NUMBER, readNumber } from './numbers';
import { folded } from './text';

export const SQUARE_WAH = 4;
const [NGAN, RAI] = [400, 1600];

const UNITS: [pattern: string, squareMetres: number][] = [
  [String.raw`(?:sq\.? ?|square )(?:wah?|w)\b\.?|(?:ta[lr]ang )?wah?\b|ตารางวา|ตร\.? ?วา?\.?|วา|ว\.`, SQUARE_WAH],
  [String.raw`(?:sq\.? ?|square )(?:ft|feet|foot)\b\.?|ft2|sf\b|feet\b|ตารางฟุต|ตร\.? ?ฟุต`, 0.092903],
  [
    String.raw`(?:sq\.? ?|square )(?:met(?:er|re)s?|mt?r?s?)\b\.?|[mม]\^?2|met(?:er|re)s\b|ตารางเมตร|ตร\.? ?(?:เมตร|ม\.?)`,
    1,
  ],
  [String.raw`rai\b|ไร่`, RAI],
  [String.raw`ngan\b|งาน`, NGAN],
  [String.raw`acres?\b`, 4046.856],
  [String.raw`hectares?\b|ha\b`, 10_000],
];

/** Any unit of area, as a piece of a larger pattern. */
export const AREA_UNIT = `(?:${UNITS.map(([pattern]) => pattern).join('|')})`;

const WHOLE_UNITS = UNITS.map(([pattern, squareMetres]) => [new RegExp(`^(?:${pattern})$`), squareMetres] as const);

export function squareMetresIn(unit: string): number {
  return WHOLE_UNITS.find(([pattern]) => pattern.test(unit))?.[1] ?? NaN;
}

const MEASURE = new RegExp(`(${NUMBER}) ?(${AREA_UNIT})?(ครึ่ง)?`, 'g');
const TITLE_DEED = /^(\d+) ?- ?([0-3]) ?- ?(\d\d?(?:\.\d+)?)(?![\d-])/;
const RANGE_OR_SIDES = /\d ?(?:[-x×*~]|to|ถึง) ?\d|^-/;
const [SMALLEST_M2, LARGEST_M2] = [4, 100_000_000];

function measured(text: string, bareUnit: number): number {
  const deed = TITLE_DEED.exec(text);
  if (deed) return Number(deed[1]) * RAI + Number(deed[2]) * NGAN + Number(deed[3]) * SQUARE_WAH;
  if (RANGE_OR_SIDES.test(text)) return NaN;

  const parts = [...text.matchAll(MEASURE)].map(([, amount = '', unit, half]) => ({
    amount: readNumber(amount) + (half ? 0.5 : 0),
    unit: unit ? squareMetresIn(unit) : null,
  }));
  const [first, ...others] = parts.filter((part, at) => part.unit !== null || parts[at - 1]?.unit === NGAN);
  // Letters after a bare number are a unit that is not known.
  if (!first) return parts.length === 1 && /\d[\s.+m]*$/.test(text) ? parts[0]!.amount * bareUnit : NaN;

  // Rai, ngan and wah add up. Any other second measure must restate the first.
  let [total, previous] = [first.amount * first.unit!, first.unit!];
  for (const other of others) {
    const unit = other.unit ?? SQUARE_WAH;
    const addsUp = previous >= NGAN && unit < previous && (unit === NGAN || unit === SQUARE_WAH);
    if (!addsUp) return Math.abs(other.amount * unit - total) < total * 0.05 ? total : NaN;
    [total, previous] = [total + other.amount * unit, unit];
  }
  return total;
}

/** Square metres, or null if unknown. A bare number counts in `bareUnit` square metres. */
export function readSize(cell: string, bareUnit = 1): number | null {
  if (!cell) return null;
  const text = folded(cell).replace(/(?<=\d.*)\(.*\)/, '');
  const squareMetres = /^\d+(?:\.\d+)?$/.test(text) ? Number(text) * bareUnit : measured(text, bareUnit);
  return squareMetres >= SMALLEST_M2 && squareMetres <= LARGEST_M2 ? Math.round(squareMetres * 100) / 100 : null;
}
