import type { ListedPlaces } from '@haabaan/core/listing';
import { AREAS, CITIES, nameKey } from '@haabaan/core/places';
import { placeKey, type PulsePlace } from '@haabaan/core/pulse';

export interface PlaceChoice extends PulsePlace {
  listingCount: number;
  /** Each of its names, as `nameKey` spells them. */
  keys: string[];
}

/** Every known place and every place that has listings, busiest first. */
export function placeChoices(listed: ListedPlaces | undefined): PlaceChoice[] {
  const choices = new Map<string, PlaceChoice>();
  const add = (city: string, areaName: string, [thai, ...others]: [string, ...string[]], listingCount = 0): void => {
    const place = placeKey(city, areaName);
    const name = areaName || city;
    const keys = choices.get(place)?.keys ?? [name, thai, ...others].map(nameKey);
    choices.set(place, {
      place,
      areaName: name,
      areaNameTh: thai || name,
      city,
      wholeCity: !areaName,
      listingCount,
      keys,
    });
  };
  for (const { en, th, spellings } of CITIES) add(en, '', [th, ...spellings]);
  for (const { city, en, th, spellings } of AREAS) add(city, en, [th, ...spellings]);
  for (const city of listed?.cities ?? []) {
    add(city.name, '', [city.nameTh], city.listingCount);
    for (const area of city.areas) if (area.name) add(city.name, area.name, [area.nameTh], area.listingCount);
  }
  return [...choices.values()].sort((a, b) => b.listingCount - a.listingCount);
}

/** Places whose name in either script holds the text, those that begin with it first. With no text, those with listings. */
export function matchingPlaces(choices: PlaceChoice[], text: string): PlaceChoice[] {
  if (!text.trim()) return choices.filter(({ listingCount }) => listingCount > 0);
  const typed = nameKey(text);
  const begins = ({ keys }: PlaceChoice): number => Number(keys.some((key) => key.startsWith(typed)));
  return choices
    .filter(({ keys }) => typed && keys.some((key) => key.includes(typed)))
    .sort((a, b) => begins(b) - begins(a));
}
