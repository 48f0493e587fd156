import { open } from 'node:fs/promises';
import { z } from 'zod';
import { capped, decoded, unpacked, type Bytes } from './bytes';
import { SourceError, type ReadContext, type ReadResult } from './contract';
import { inMegabytes, LIMITS } from './limits';
import type { Rows } from './rows';
import { sourceOrigin, type Source } from './source';
import { FetchError, guardedFetch } from './web/guarded-fetch';

export type Format = (
  source: Source,
  rows: Rows,
  context: ReadContext,
) => Promise<Pick<ReadResult, 'notModified' | 'validator'>>;

/** Takes a document piece by piece. Either call throws a SourceError if it is not whole and in its format. */
export interface TextParser {
  write: (text: string) => void;
  end: () => void;
}

/** What went wrong in getting a source's bytes, for its operator. Any other error stays as it is. */
export function asSourceError(error: unknown): unknown {
  const { code, syscall, message } = error as NodeJS.ErrnoException;
  if (error instanceof FetchError) return new SourceError(`It could not be fetched: ${message}`);
  if (String(code).startsWith('Z_')) return new SourceError(`Its gzip is cut short or damaged: ${message}`);
  return syscall ? new SourceError(`It could not be read: ${message}`) : error;
}

/** The text of a document, gzipped or not, piece by piece. */
export async function* documentText(bytes: Bytes, maxBytes: number): AsyncIterable<string> {
  const tooLarge = (): Error => new SourceError(`It is larger than ${inMegabytes(maxBytes)}`);
  let blank = true;
  try {
    for await (const text of decoded(capped(unpacked(bytes), maxBytes, tooLarge))) {
      if (blank && /^\s*<(?:!doctype html|html|head|body|script|meta)\b/i.test(text)) {
        throw new SourceError('It is a web page, not a feed: perhaps a sign-in or a challenge page');
      }
      blank &&= !text.trim();
      yield text;
    }
  } catch (error) {
    throw asSourceError(error);
  }
  if (blank) throw new SourceError('It is empty');
}

interface Opened {
  bytes: Bytes;
  size: number | null;
  validator: string | null;
}

const validatorSchema = z.tuple([z.string(), z.record(z.string(), z.string())]);

/** A validator holds for one address and mapping. After either changes, the whole feed is needed again. */
function conditionsIn(validator: string | null, scope: string): Record<string, string> {
  const stored = validator?.startsWith(`["${scope}"`) ? validatorSchema.parse(JSON.parse(validator)) : null;
  return stored?.[1] ?? {};
}

function validatorOf(headers: Headers, scope: string): string | null {
  const [etag, modified] = [headers.get('etag'), headers.get('last-modified')];
  if (etag) return JSON.stringify([scope, { 'if-none-match': etag }]);
  // A file written in this very second may be written again within it, under the same date.
  return modified && modified !== headers.get('date')
    ? JSON.stringify([scope, { 'if-modified-since': modified }])
    : null;
}

async function download(source: Source, scope: string, { validator, signal }: ReadContext): Promise<Opened | null> {
  const conditions = conditionsIn(validator, scope);
  const { status, headers, body, discard } = await guardedFetch(source.location, {
    allowedOrigin: sourceOrigin(source),
    headers: { ...source.headers, ...conditions },
    maxBytes: LIMITS.feedBytes,
    timeoutMs: LIMITS.feedMinutes * 60_000,
    signal,
  });
  if (status !== 200) {
    discard();
    if (status === 304 && Object.keys(conditions).length > 0) return null;
    throw new SourceError(`It answered HTTP ${status}`);
  }
  const size = headers.has('content-encoding') ? null : Number(headers.get('content-length')) || null;
  return { bytes: body, size, validator: validatorOf(headers, scope) };
}

async function openFile(path: string): Promise<Opened> {
  const file = await open(path);
  const { size } = await file.stat();
  if (size <= LIMITS.feedBytes) return { bytes: file.createReadStream(), size, validator: null };
  await file.close();
  throw new SourceError(`It is larger than ${inMegabytes(LIMITS.feedBytes)}`);
}

/** A format whose adverts are all in one document, which is a file or a download. */
export function feedFormat(createParser: (source: Source, rows: Rows) => TextParser): Format {
  return async (source, rows, context) => {
    const opening = sourceOrigin(source)
      ? download(source, rows.fingerprint(source.location), context)
      : openFile(source.location);
    const feed = await opening.catch((error: unknown) => Promise.reject(asSourceError(error)));
    if (!feed) return { notModified: true, validator: context.validator };

    let done = 0;
    const counted = async function* (): Bytes {
      for await (const chunk of feed.bytes) {
        yield chunk;
        context.onProgress((done += chunk.length), feed.size);
      }
    };
    const parser = createParser(source, rows);
    for await (const text of documentText(counted(), LIMITS.feedBytes)) {
      context.signal.throwIfAborted();
      parser.write(text);
      await rows.flushIfFull();
    }
    parser.end();
    return { notModified: false, validator: feed.validator };
  };
}
