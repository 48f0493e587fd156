import { createHash } from 'node:crypto';
import { DAY_MS } from '@haabaan/core/calendar';
import { eq } from 'drizzle-orm';
import pLimit, { type LimitFunction } from 'p-limit';
import { photos } from '../../db/schema/media';
import type { Services } from '../../services';
import { FetchError, guardedFetch } from '../sources';
import { PhotoFolder } from './photo-folder';
import { render, type Rendition } from './renditions';
import { hostOf, keyOf, type SourcePhoto } from './source-photo';

export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
const FETCH_TIMEOUT_MS = 15_000;
const FETCHES_AT_ONCE = 16;
const FETCHES_PER_HOST = 4;
const MAX_WAITING_PER_HOST = 200;
const SHORT_REST_MS = 5 * 60_000;

/** How long to leave a URL alone, or its photo. */
type Download = { restMs: number } | { original: Buffer; card: Buffer };

/** Shares one run of some work among all who ask for it meanwhile. */
function sharing<Result>(): (key: string, work: () => Promise<Result>) => Promise<Result> {
  const running = new Map<string, Promise<Result>>();
  return (key, work) => {
    if (!running.has(key))
      running.set(
        key,
        work().finally(() => running.delete(key)),
      );
    return running.get(key)!;
  };
}

/** Fetches sources' photos once, keeps them by content, and makes each size when it is first asked for. */
export class MediaStore {
  private readonly folder: PhotoFolder;
  private readonly fetchOnce = sharing<string | null>();
  private readonly renderOnce = sharing<Buffer | null>();
  private readonly anyHost = pLimit(FETCHES_AT_ONCE);
  private readonly hosts = new Map<string, LimitFunction>();

  constructor(private readonly services: Services) {
    this.folder = new PhotoFolder(services.settings.dataDir);
  }

  /** Null if the photo cannot be had now. */
  async get(photo: SourcePhoto, rendition: Rendition): Promise<Buffer | null> {
    const { db, now } = this.services;
    const key = keyOf(photo);
    const [known] = await db.select().from(photos).where(eq(photos.key, key));
    // The files may be gone, as after a restore, and then the photo is fetched again.
    const stored = known?.content && (await this.stored(known.content, rendition));
    if (stored) return stored;
    if (known?.retryAt && known.retryAt > now()) return null;
    const content = await this.fetchOnce(key, () => this.inTurn(photo.url, () => this.fetch(photo)));
    return content ? this.stored(content, rendition) : null;
  }

  private async stored(content: string, rendition: Rendition): Promise<Buffer | null> {
    const ready = await this.folder.read(content, rendition);
    if (ready) return ready;
    return this.renderOnce(`${content}.${rendition}`, async () => {
      // The placeholder is awaited first, and the card is far quicker to shrink than the original.
      const from = await this.folder.read(content, rendition === 'blur' ? 'card' : 'original');
      const bytes = from && (await render(from, rendition).catch(() => null));
      if (bytes) await this.folder.write(content, rendition, bytes);
      return bytes;
    });
  }

  /** One slow host takes only its own share of the fetches. */
  private async inTurn(url: string, work: () => Promise<string | null>): Promise<string | null> {
    const host = hostOf(url);
    const queue = this.hosts.get(host) ?? pLimit(FETCHES_PER_HOST);
    if (queue.pendingCount >= MAX_WAITING_PER_HOST) return null;
    this.hosts.set(host, queue);
    return queue(() => this.anyHost(work));
  }

  private async fetch(photo: SourcePhoto): Promise<string | null> {
    const { db, now, stopping } = this.services;
    const download = await this.download(photo);
    if (stopping.aborted) return null;
    let outcome: { content?: string; retryAt: Date | null };
    if ('restMs' in download) {
      outcome = { retryAt: new Date(now().getTime() + download.restMs) };
    } else {
      const content = createHash('sha256').update(download.original).digest('hex');
      await this.folder.write(content, 'original', download.original);
      await this.folder.write(content, 'card', download.card);
      outcome = { content, retryAt: null };
    }
    await db
      .insert(photos)
      .values({ key: keyOf(photo), neededAt: now(), ...outcome })
      .onConflictDoUpdate({ target: photos.key, set: outcome });
    return outcome.content ?? null;
  }

  private async download({ url, origin }: SourcePhoto): Promise<Download> {
    try {
      const response = await guardedFetch(url, {
        allowedOrigin: origin,
        maxBytes: MAX_PHOTO_BYTES,
        timeoutMs: FETCH_TIMEOUT_MS,
        signal: this.services.stopping,
      });
      if (response.status !== 200) {
        await response.discard();
        return { restMs: response.status === 429 || response.status >= 500 ? SHORT_REST_MS : DAY_MS };
      }
      const original = await response.bytes();
      return { original, card: await render(original, 'card') };
    } catch (error) {
      this.services.log.debug({ err: error }, 'Could not fetch a photo');
      return { restMs: error instanceof FetchError && error.kind === 'unreachable' ? SHORT_REST_MS : DAY_MS };
    }
  }
}

const stores = new WeakMap<AbortSignal, MediaStore>();

/** The one store of a running process, so that its requests and its jobs share the same limits. */
export function mediaStoreOf(services: Services): MediaStore {
  if (!stores.has(services.stopping)) stores.set(services.stopping, new MediaStore(services));
  return stores.get(services.stopping)!;
}
