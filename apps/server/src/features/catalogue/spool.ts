import { randomUUID } from 'node:crypto';
import { mkdir, open, unlink, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { BATCH_ROWS } from './sql';

const BATCH_CHARACTERS = 1_000_000;

/** Lines that wait on disk until their source has been read to its end, so that memory does not grow with a feed. */
export class Spool {
  private file: FileHandle | undefined;
  private readonly written: { offset: number; bytes: number }[] = [];
  private readonly dropped = new Set<number>();
  private tail: string[] = [];
  private tailCharacters = 0;
  private added = 0;

  constructor(private readonly dir: string) {}

  get size(): number {
    return this.added - this.dropped.size;
  }

  /** Returns the line's position. Await `flush` while `full`. */
  add(line: string): number {
    this.tail.push(line);
    this.tailCharacters += line.length;
    return this.added++;
  }

  drop(position: number): void {
    this.dropped.add(position);
  }

  get full(): boolean {
    return this.tail.length >= BATCH_ROWS || this.tailCharacters >= BATCH_CHARACTERS;
  }

  async flush(): Promise<void> {
    if (!this.file) {
      const path = join(this.dir, `spool-${randomUUID()}`);
      await mkdir(this.dir, { recursive: true, mode: 0o700 });
      this.file = await open(path, 'ax+');
      // Without a name it vanishes with the process, however that ends.
      await unlink(path);
    }
    const buffer = Buffer.from(this.tail.join('\n'));
    [this.tail, this.tailCharacters] = [[], 0];
    const last = this.written.at(-1);
    this.written.push({ offset: last ? last.offset + last.bytes : 0, bytes: buffer.length });
    await this.file.appendFile(buffer);
  }

  /** The lines that were not dropped, a transaction's worth at a time. */
  async *batches(): AsyncGenerator<string[]> {
    let position = 0;
    for (const chunk of [...this.written, null]) {
      const read = chunk && (await this.file!.read(Buffer.alloc(chunk.bytes), 0, chunk.bytes, chunk.offset));
      const lines = (read?.buffer.toString().split('\n') ?? this.tail).filter(() => !this.dropped.has(position++));
      if (lines.length > 0) yield lines;
    }
  }

  async close(): Promise<void> {
    await this.file?.close();
  }
}
