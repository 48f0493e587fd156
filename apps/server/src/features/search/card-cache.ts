import type { Entry, SourceState } from './entry';
import { unpackCard } from './packed-card';

const SLAB_BYTES = 2 ** 20;
/** Room for the cards of some 230,000 listings. */
const SLABS = 192;

// Each card follows its length and the time that it shows.
const [LENGTH_AT, TIME_AT, HEADER_BYTES] = [0, 4, 12];
const AFTER_TIME = '"},';
const BLANK_TIME = new Date(0).toISOString();

/** Cards ready to send, in a fixed amount of memory. Once that is full, the oldest make way and are made again if asked for. */
export class CardCache {
  private readonly slabs = new Map<number, Buffer>();
  private written = 0;

  constructor(private readonly mostSlabs = SLABS) {}

  /** Gets a card ready before anyone asks, unless another would have to make way. */
  prepare(entry: Entry): void {
    if (this.slabs.size < this.mostSlabs) this.write(entry);
  }

  /** A card's JSON and a comma. Its time is rewritten in place when a source has confirmed it since. */
  json(entry: Entry, sources: ReadonlyMap<number, SourceState>): Uint8Array {
    const slab = this.slabs.get(Math.floor(entry.cardAt / SLAB_BYTES)) ?? this.write(entry);
    const at = entry.cardAt % SLAB_BYTES;
    const end = at + slab.readUInt32LE(at + LENGTH_AT);
    let checkedAt = entry.confirmedAt;
    for (const id of entry.confirmingSourceIds) checkedAt = Math.max(checkedAt, sources.get(id)?.lastGoodReadAt ?? 0);
    if (checkedAt !== slab.readDoubleLE(at + TIME_AT)) {
      slab.write(new Date(checkedAt).toISOString(), end - AFTER_TIME.length - BLANK_TIME.length);
      slab.writeDoubleLE(checkedAt, at + TIME_AT);
    }
    // Several times quicker than a Buffer's `subarray`.
    return new Uint8Array(slab.buffer, at + HEADER_BYTES, end - at - HEADER_BYTES);
  }

  private write(entry: Entry): Buffer {
    const text = `${JSON.stringify(unpackCard(entry)).slice(0, -1)},"lastCheckedAt":"${BLANK_TIME}${AFTER_TIME}`;
    const length = HEADER_BYTES + Buffer.byteLength(text);
    const number = Math.floor((this.written + length) / SLAB_BYTES);
    if (!this.slabs.has(number)) {
      // A new slab, not an old one reused, since a page that is being put together may point into that.
      this.slabs.set(number, Buffer.alloc(SLAB_BYTES));
      this.slabs.delete(number - this.mostSlabs);
      this.written = number * SLAB_BYTES;
    }
    const [slab, at] = [this.slabs.get(number)!, this.written % SLAB_BYTES];
    slab.writeUInt32LE(length, at + LENGTH_AT);
    slab.write(text, at + HEADER_BYTES);
    entry.cardAt = this.written;
    this.written += length;
    return slab;
  }
}
