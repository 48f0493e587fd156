import { isAny, skipBack, type Bound, type Period, type Token } from './token';

/** A number or a range with the words around it, from token `from` up to token `to`. */
export interface Figure {
  from: number;
  to: number;
  low: number;
  /** Set for a range. */
  high?: number;
  scale: number;
  unit?: 'bedrooms' | 'baht' | 'other';
  period?: Period;
  bound?: Bound;
}

export const MOST_BEDROOMS = 30;
/** No home is sold or rented for less. */
export const LEAST_PRICE = 500;

/** How far into the next unit a word reaches: สองหมื่นกว่า is "twenty-odd thousand", สองล้านต้นๆ "a little over two million". */
const ODD_SHARES = new Map<string, [least: number, most: number]>([
  ['กว่า', [0, 1]],
  ['ต้น', [0, 0.5]],
  ['นิด', [0, 0.5]],
  ['กลาง', [0.3, 0.7]],
  ['ปลาย', [0.5, 1]],
]);

function unitAfter(token: Token, value: number): Figure['unit'] {
  if (isAny(token, 'bedrooms', 'rooms')) return value <= MOST_BEDROOMS ? 'bedrooms' : undefined;
  // "Bath" is also how many people spell baht.
  if (token.kind === 'baht' || (token.kind === 'bath' && value >= LEAST_PRICE)) return 'baht';
  if (token.kind === 'measure' && value >= 10_000 && !/^(sq|m2|ตร|ตาราง)/.test(token.text)) return undefined;
  return isAny(token, 'bath', 'measure', 'foreign') || (token.kind === 'span' && value < LEAST_PRICE)
    ? 'other'
    : undefined;
}

function leadsPrice(tokens: Token[], at: number): boolean {
  const next = tokens[at + 1];
  const isPrice = next?.kind === 'baht' || (next?.kind === 'number' && next.value >= LEAST_PRICE);
  return isPrice && /^(and|or) /.test(tokens[at]!.text);
}

/** The number at `at` with the currency before it and the unit, period and bound after it. */
function readOne(tokens: Token[], at: number): Figure | undefined {
  const signed = isAny(tokens[at], 'baht', 'foreign');
  const number = tokens[signed ? at + 1 : at];
  if (number?.kind !== 'number') return undefined;
  const figure: Figure = { from: at, to: at + (signed ? 2 : 1), low: number.value, scale: number.scale };
  if (signed) figure.unit = tokens[at]!.kind === 'baht' ? 'baht' : 'other';

  for (let token; (token = tokens[figure.to]); figure.to++) {
    const unit = figure.unit ? undefined : unitAfter(token, figure.low);
    const beforeNumber = isAny(tokens[figure.to + 1], 'number');
    // In "ห้องนอน 3 ห้องน้ำ 2" each label stands before its number.
    const labelled = isAny(tokens[at - 1], 'bedrooms') && !isAny(tokens[at - 2], 'number');
    if (unit === 'other' && beforeNumber && labelled) break;
    if (unit === 'baht' && beforeNumber && figure.low < LEAST_PRICE) break;
    // After a space only กว่า still belongs to the sum. The others begin phrases of their own.
    const attached = token.text === 'กว่า' || tokens[figure.to - 1]!.end === token.start;
    const odd = figure.scale > 1 && attached && ODD_SHARES.get(token.text);
    if (unit) figure.unit = unit;
    else if (odd && !(beforeNumber && tokens[figure.to + 1]!.start === token.end))
      [figure.low, figure.high] = [figure.low + odd[0] * figure.scale, figure.low + odd[1] * figure.scale];
    else if (token.kind === 'bound' && token.stands === 'after' && !figure.bound) {
      // "And under 30k" bounds the next number, and "30k + pool" none.
      if (
        leadsPrice(tokens, figure.to) ||
        (token.text === '+' && tokens[figure.to - 1]!.end < token.start && isAny(tokens[figure.to + 1], 'facility'))
      )
        break;
      figure.bound = token;
    } else if ('period' in token && figure.unit !== 'bedrooms' && !figure.period && !token.text.endsWith('ละ')) {
      figure.period = token.period;
    } else break;
  }
  return figure;
}

