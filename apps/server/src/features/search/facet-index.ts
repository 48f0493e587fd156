import { facetValue, type Conditions, type Facet, type FacetValue, type Filterable } from '@haabaan/core/filter-rule';
import { FACILITIES } from '@haabaan/core/vocabulary';
import { breathe, eachGently } from '../../breathe';
import { addBit, emptyBitset, intersect, setRange, unite, wordsOf, type Bitset, type Words } from './bitset';
import { countLeading } from './sorted';

const FACETS: Facet[] = ['deal', 'type', 'city', 'area', 'bedrooms', ...FACILITIES];
const MOST_UNIONS_KEPT = 64;

/** `price` is the comparable one. */
export type Priced = Filterable & { price: number };

/** A common value's listings are a bitset and a rare one's a list, so memory stays linear however many areas exist. */
interface Holders {
  value: FacetValue;
  positions: Bitset | number[];
  first: number;
  last: number;
}

/** In the order of their first positions. */
async function holdersOf(byPrice: readonly Priced[], facet: Facet): Promise<Holders[]> {
  const holders = new Map<FacetValue, Holders>();
  const common = byPrice.length / 256;
  await eachGently(byPrice, (entry, position) => {
    const value = facetValue(entry, facet);
    const held =
      holders.get(value) ?? holders.set(value, { value, positions: [], first: position, last: position }).get(value)!;
    held.last = position;
    if (!Array.isArray(held.positions)) return addBit(held.positions, position);
    if (held.positions.push(position) <= common) return;
    const bits = emptyBitset(byPrice.length);
    for (const each of held.positions) addBit(bits, each);
    held.positions = bits;
  });
  await breathe();
  return [...holders.values()];
}

/** A facet's values, with room for the union of those that a search accepts. */
interface Column {
  all: Holders[];
  scratch: Bitset;
  /** Types and bedroom counts are chosen in few ways, so their unions are made once. */
  unions?: Map<string, Bitset>;
}

/** The listings that meet some conditions, which all lie within `words`. */
export interface Matches {
  bits: Bitset;
  words: Words;
}

function uniteInto(bits: Bitset, holders: Holders[], words: Words): Bitset {
  bits.fill(0, words.from, words.to);
  for (const { positions } of holders) {
    if (Array.isArray(positions)) for (const position of positions) addBit(bits, position);
    else unite(bits, positions, words);
  }
  return bits;
}

/** Finds the listings that meet conditions, as positions in price order, 256 at a step. */
export class FacetIndex {
  private readonly bits: Bitset;

  private constructor(
    private readonly prices: Float64Array,
    private readonly columns: Map<Facet, Column>,
  ) {
    this.bits = emptyBitset(prices.length);
  }

  static async build(byPrice: readonly Priced[]): Promise<FacetIndex> {
    const prices = new Float64Array(byPrice.length);
    await eachGently(byPrice, ({ price }, position) => void (prices[position] = price));
    const columns = new Map<Facet, Column>();
    for (const facet of FACETS) {
      const unions = facet === 'type' || facet === 'bedrooms' ? new Map() : undefined;
      columns.set(facet, { all: await holdersOf(byPrice, facet), scratch: emptyBitset(byPrice.length), unions });
    }
    return new FacetIndex(prices, columns);
  }

  /** The result is overwritten by the next call. */
  match({ facets, priceMin, priceMax }: Conditions): Matches {
    const { prices, bits } = this;
    let start = priceMin > 0 ? countLeading(prices, (price) => price < priceMin) : 0;
    let end = priceMax < Infinity ? countLeading(prices, (price) => price <= priceMax) : prices.length;
    const choices = facets.map(({ facet, accepts }) => {
      const column = this.columns.get(facet)!;
      const accepted = column.all.filter(({ value }) => accepts(value));
      const furthest = accepted.reduce((most, { last }) => Math.max(most, last + 1), 0);
      // Rents and sale prices hardly overlap, so the deal alone rules out much of the order.
      [start, end] = [Math.max(start, accepted[0]?.first ?? end), Math.min(end, furthest)];
      return { column, accepted };
    });
    setRange(bits, start, end);
    const words = wordsOf(start, end);
    intersect(
      bits,
      choices.map(({ column, accepted }) => this.union(column, accepted, words)),
      words,
    );
    return { bits, words };
  }

  /** Right at least within `words`. */
  private union({ scratch, unions }: Column, holders: Holders[], words: Words): Bitset {
    const only = holders.length === 1 ? holders[0]!.positions : [];
    if (!Array.isArray(only)) return only;
    const key = unions ? holders.map(({ value }) => value).join() : '';
    if (unions && !unions.has(key) && unions.size < MOST_UNIONS_KEPT) {
      const { length } = this.prices;
      unions.set(key, uniteInto(emptyBitset(length), holders, wordsOf(0, length)));
    }
    return unions?.get(key) ?? uniteInto(scratch, holders, words);
  }
}
