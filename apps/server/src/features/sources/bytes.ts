import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { SourceError } from './contract';
import { LIMITS } from './limits';

export type Bytes = AsyncIterable<Uint8Array>;

export async function* capped(bytes: Bytes, maxBytes: number, tooLarge: () => Error): Bytes {
  let total = 0;
  for await (const chunk of bytes) {
    total += chunk.length;
    if (total > maxBytes) throw tooLarge();
    yield chunk;
  }
}

/** Fails on a stream that stops early, which `fetch` would let pass as a whole one. */
export async function* gunzipped(bytes: Bytes): Bytes {
  const gunzip = createGunzip({ chunkSize: 64 * 1024 });
  let total = 0;
  // A fault on either side destroys `gunzip`, so this loop gets the error.
  for await (const chunk of pipeline(Readable.from(bytes), gunzip, () => {}) as Bytes) {
    total += chunk.length;
    if (total > LIMITS.gzipFreeBytes && total > gunzip.bytesWritten * LIMITS.gzipRatio) {
      throw new SourceError(`Its gzip expands more than ${LIMITS.gzipRatio} times`);
    }
    yield chunk;
  }
}

const GZIP_FIRST_BYTE = 0x1f;

/** The content of a plain or a `.gz` file. No text starts with gzip's first byte. */
export async function* unpacked(bytes: Bytes): Bytes {
  const chunks = bytes[Symbol.asyncIterator]();
  try {
    const first = await chunks.next();
    if (first.done) return;
    const whole = (async function* (): Bytes {
      yield first.value;
      yield* { [Symbol.asyncIterator]: () => chunks };
    })();
    yield* first.value[0] === GZIP_FIRST_BYTE ? gunzipped(whole) : whole;
  } finally {
    // Not awaited: behind a read that is still pending, it ends only when the source does.
    chunks.return?.().catch(() => {});
  }
}

const PIECE_BYTES = 16 * 1024;

/** UTF-8 in small pieces. Any other encoding fails, since its Thai would be read as nonsense. */
export async function* decoded(bytes: Bytes): AsyncIterable<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const decode = (chunk: Uint8Array | undefined, fault: string): string => {
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined });
    } catch {
      throw new SourceError(fault);
    }
  };
  for await (const chunk of bytes) {
    for (let start = 0; start < chunk.length; start += PIECE_BYTES) {
      const piece = chunk.subarray(start, start + PIECE_BYTES);
      yield decode(piece, 'It is not UTF-8 text. Export it as UTF-8; in Excel, save it as "CSV UTF-8"');
    }
  }
  yield decode(undefined, 'It is cut short, or not UTF-8: it ends in the middle of a character');
}
