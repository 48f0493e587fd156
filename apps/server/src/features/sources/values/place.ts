import {
  AREAS,
  areasOf,
  CITIES,
  findArea,
  findCity,
  metresBetween,
  nearestPlace,
  type Area,
  type Place,
  type Point,
} from '@haabaan/core/places';
import type { AdvertFacts } from '../contract';
import { Unreadable, type RawAdvert } from '../fields';
import { placeNamesIn } from './address';
import { districtsNamed, districtsWithSubdistrict, type District } from './districts';
import { isInThailand, readPin } from './pin';
import { oneLine, quoted, remembering } from './text';

type Located = Pick<AdvertFacts, 'city' | 'areaName' | 'areaNameTh' | 'lat' | 'lng' | 'approximate'>;

const NEARBY_M = 5000;
const PROVINCE_REACH_M = 220_000;
const CITY_REACH_M: Record<string, number> = {
  Phuket: 45_000,
  Bangkok: 60_000,
  Pattaya: 45_000,
  'Hua Hin': 60_000,
  'Koh Samui': 40_000,
};
const RESORT_OF: Record<string, string> = {
  'Chon Buri': 'Pattaya',
  'Prachuap Khiri Khan': 'Hua Hin',
  'Surat Thani': 'Koh Samui',
};
const PROVINCE_OF = Object.fromEntries(Object.entries(RESORT_OF).map(([province, resort]) => [resort, province]));

const cityNamed = remembering((name) => findCity(name));

/** What the text of one cell says about where a home is. */
interface Clues {
  names: string[];
  /** Cities named outright or through one of their areas, likeliest first. */
  cities: Place[];
  /** Provinces that have a district of a name in the text. */
  provinces: Place[];
}

const cluesIn = remembering((text): Clues => {
  const names = placeNamesIn(text);
  // An address ends with its province. A name before that may be a road: "Phetchaburi, Ratchathewi, Bangkok".
  const outright = names.toReversed().flatMap((name) => (findArea(name) ? [] : (findCity(name) ?? [])));
  const ofAreas = names.flatMap((name) => cityNamed(findArea(name)?.city ?? '') ?? []);
  const alsoAreas = names.flatMap((name) => findCity(name) ?? []);
  const districts = names.map(districtsNamed).filter((namesakes) => namesakes.length === 1);
  return {
    names,
    cities: [...new Set([...outright, ...ofAreas, ...alsoAreas])],
    provinces: districts.map(([district]) => cityNamed(district!.province)!),
  };
});

/** The areas and the district of one city that an address names. The key is the city, a line break, the address. */
const namedWithin = remembering((key): { areas: Area[]; district: District | undefined } => {
  const city = key.slice(0, key.indexOf('\n'));
  const { names } = cluesIn(key.slice(city.length + 1));
  const only = (districts: District[]): District[] => {
    const own = districts.filter(({ province }) => province === (PROVINCE_OF[city] ?? city));
    return own.length === 1 ? own : [];
  };
  // A province often has a sub-district of its own name, which the bare name does not mean.
  const local = names.filter((name) => ![city, PROVINCE_OF[city]].includes(findCity(name)?.en ?? ''));
  const [district] = [...local.map(districtsNamed), ...local.map(districtsWithSubdistrict)].flatMap(only);
  const areas = [...names, district?.th ?? ''].flatMap((name) => findArea(name, city) ?? []);
  return { areas, district };
});

function couldBeIn(city: Place, pin: Point): boolean {
  const metres = metresBetween(city, pin);
  if (metres < 40_000) return true;
  if (metres > (CITY_REACH_M[city.en] ?? PROVINCE_REACH_M)) return false;
  // A far pin in the middle of another market is usually the agency's office.
  const market = nearestPlace(AREAS, pin, NEARBY_M)?.city ?? city.en;
  return market === city.en || market === RESORT_OF[city.en];
}

const LANDMARKS = [...AREAS, ...CITIES.map((city) => ({ ...city, city: city.en }))];

