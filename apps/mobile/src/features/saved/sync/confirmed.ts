import {
  savedChangeSchema,
  savedListSchema,
  type SavedChange,
  type SavedItem,
  type SavedList,
} from '@haabaan/core/saved';
import { z } from 'zod';
import { LIST_NAME, type Shelf } from './shelf';

const changesSchema = z.array(savedChangeSchema);

/**
 * What the server has said: its last whole list, and the newest change to each listing since.
 * The two are stored apart, so that a tap does not rewrite a thousand cards.
 */
export class Confirmed {
  private list: SavedList | undefined;
  private readonly changes = new Map<string, SavedChange>();

  constructor(private readonly shelf: Shelf) {
    this.list = shelf.read(LIST_NAME, savedListSchema);
    for (const change of shelf.read('changes', changesSchema) ?? []) this.take(change);
  }

  get loaded(): boolean {
    return this.list !== undefined;
  }

  items(): Map<string, SavedItem> {
    const items = new Map(this.list?.items.map((item) => [item.listing.id, item]));
    for (const { listingId, item } of this.changes.values()) {
      if (item) items.set(listingId, item);
      else items.delete(listingId);
    }
    return items;
  }

  /** Changes may come twice, late and in any order. */
  apply(change: SavedChange): void {
    if (this.take(change)) this.storeChanges();
  }

  /** Fetches the whole list. Only a change that comes meanwhile can be newer than it. */
  async replace(fetchList: () => Promise<SavedList>): Promise<void> {
    const earlier = new Set(this.changes.values());
    const list = await fetchList();
    this.list = list;
    for (const [listingId, change] of this.changes) {
      if (change.revision <= list.revision || earlier.has(change)) this.changes.delete(listingId);
    }
    if (!this.shelf.write(LIST_NAME, list)) this.shelf.remove(LIST_NAME);
    this.storeChanges();
  }

  private take(change: SavedChange): boolean {
    const newest = this.changes.get(change.listingId)?.revision ?? this.list?.revision ?? 0;
    if (change.revision > newest) this.changes.set(change.listingId, change);
    return change.revision > newest;
  }

  private storeChanges(): void {
    this.shelf.write('changes', [...this.changes.values()]);
  }
}
