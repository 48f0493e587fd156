import type { ListingCard } from '@haabaan/core/listing';
import type { SavedChange, SavedItem } from '@haabaan/core/saved';
import { Confirmed } from './confirmed';
import { Errand } from './errand';
import { FINAL_REFUSALS, type SyncPorts } from './ports';
import { ServerClock } from './server-clock';
import { Shelf } from './shelf';
import { TapQueue, type Tap } from './tap-queue';

export interface SavedView {
  /** By listing id: what the server has confirmed, with the waiting taps laid over it. */
  items: ReadonlyMap<string, SavedItem>;
  /** Taps that the server has not answered. */
  waiting: number;
  /** A whole list has been fetched, in this launch or an earlier one. */
  loaded: boolean;
  /** The last try to fetch the list failed. */
  failing: boolean;
}

/** Keeps one member's saved listings, on one device or tab, in step with the server. */
export class SavedEngine {
  private readonly clock: ServerClock;
  private readonly queue: TapQueue;
  private readonly confirmed: Confirmed;
  private readonly sending: Errand;
  private readonly fetching: Errand;
  private stopped = false;

  constructor(
    private readonly ports: SyncPorts,
    private readonly onChange: (view: SavedView) => void,
  ) {
    const shelf = new Shelf(ports.storage, ports.memberId);
    const publish = (): void => this.publish();
    const fetchList = (): Promise<void> => this.confirmed.replace(() => this.ask(ports.server.list));
    this.clock = new ServerClock(ports.clocks, shelf, ports.newId());
    this.queue = new TapQueue(shelf);
    this.confirmed = new Confirmed(shelf);
    this.sending = new Errand(() => this.sendAll(), ports.later, publish);
    this.fetching = new Errand(fetchList, ports.later, publish);
    publish();
  }

  save(listing: ListingCard): void {
    const { wall, offset, notBefore } = this.clock.moment();
    const savedAt = new Date(Math.max(wall + offset, notBefore)).toISOString();
    const { priceThb, rentPeriod } = listing;
    this.tap({ listingId: listing.id, item: { listing, savedAt, savedPrice: { priceThb, rentPeriod } }, undo: false });
  }

  remove(listingId: string): void {
    this.tap({ listingId, item: null, undo: false });
  }

  /** Undoes a removal, keeping the saved date. */
  restore(item: SavedItem): void {
    this.tap({ listingId: item.listing.id, item, undo: true });
  }

  /** Takes a `saved:changed` event. */
  receive(change: SavedChange): void {
    if (this.stopped) return;
    this.clock.passed(Date.parse(change.serverTime));
    this.confirmed.apply(change);
    this.publish();
  }

  /** Shows the taps that another tab has stored, and sends them too in case that tab is closed first. */
  noticeOtherTabs(): void {
    if (this.stopped) return;
    this.queue.gather();
    this.publish();
    void this.sending.run();
  }

  /** Sends what waits and fetches what was missed. It never rejects: failures are retried. */
  async catchUp(): Promise<void> {
    await Promise.all([this.sending.run(), this.fetching.run()]);
  }

  /** From here on it stores, sends and shows nothing. */
  stop(): void {
    this.stopped = true;
    this.sending.stop();
    this.fetching.stop();
  }

  private tap(tap: Pick<Tap, 'listingId' | 'item' | 'undo'>): void {
    if (this.stopped) return;
    this.queue.add({ ...tap, id: this.ports.newId(), moment: this.clock.moment() });
    this.queue.date(this.clock);
    this.publish();
    void this.sending.run();
  }

  private ask<Answer extends { serverTime: string }>(call: () => Promise<Answer>): Promise<Answer> {
    return this.clock.during(async () => {
      const answer = await call();
      if (this.stopped) throw new Error('Sync has stopped');
      return answer;
    });
  }

  private async sendAll(): Promise<void> {
    this.queue.gather();
    while (this.queue.taps[0] && !this.stopped) {
      this.queue.date(this.clock);
      const [tap] = this.queue.taps;
      if (tap.tappedAt === undefined) await this.ask(this.ports.server.time);
      else await this.send(tap, tap.tappedAt);
    }
  }

  private async send(tap: Tap, tappedAt: number): Promise<void> {
    const details = { tappedAt: new Date(tappedAt).toISOString(), undo: tap.undo };
    try {
      this.confirmed.apply(await this.ask(() => this.ports.server.send(tap.listingId, tap.item !== null, details)));
      this.clock.passed(tappedAt);
    } catch (error) {
      const reason = FINAL_REFUSALS.find((code) => code === (error as { code?: unknown }).code);
      if (!reason || this.stopped) throw error;
      this.ports.onRefused(reason);
    }
    this.queue.finish(tap);
    this.publish();
  }

  private publish(): void {
    const items = this.confirmed.items();
    for (const { listingId, item } of this.queue.taps) {
      if (!item) items.delete(listingId);
      else if (!items.has(listingId)) items.set(listingId, item);
    }
    const { loaded } = this.confirmed;
    this.onChange({ items, waiting: this.queue.taps.length, loaded, failing: this.fetching.failures > 0 });
  }
}
