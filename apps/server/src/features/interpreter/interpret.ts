import type { Interpretation } from '@haabaan/core/ai-search';
import type { ListingFilters } from '@haabaan/core/filters';
import type { ListedPlaces } from '@haabaan/core/listing';
import type { Deal, Facility } from '@haabaan/core/vocabulary';
import { readAmounts } from './amounts';
import { dictionaryFor } from './dictionary';
import { tidy } from './lexicon';
import { readPlaces } from './places';
import { isAny, type Token } from './token';
import { tokenise } from './tokenise';
import { readDeal, readFacilities, readTypes } from './wants';

/** Few rents pass this in a month, and few homes sell for less. */
const HIGHEST_LIKELY_RENT = 500_000;

export interface Reading extends Interpretation {
  /** False when the deal was only inferred. */
  dealNamed: boolean;
  /** Facilities that the text turns down. */
  unwanted: Facility[];
}

function dealOfPrice({ priceMin, priceMax, types }: ListingFilters): Deal | undefined {
  const price = priceMax ?? priceMin;
  if (price == null) return undefined;
  const isPlot = types.length === 1 && types[0] === 'land' && price >= 100_000;
  return isPlot || price > HIGHEST_LIKELY_RENT || (priceMin ?? 0) >= HIGHEST_LIKELY_RENT ? 'sale' : 'rent';
}

const isGlue = (token: Token): boolean =>
  isAny(token, 'filler', 'or', 'to', 'with', 'in', 'price', 'baht', 'rooms') ||
  (token.kind === 'number' && token.text === 'one');
const isLead = (token: Token): boolean => isAny(token, 'not', 'near', 'bound');

/** The stretches of text that set no filter, without the small words at their edges. */
function unusedPhrases(text: string, tokens: Token[]): string[] {
  const runs: Token[][] = [[]];
  for (const token of tokens) {
    if (token.used || token.kind === 'pause') runs.push([]);
    else runs.at(-1)!.push(token);
  }
  const phrases = runs.flatMap((run) => {
    const first = run.find((token) => !isGlue(token));
    const last = run.findLast((token) => !isGlue(token) && !isLead(token));
    return first && last ? [text.slice(first.start, last.end)] : [];
  });
  return [...new Set(phrases)];
}

/** Reads a search in English, Thai or both. It needs no model, and the same text always gives the same filters. */
export function interpret(given: string, places: ListedPlaces): Reading {
  const text = tidy(given);
  const tokens = tokenise(text, dictionaryFor(places));
  const amounts = readAmounts(tokens);
  const { facilities, unwanted } = readFacilities(tokens);
  const { unknownPlaces, ...where } = readPlaces(text, tokens);
  const filters: ListingFilters = { ...where, types: readTypes(tokens), ...amounts, facilities };

  const { named, hinted } = readDeal(tokens);
  const perPeriod = tokens.some((token) => 'period' in token && token.used);
  const deal = named ?? (perPeriod ? 'rent' : dealOfPrice(filters)) ?? (named === null ? undefined : hinted);
  return {
    filters: { deal, ...filters },
    unused: unusedPhrases(text, tokens),
    unknownPlaces,
    dealNamed: named != null || perPeriod,
    unwanted,
  };
}
