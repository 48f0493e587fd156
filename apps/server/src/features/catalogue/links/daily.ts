import { HOUR_MS } from '@haabaan/core/calendar';
import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { ReportProgress } from '../../../task';
import { createLinkChecker, type LinkVerdict } from '../../sources';
import { allEnded } from '../all-ended';
import type { Feed } from '../reading/read';
import type { Run } from '../revise';
import { file } from '../rules/pairing';
import { spendVisits, visitsLeft } from './budget';
import { applyVisits, LINK_COLUMNS, sharedChecker, WORTH_VISITING, type Link } from './visits';

/** The checker sets the rate. This only keeps its queue short, so that a visit for a person soon gets its turn. */
const VISITS_AT_ONCE_PER_HOST = 4;
const GIVE_UP_AFTER_MS = 6 * HOUR_MS;

/** Saved listings, then those that wait for a verdict, then new ones, then those longest unchecked. */
async function dueLinks(run: Run, feeds: readonly Feed[]): Promise<Link[]> {
  const { rows } = await run.services.db.execute<Link>(sql`
    select ${LINK_COLUMNS} from adverts a left join link_checks c on c.advert_id = a.id
    where a.source_id = any(${sql.param(feeds.map(({ stored }) => stored.id))}::int[]) and ${WORTH_VISITING}
    order by a.listing_id in (select listing_id from saved_listings) desc,
      a.inactive_at is null and (c.held_at is not null or coalesce(c.failed_days, 0) between 1 and 2) desc,
      c.checked_at nulls first, a.standing = 'held' desc, a.first_seen_at desc, a.id
    limit ${await visitsLeft(run, 'byRuns')}`);
  return rows;
}

/**
 * Visits links within the day's budget. Each source's verdicts go live as soon as it is done. A source whose read
 * failed is left alone: its site is as likely to be at fault as its feed.
 */
export async function checkDueLinks(
  run: Run,
  allFeeds: readonly Feed[],
  { ownClock, report }: { ownClock: boolean; report: ReportProgress },
): Promise<void> {
  const { services, at } = run;
  const feeds = allFeeds.filter(({ source, summary }) => source.checkLinks && summary.outcome !== 'failed');
  const links = feeds.length === 0 ? [] : await dueLinks(run, feeds);
  const began = performance.now();
  const now = (): Date => new Date(at.getTime() + performance.now() - began);
  const checker = ownClock ? createLinkChecker({ signal: services.stopping, now }) : sharedChecker(services);
  let done = 0;

  await allEnded(
    feeds.map(async ({ source, stored, summary, accepted }) => {
      const byHost = new Map<string, Link[]>();
      for (const link of links) if (link.sourceId === stored.id) file(byHost, URL.parse(link.url)?.host ?? '', link);

      const visits: (Link & { verdict: LinkVerdict })[] = [];
      const visit = async (link: Link): Promise<void> => {
        if (performance.now() - began > GIVE_UP_AFTER_MS) return;
        visits.push({ ...link, verdict: await checker.check(link.url, source) });
        report({ step: 'Checking links', done: ++done, total: links.length });
      };
      await allEnded([...byHost.values()].map((ofHost) => pLimit(VISITS_AT_ONCE_PER_HOST).map(ofHost, visit)));
      if (visits.length === 0) return;

      summary.linksChecked = visits.length;
      await applyVisits(run, visits, { accepted, doubted: false });
      await spendVisits(run, 'byRuns', visits.length);
    }),
  );
}
