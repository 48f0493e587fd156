import { conditionsOf, meetsConditions, type Conditions } from '@haabaan/core/filter-rule';
import type { ListingFilters, Sort } from '@haabaan/core/filters';
import { eachGently } from '../../breathe';
import type { MatchedPins } from '../../services';
import { bitBefore, bitFrom, countBits, hasBit, listBits } from './bitset';
import { cheapestFirst, compareKeys, oldestFirst, type Entry, type SortKey } from './entry';
import { FacetIndex, type Matches } from './facet-index';
import { countLeading, mergeSorted, sortGently } from './sorted';

export interface PageRequest {
  sort: Sort;
  limit: number;
  after?: SortKey;
  /** Listings to place at the price that they had when the scroll began. */
  repriced?: ReadonlyMap<Entry, number>;
}

/** How many listings can be walked past in the time that weighing one match takes. */
const WALK_ADVANTAGE = 4;

const priceKey = (entry: Entry): SortKey => ({ value: entry.price, id: entry.id });
const ageKey = (entry: Entry): SortKey => ({ value: entry.firstSeenAt, id: entry.id });

/** Where a listing stands in the order that a request asks for. */
export function sortKey(entry: Entry, { sort, repriced }: PageRequest): SortKey {
  return sort === 'newest' ? ageKey(entry) : { value: repriced?.get(entry) ?? entry.price, id: entry.id };
}

async function updated(order: Entry[], added: Entry[], compare: (a: Entry, b: Entry) => number): Promise<Entry[]> {
  const kept: Entry[] = [];
  await eachGently(order, (entry) => void (entry.position >= 0 && kept.push(entry)));
  return mergeSorted(kept, await sortGently(added, compare), compare);
}

/** The active listings at one moment, sorted and indexed. Requests read one while the next is being made. */
export class Snapshot {
  private constructor(
    readonly byPrice: Entry[],
    private readonly byAge: Entry[],
    /** From a place in age order to a place in price order, and back. */
    private readonly positionOfAge: Int32Array,
    private readonly ageOfPosition: Int32Array,
    private readonly coordinates: Pick<MatchedPins, 'lats' | 'lngs'>,
    private readonly index: FacetIndex,
  ) {}

  /** Makes the snapshot that follows another, without the entries marked as replaced and with those added. */
  static async after(previous: Snapshot | undefined, added: Entry[]): Promise<Snapshot> {
    const byPrice = await updated(previous?.byPrice ?? [], added, cheapestFirst);
    const byAge = await updated(previous?.byAge ?? [], added, oldestFirst);
    const [positionOfAge, ageOfPosition] = [new Int32Array(byAge.length), new Int32Array(byAge.length)];
    const [lats, lngs] = [new Float64Array(byPrice.length), new Float64Array(byPrice.length)];
    await eachGently(byPrice, (entry, position) => {
      entry.position = position;
      lats[position] = entry.lat;
      lngs[position] = entry.lng;
    });
    await eachGently(byAge, ({ position }, age) => {
      positionOfAge[age] = position;
      ageOfPosition[position] = age;
    });
    return new Snapshot(byPrice, byAge, positionOfAge, ageOfPosition, { lats, lngs }, await FacetIndex.build(byPrice));
  }

  count(filters: ListingFilters): number {
    const { bits, words } = this.index.match(conditionsOf(filters));
    return countBits(bits, words);
  }

  pins(filters: ListingFilters): MatchedPins {
    return { all: this.byPrice, ...this.coordinates, matches: listBits(this.index.match(conditionsOf(filters)).bits) };
  }

  page(filters: ListingFilters, request: PageRequest): { found: Entry[]; total: number } {
    const conditions = conditionsOf(filters);
    const matches = this.index.match(conditions);
    const total = countBits(matches.bits, matches.words);
    if (total === 0) return { found: [], total };
    const found =
      request.sort === 'newest' ? this.newest(matches, total, request) : this.priced(matches, conditions, request);
    return { found, total };
  }

  private newest({ bits, words }: Matches, total: number, { after, limit }: PageRequest): Entry[] {
    const { byAge, positionOfAge, ageOfPosition } = this;
    const end = after ? countLeading(byAge, (entry) => compareKeys(ageKey(entry), after) < 0) : byAge.length;
    const ages: number[] = [];
    if (total * total * WALK_ADVANTAGE > limit * byAge.length) {
      for (let age = end - 1; age >= 0 && ages.length < limit; age--) {
        if (hasBit(bits, positionOfAge[age]!)) ages.push(age);
      }
    } else {
      // With few matches it is quicker to keep the newest of them than to walk past everything else.
      for (let at = bitFrom(bits, words.from * 32, words); at >= 0; at = bitFrom(bits, at + 1, words)) {
        const age = ageOfPosition[at]!;
        if (age >= end || (ages.length === limit && age < ages[limit - 1]!)) continue;
        let slot = Math.min(ages.length, limit - 1);
        for (; slot > 0 && ages[slot - 1]! < age; slot--) ages[slot] = ages[slot - 1]!;
        ages[slot] = age;
      }
    }
    return ages.map((age) => byAge[age]!);
  }

  private priced({ bits, words }: Matches, conditions: Conditions, request: PageRequest): Entry[] {
    const { sort, after, limit, repriced } = request;
    const rising = sort === 'price_asc';
    const inOrder = (a: SortKey, b: SortKey): number => (rising ? compareKeys(a, b) : compareKeys(b, a));
    const isAhead = (key: SortKey): boolean => !after || inOrder(key, after) > 0;
    const step = (at: number): number => (rising ? bitFrom(bits, at + 1, words) : bitBefore(bits, at, words));
    const edge = (rising ? words.from : words.to) * 32;
    const boundary = after ? countLeading(this.byPrice, (entry) => isAhead(priceKey(entry)) !== rising) : edge;

    const found: Entry[] = [];
    for (let at = step(rising ? boundary - 1 : boundary); at >= 0 && found.length < limit; at = step(at)) {
      const entry = this.byPrice[at]!;
      if (!repriced?.has(entry)) found.push(entry);
    }
    if (!repriced?.size) return found;

    const last = found.length === limit && priceKey(found.at(-1)!);
    for (const [entry, value] of repriced) {
      const key = { value, id: entry.id };
      const onPage = isAhead(key) && (!last || inOrder(key, last) < 0);
      if (onPage && meetsConditions(entry, conditions)) found.push(entry);
    }
    return found.sort((a, b) => inOrder(sortKey(a, request), sortKey(b, request))).slice(0, limit);
  }
}
