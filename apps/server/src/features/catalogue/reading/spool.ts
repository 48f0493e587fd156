import { randomUUID } from 'node:crypto';
import { appendFileSync, fstatSync, readSync } from 'node:fs';
import { mkdir, open, unlink, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';

/** Rows in one transaction: few enough that the embedded store's one connection is soon free again. */
export const BATCH_ROWS = 500;
const BATCH_CHARACTERS = 1_000_000;
const SEPARATOR = ',\n';

/** Where a JSON array lies in a spool file. */
export interface Extent {
  offset: number;
  bytes: number;
}

/** A transaction's worth of adverts: whole, for the store to parse, and as sketches, for us. */
export interface Batch {
  size: number;
  rows: Extent;
  sketches: Extent;
}

export const rowsIn = (batches: readonly Batch[]): number => batches.reduce((sum, { size }) => sum + size, 0);

/** A file in which rows wait until their source has been read to its end, so that memory does not grow with them. */
export async function openSpoolFile(dir: string): Promise<FileHandle> {
  const path = join(dir, `spool-${randomUUID()}`);
  await mkdir(dir, { recursive: true, mode: 0o700 });
  const file = await open(path, 'ax+');
  // Without a name it vanishes with the process, however that ends.
  await unlink(path);
  return file;
}

export async function readExtent(file: FileHandle, { offset, bytes }: Extent): Promise<Buffer> {
  return (await file.read(Buffer.alloc(bytes), 0, bytes, offset)).buffer;
}

/** Writes rows to a spool file, by its descriptor so that any thread can. */
export class Spool {
  private readonly batches: Batch[] = [];
  private readonly dropped = new Set<number>();
  private rows: string[] = [];
  private sketches: string[] = [];
  private characters = 0;
  private added = 0;

  constructor(private readonly fd: number) {}

  /** Takes two pieces of JSON, and returns their position. */
  add(row: string, sketch: string): number {
    this.rows.push(row);
    this.sketches.push(sketch);
    this.characters += row.length;
    if (this.rows.length >= BATCH_ROWS || this.characters >= BATCH_CHARACTERS) this.flush();
    return this.added++;
  }

  drop(position: number): void {
    this.dropped.add(position);
  }

  /** The batches, less the rows that were dropped. */
  finish(): Batch[] {
    if (this.rows.length > 0) this.flush();
    let position = 0;
    return this.batches.map((batch) => {
      const keeps = Array.from({ length: batch.size }, () => !this.dropped.has(position++));
      if (!keeps.includes(false)) return batch;
      const kept = (extent: Extent): string[] => this.read(extent).filter((_, index) => keeps[index]);
      return this.write(kept(batch.rows), kept(batch.sketches));
    });
  }

  private flush(): void {
    this.batches.push(this.write(this.rows, this.sketches));
    [this.rows, this.sketches, this.characters] = [[], [], 0];
  }

  private write(rows: string[], sketches: string[]): Batch {
    const append = (items: string[]): Extent => {
      const [offset, buffer] = [fstatSync(this.fd).size, Buffer.from(`[${items.join(SEPARATOR)}]`)];
      appendFileSync(this.fd, buffer);
      return { offset, bytes: buffer.length };
    };
    return { size: rows.length, rows: append(rows), sketches: append(sketches) };
  }

  private read({ offset, bytes }: Extent): string[] {
    const buffer = Buffer.alloc(bytes);
    readSync(this.fd, buffer, 0, bytes, offset);
    return buffer.toString().slice(1, -1).split(SEPARATOR);
  }
}