/** Two numbers as one range, where the first may borrow the second's multiplier: "20-30k". */
function asRange(first: Figure, second: Figure): Figure | undefined {
  if (first.bound || (first.unit && first.unit !== second.unit && !(first.unit === 'baht' && !second.unit)))
    return undefined;
  let [low, high] = [first.low, second.low];
  if (second.unit === 'bedrooms' || second.unit === 'other') {
    if (low > high) return undefined;
  } else if (first.scale === 1 && low < 1000 && high >= 1000) {
    const scale = [second.scale, 1000].find((each) => each > 1 && low * each <= high);
    low *= scale ?? 1;
  } else if (second.scale === 1 && high < 1000 && high * first.scale > low) high *= first.scale;
  return {
    ...second,
    from: first.from,
    low: Math.min(low, high),
    high: Math.max(low, high),
    unit: second.unit ?? first.unit,
    period: second.period ?? first.period,
  };
}

function turned(bound: Bound): Bound {
  if (bound.side !== 'min' && bound.side !== 'max') return bound;
  return { ...bound, side: bound.side === 'min' ? 'max' : 'min', strict: !bound.strict };
}

/** Takes in the label, period and bound that stand before a figure, back to token `floor`. */
function readLead(tokens: Token[], figure: Figure, floor: number): void {
  for (let at = figure.from - 1; at >= floor; at--) {
    const token = tokens[at]!;
    const isCount = figure.low <= MOST_BEDROOMS;
    if (token.kind === 'bound' && (token.stands !== 'after' || leadsPrice(tokens, at)) && !figure.bound) {
      // A denial turns a bound round: "don't want to pay more than".
      const denial = skipBack(tokens, at, 'filler', 'price', 'to', 'with', 'deal');
      const denied = denial >= floor && tokens[denial]!.kind === 'not';
      figure.bound = denied ? turned(token) : token;
      figure.from = at = denied ? denial : at;
    } else if (token.kind === 'period' && !isCount) {
      figure.period ??= token.period;
      figure.from = at;
    } else if (isAny(token, 'price', 'baht') && !isCount) {
      figure.unit ??= 'baht';
      figure.from = at;
    } else if (token.kind === 'bedrooms' && isCount && figure.unit !== 'other') {
      figure.unit = 'bedrooms';
      figure.from = at;
    } else if (token.text === 'ห้องน้ำ' && tokens[figure.to - 1]!.kind === 'rooms') {
      figure.unit = 'other';
    } else if (!isAny(token, 'filler', 'deal')) return;
  }
}

export function readFigures(tokens: Token[]): Figure[] {
  const figures: Figure[] = [];
  for (let at = 0; at < tokens.length; at++) {
    const first = readOne(tokens, at);
    if (!first) continue;
    const link = tokens[first.to];
    const second = isAny(link, 'to', 'or') || link?.text === '~' ? readOne(tokens, first.to + 1) : undefined;
    const figure = (second && asRange(first, second)) ?? first;
    figures.push(figure);
    at = figure.to - 1;
  }

  figures.forEach((figure, index) => {
    readLead(tokens, figure, figures[index - 1]?.to ?? 0);
    const [after, next] = [tokens[figure.to], figures[index + 1]];
    if (after?.kind !== 'bound' || after.stands !== 'either' || figure.bound) return;
    // Between two figures, "max" goes with the price and "min" with the bedrooms.
    const contested = next !== undefined && skipBack(tokens, next.from, 'filler', 'price', 'deal') === figure.to;
    const countsBeds = figure.unit === 'bedrooms';
    if (contested && (countsBeds === (next.unit === 'bedrooms') || countsBeds === (after.side === 'max'))) return;
    figure.bound = after;
    figure.to++;
  });
  return figures;
}
