import type { Entry, SourceState } from './entry';
import { unpackCard } from './packed-card';

const SLAB_BYTES = 2 ** 20;
/** Room for the cards of some 230,000 listings. */
const SLABS = 192;

const AFTER_TIME = '"},';
const BLANK_TIME = new Date(0).toISOString();

function checkedAt({ confirmedAt, confirmingSourceIds }: Entry, sources: ReadonlyMap<number, SourceState>): string {
  const reads = confirmingSourceIds.map((id) => sources.get(id)?.lastGoodReadAt ?? 0);
  return new Date(Math.max(confirmedAt, ...reads)).toISOString();
}

/** Cards ready to send, in a fixed amount of memory. Once that is full, the oldest make way and are made again if asked for. */
export class CardCache {
  private readonly slabs = new Map<number, Buffer>();
  private written = 0;
  private sources: ReadonlyMap<number, SourceState> | undefined;
  /** Counts the states of the sources that cards have been asked for under. */
  private edition = 0;

  constructor(private readonly mostSlabs = SLABS) {}

  /** Gets a card ready before anyone asks, unless another would have to make way. */
  prepare(entry: Entry): void {
    if (this.slabs.size < this.mostSlabs) this.write(entry);
  }

  /** Each card's JSON and a comma. Its time is rewritten in place when the sources have been read since. */
  json(entries: readonly Entry[], sources: ReadonlyMap<number, SourceState>): Uint8Array[] {
    if (sources !== this.sources) [this.sources, this.edition] = [sources, this.edition + 1];
    // The entries lie far apart, and in a loop this short the processor fetches them all at once.
    const slabNumbers = entries.map(({ cardAt }) => Math.floor(cardAt / SLAB_BYTES));
    return entries.map((entry, index) => {
      const slab = this.slabs.get(slabNumbers[index]!) ?? this.write(entry);
      const at = entry.cardAt % SLAB_BYTES;
      if (entry.cardEdition !== this.edition) {
        slab.write(checkedAt(entry, sources), at + entry.cardBytes - AFTER_TIME.length - BLANK_TIME.length);
        entry.cardEdition = this.edition;
      }
      // Several times quicker than a Buffer's `subarray`.
      return new Uint8Array(slab.buffer, at, entry.cardBytes);
    });
  }

  private write(entry: Entry): Buffer {
    const text = `${JSON.stringify(unpackCard(entry)).slice(0, -1)},"lastCheckedAt":"${BLANK_TIME}${AFTER_TIME}`;
    const length = Buffer.byteLength(text);
    const number = Math.floor((this.written + length) / SLAB_BYTES);
    if (!this.slabs.has(number)) {
      // A new slab, not an old one reused, since a page that is being put together may point into that.
      this.slabs.set(number, Buffer.alloc(SLAB_BYTES));
      this.slabs.delete(number - this.mostSlabs);
      this.written = number * SLAB_BYTES;
    }
    const slab = this.slabs.get(number)!;
    slab.write(text, this.written % SLAB_BYTES);
    entry.cardAt = this.written;
    entry.cardBytes = length;
    entry.cardEdition = 0;
    this.written += length;
    return slab;
  }
}