function cityAround(pin: Point | null): Place | undefined {
  if (!pin || !isInThailand(pin)) return undefined;
  const { city } = nearestPlace(LANDMARKS, pin)!;
  return cityNamed(couldBeIn(cityNamed(city)!, pin) ? city : (PROVINCE_OF[city] ?? city));
}

/** The row's own words come first, then the source's default, which a pin elsewhere in Thailand overrules. */
function chooseCity(cityText: string, areaText: string, pin: Point | null, usualText: string): Place | undefined {
  const [inCity, inArea] = [cluesIn(cityText), cluesIn(areaText)];
  const [usual] = cluesIn(usualText).cities;
  const fits = (city: Place): boolean => !pin || couldBeIn(city, pin);

  // A city cell that holds a province means that province, even when an area has the same name.
  const stated = [...(cityNamed(cityText) ? [cityNamed(cityText)!] : []), ...inCity.cities];
  const named = stated.length > 0 ? stated : inArea.cities;
  if (usual && fits(usual)) {
    const isLocal = stated.length === 0 && namedWithin(`${usual.en}\n${areaText}, ${cityText}`).areas.length > 0;
    if (isLocal || named.includes(usual)) return usual;
  }
  if (stated.length > 0) return stated.find(fits) ?? stated[0];

  const likely = [...named, ...inCity.provinces, ...(usual && !cityText ? [usual] : []), ...inArea.provinces];
  return likely.find(fits) ?? cityAround(pin) ?? likely[0];
}

function resortWithin(province: Place, address: string, pin: Point | null): Place | undefined {
  const resort = cityNamed(RESORT_OF[province.en] ?? '');
  if (!resort) return undefined;
  const { district } = namedWithin(`${province.en}\n${address}`);
  const isNamed = cluesIn(address).cities.includes(resort) || cityNamed(district?.th ?? '') === resort;
  return isNamed || (pin && nearestPlace(areasOf(resort.en), pin, NEARBY_M)) ? resort : undefined;
}

/** An address may name a street before its district, so a pin far from the first name chooses among them. */
function likeliest(areas: Area[], pin: Point | null): Area | undefined {
  const [first] = areas;
  return first && pin && metresBetween(first, pin) > 3000 ? nearestPlace(areas, pin) : first;
}

/** Where a home is. Call `loadDistricts` first. */
export function readPlace(own: RawAdvert, defaults: RawAdvert): Located | Unreadable {
  const { city: cityText = '', area: ownArea = '' } = own;
  const ownPin = readPin(own.lat ?? '', own.lng ?? '');
  const saysNothing = !cityText && !ownArea && !ownPin;
  const areaText = saysNothing ? (defaults.area ?? '') : ownArea;
  const usualPin = saysNothing ? readPin(defaults.lat ?? '', defaults.lng ?? '') : null;

  const named = chooseCity(cityText, areaText, ownPin ?? usualPin, defaults.city ?? '');
  const address = `${areaText}, ${cityText}`;
  if (!named) {
    const place = [areaText, cityText].filter(Boolean).join(', ');
    if (ownPin)
      return new Unreadable(`The place ${quoted(place || `${ownPin.lat}, ${ownPin.lng}`)} is outside Thailand`);
    return new Unreadable(
      place
        ? `The place ${quoted(place)} is not known in Thailand`
        : 'No place. Give "city" under "columns" or "defaults"',
    );
  }

  const pin = ownPin && couldBeIn(named, ownPin) ? ownPin : null;
  const city = resortWithin(named, address, pin) ?? named;
  const { areas, district } = namedWithin(`${city.en}\n${address}`);
  const near = pin ?? usualPin;
  const area = likeliest(areas, pin) ?? (near ? nearestPlace(areasOf(city.en), near, NEARBY_M) : undefined);
  // Text that names a city, or another city's area, would put this home into that place's searches.
  const asWritten = area || cityNamed(areaText) || findArea(areaText) ? '' : oneLine(areaText, 80);
  const names = area ?? (district && cityNamed(district.th) !== city ? district : { en: asWritten, th: asWritten });
  const { lat, lng } = near ?? area ?? city;
  return { city: city.en, areaName: names.en, areaNameTh: names.th, lat, lng, approximate: !pin };
}
