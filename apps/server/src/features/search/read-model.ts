import { setTimeout } from 'node:timers/promises';
import type { ListingFilters, Sort } from '@haabaan/core/filters';
import { LISTINGS_PER_PAGE, type ListedPlaces, type ListingCard, type Portals } from '@haabaan/core/listing';
import pLimit from 'p-limit';
import { eachGently } from '../../breathe';
import type { Database } from '../../db/database';
import type { ListingSearch, MatchedPins, Services } from '../../services';
import { CardCache } from './card-cache';
import { currentRevision, readChanges, readSources } from './changes';
import { writeCursor, type Cursor } from './cursor';
import type { Entry, SourceState } from './entry';
import { pricesAt, readRepricings, type Repricing } from './repricings';
import { Snapshot, sortKey } from './snapshot';
import { Tallies } from './tallies';

const FOLLOW_EVERY_MS = 500;
const OPENING = Buffer.from('{"items":[');
const decoder = new TextDecoder();

interface State {
  revision: number;
  snapshot: Snapshot;
  sources: Map<number, SourceState>;
  repricings: Repricing[];
  portals: Portals;
  places: ListedPlaces;
}

/** Search over the active listings, held in memory and brought up to date from the store, which stays the truth. */
export class ReadModel implements ListingSearch {
  private state: State | undefined;
  private readonly entries = new Map<string, Entry>();
  private readonly cards = new CardCache();
  private readonly tallies = new Tallies();
  private readonly oneAtATime = pLimit(1);

  constructor(private readonly db: Database) {}

  load(): Promise<void> {
    return this.oneAtATime(() => this.catchUp());
  }

  async refresh(): Promise<void> {
    if (this.state || this.oneAtATime.activeCount > 0) await this.load();
  }

  /** Picks up what other processes change, until shutdown. A store that is down leaves the last snapshot serving. */
  async follow({ stopping, log }: Services): Promise<void> {
    for (let pause = FOLLOW_EVERY_MS; ;) {
      await setTimeout(pause, undefined, { signal: stopping });
      const began = performance.now();
      await this.load().catch((err: unknown) => log.warn({ err }, 'Could not refresh search'));
      // A run makes many revisions. Following each one would take the time that requests need.
      pause = Math.min(10_000, Math.max(FOLLOW_EVERY_MS, 5 * (performance.now() - began)));
    }
  }

  get revision(): number {
    return this.current.revision;
  }

  /** One page as the API's JSON, put together from cards that are already serialised. */
  pageJson(filters: ListingFilters, sort: Sort, cursor?: Cursor): Buffer {
    const { snapshot, sources, revision } = this.current;
    const repriced = cursor && sort !== 'newest' ? this.repricedSince(cursor.revision) : undefined;
    const request = { sort, limit: LISTINGS_PER_PAGE + 1, after: cursor?.after, repriced };
    const { found, total } = snapshot.page(filters, request);
    const page = found.slice(0, LISTINGS_PER_PAGE);
    const nextCursor =
      found.length > page.length
        ? writeCursor(sort, { revision: cursor?.revision ?? revision, after: sortKey(page.at(-1)!, request) })
        : null;

    return pageOfCards(this.cards.json(page, sources), total, nextCursor);
  }

  find(filters: ListingFilters, sort: Sort, limit: number): { items: ListingCard[]; total: number } {
    const { snapshot, sources } = this.current;
    const { found, total } = snapshot.page(filters, { sort, limit });
    const items = this.cards.json(found, sources).map((card) => JSON.parse(decoder.decode(card).slice(0, -1)));
    return { items, total };
  }

  count(filters: ListingFilters): number {
    return this.current.snapshot.count(filters);
  }

  pins(filters: ListingFilters): MatchedPins {
    return this.current.snapshot.pins(filters);
  }

  places(): ListedPlaces {
    return this.current.places;
  }

  portals(): Portals {
    return this.current.portals;
  }

  private get current(): State {
    if (!this.state) throw new Error('Search is loaded only in a process that serves');
    return this.state;
  }

  private repricedSince(revision: number): Map<Entry, number> {
    const repriced = new Map<Entry, number>();
    for (const [id, price] of pricesAt(this.current.repricings, revision)) {
      const entry = this.entries.get(id);
      if (entry) repriced.set(entry, price);
    }
    return repriced;
  }

  private async catchUp(): Promise<void> {
    const { db, state, entries, tallies } = this;
    const since = state?.revision ?? 0;
    const latest = await currentRevision(db);
    if (state && latest === since) return;

    // Sources come first: a good read's time must not reach an advert that the same read found missing.
    const sourcesBefore = await readSources(db);
    const { revision, entries: changed } = await readChanges(db, since, latest, state !== undefined);
    const repricings = await readRepricings(db, state?.repricings ?? [], since, revision);
    const sources = revision === latest ? sourcesBefore : await readSources(db);

    const added: Entry[] = [];
    await eachGently([...changed.keys()], (id) => {
      const [old, entry] = [entries.get(id), changed.get(id)];
      if (old) {
        old.position = -1;
        tallies.add(old, -1);
      }
      if (entry) {
        added.push(entry);
        tallies.add(entry, 1);
      }
    });
    const snapshot = state && changed.size === 0 ? state.snapshot : await Snapshot.after(state?.snapshot, added);
    if (!state) for (const entry of added) this.cards.prepare(entry);
    for (const [id, entry] of changed) {
      if (entry) entries.set(id, entry);
      else entries.delete(id);
    }
    this.state = {
      revision,
      snapshot,
      sources,
      repricings,
      portals: tallies.portals(sources),
      places: tallies.places(),
    };
  }
}

function pageOfCards(cards: Uint8Array[], total: number, nextCursor: string | null): Buffer {
  const closing = `],"total":${total},"nextCursor":${JSON.stringify(nextCursor)}}`;
  // The closing goes over the last card's comma.
  const closingAt = cards.reduce((sum, card) => sum + card.length, OPENING.length - Math.sign(cards.length));
  const page = Buffer.concat([OPENING, ...cards], closingAt + closing.length);
  page.write(closing, closingAt, 'latin1');
  return page;
}
