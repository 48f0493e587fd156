import type { RawAdvert } from './fields';
import { LIMITS } from './limits';
import { monthComesFirst } from './values/dates';
import { cellText } from './values/text';

export interface PendingRow {
  row: number;
  fingerprint: string;
  raw: RawAdvert;
}

/** Works out from a source's other dates whether 03/04/2026 is in March or April. Rows that depend on it wait. */
export class DateOrder {
  private waiting: PendingRow[] = [];
  private characters = 0;

  /** `shown` is the source's setting, if it has one. `remembered` is what its earlier reads showed. */
  constructor(
    private shown: boolean | undefined,
    private readonly remembered: boolean | undefined,
  ) {}

  get monthFirst(): boolean | undefined {
    return this.shown ?? this.remembered;
  }

  /** Takes a row, and gives those that can now be read. */
  take(pending: PendingRow): PendingRow[] {
    if (this.shown !== undefined) return [pending];
    const orders = [pending.raw.posted_at, pending.raw.expires_at].map((cell) => monthComesFirst(cellText(cell)));
    this.shown = orders.find((order) => typeof order === 'boolean');
    if (this.shown === undefined && !orders.includes('either')) return [pending];
    this.waiting.push(pending);
    this.characters += JSON.stringify(pending.raw).length;
    return this.shown !== undefined || this.characters > LIMITS.waitingCharacters ? this.release() : [];
  }

  release(): PendingRow[] {
    this.characters = 0;
    return this.waiting.splice(0);
  }
}
