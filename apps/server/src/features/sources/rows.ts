import { hash } from 'node:crypto';
import { AdvertReader } from './advert';
import { SourceError, type ReadContext, type ReadResult, type SourceRow } from './contract';
import { DateOrder, type PendingRow } from './date-order';
import type { RawAdvert } from './fields';
import { LIMITS } from './limits';
import { sourceOrigin, type Source } from './source';
import { cellText, oneLine } from './values/text';

/** Raise this when the same row would now give other facts, so that stored adverts are read again. */
const READING_RULES = 1;
const BATCH_ROWS = 1000;
const UNUSED_KEPT = 50;

export const digest = (text: string): string => hash('sha1', text, 'base64url').slice(0, 12);

/** Collects what a format finds, skips rows that have not changed, and hands the rest on in batches. */
export class Rows {
  /** Changes whenever the source's settings would make a row mean something else. */
  readonly mapping: string;
  private readonly adverts: AdvertReader;
  private readonly dates: DateOrder;
  private readonly refsByFingerprint = new Map<string, string>();
  private readonly unused = new Set<string>();
  private batch: SourceRow[] = [];
  private count = 0;

  constructor(
    source: Source,
    private readonly context: ReadContext,
  ) {
    const { format, columns, defaults, monthFirst } = source;
    this.mapping = digest(JSON.stringify([READING_RULES, format, columns, defaults, monthFirst, sourceOrigin(source)]));
    this.adverts = new AdvertReader(source);
    // Trovit's specification puts the day first.
    this.dates = new DateOrder(monthFirst, context.monthFirst ?? (format === 'trovit' ? false : undefined));
    for (const [ref, fingerprint] of context.known) this.refsByFingerprint.set(fingerprint, ref);
  }

  fingerprint(rawText: string): string {
    return digest(this.mapping + rawText);
  }

  /** Counts the row as unchanged if its fingerprint is a known one. */
  recall(row: number, fingerprint: string): boolean {
    const ref = this.refsByFingerprint.get(fingerprint);
    if (ref !== undefined) this.push({ kind: 'unchanged', row, ref });
    return ref !== undefined;
  }

  add(row: number, raw: RawAdvert, fingerprint = this.fingerprint(JSON.stringify(raw))): void {
    if (!this.recall(row, fingerprint)) this.read(this.dates.take({ row, fingerprint, raw }));
  }

  private read(pending: PendingRow[]): void {
    for (const { row, fingerprint, raw } of pending)
      this.push(this.adverts.read(row, fingerprint, raw, this.dates.monthFirst));
  }

  refuse(row: number, raw: RawAdvert, reason: string): void {
    this.push({ kind: 'refused', row, ref: this.adverts.refOf(raw), reason });
  }

  push(row: SourceRow): void {
    if (++this.count > LIMITS.rows) throw new SourceError(`It has more than ${LIMITS.rows} rows`);
    this.batch.push(row);
  }

  async flushIfFull(): Promise<void> {
    if (this.batch.length >= BATCH_ROWS) await this.flush();
  }

  noteUnused(columns: string[]): void {
    for (const name of columns)
      if (name.trim() && this.unused.size < UNUSED_KEPT) this.unused.add(oneLine(cellText(name), 40));
  }

  /** Hands on the last rows, and says what the read showed of the source. */
  async end(): Promise<Pick<ReadResult, 'monthFirst' | 'unusedColumns'>> {
    this.read(this.dates.release());
    await this.flush();
    return { monthFirst: this.dates.monthFirst ?? null, unusedColumns: [...this.unused] };
  }

  private async flush(): Promise<void> {
    this.context.signal.throwIfAborted();
    const batch = this.batch.sort((a, b) => a.row - b.row);
    this.batch = [];
    if (batch.length > 0) await this.context.onRows(batch);
  }
}
