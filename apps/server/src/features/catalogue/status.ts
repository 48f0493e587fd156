import { DAY_MS, HOUR_MS } from '@haabaan/core/calendar';
import type { InactiveReason } from '@haabaan/core/vocabulary';
import { desc, sql } from 'drizzle-orm';
import { runs, sourceReads, sources, type RefusedRows } from '../../db/schema/catalogue';
import type { Task } from '../../task';
import { ADVERT_CHECKED_AT } from '../cards';
import { loadSources } from '../sources';
import { countHeld } from './records';
import { compareText } from './rules/listing';
import { REPEATED_REF, totalRefused, type RemovedByReason } from './summary';

const RUNS_SHOWN = 5;
/** A day, and room for a run that is still under way. */
const LAST_DAY_MS = DAY_MS + 2 * HOUR_MS;

export interface SourceStatus {
  portal: string;
  /** Why it needs an operator. Empty when it is healthy. */
  attention: string[];
  lastGoodReadAt: string | null;
  active: number;
  /** Adverts added and removed since its last read began. */
  added: number;
  removed: RemovedByReason;
  refused: number;
  refusals: RefusedRows[];
  held: number;
  /** The share of its active adverts confirmed in the last day. Null when it has none. */
  confirmedShare: number | null;
}

export interface Status {
  sources: SourceStatus[];
  runs: { at: string; startedAt: string; finishedAt: string | null }[];
}

type Counts = {
  sourceId: number;
  reason: InactiveReason | null;
  count: number;
  added: number;
  removed: number;
  confirmed: number;
  listed: number;
};

export const reportStatus: Task<{ sourcesFile: string | null }, Status> = async ({ db, now }, { sourcesFile }) => {
  const stored = await db.select().from(sources);
  const named = (sourcesFile ? await loadSources(sourcesFile) : stored).map(({ portal }) => portal);
  const dayAgo = new Date(now().getTime() - LAST_DAY_MS);
  const held = await countHeld(db);
  const reads = await db
    .selectDistinctOn([sourceReads.sourceId])
    .from(sourceReads)
    .orderBy(sourceReads.sourceId, desc(sourceReads.id));
  const { rows: counts } = await db.execute<Counts>(sql`
    select a.source_id as "sourceId", a.inactive_reason as reason, count(*)::int,
      count(*) filter (where a.first_seen_at >= last.at)::int as added,
      count(*) filter (where a.inactive_at >= last.at)::int as removed,
      count(*) filter (where ${ADVERT_CHECKED_AT} >= ${dayAgo})::int as confirmed,
      count(*) filter (where a.standing = 'listed')::int as listed
    from adverts a join sources s on s.id = a.source_id
    left join (select source_id, max(at) as at from source_reads group by source_id) last on last.source_id = s.id
    group by a.source_id, a.inactive_reason`);

  const statusOf = (portal: string): SourceStatus => {
    const { id = -1, lastGoodReadAt = null } = stored.find((source) => source.portal === portal) ?? {};
    const read = reads.find(({ sourceId }) => sourceId === id);
    const groups = counts.filter(({ sourceId }) => sourceId === id);
    const { count: active = 0, confirmed = 0, listed = 0 } = groups.find(({ reason }) => reason === null) ?? {};
    const [waiting, refused] = [held.get(id) ?? 0, totalRefused(read?.refusals ?? [])];
    const lost = read?.refusals.filter(({ reason }) => reason !== REPEATED_REF) ?? [];
    const faults = named.includes(portal)
      ? [
          !read && 'It has not been read yet.',
          read?.outcome === 'failed' && `Its last read failed: ${read.error}`,
          lastGoodReadAt && lastGoodReadAt < dayAgo && 'It has had no good read for more than a day.',
          waiting > 0 && 'Removals are held until a later day agrees or you accept them.',
          totalRefused(lost) > listed && 'Most of its rows are refused.',
        ]
      : ['The sources file no longer names it, so its adverts go stale.'];
    return {
      portal,
      attention: faults.filter((fault) => typeof fault === 'string'),
      lastGoodReadAt: lastGoodReadAt?.toISOString() ?? null,
      active,
      added: groups.reduce((sum, { added }) => sum + added, 0),
      removed: Object.fromEntries(
        groups.filter(({ removed }) => removed > 0).map(({ reason, removed }) => [reason, removed]),
      ),
      refused,
      refusals: read?.refusals ?? [],
      held: waiting,
      confirmedShare: active > 0 ? confirmed / active : null,
    };
  };

  const portals = [...new Set([...named, ...stored.map(({ portal }) => portal).sort(compareText)])];
  const latest = await db.select().from(runs).orderBy(desc(runs.id)).limit(RUNS_SHOWN);
  return {
    sources: portals.map(statusOf).filter(({ portal, active }) => named.includes(portal) || active > 0),
    runs: latest.map(({ at, startedAt, finishedAt }) => ({
      at: at.toISOString(),
      startedAt: startedAt.toISOString(),
      finishedAt: finishedAt?.toISOString() ?? null,
    })),
  };
};
