import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS } from '@haabaan/core/calendar';
import pLimit, { type LimitFunction } from 'p-limit';
import robotsParser from 'robots-parser';
import { LIMITS } from '../limits';
import { sourceOrigin, type Source } from '../source';
import { guardedFetch, USER_AGENT, type Fetched, type FetchOptions } from './guarded-fetch';

export interface PoliteOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  now?: () => Date;
}

/** The site has asked not to be visited there, or not now. That says nothing about the page. */
export class Unwelcome extends Error {
  constructor(
    message: string /** The address that robots.txt forbids. */,
    readonly forbidden?: URL,
  ) {
    super(message);
  }
}

type Robots = ReturnType<typeof robotsParser>;

interface Host {
  visits: LimitFunction;
  /** Requests take turns here to start, so that their spacing holds however many are waiting. */
  turns: LimitFunction;
  /** On the monotonic clock. */
  nextStart: number;
  /** On the clock of `now`. */
  closedUntil: number;
  /** Kept apart for the host's own source, which may reach it where another may not. */
  robots: Partial<Record<'own' | 'other', { rules: Promise<Robots>; expires: number }>>;
}

const VISITS_AT_ONCE = 4;
const LONGEST_WAIT_MS = 10_000;
const PAUSE_UNLESS_TOLD_MS = 2000;
const LONGEST_CRAWL_DELAY_S = 60;
const ROBOTS_RETRY_MS = 60_000;

/** Fetches pages as a guest should: by robots.txt, at a rate per host, and pausing when told to. */
export class PoliteClient {
  private readonly hosts = new Map<string, Host>();

  constructor(private readonly options: PoliteOptions) {}

  /** Throws Unwelcome or a FetchError. The visit holds one of its host's places until `read` is done. */
  visit<Result>(
    url: string,
    source: Source,
    limits: Pick<FetchOptions, 'maxBytes' | 'timeoutMs'>,
    read: (response: Fetched) => Promise<Result>,
  ): Promise<Result> {
    const beforeRequest = async (next: URL): Promise<void> => {
      const robots = await this.robotsOf(next.origin, source);
      if (robots.isDisallowed(next.href, USER_AGENT)) throw new Unwelcome('robots.txt forbids it', next);
      await this.takeTurn(next.origin, source, robots.getCrawlDelay(USER_AGENT));
    };
    return this.hostAt(URL.parse(url)?.origin ?? '').visits(async () => {
      let response = await this.fetch(url, source, { ...limits, beforeRequest });
      if (response.status === 429 && response.headers.has('retry-after')) {
        response.discard();
        response = await this.fetch(url, source, { ...limits, beforeRequest });
      }
      return read(response).finally(response.discard);
    });
  }

  private now(): number {
    return this.options.now?.().getTime() ?? Date.now();
  }

  private hostAt(origin: string): Host {
    let host = this.hosts.get(origin);
    if (!host) {
      host = { visits: pLimit(VISITS_AT_ONCE), turns: pLimit(1), nextStart: 0, closedUntil: 0, robots: {} };
      this.hosts.set(origin, host);
    }
    return host;
  }

  private async fetch(url: string, source: Source, more: Omit<FetchOptions, 'allowedOrigin'>): Promise<Fetched> {
    const { signal, timeoutMs } = this.options;
    const options = { allowedOrigin: sourceOrigin(source), headers: source.headers, signal, timeoutMs, ...more };
    const response = await guardedFetch(url, options);
    if (response.status >= 400) this.pauseIfAsked(response);
    return response;
  }

  private pauseIfAsked({ status, headers, url }: Fetched): void {
    const asked = headers.get('retry-after') ?? '';
    const sent = Date.parse(headers.get('date') ?? '') || this.now();
    const told = /^\d+$/.test(asked) ? Number(asked) * 1000 : Date.parse(asked) - sent;
    const pause = Number.isNaN(told) ? (status === 429 ? PAUSE_UNLESS_TOLD_MS : 0) : Math.min(told, DAY_MS);
    const host = this.hostAt(new URL(url).origin);
    if (pause > LONGEST_WAIT_MS) host.closedUntil = this.now() + pause;
    else host.nextStart = Math.max(host.nextStart, performance.now() + pause);
  }

  private takeTurn(origin: string, source: Source, crawlDelay = 0): Promise<void> {
    const host = this.hostAt(origin);
    const gap = 1000 * Math.max(1 / source.requestsPerSecond, Math.min(crawlDelay, LONGEST_CRAWL_DELAY_S));
    return host.turns(async () => {
      for (;;) {
        if (this.now() < host.closedUntil) throw new Unwelcome('the site asked us to come back later');
        // A timer cannot wait less than a millisecond.
        const wait = host.nextStart - performance.now();
        if (wait < 1) break;
        await sleep(wait, undefined, { signal: this.options.signal });
      }
      host.nextStart = Math.max(host.nextStart, performance.now()) + gap;
    });
  }

  private robotsOf(origin: string, source: Source): Promise<Robots> {
    const { robots } = this.hostAt(origin);
    const asker = origin === sourceOrigin(source) ? 'own' : 'other';
    if (robots[asker] && this.now() < robots[asker].expires) return robots[asker].rules;
    const fetched = { rules: this.fetchRobots(origin, source), expires: this.now() + DAY_MS / 2 };
    fetched.rules.catch(() => (fetched.expires = this.now() + ROBOTS_RETRY_MS));
    robots[asker] = fetched;
    return fetched.rules;
  }

  /** As RFC 9309 has it: a 4xx allows everything, and a 5xx or no answer allows nothing. */
  private async fetchRobots(origin: string, source: Source): Promise<Robots> {
    const url = `${origin}/robots.txt`;
    await this.takeTurn(origin, source);
    const response = await this.fetch(url, source, { maxBytes: LIMITS.robotsBytes });
    if (response.status < 300) return robotsParser(url, (await response.bytes()).toString());
    response.discard();
    if (response.status >= 500) throw new Unwelcome(`robots.txt answered HTTP ${response.status}`);
    return robotsParser(url, '');
  }
}
