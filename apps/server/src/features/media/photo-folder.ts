import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Rendition } from './renditions';

type Version = Rendition | 'original';

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT' || error.code === 'ENOTDIR') return null;
  throw error;
}

/** Files named `<content>.<version>`, on shelves named by their first two characters. Several servers may share it. */
export class PhotoFolder {
  private readonly root: string;

  constructor(dataDir: string) {
    this.root = join(dataDir, 'media');
  }

  read(content: string, version: Version): Promise<Buffer | null> {
    return readFile(this.pathOf(content, version)).catch(nullIfMissing);
  }

  /** A reader sees the whole file or none. */
  async write(content: string, version: Version, bytes: Buffer): Promise<void> {
    const path = this.pathOf(content, version);
    const draft = `${dirname(path)}/draft.${randomUUID()}`;
    await mkdir(dirname(path), { recursive: true });
    await writeFile(draft, bytes, { flush: version === 'original' });
    await rename(draft, path);
  }

  async shelves(): Promise<string[]> {
    return ((await readdir(this.root).catch(nullIfMissing)) ?? []).filter((name) => /^[0-9a-f]{2}$/.test(name));
  }

  /** Removes a shelf's files that are not of the contents to keep and were written before a time. */
  async sweep(shelf: string, keep: ReadonlySet<string | null>, writtenBefore: number): Promise<void> {
    for (const name of await readdir(join(this.root, shelf))) {
      if (keep.has(name.split('.')[0]!)) continue;
      const path = join(this.root, shelf, name);
      const file = await stat(path).catch(nullIfMissing);
      if (file && file.mtimeMs < writtenBefore) await rm(path, { force: true });
    }
  }

  private pathOf(content: string, version: Version): string {
    return join(this.root, content.slice(0, 2), `${content}.${version}`);
  }
}
