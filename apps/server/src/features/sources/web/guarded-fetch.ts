import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import { buffer } from 'node:stream/consumers';
import ipaddr from 'ipaddr.js';
import { Agent, request, type Dispatcher } from 'undici';
import { capped, gunzipped, type Bytes } from '../bytes';
import { inMegabytes, LIMITS } from '../limits';

export const USER_AGENT = 'HaabaanBot/1.0 (home finder; reads listings and checks that they are still on offer)';

export class FetchError extends Error {
  constructor(
    readonly kind: 'forbidden' | 'too_large' | 'redirects' | 'unreachable',
    message: string,
  ) {
    super(message);
  }
}

export interface FetchOptions {
  /** The one origin that may be private or loopback, and the only one that gets `headers`. */
  allowedOrigin: string | null;
  /** Of the body, after any content encoding is undone. */
  maxBytes: number;
  signal?: AbortSignal;
  /** For each request of a redirect chain, body included. */
  timeoutMs?: number;
  headers?: Record<string, string>;
  /** Awaited before each request of a redirect chain. It may throw to stop there. */
  beforeRequest?: (url: URL) => Promise<void>;
}

/** An answer of any status. Read its body once, or discard it. */
export interface Fetched {
  status: number;
  /** Where the redirects ended. */
  url: string;
  headers: Headers;
  body: Bytes;
  bytes: () => Promise<Buffer>;
  discard: () => void;
}

export function isPublicAddress(address: string): boolean {
  const parsed = ipaddr.process(address);
  // Only 2000::/3 of IPv6 is given out. The rest includes forms that wrap an IPv4 address.
  return parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || parsed.match(ipaddr.parseCIDR('2000::/3')));
}

const privateAddress = (host: string): FetchError => new FetchError('forbidden', `${host} is a private address`);

// Checking as the socket connects leaves a name no chance to resolve differently afterwards.
const publicLookup: LookupFunction = (hostname, options, done) => {
  lookup(hostname, options, (error, found, family) => {
    if (error) return done(error, found, family);
    const addresses = typeof found === 'string' ? [found] : found.map(({ address }) => address);
    done(addresses.every(isPublicAddress) ? null : privateAddress(hostname), found, family);
  });
};

const SILENCE_MS = 120_000;
const patience = { headersTimeout: SILENCE_MS, bodyTimeout: SILENCE_MS };
const publicOnly = new Agent({ ...patience, connect: { lookup: publicLookup } });
const anywhere = new Agent(patience);

function checked(address: string, base: URL | undefined, allowedOrigin: string | null): URL {
  const url = URL.parse(address, base?.href);
  if (!url || !/^https?:$/.test(url.protocol)) throw new FetchError('forbidden', 'not an http(s) address');
  // An address written as a number never reaches the look-up.
  const host = url.hostname.replace(/^\[|\]$/g, '');
  if (url.origin !== allowedOrigin && isIP(host) && !isPublicAddress(host)) throw privateAddress(host);
  return url;
}

function explained(error: unknown, signal: AbortSignal | undefined): unknown {
  if (signal?.aborted) return signal.reason;
  if (error instanceof FetchError) return error;
  const { code, message } = error as NodeJS.ErrnoException;
  return new FetchError('unreachable', message || (code ?? 'no connection'));
}

function headersOf({ headers }: Dispatcher.ResponseData): Headers {
  const all = new Headers();
  // Header bytes arrive as Latin-1 or as UTF-8, and `Headers` takes only the first.
  const asBytes = (value: string): string =>
    /[\u0100-\uffff]/.test(value) ? Buffer.from(value).toString('latin1') : value;
  for (const [name, values = []] of Object.entries(headers)) {
    for (const value of [values].flat()) all.append(name, asBytes(value));
  }
  return all;
}

async function send(url: URL, options: FetchOptions): Promise<Fetched> {
  const { allowedOrigin, maxBytes, signal, timeoutMs = LIMITS.requestSeconds * 1000 } = options;
  signal?.throwIfAborted();
  const own = url.origin === allowedOrigin;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(new FetchError('unreachable', 'timed out')), timeoutMs).unref();
  const discard = (): void => {
    clearTimeout(timer);
    signal?.removeEventListener('abort', discard);
    controller.abort();
  };
  signal?.addEventListener('abort', discard);

  try {
    const sent = new Headers(own ? options.headers : {});
    sent.set('accept-encoding', 'gzip');
    sent.set('user-agent', USER_AGENT);
    const response = await request(url, {
      dispatcher: own ? anywhere : publicOnly,
      headers: Object.fromEntries(sent),
      signal: controller.signal,
    });
    // A discarded body ends in an error that nobody is waiting for.
    response.body.on('error', () => {});
    const headers = headersOf(response);
    const tooLarge = (): FetchError => new FetchError('too_large', `larger than ${inMegabytes(maxBytes)}`);

    const body = (async function* (): Bytes {
      try {
        if (Number(headers.get('content-length')) > maxBytes) throw tooLarge();
        const gzip = /gzip/i.test(headers.get('content-encoding') ?? '');
        yield* capped(gzip ? gunzipped(response.body) : response.body, maxBytes, tooLarge);
      } catch (error) {
        throw explained(error, signal);
      } finally {
        discard();
      }
    })();
    return { status: response.statusCode, url: url.href, headers, body, bytes: () => buffer(body), discard };
  } catch (error) {
    discard();
    throw explained(error, signal);
  }
}

const REDIRECTS = [301, 302, 303, 307, 308];

/** A GET for addresses that a source supplied. It throws a FetchError, or the reason of an aborted `signal`. */
export async function guardedFetch(address: string, options: FetchOptions): Promise<Fetched> {
  let url = checked(address, undefined, options.allowedOrigin);
  for (let followed = 0; followed <= LIMITS.redirects; followed++) {
    await options.beforeRequest?.(url);
    const response = await send(url, options);
    const location = REDIRECTS.includes(response.status) && response.headers.get('location');
    if (!location) return response;
    response.discard();
    // Thai sites send their slugs here as raw UTF-8.
    url = checked(Buffer.from(location, 'latin1').toString(), url, options.allowedOrigin);
  }
  throw new FetchError('redirects', `more than ${LIMITS.redirects} redirects`);
}
