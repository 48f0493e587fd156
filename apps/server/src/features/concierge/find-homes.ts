import { MAX_BEDROOMS, NO_FILTERS, type ListingFilters, type Sort } from '@haabaan/core/filters';
import type { ListingCard } from '@haabaan/core/listing';
import { hasBedrooms } from '@haabaan/core/vocabulary';
import type { Reading } from '../interpreter';
import { cuesIn } from './cues';
import { idsOf, sentences, type Answer, type Turn } from './turn';
import { monthlyPrice } from './voice';

const MAX_RETRIEVED = 10;
const MAX_SHOWN = 5;
const MAX_REMEMBERED = 200;

const ANY_PRICE = { priceMin: undefined, priceMax: undefined };
const ANY_BEDROOMS = { bedroomsMin: undefined, bedroomsMax: undefined };

export const namesPlace = ({ cities, areas }: ListingFilters): boolean => cities.length + areas.length > 0;
export const namesPrice = ({ priceMin, priceMax }: ListingFilters): boolean => (priceMin ?? priceMax) != null;
export const namesBedrooms = ({ bedroomsMin, bedroomsMax }: ListingFilters): boolean =>
  (bedroomsMin ?? bedroomsMax) != null;

export function homesLike({ deal, type, city, areaName, bedrooms }: ListingCard): ListingFilters {
  const bedroomsMin = hasBedrooms(type) && bedrooms ? Math.min(bedrooms, MAX_BEDROOMS) : undefined;
  return { ...NO_FILTERS, deal, types: [type], cities: [city], areas: areaName ? [areaName] : [], bedroomsMin };
}

/** A message that says both what and where starts afresh. Any other changes only what it names. */
export function refined(
  before: ListingFilters | null,
  { filters: next, unwanted, dealNamed }: Reading,
): ListingFilters {
  if (!before || (namesPlace(next) && (next.types.length > 0 || dealNamed))) return next;
  const deal = next.deal ?? before.deal;
  const withoutBedrooms = next.types.length > 0 && !next.types.some(hasBedrooms);
  return {
    ...before,
    deal,
    ...(namesPlace(next) && { cities: next.cities, areas: next.areas }),
    ...(next.types.length > 0 && { types: next.types }),
    ...((namesPrice(next) || deal !== before.deal) && { priceMin: next.priceMin, priceMax: next.priceMax }),
    ...((namesBedrooms(next) || withoutBedrooms) && { bedroomsMin: next.bedroomsMin, bedroomsMax: next.bedroomsMax }),
    facilities: [...new Set([...before.facilities, ...next.facilities])].filter((each) => !unwanted.includes(each)),
  };
}

function searchOf({ reading, cues, topic, focus, shown }: Turn): { filters: ListingFilters; sort: Sort } {
  let filters = refined(focus && (cues.has('similar') || !topic.filters) ? homesLike(focus) : topic.filters, reading);
  const fresh = filters === reading.filters;
  let sort: Sort = fresh ? 'newest' : topic.sort;
  const discussed = (focus ? [focus] : shown).filter(({ deal }) => !fresh && deal === (filters.deal ?? shown[0]?.deal));

  if (cues.has('cheaper') && !namesPrice(reading.filters)) {
    sort = 'price_asc';
    if (discussed.length > 0) {
      // Highest first, so that asking again steps down from there.
      const priceMax = Math.ceil(Math.min(...discussed.map(monthlyPrice))) - 1;
      [filters, sort] = [{ ...filters, deal: discussed[0]!.deal, ...ANY_PRICE, priceMax }, 'price_desc'];
    }
  }
  if (cues.has('bigger') && !namesBedrooms(reading.filters) && discussed.some(({ type }) => hasBedrooms(type))) {
    const fewest = Math.min(...discussed.map(({ bedrooms }) => bedrooms ?? 0));
    filters = { ...filters, ...ANY_BEDROOMS, bedroomsMin: Math.min(fewest + 1, MAX_BEDROOMS) };
  }
  if (cues.has('cheapest')) sort = 'price_asc';
  if (cues.has('dearest')) sort = 'price_desc';
  return { filters, sort };
}

/** The first single change that would find something. */
function wayOut({ services, voice }: Turn, filters: ListingFilters): string | undefined {
  for (const dropped of [ANY_PRICE, { facilities: [] }, ANY_BEDROOMS, { types: [] }]) {
    const looser = { ...filters, ...dropped };
    const total = services.search.count(looser);
    if (total > 0) return voice.says.loosen(voice.wanted(looser), total);
  }
  return undefined;
}

export function findHomes(turn: Turn): Answer {
  const { services, voice, reading, cues, topic, focus } = turn;
  const { says } = voice;
  const { filters, sort } = searchOf(turn);
  const continues = cues.has('more') && topic.filters !== null && voice.wanted(filters) === voice.wanted(topic.filters);
  const passed = new Set([
    ...(continues ? topic.seenIds : []),
    ...(focus && (cues.has('similar') || cues.has('more')) ? [focus.id] : []),
  ]);
  const { items, total } = services.search.find(filters, sort, MAX_RETRIEVED + passed.size);
  const retrieved = items.filter(({ id }) => !passed.has(id)).slice(0, MAX_RETRIEVED);

  if (retrieved.length === 0) {
    if (total > 0) return { text: says.noMore, cited: [] };
    const text = sentences(says.nothing(voice.wanted(filters)), !cues.has('cheaper') && wayOut(turn, filters));
    return {
      text,
      cited: [],
      topic: cues.has('cheaper') || cues.has('bigger') ? {} : { filters, sort, focusId: null },
    };
  }
  const cited = retrieved.slice(0, MAX_SHOWN);
  const others = total - Number(!continues && items.some(({ id }) => passed.has(id)));
  const unused = reading.unused.filter((phrase) => cuesIn(phrase).size === 0 && !reading.unwanted.length).slice(0, 3);
  return {
    text: sentences(
      says.found(voice.wanted(filters), others),
      others > cited.length && !continues && says.showing(cited.length, sort),
      unused.length > 0 &&
        says.unfiltered(
          voice.list(
            unused.map((phrase) => `“${phrase}”`),
            'or',
          ),
        ),
    ),
    cited,
    retrieved,
    topic: { filters, sort, shownIds: idsOf(cited), seenIds: [...passed].slice(-MAX_REMEMBERED), focusId: null },
  };
}
