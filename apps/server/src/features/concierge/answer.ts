import type { ListingCard } from '@haabaan/core/listing';
import type { Language } from '@haabaan/core/vocabulary';
import type { Topic } from '../../db/schema/assistant';
import type { Services } from '../../services';
import { loadCards } from '../cards';
import { interpret } from '../interpreter';
import { compareHomes, describeHome } from './about-homes';
import { cuesIn, pointedAt, type Cue } from './cues';
import { findHomes, namesBedrooms, namesPlace, namesPrice } from './find-homes';
import { quoteMarket } from './market';
import { reword } from './reword';
import { idsOf, type Answer, type Turn } from './turn';
import { Voice } from './voice';

const SEARCH_CUES: Cue[] = ['cheaper', 'cheapest', 'dearest', 'bigger', 'more', 'similar'];

export interface Reply {
  text: string;
  cited: ListingCard[];
  topic: Topic;
}

async function builtInAnswer(turn: Turn, pointed: ListingCard[]): Promise<Answer> {
  const { voice, reading, cues, topic, focus, shown } = turn;
  const { filters } = reading;
  const concrete = namesPlace(filters) || namesPrice(filters) || namesBedrooms(filters);
  const describes = concrete || filters.types.length > 0 || reading.dealNamed;
  const wishes = filters.facilities.length + reading.unwanted.length > 0;
  const moves = SEARCH_CUES.some((cue) => cues.has(cue));
  const plain = (text: string): Answer => ({ text, cited: [] });

  if (cues.has('legal') || (cues.has('paperwork') && !concrete)) return plain(voice.says.legal);
  if (pointed.length > 1) return compareHomes(turn, pointed);
  if (focus && !moves && (pointed.length === 1 || cues.has('worth') || (cues.has('refers') && cues.has('asks'))))
    return describeHome(turn, focus);
  if (reading.unknownPlaces[0] && (filters.types.length > 0 || !focus))
    return plain(voice.says.unknownPlace(reading.unknownPlaces[0]));
  if (cues.has('compare')) {
    if (filters.areas.length > 1 || filters.cities.length > 1) return quoteMarket(turn);
    if (focus && shown.length < 2 && !describes) return describeHome(turn, focus);
    if (!concrete) return compareHomes(turn, shown);
    const found = findHomes(turn);
    if (found.cited.length < 2) return found;
    const compared = compareHomes(turn, found.cited);
    return { ...compared, topic: { ...found.topic, ...compared.topic } };
  }
  if (cues.has('market') && !moves && !namesPrice(filters)) {
    return focus && !namesPlace(filters) ? describeHome(turn, focus) : quoteMarket(turn);
  }
  if (cues.has('thanks') && !describes && !wishes && !moves) return plain(voice.says.welcome);
  const asksOfFocus = cues.has('refers') || cues.has('asks') || !wishes;
  if (focus && !moves && (reading.unknownPlaces.length > 0 || (!describes && asksOfFocus)))
    return describeHome(turn, focus);
  if (describes || wishes || (moves && (topic.filters || focus || cues.has('cheapest')))) return findHomes(turn);
  return plain(voice.says.help);
}

/** Answers one question from the catalogue, and says what the thread is about afterwards. */
export async function answerQuestion(
  services: Services,
  question: string,
  language: Language,
  topic: Topic,
): Promise<Reply> {
  const cards = await loadCards(services.db, topic.focusId ? [...topic.shownIds, topic.focusId] : topic.shownIds);
  const cardsOf = (ids: string[]): ListingCard[] => ids.flatMap((id) => cards.get(id) ?? []);
  const { ids, rest } = pointedAt(question, topic.shownIds);
  const shown = cardsOf(topic.shownIds);
  const cues = cuesIn(rest);
  const turn: Turn = {
    services,
    voice: new Voice(language),
    reading: interpret(rest, services.search.places()),
    cues,
    topic,
    shown,
    focus:
      cards.get(ids[0] ?? topic.focusId ?? '') ?? (shown.length === 1 && cues.has('refers') ? shown[0] : undefined),
  };
  const answer = await reword(turn, question, await builtInAnswer(turn, cardsOf(ids)));

  const next = { ...topic, ...answer.topic };
  if (answer.topic?.shownIds) {
    next.shownIds = idsOf(answer.cited);
    next.seenIds = [...new Set([...next.seenIds, ...next.shownIds])];
  }
  const caution = cues.has('paperwork') && answer.text !== turn.voice.says.legal ? `\n${turn.voice.says.legal}` : '';
  return { text: answer.text + caution, cited: answer.cited, topic: next };
}
