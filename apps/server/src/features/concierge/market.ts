import { NO_FILTERS, type ListingFilters } from '@haabaan/core/filters';
import type { ListingCard } from '@haabaan/core/listing';
import { findArea, MAIN_CITIES } from '@haabaan/core/places';
import { filtersOfSegment, percentage, segmentOf, type Segment } from '@haabaan/core/pulse';
import { DEALS, type Deal } from '@haabaan/core/vocabulary';
import { latestFigures } from '../pulse';
import { homesLike, refined } from './find-homes';
import { sentences, type Answer, type Turn } from './turn';
import { monthlyPrice } from './voice';

const MAX_PLACES_QUOTED = 3;

interface Quote {
  text: string;
  median: number | null;
  week: string;
}

async function quote(
  { services, voice }: Turn,
  place: { city: string; areaName?: string },
  deal: Deal,
  segment: Segment,
): Promise<Quote | null> {
  const figures = await latestFigures(services, { city: place.city, areaName: place.areaName, ...segment });
  if (!figures) return null;
  const { medianPriceThb: median, listingCount, changePct } = figures[deal];
  const { says } = voice;
  const wanted = voice.wanted(filtersOfSegment(figures, deal, segmentOf(segment)));
  const text =
    median === null
      ? says.tooFew(wanted)
      : sentences(
          says.median(wanted, voice.price(median, deal === 'rent' ? 'month' : null), listingCount!),
          changePct !== null && says.change(changePct),
        );
  return { text, median, week: says.pulseWeek(voice.date(figures.week)) };
}

function placesOf({ services }: Turn, { cities, areas }: ListingFilters): { city: string; areaName?: string }[] {
  if (areas.length === 0) return (cities.length > 0 ? cities : [MAIN_CITIES[0]!.en]).map((city) => ({ city }));
  const listedIn = (areaName: string): string | undefined =>
    services.search.places().cities.find((city) => city.areas.some(({ name }) => name === areaName))?.name;
  return areas.map((areaName) => ({
    city: findArea(areaName)?.city ?? listedIn(areaName) ?? cities[0] ?? '',
    areaName,
  }));
}

/** Quotes Market Pulse for the places, deal, type and bedrooms being discussed. */
export async function quoteMarket(turn: Turn): Promise<Answer> {
  const { topic, focus, reading, voice } = turn;
  const filters = refined(topic.filters ?? (focus ? homesLike(focus) : NO_FILTERS), reading);
  const segment = {
    type: filters.types.length === 1 ? filters.types[0]! : null,
    bedrooms: filters.bedroomsMin ?? null,
  };
  const quotes: Quote[] = [];
  for (const place of placesOf(turn, filters).slice(0, MAX_PLACES_QUOTED)) {
    for (const deal of filters.deal ? [filters.deal] : DEALS) {
      const quoted = await quote(turn, place, deal, segment);
      if (!quoted) return { text: voice.says.noPulse, cited: [] };
      quotes.push(quoted);
    }
  }
  return {
    text: [...quotes.map(({ text }) => text), quotes[0]!.week].join('\n'),
    cited: [],
    topic: { filters, focusId: null },
  };
}

/** Sets a home's price beside the median of homes like it or, if they are too few, of its type in its area. */
export async function priceAgainstMarket(turn: Turn, home: ListingCard): Promise<string> {
  const { says } = turn.voice;
  let quoted = await quote(turn, home, home.deal, { type: home.type, bedrooms: home.bedrooms });
  if (quoted?.median === null) quoted = await quote(turn, home, home.deal, { type: home.type, bedrooms: null });
  if (!quoted) return says.noPulse;
  const { text, median, week } = quoted;
  return median === null
    ? text
    : sentences(text, says.againstMedian(percentage(monthlyPrice(home) - median, median)), week);
}
