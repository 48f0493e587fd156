import type { ListingFilters } from '@haabaan/core/filters';
import { MAX_PRICE_THB } from '@haabaan/core/money';
import { LEAST_PRICE, readFigures, type Figure } from './figures';
import { isAny, markUsed, skipBack, type Token } from './token';

/** How far "about 30,000" reaches on either side. */
const LEEWAY = 0.1;

interface Limits {
  min?: number;
  max?: number;
}

function isPrice({ low, high, unit, scale, period, bound }: Figure): boolean {
  const most = high ?? low;
  if (most < LEAST_PRICE || most > MAX_PRICE_THB || period === 'other' || (unit && unit !== 'baht')) return false;
  if (unit || period || scale > 1) return true;
  // A bare number may be a year or a postcode.
  return bound ? bound.side === 'max' || most >= 2600 : most >= 2600 && most % 100 === 0;
}

function priceLimits({ low, high, bound, period }: Figure): Limits {
  const monthly = (price: number): number =>
    Math.min(MAX_PRICE_THB, Math.round(period === 'year' ? price / 12 : price));
  // "No more than 2-3 million" is a loose ceiling, and sets no floor.
  if (high !== undefined) return { min: bound?.side === 'max' ? undefined : monthly(low), max: monthly(high) };
  if (bound?.side === 'about') return { min: monthly(low * (1 - LEEWAY)), max: monthly(low * (1 + LEEWAY)) };
  if (bound?.side === 'min') return { min: monthly(low) };
  return { max: monthly(low) };
}

function bedroomLimits({ low, high, bound }: Figure): Limits {
  const count = Math.floor(low);
  const step = bound?.strict ? 1 : 0;
  if (high !== undefined)
    return { min: count, max: bound?.side === 'min' && bound.stands === 'after' ? undefined : Math.ceil(high) };
  if (bound?.side === 'max') return { max: Math.max(0, count - step) };
  if (bound?.side === 'exact') return { min: count, max: count };
  return { min: count + (bound?.side === 'min' ? step : 0) };
}

/** Adds limits unless they contradict the earlier ones, which leaves their words unused. */
function narrow(limits: Limits, more: Limits): boolean {
  const joined = { ...more, ...Object.fromEntries(Object.entries(limits).filter(([, value]) => value !== undefined)) };
  const adds = (['min', 'max'] as const).some((side) => more[side] !== undefined && joined[side] === more[side]);
  if (!adds || (joined.min ?? 0) > (joined.max ?? Infinity)) return false;
  Object.assign(limits, joined);
  return true;
}

type Amounts = Pick<ListingFilters, 'priceMin' | 'priceMax' | 'bedroomsMin' | 'bedroomsMax'>;

export function readAmounts(tokens: Token[]): Amounts {
  const price: Limits = {};
  const bedrooms: Limits = {};
  // Counts named with no bound are alternatives: "studio or 1 bed".
  const counts = new Set<number>();

  for (const figure of readFigures(tokens)) {
    const isPlainCount = figure.unit === 'bedrooms' && figure.high === undefined && !figure.bound;
    if (isPlainCount) counts.add(Math.floor(figure.low));
    const used =
      isPlainCount ||
      (figure.unit === 'bedrooms'
        ? narrow(bedrooms, bedroomLimits(figure))
        : isPrice(figure) && narrow(price, priceLimits(figure)));
    if (used) markUsed(tokens, figure.from, figure.to);
  }
  tokens.forEach((token, at) => {
    if (token.kind !== 'layout') return;
    const denial = skipBack(tokens, at, 'filler');
    const denied = isAny(tokens[denial], 'not');
    const after = tokens[at + 1];
    if (denied) narrow(bedrooms, { min: token.value + 1 });
    else if (after?.kind === 'bound' && after.side === 'min' && after.stands === 'after')
      narrow(bedrooms, { min: token.value });
    else counts.add(token.value);
    markUsed(tokens, denied ? denial : at, at + 1);
  });
  if (counts.size > 0) {
    const [min, max] = [Math.min(...counts), Math.max(...counts)];
    narrow(bedrooms, { min, max: max > min || max === 0 ? max : undefined });
  }
  return { priceMin: price.min, priceMax: price.max, bedroomsMin: bedrooms.min, bedroomsMax: bedrooms.max };
}
