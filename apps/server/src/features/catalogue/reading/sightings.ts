import { comparablePrice } from '@haabaan/core/money';
import type { Standing } from '../../../db/schema/catalogue';
import type { SourceRow } from '../../sources';
import { cellOf, marksOf } from '../rules/duplicates';
import { hasExpired } from '../rules/freshness';
import { listingIdOf } from '../rules/listing';
import { countRefusal, REPEATED_REF, type SourceSummary } from '../summary';
import type { Spool } from './spool';

/** As much of an advert as placing it needs. */
export type Sketch = [
  ref: string,
  cell: number | null,
  lat: number,
  lng: number,
  areaM2: number | null,
  price: number,
  marks: number[],
];

/** `unchanged` is listed as we hold it; an object is listed with new facts, which wait in a spool. */
export type Sighting = 'unchanged' | Exclude<Standing, 'listed' | 'held'> | { fingerprint: string; position: number };

const CLOSED = ['removed', 'rented', 'sold'];

/** Gathers what one read says of each ref. */
export class Sightings {
  readonly byRef = new Map<string, Sighting>();

  constructor(
    private readonly fingerprints: ReadonlyMap<string, string>,
    private readonly spools: { arrivals: Spool; changes: Spool },
    private readonly summary: SourceSummary,
    private readonly at: number,
  ) {}

  take(rows: SourceRow[]): void {
    for (const row of rows) {
      if (row.kind === 'refused') countRefusal(this.summary, row.row, row.reason);
      if (row.ref === null) continue;
      const spool = this.fingerprints.has(row.ref) ? this.spools.changes : this.spools.arrivals;
      this.note(row, row.ref, spool);
    }
  }

  private note(row: SourceRow, ref: string, spool: Spool): void {
    const sighting = this.sightingOf(row, ref);
    const earlier = this.byRef.get(ref);
    if (earlier) {
      const [rank, earlierRank] = [this.rank(sighting, ref), this.rank(earlier, ref)];
      if (rank !== earlierRank && sighting !== 'unreadable' && earlier !== 'unreadable')
        countRefusal(this.summary, row.row, REPEATED_REF);
      if (rank <= earlierRank) return;
      if (typeof earlier === 'object') spool.drop(earlier.position);
    }
    this.byRef.set(ref, sighting);
    if (typeof sighting === 'object' && row.kind === 'advert') {
      const { facts, fingerprint } = row;
      const cell = cellOf(facts);
      // Only a source that already has adverts can repost one.
      const marks = this.fingerprints.size > 0 ? marksOf(facts) : [];
      const price = comparablePrice(facts.priceThb, facts.rentPeriod);
      const sketch: Sketch = [ref, cell, facts.lat, facts.lng, facts.areaM2, price, marks];
      // `listingId` is the listing that it begins, unless it joins one.
      const extras = JSON.stringify({ listingId: listingIdOf(this.summary.portal, ref), fingerprint, cell });
      sighting.position = spool.add(`${extras.slice(0, -1)},${JSON.stringify(facts).slice(1)}`, JSON.stringify(sketch));
    }
  }

  private sightingOf(row: SourceRow, ref: string): Sighting {
    if (row.kind === 'refused') return 'unreadable';
    if (row.kind === 'closed') return row.reason;
    const held = this.fingerprints.get(ref);
    if (row.kind === 'unchanged' || row.fingerprint === held) return 'unchanged';
    if (held === undefined && hasExpired(row.facts.expiresAt?.getTime() ?? null, this.at)) return 'removed';
    return { fingerprint: row.fingerprint, position: -1 };
  }

  /** Of rows that share a ref the highest counts, whatever their order: closed, then listed, then unreadable. */
  private rank(sighting: Sighting, ref: string): string {
    if (sighting === 'unreadable') return '0';
    if (sighting === 'unchanged') return `1${this.fingerprints.get(ref)}`;
    return typeof sighting === 'object' ? `1${sighting.fingerprint}` : `2${CLOSED.indexOf(sighting)}`;
  }
}
