import { MAX_PLACES_PER_FILTER } from '@haabaan/core/filters';
import { isAny, isThai, markUsed, skipBack, type NamedPlace, type Token } from './token';
import { isDenied } from './wants';

/** Also everyday words: "at all", "to dry", "river". */
const EVERYDAY_NAMES = new Set(['เลย', 'ตาก', 'แม่น้ำ']);
/** How the names of islands, beaches, hills and districts begin. */
const NAME_HEAD =
  /^(?:(?:koh?|khao|bang|ao|hat|haad|nai|laem|nong|khlong|mae|doi) |เกาะ|เขา|บาง|อ่าว|แหลม|หนอง|คลอง|ดอย|ปาก|นคร)./;
const LONGEST_NAME = 60;

interface Places {
  cities: string[];
  areas: string[];
  unknownPlaces: string[];
}

/** A name that we do not know, where the sentence shows that a place is meant: "in Atlantis", "แถวเขาใหญ่". */
function unknownNameAt(text: string, tokens: Token[], at: number): { name: string; next: number } | undefined {
  const isCapitalised = (index: number): boolean => /^\p{Lu}\p{Ll}/u.test(text.slice(tokens[index]!.start));
  const partOfName = (index: number): boolean =>
    isAny(tokens[index], 'unknown') || (isAny(tokens[index], 'wish') && isCapitalised(index));
  const follows = (index: number): boolean =>
    !isThai(tokens[index]!.text) || tokens[index - 1]!.end === tokens[index]!.start;
  // สามกอง and แสนสุข begin with the words for three and a hundred thousand.
  const beginsWithNumber = isAny(tokens[at], 'number') && isThai(tokens[at]!.text);
  if (!partOfName(at) && !beginsWithNumber) return undefined;
  let next = at + 1;
  while (
    (partOfName(next) || (isAny(tokens[next], 'wish') && isThai(tokens[next]!.text) && next === at + 1)) &&
    follows(next)
  )
    next++;
  if (!tokens.slice(at, next).some((token) => token.kind === 'unknown') || isDenied(tokens, at)) return undefined;

  const name = text.slice(tokens[at]!.start, tokens[next - 1]!.end);
  const lead = tokens[tokens[at - 1]?.text === 'the' && isCapitalised(at) ? at - 2 : at - 1];
  // ที่ is "at", but just as often "which".
  const announced =
    isAny(lead, 'in', 'near') || /^(around|หาด)$/.test(lead?.text ?? '') || (lead?.text === 'ที่' && next === at + 1);
  return name.length <= LONGEST_NAME && (announced || NAME_HEAD.test(name.toLowerCase())) ? { name, next } : undefined;
}

function readUnknownPlaces(text: string, tokens: Token[]): string[] {
  const names = new Set<string>();
  for (let at = 0; at < tokens.length; at++) {
    const found = unknownNameAt(text, tokens, at);
    if (!found) continue;
    names.add(found.name);
    markUsed(tokens, at, found.next);
    at = found.next - 1;
  }
  return [...names];
}

export function readPlaces(text: string, tokens: Token[]): Places {
  const namedCities = new Set(
    tokens.flatMap((token) =>
      token.kind === 'place' && !token.candidates[0]!.city ? [token.candidates[0]!.name] : [],
    ),
  );
  const found: { token: Token; place: NamedPlace }[] = [];
  tokens.forEach((token, at) => {
    if (token.kind !== 'place') return;
    const inNamedCity = token.candidates.find(({ city }) => city && namedCities.has(city));
    if (EVERYDAY_NAMES.has(token.text) && !inNamedCity && !isAny(tokens[at - 1], 'in')) {
      tokens[at] = { ...token, kind: token.text === 'เลย' ? 'filler' : 'wish' };
      return;
    }
    const leftBehind =
      tokens[skipBack(tokens, at, 'filler')]?.text === 'from' &&
      isAny(tokens[at + 1], 'to') &&
      isAny(tokens[at + 2], 'place');
    if (!isDenied(tokens, at) && !leftBehind) found.push({ token, place: inNamedCity ?? token.candidates[0]! });
  });

  const cities = new Set(found.flatMap(({ place }) => (place.city ? [] : [place.name])));
  const homes = new Set(found.flatMap(({ place }) => place.city ?? []));
  // A listing must meet both lists. So "Patong or Krabi" can only be had as the two whole cities.
  const widened = homes.size > 0 && [...cities].some((city) => !homes.has(city));
  if (cities.size > 0) for (const city of homes) cities.add(city);
  const kept = found.filter(({ place }) => !widened || !place.city);
  for (const { token } of kept) token.used = true;

  const unknownPlaces = found.length > 0 ? [] : readUnknownPlaces(text, tokens);
  // "Sukhumvit, near Asok" means Asok.
  const areasOf = ({ name, city, areas }: NamedPlace): string[] =>
    !city || kept.some(({ place }) => areas?.includes(place.name) && !place.areas) ? [] : (areas ?? [name]);
  const areas = new Set([...kept.flatMap(({ place }) => areasOf(place)), ...unknownPlaces]);
  return {
    cities: [...cities].slice(0, MAX_PLACES_PER_FILTER),
    areas: [...areas].slice(0, MAX_PLACES_PER_FILTER),
    unknownPlaces,
  };
}
