import { savedItemSchema } from '@haabaan/core/saved';
import { z } from 'zod';
import { momentSchema, type ServerClock } from './server-clock';
import { LIST_NAME, TAP_PREFIX, type Shelf } from './shelf';

const tapSchema = z.object({
  id: z.string(),
  place: z.int(),
  listingId: z.string(),
  /** What Saved shows until the server answers. Null for a removal. */
  item: savedItemSchema.nullable(),
  undo: z.boolean(),
  moment: momentSchema,
  /** On the server's clock. It is fixed before the first send, so that a repeat is the same tap. */
  tappedAt: z.int().optional(),
});
export type Tap = z.infer<typeof tapSchema>;

/** The taps that the server has not answered, oldest first. Each has its own key, so two tabs never overwrite one. */
export class TapQueue {
  taps: Tap[] = [];

  constructor(private readonly shelf: Shelf) {
    this.gather();
  }

  /** Takes in what another tab has stored. A tap that it has since sent is sent again, which is harmless. */
  gather(): void {
    const known = new Map(this.taps.map((tap) => [TAP_PREFIX + tap.id, tap]));
    for (const name of this.shelf.names(TAP_PREFIX)) {
      if (known.get(name)?.tappedAt !== undefined) continue;
      const stored = this.shelf.read(name, tapSchema);
      if (stored) known.set(name, stored);
    }
    this.taps = [...known.values()].sort((a, b) => a.place - b.place || (a.id < b.id ? -1 : 1));
  }

  add(tap: Omit<Tap, 'place'>): void {
    this.gather();
    const placed = { ...tap, place: (this.taps.at(-1)?.place ?? 0) + 1 };
    this.taps.push(placed);
    this.store(placed);
  }

  /** Dates every tap that the clock can, each later than the one before. */
  date(clock: ServerClock): void {
    let previous = 0;
    for (const tap of this.taps) {
      if (tap.tappedAt === undefined) {
        const time = clock.date(tap.moment);
        if (time === undefined) return;
        tap.tappedAt = Math.max(Math.floor(time), previous + 1);
        this.store(tap);
      }
      previous = tap.tappedAt;
    }
  }

  finish({ id }: Tap): void {
    this.taps = this.taps.filter((tap) => tap.id !== id);
    this.shelf.remove(TAP_PREFIX + id);
  }

  private store(tap: Tap): void {
    if (this.shelf.write(TAP_PREFIX + tap.id, tap)) return;
    // Storage is full. The list can be fetched again and a tap cannot.
    this.shelf.remove(LIST_NAME);
    this.shelf.write(TAP_PREFIX + tap.id, tap);
  }
}
