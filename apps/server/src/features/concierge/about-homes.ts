import type { ListingCard } from '@haabaan/core/listing';
import { priceAgainstMarket } from './market';
import { sentences, type Answer, type Turn } from './turn';
import { monthlyPrice } from './voice';

export const isActive = (home: ListingCard): boolean => home.status === 'active';

/** Says what the advert holds. A facility that it lacks is "not listed", since adverts leave things out. */
export async function describeHome(turn: Turn, home: ListingCard): Promise<Answer> {
  const { voice, reading, cues } = turn;
  const { says } = voice;
  const topic = { focusId: home.id };
  if (!isActive(home)) return { text: says.gone, cited: [], topic };

  const asked = [...reading.filters.facilities, ...reading.unwanted];
  const present = home.facilities.filter((facility) => asked.length === 0 || asked.includes(facility));
  const absent = asked.filter((facility) => !home.facilities.includes(facility));
  const facilities = sentences(
    present.length > 0 && says.lists(voice.facilities(present, 'and')),
    absent.length > 0 && says.omits(voice.facilities(absent, 'or')),
  );
  const market =
    (cues.has('worth') || cues.has('market') || cues.has('compare')) && (await priceAgainstMarket(turn, home));
  const checked = says.checked(home.sourcePortal, voice.date(home.lastCheckedAt));
  const lines =
    asked.length > 0
      ? [facilities, market]
      : [voice.home(home), market || sentences(facilities, checked, reading.unused.length > 0 && says.askSource)];
  return { text: lines.filter(Boolean).join('\n'), cited: [home], retrieved: [home], topic };
}

export function compareHomes({ voice }: Turn, given: ListingCard[]): Answer {
  const { says } = voice;
  const homes = given.filter(isActive);
  if (homes.length < 2) return { text: says.needTwo, cited: [] };

  /** The position of the one home with the lowest measure, when all have it. */
  const winner = (
    measure: (home: ListingCard) => number | null,
    praise: (position: number) => string,
  ): string | false => {
    const values = homes.map(measure);
    const least = Math.min(...values.map(Number));
    return (
      !values.includes(null) && values.indexOf(least) === values.lastIndexOf(least) && praise(values.indexOf(least) + 1)
    );
  };
  const sameDeal = homes.every(({ deal }) => deal === homes[0]!.deal);
  const verdict = sentences(
    sameDeal && winner(monthlyPrice, says.lowestPrice),
    winner(({ areaM2 }) => (areaM2 ? -areaM2 : null), says.largest),
    sameDeal && winner((home) => (home.areaM2 ? monthlyPrice(home) / home.areaM2 : null), says.bestPerArea),
  );
  const lines = homes.map((home, index) => `${index + 1}. ${voice.home(home)}`);
  return {
    text: [verdict, ...lines].join('\n\n').trim(),
    cited: homes,
    retrieved: homes,
    topic: { shownIds: homes.map(({ id }) => id), focusId: null },
  };
}
