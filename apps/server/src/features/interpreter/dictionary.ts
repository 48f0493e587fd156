import type { ListedPlaces } from '@haabaan/core/listing';
import { AREAS, CITIES } from '@haabaan/core/places';
import { EVERYDAY_WORDS } from './everyday-words';
import { GRAMMAR_WORDS } from './grammar-words';
import { HOME_WORDS } from './home-words';
import { Lexicon } from './lexicon';
import { REGIONS, TOWNS } from './regions';
import type { NamedPlace } from './token';
import { Typos } from './typos';

export interface Dictionary {
  lexicon: Lexicon;
  typos: Typos;
}

/** Every way of writing a place, with the places that it can mean. Areas come before cities, and Phuket first. */
function placesBySpelling(listed: ListedPlaces): Map<string, NamedPlace[]> {
  const index = new Map<string, NamedPlace[]>();
  const add = (place: NamedPlace, spellings: readonly string[]): void => {
    for (const spelling of spellings.filter(Boolean).map((each) => each.toLowerCase())) {
      index.set(spelling, [...(index.get(spelling) ?? []), place]);
    }
  };
  for (const { en, th, spellings, city } of AREAS) {
    add({ name: en, city }, [en, th, `${en} beach`, th.replace(/^ตัวเมือง/, 'ในเมือง'), ...spellings]);
  }
  for (const { en, th, spellings } of CITIES) {
    add({ name: en, city: null }, [en, th, `จังหวัด${th}`, `จ.${th}`, ...spellings]);
  }
  for (const { city, names, areas } of REGIONS) {
    // Some adverts give only the region's name as their area.
    const listedAsOne = listed.cities
      .flatMap((each) => each.areas.map(({ name }) => name))
      .filter((name) => names.includes(name));
    add({ name: names[0]!, city, areas: [...areas, ...listedAsOne] }, names);
  }
  for (const city of listed.cities) {
    add({ name: city.name, city: null }, [city.name, city.nameTh]);
    for (const area of city.areas) add({ name: area.name, city: city.name }, [area.name, area.nameTh]);
  }
  for (const { city, names } of TOWNS) add({ name: names[0]!, city }, names);
  return index;
}

function compile(listed: ListedPlaces): Dictionary {
  const dictionary = { lexicon: new Lexicon(), typos: new Typos() };
  for (const [phrases, meaning] of [...HOME_WORDS, ...GRAMMAR_WORDS, ...EVERYDAY_WORDS]) {
    for (const phrase of phrases.split(',').map((each) => each.trim())) {
      dictionary.lexicon.add(phrase, meaning);
      dictionary.typos.add(phrase, meaning);
    }
  }
  for (const [spelling, candidates] of placesBySpelling(listed)) {
    // Portals write anything in an area's field, and a name such as "2" or "A" would take over ordinary text.
    if (!/\p{L}[\p{L}\p{M}]{2}/u.test(spelling)) continue;
    dictionary.lexicon.add(spelling, { kind: 'place', candidates });
    dictionary.typos.add(spelling, { kind: 'place', candidates });
  }
  return dictionary;
}

let latest: { listed: ListedPlaces; names: string; dictionary: Dictionary } | undefined;

/** The words of both languages and the places, those of the table and any others that have listings. */
export function dictionaryFor(listed: ListedPlaces): Dictionary {
  if (latest?.listed === listed) return latest.dictionary;
  // Every change to the catalogue makes a new list, but its names seldom change.
  const names = listed.cities
    .flatMap((city) => [city.name, ...city.areas.map((area) => `${city.name} ${area.name} ${area.nameTh}`)])
    .sort()
    .join();
  latest = { listed, names, dictionary: latest?.names === names ? latest.dictionary : compile(listed) };
  return latest.dictionary;
}
