import { facetValue, type Conditions, type Facet, type FacetValue, type Filterable } from '@haabaan/core/filter-rule';
import { FACILITIES } from '@haabaan/core/vocabulary';
import { breathe, eachGently } from '../../breathe';
import { addBit, emptyBitset, intersect, setRange, subtract, unite, wordsOf, type Bitset, type Words } from './bitset';
import { countLeading } from './sorted';

const FACETS: Facet[] = ['deal', 'type', 'city', 'area', 'bedrooms', ...FACILITIES];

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

/** Finds the listings that meet conditions, as positions in price order, 32 at a step. */
export class FacetIndex {
  private readonly matches: Bitset;
  private readonly accepted: Bitset;

  private constructor(
    private readonly byPrice: readonly Priced[],
    private readonly holders: Map<Facet, Holders[]>,
  ) {
    this.matches = emptyBitset(byPrice.length);
    this.accepted = emptyBitset(byPrice.length);
  }

  static async build(byPrice: readonly Priced[]): Promise<FacetIndex> {
    const holders = new Map<Facet, Holders[]>();
    for (const facet of FACETS) holders.set(facet, await holdersOf(byPrice, facet));
    return new FacetIndex(byPrice, holders);
  }

  /** The result is overwritten by the next call. */
  match({ facets, priceMin, priceMax }: Conditions): Bitset {
    const { byPrice, matches } = this;
    let start = countLeading(byPrice, (entry) => entry.price < priceMin);
    let end = countLeading(byPrice, (entry) => entry.price <= priceMax);
    const choices = facets.map(({ facet, accepts }) => {
      const all = this.holders.get(facet)!;
      const accepted = all.filter(({ value }) => accepts(value));
      // Rents and sale prices hardly overlap, so the deal alone rules out much of the order.
      start = Math.max(start, accepted[0]?.first ?? end);
      end = Math.min(
        end,
        accepted.reduce((furthest, { last }) => Math.max(furthest, last + 1), 0),
      );
      return { all, accepted };
    });
    setRange(matches, start, end);

    const words = wordsOf(start, end);
    for (const { all, accepted } of choices) {
      // A listing has one value of each facet, so taking away the other values gives the same set.
      if (accepted.length * 2 > all.length) {
        const wanted = new Set(accepted);
        subtract(
          matches,
          this.union(
            all.filter((holders) => !wanted.has(holders)),
            words,
          ),
          words,
        );
      } else intersect(matches, this.union(accepted, words), words);
    }
    return matches;
  }

  /** Right only within `words`. */
  private union(holders: Holders[], words: Words): Bitset {
    const only = holders.length === 1 ? holders[0]!.positions : [];
    if (!Array.isArray(only)) return only;
    const bits = this.accepted.fill(0, words.from, words.to);
    for (const { positions } of holders) {
      if (Array.isArray(positions)) for (const position of positions) addBit(bits, position);
      else unite(bits, positions, words);
    }
    return bits;
  }
}
