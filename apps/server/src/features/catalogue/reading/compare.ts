import type { Standing } from '../../../db/schema/catalogue';
import { readSource, SourceError, type ReadContext, type ReadResult, type Source } from '../../sources';
import { isUndecided, judgeMissing, mayReturn, type Observed } from '../rules/freshness';
import { countRemoval, emptySummary, type SourceSummary } from '../summary';
import { Sightings, type Sighting } from './sightings';
import { rowsIn, Spool, type Batch } from './spool';

/** Some of the adverts that the store holds of a source. `unusual` has those that are not simply active and listed. */
export interface KnownPage {
  refs: string[];
  fingerprints: string[];
  unusual: (Observed & { ref: string })[] | null;
}

/** All that reading a source needs, as plain data that a thread can be given. */
export interface ReadJob {
  source: Source;
  at: number;
  /** The operator has said that its removals are real. */
  accepted: boolean;
  /** Count now what storing the read would otherwise count. */
  dryRun: boolean;
  validator: string | null;
  monthFirst: boolean | null;
  /** The JSON of each `KnownPage`. */
  known: string[];
  spoolFd: number;
}

/** What a whole, well-formed read asks of the store. */
export interface Differences extends ReadResult {
  /** The refs whose standing changes. `listed` has those with unchanged facts only. */
  standings: Record<Standing, string[]>;
  /** The rows of refs that are new, and of those whose facts have changed. */
  arrivals: Batch[];
  changes: Batch[];
}

export interface ReadOutcome {
  summary: SourceSummary;
  /** Null if the read failed. */
  differences: Differences | null;
}

export function failedRead({ portal }: Source, { message }: Error): ReadOutcome {
  // A message may quote the source, and PostgreSQL stores no NUL.
  return { summary: { ...emptySummary(portal, 'failed'), error: message.replaceAll('\0', '') }, differences: null };
}

interface Known {
  fingerprints: Map<string, string>;
  unusual: Map<string, Observed>;
}

function parseKnown(pages: string[]): Known {
  const known: Known = { fingerprints: new Map(), unusual: new Map() };
  for (const page of pages) {
    const { refs, fingerprints, unusual } = JSON.parse(page) as KnownPage;
    refs.forEach((ref, index) => known.fingerprints.set(ref, fingerprints[index]!));
    for (const advert of unusual ?? []) known.unusual.set(advert.ref, advert);
  }
  return known;
}

const USUAL: Observed = { standing: 'listed', heldAt: null, expiresAt: null, inactiveReason: null, hasLink: true };

// In the order of storing, which lets a run that was interrupted judge the rest of the read as it did before.
const noStandings = (): Differences['standings'] => ({
  held: [],
  removed: [],
  sold: [],
  rented: [],
  unreadable: [],
  listed: [],
});

function newStandings(
  { source, at, accepted, dryRun }: ReadJob,
  known: Known,
  sighted: Map<string, Sighting>,
  summary: SourceSummary,
): Differences['standings'] {
  const standings = noStandings();
  const missing: (Observed & { ref: string })[] = [];
  const evidence = { at, accepted, empty: sighted.size === 0, undecided: 0, held: 0 };

  for (const ref of known.fingerprints.keys()) {
    const advert = known.unusual.get(ref) ?? USUAL;
    const sighting = sighted.get(ref);
    const undecided = isUndecided(advert);
    evidence.undecided += Number(undecided);
    evidence.held += Number(undecided && advert.standing === 'held');

    if (sighting === undefined) {
      if (undecided) missing.push({ ...advert, ref });
      else if (advert.standing === 'listed') standings.removed.push(ref);
    } else if (sighting === 'unchanged') {
      const returns = mayReturn(advert, at, source.checkLinks);
      if (returns || advert.standing !== 'listed') standings.listed.push(ref);
      if (dryRun && returns) summary.returned++;
      summary.unchanged++;
    } else if (typeof sighting === 'string' && sighting !== advert.standing) {
      standings[sighting].push(ref);
      if (dryRun && undecided && sighting !== 'unreadable') countRemoval(summary, sighting);
    }
  }

  const { held, removed } = judgeMissing(missing, evidence);
  standings.held = held.filter(({ standing }) => standing !== 'held').map(({ ref }) => ref);
  standings.removed = removed.map(({ ref }) => ref).concat(standings.removed);
  if (dryRun) countRemoval(summary, 'removed', removed.length);
  summary.held = held.length;
  if (held.length > 0) summary.outcome = 'held';
  return standings;
}

/** Reads a source to its end and compares it with what the store holds. It stores nothing. */
export async function readAndCompare(
  job: ReadJob,
  context: Pick<ReadContext, 'signal' | 'onProgress'>,
): Promise<ReadOutcome> {
  const { source, at, spoolFd } = job;
  const known = parseKnown(job.known);
  const summary = emptySummary(source.portal, 'good');
  const spools = { arrivals: new Spool(spoolFd), changes: new Spool(spoolFd) };
  const sightings = new Sightings(known.fingerprints, spools, summary, at);
  // "Nothing has changed" names no advert, so it cannot settle one that waits for a read.
  const awaitsRead = [...known.unusual.values()].some((advert) =>
    advert.standing === 'held'
      ? isUndecided(advert)
      : advert.standing === 'listed' && mayReturn(advert, at, source.checkLinks),
  );

  try {
    const result = await readSource(source, {
      ...context,
      known: known.fingerprints,
      validator: awaitsRead || job.dryRun ? null : job.validator,
      monthFirst: job.monthFirst,
      onRows: (rows) => sightings.take(rows),
    });
    const [arrivals, changes] = [spools.arrivals.finish(), spools.changes.finish()];
    summary.added = rowsIn(arrivals);
    summary.unusedColumns = result.unusedColumns;
    summary.changed = rowsIn(changes);
    if (result.notModified) summary.unchanged = known.fingerprints.size - known.unusual.size;
    const standings = result.notModified ? noStandings() : newStandings(job, known, sightings.byRef, summary);
    return { summary, differences: { ...result, standings, arrivals, changes } };
  } catch (error) {
    context.signal.throwIfAborted();
    if (!(error instanceof SourceError)) throw error;
    return failedRead(source, error);
  }
}
