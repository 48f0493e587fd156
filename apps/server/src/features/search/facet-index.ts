import { facetValue, type Conditions, type Facet, type FacetValue, type Filterable } from '@haabaan/core/filter-rule';
import { FACILITIES } from '@haabaan/core/vocabulary';
import { breathe, eachGently } from '../../breathe';
import { addBit, emptyBitset, intersect, setRange, unite, type Bitset } from './bitset';
import { countLeading } from './sorted';

const FACETS: Facet[] = ['deal', 'type', 'city', 'area', 'bedrooms', ...FACILITIES];

/** `price` is the comparable one. */
export type Priced = Filterable & { price: number };

/** A common value's listings are a bitset and a rare one's a list, so memory stays linear however many areas exist. */
interface Holders {
  value: FacetValue;
  positions: Bitset | number[];
}

async function holdersOf(byPrice: readonly Priced[], facet: Facet): Promise<Holders[]> {
  const holders = new Map<FacetValue, Holders>();
  const common = byPrice.length / 256;
  await eachGently(byPrice, (entry, position) => {
    const value = facetValue(entry, facet);
    const held = holders.get(value) ?? holders.set(value, { value, positions: [] }).get(value)!;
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
    setRange(
      matches,
      countLeading(byPrice, (entry) => entry.price < priceMin),
      countLeading(byPrice, (entry) => entry.price <= priceMax),
    );
    for (const { facet, accepts } of facets) {
      intersect(matches, this.union(this.holders.get(facet)!.filter(({ value }) => accepts(value))));
    }
    return matches;
  }

  private union(holders: Holders[]): Bitset {
    const only = holders.length === 1 ? holders[0]!.positions : [];
    if (!Array.isArray(only)) return only;
    const bits = this.accepted.fill(0);
    for (const { positions } of holders) {
      if (Array.isArray(positions)) for (const position of positions) addBit(bits, position);
      else unite(bits, positions);
    }
    return bits;
  }
}
