import { sql } from 'drizzle-orm';
import type { Services } from '../../../services';
import { epochMs } from '../../cards';
import { createLinkChecker, type LinkChecker, type LinkVerdict } from '../../sources';
import { revise, type Run } from '../revise';
import { closedReason } from '../rules/freshness';
import { judgeVisits, type Visit, type VisitContext } from '../rules/links';
import { batchesOf } from '../sql';

/** A link that is to be visited. */
export type Link = {
  advertId: number;
  sourceId: number;
  url: string;
} & Pick<Visit, keyof Omit<Visit, 'verdict'>>;

/** The fields of `Link`, for advert `a` and its check `c`. */
export const LINK_COLUMNS = sql`
  a.id as "advertId", a.source_id as "sourceId", a.url, a.inactive_at is null and a.standing <> 'held' as offered,
  coalesce(c.failed_days, 0) as "failedDays", c.failed_on::text as "failedOn", ${epochMs(sql`c.held_at`)} as "heldAt"`;

/** Advert `a` is active, or would be if its link answered. */
export const WORTH_VISITING = sql`
  a.url is not null and (a.inactive_at is null or (a.inactive_reason = 'dead_link' and a.standing = 'listed'))`;

const checkers = new WeakMap<AbortSignal, LinkChecker>();

/** One checker for a process, so that runs and people together keep to each host's rate. */
export function sharedChecker({ stopping, now }: Pick<Services, 'stopping' | 'now'>): LinkChecker {
  if (!checkers.has(stopping)) checkers.set(stopping, createLinkChecker({ signal: stopping, now }));
  return checkers.get(stopping)!;
}

type Judged = Link & { verdict: LinkVerdict; dies: boolean };

function storeVisits(run: Run, visits: Judged[]): Promise<number> {
  const { at } = run;
  const byAdvert = new Map<number, Judged>();
  const records = visits.map(({ verdict, heldAt, ...visit }) => ({
    ...visit,
    heldAt: heldAt && new Date(heldAt),
    evidence: verdict.kind === 'alive' ? null : verdict.evidence,
    alive: verdict.kind === 'alive',
    movedTo: verdict.kind === 'alive' && verdict.movedTo !== visit.url ? verdict.movedTo : null,
  }));

  return revise(run, {
    change: 'facts',
    // An answer confirms only what the feed lists, since it says nothing of the price. A visit to an address
    // that the advert has lost meanwhile says nothing at all.
    observe: async (tx) => {
      const { rows } = await tx.execute<{ id: number; listing_id: string }>(sql`
        with visited as (
          select r.*, a.listing_id, a.inactive_at, r.alive and a.inactive_at is null and a.standing = 'listed'
            and not s.last_read_failed and s.last_good_read_at < ${at} as confirms
          from json_to_recordset(${JSON.stringify(records)}::json) as r(
            "advertId" bigint, url text, evidence text, "failedDays" smallint, "failedOn" date, "heldAt" timestamptz,
            alive boolean, "movedTo" text, dies boolean)
          join adverts a on a.id = r."advertId" and a.url = r.url join sources s on s.id = a.source_id
        ), recorded as (
          insert into link_checks (advert_id, checked_at, evidence, failed_days, failed_on, held_at)
          select "advertId", ${at}, evidence, "failedDays", "failedOn", "heldAt" from visited
          on conflict (advert_id) do update set checked_at = excluded.checked_at, evidence = excluded.evidence,
            failed_days = excluded.failed_days, failed_on = excluded.failed_on, held_at = excluded.held_at
        ), confirmed as (
          update adverts a set url = coalesce(v."movedTo", a.url),
            moved_from = case when v."movedTo" is null then a.moved_from else coalesce(a.moved_from, a.url) end,
            link_confirmed_at = case when v.confirms then ${at} else a.link_confirmed_at end
          from visited v where a.id = v."advertId" and (v.confirms or v."movedTo" is not null)
        )
        select "advertId" as id, listing_id from visited
        where confirms or "movedTo" is not null or case when inactive_at is null then dies else alive end`);
      const telling = new Set(rows.map(({ id }) => id));
      for (const visit of visits) if (telling.has(visit.advertId)) byAdvert.set(visit.advertId, visit);
      return rows.map((row) => row.listing_id);
    },
    judge: (advert) => {
      const visit = byAdvert.get(advert.id);
      if (visit?.dies) return advert.inactiveReason ?? 'dead_link';
      const listed = advert.standing === 'listed' && closedReason(advert, at.getTime()) === null;
      const answersAgain = visit?.verdict.kind === 'alive' && advert.inactiveReason === 'dead_link' && listed;
      return answersAgain ? null : advert.inactiveReason;
    },
  });
}

/** Judges the visits made to one source's links, stores them and shows the result. */
export async function applyVisits(
  run: Run,
  visits: (Link & { verdict: LinkVerdict })[],
  context: Omit<VisitContext, 'at'>,
): Promise<void> {
  const judged = judgeVisits(visits, { ...context, at: run.at.getTime() });
  // Holds are stored first and deaths together, so that a run that is interrupted judges the rest as before.
  const living = judged.filter(({ dies }) => !dies);
  const dying = judged.filter(({ dies }) => dies);
  let changed = 0;
  for (const batch of [...batchesOf(living), ...(dying.length > 0 ? [dying] : [])])
    changed += await storeVisits(run, batch);
  if (changed > 0) await run.services.goLive();
}
