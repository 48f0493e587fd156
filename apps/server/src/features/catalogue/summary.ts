import type { InactiveReason } from '@haabaan/core/vocabulary';
import type { RefusedRows } from '../../db/schema/catalogue';

export type RemovedByReason = Partial<Record<InactiveReason, number>>;

/** What one run did with one source. Every count is of adverts. */
export interface SourceSummary {
  portal: string;
  /** `dropped` is a source that the sources file no longer names. */
  outcome: 'good' | 'held' | 'failed' | 'dropped';
  error: string | null;
  added: number;
  /** Those of the added that joined another portal's advert of the same home. */
  merged: number;
  /** Those of the added that took the place of one that vanished. */
  reposted: number;
  changed: number;
  unchanged: number;
  returned: number;
  removed: RemovedByReason;
  /** Removals that wait for more evidence. */
  held: number;
  refused: number;
  refusals: RefusedRows[];
  /** The headers or keys that no field is read from. */
  unusedColumns: string[];
  linksChecked: number;
}

export interface RunSummary {
  at: string;
  dryRun: boolean;
  sources: SourceSummary[];
}

export function emptySummary(portal: string, outcome: SourceSummary['outcome']): SourceSummary {
  const counts = { added: 0, merged: 0, reposted: 0, changed: 0, unchanged: 0, returned: 0 };
  return {
    portal,
    outcome,
    error: null,
    ...counts,
    removed: {},
    held: 0,
    refused: 0,
    refusals: [],
    unusedColumns: [],
    linksChecked: 0,
  };
}

export function countRemoval({ removed }: SourceSummary, reason: InactiveReason, count = 1): void {
  if (count > 0) removed[reason] = (removed[reason] ?? 0) + count;
}

export const REPEATED_REF = 'Its ref is repeated in a row that differs; one of the rows was kept';

const REASONS_KEPT = 50;
const VALUES_KEPT = 3;
const ROWS_KEPT = 5;

const withoutValue = (reason: string): string => reason.replace(/(?<=^The [^"]*)"[^"]*"/, '"…"');

export function countRefusal(summary: SourceSummary, row: number, why: string): void {
  const { refusals } = summary;
  const find = (reason: string): RefusedRows | undefined => refusals.find((each) => each.reason === reason);
  // A reason may quote the row, so a broken feed can have as many reasons as rows.
  const general = withoutValue(why);
  const quotable = (): boolean => refusals.filter((each) => withoutValue(each.reason) === general).length < VALUES_KEPT;
  const wanted = find(why) || (!find(general) && quotable()) ? why : general;
  const reason = refusals.length < REASONS_KEPT || find(wanted) ? wanted : 'Other reasons';
  if (!find(reason)) refusals.push({ reason, count: 0, rows: [] });
  const group = find(reason)!;
  if (group.count++ < ROWS_KEPT) group.rows.push(row);
  summary.refused++;
}

export const totalRefused = (refusals: RefusedRows[]): number => refusals.reduce((sum, { count }) => sum + count, 0);
