import { shiftDay, type BangkokDay } from '@haabaan/core/calendar';
import { findArea, findCity, placeName } from '@haabaan/core/places';
import { placeKey, type Coverage, type PulsePlace, type PulseWeek } from '@haabaan/core/pulse';
import { and, desc, eq, sql } from 'drizzle-orm';
import { pulseSnapshots, pulseWeeks } from '../../db/schema/pulse';
import type { Services } from '../../services';
import { WHOLE_MARKET_KEY } from './segment-key';

const FIRST_MARKET = 'Phuket';
const DEFAULT_AREAS = 6;

interface StoredPlace {
  place: string;
  city: string;
  /** Empty for a whole city. */
  areaName: string;
}

/** Which weeks and places Market Pulse holds, as one build left them. */
export class Edition {
  /** Newest first, with the gaps between. */
  readonly weeks: PulseWeek[] = [];
  /** The busiest areas of the first market, or of any while that has none. */
  readonly defaultPlaces: string[];
  private readonly byName = new Map<string, StoredPlace>();

  private constructor(
    private readonly built: Map<BangkokDay, Coverage>,
    busiestFirst: StoredPlace[],
  ) {
    const days = [...built.keys()];
    for (let week = days[0]; week && week >= days.at(-1)!; week = shiftDay(week, -7)) {
      this.weeks.push({ week, coverage: this.coverageOf(week) });
    }
    const quietestFirst = busiestFirst.toReversed();
    for (const each of quietestFirst) this.byName.set(each.areaName.toLowerCase(), each);
    for (const each of quietestFirst) this.byName.set(each.place.toLowerCase(), each);

    const areas = busiestFirst.filter(({ areaName }) => areaName);
    const choices = [areas.filter(({ city }) => city === FIRST_MARKET), areas, busiestFirst];
    const defaults = choices.find((choice) => choice.length > 0) ?? [];
    this.defaultPlaces = defaults.slice(0, DEFAULT_AREAS).map(({ place }) => place);
  }

  static async load({ db }: Services): Promise<Edition> {
    const weeks = await db.select().from(pulseWeeks).orderBy(desc(pulseWeeks.weekStart));
    const { place, city, areaName, weekStart, segment, figures } = pulseSnapshots;
    const places = weeks[0]
      ? await db
          .select({ place, city, areaName })
          .from(pulseSnapshots)
          .where(and(eq(weekStart, weeks[0].weekStart), eq(segment, WHOLE_MARKET_KEY)))
          .groupBy(place, city, areaName)
          .orderBy(sql`sum((${figures} ->> 'listingCount')::int) desc`, place)
      : [];
    const coverage = weeks.map((row) => [row.weekStart, row.allRead && !row.wentStale ? 'full' : 'partial'] as const);
    return new Edition(new Map(coverage), places);
  }

  get latestWeek(): BangkokDay | null {
    return this.weeks[0]?.week ?? null;
  }

  coverageOf(week: BangkokDay): Coverage {
    return this.built.get(week) ?? 'gap';
  }

  /** A city or area in any known spelling, a place's key, or an area as written, in the city where it is busiest. */
  locate(name: string): StoredPlace {
    const city = findCity(name);
    if (city) return { place: city.en, city: city.en, areaName: '' };
    const area = findArea(name);
    if (area) return { place: placeKey(area.city, area.en), city: area.city, areaName: area.en };
    const [, areaName = name, inCity = ''] = /^(.+) \(([^()]+)\)$/.exec(name) ?? [];
    return this.byName.get(name.toLowerCase()) ?? { place: name, city: inCity, areaName };
  }
}

/** A place with its names. Search knows the Thai names of districts that the place table leaves out. */
export function namedPlace({ search }: Services, { place, city, areaName }: StoredPlace): PulsePlace {
  const listedCity = search.places().cities.find(({ name }) => name === city);
  const listed = areaName ? listedCity?.areas.find(({ name }) => name === areaName) : listedCity;
  const name = areaName || city;
  return { place, areaName: name, areaNameTh: listed?.nameTh || placeName(name, 'th'), city, wholeCity: !areaName };
}
