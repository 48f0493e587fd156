import { DAY_MS } from '@haabaan/core/calendar';
import { sql } from 'drizzle-orm';
import type { Services } from '../../../services';
import { loadSources, parseSources, type Source } from '../../sources';
import { allEnded } from '../all-ended';
import { countHeld } from '../records';
import { forRuns, type Run } from '../revise';
import { runThreadOf } from '../thread/run-thread';
import { spendVisits, visitsLeft } from './budget';
import { applyVisits, LINK_COLUMNS, WORTH_VISITING, type Link } from './visits';

/** Past this many, a listing waits for the next run. */
const MOST_WAITING = 200;

type Cause = 'opened' | 'reported';
type LinkOfSource = Link & { portal: string; origin: string | null; requestsPerSecond: number };

const waiting = new WeakMap<Services, Set<string>>();

/** The sources file holds a source's headers, which are secrets and so are not stored. The sample market has none. */
async function sourceOf({ settings }: Services, { portal, origin, requestsPerSecond }: LinkOfSource): Promise<Source> {
  const named = settings.sourcesFile ? await loadSources(settings.sourcesFile) : [];
  const bare = { portal, format: 'json', location: origin ?? 'none', requestsPerSecond };
  return named.find((source) => source.portal === portal) ?? parseSources([bare], settings.dataDir)[0]!;
}

async function visitListing(services: Services, listingId: string, cause: Cause): Promise<void> {
  const { db } = services;
  const run: Run = { services: forRuns(services), at: services.now(), summaries: new Map() };
  const due = sql`a.inactive_at is null and not s.last_read_failed
    and coalesce(c.checked_at < ${new Date(run.at.getTime() - DAY_MS)}, true)`;
  const { rows } = await db.execute<LinkOfSource>(sql`
    select ${LINK_COLUMNS}, s.portal, s.origin, s.links_per_second as "requestsPerSecond"
    from adverts a join sources s on s.id = a.source_id left join link_checks c on c.advert_id = a.id
    where a.listing_id = ${listingId} and s.links_per_second is not null and ${WORTH_VISITING}
      and ${cause === 'opened' ? due : sql`true`}`);
  if (rows.length === 0 || (await visitsLeft(run, 'forPeople')) === 0) return;
  await spendVisits(run, 'forPeople', rows.length);

  await allEnded(
    rows.map(async (link) => {
      const source = await sourceOf(services, link);
      if (!source.checkLinks) return;
      const verdict = await runThreadOf(services)!.checkLink(link.url, source);
      const doubted = verdict.kind === 'dead' && (await countHeld(db, 'links')).has(link.sourceId);
      await applyVisits({ ...run, at: services.now() }, [{ ...link, verdict }], { accepted: false, doubted });
    }),
  );
}

function queueVisit(services: Services, listingId: string, cause: Cause): void {
  const queue = waiting.get(services) ?? new Set();
  waiting.set(services, queue);
  const key = `${cause} ${listingId}`;
  if (queue.has(key) || queue.size >= MOST_WAITING) return;
  queue.add(key);
  services.inBackground('checking a link', () =>
    visitListing(services, listingId, cause).finally(() => queue.delete(key)),
  );
}

/** Queues a visit to each of a listing's links that has had none for a day. */
export const checkIfDue = (services: Services, listingId: string): void => queueVisit(services, listingId, 'opened');

/** Queues a visit to a listing's links. The report itself is no evidence. */
export const checkReported = (services: Services, listingId: string): void =>
  queueVisit(services, listingId, 'reported');
