import type { ListedPlaces, Portals } from '@haabaan/core/listing';
import { placeName } from '@haabaan/core/places';
import type { Entry, SourceState } from './entry';

interface Counted {
  name: string;
  listingCount: number;
}

function busiestFirst<Item extends Counted>(items: Iterable<Item>): Item[] {
  return [...items]
    .filter((item) => item.name && item.listingCount > 0)
    .sort((a, b) => b.listingCount - a.listingCount || a.name.localeCompare(b.name));
}

/** Running counts of active listings by source and by place. */
export class Tallies {
  private readonly bySource = new Map<number, number>();
  private readonly byCity = new Map<string, Map<string, Counted & { nameTh: string }>>();

  add({ sourceIds, city, areaName, areaNameTh }: Entry, change: 1 | -1): void {
    for (const id of sourceIds) this.bySource.set(id, (this.bySource.get(id) ?? 0) + change);
    const areas = this.byCity.get(city) ?? this.byCity.set(city, new Map()).get(city)!;
    if (!areas.has(areaName)) areas.set(areaName, { name: areaName, nameTh: areaNameTh, listingCount: 0 });
    areas.get(areaName)!.listingCount += change;
  }

  portals(sources: ReadonlyMap<number, SourceState>): Portals {
    const counted = [...sources].map(([id, { portal }]) => ({
      name: portal,
      listingCount: this.bySource.get(id) ?? 0,
    }));
    return { items: busiestFirst(counted) };
  }

  places(): ListedPlaces {
    const cities = [...this.byCity].map(([name, areas]) => ({
      name,
      nameTh: placeName(name, 'th'),
      listingCount: [...areas.values()].reduce((sum, area) => sum + area.listingCount, 0),
      areas: busiestFirst(areas.values()).map((area) => ({ ...area })),
    }));
    return { cities: busiestFirst(cities) };
  }
}
