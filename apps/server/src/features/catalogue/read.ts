import { breathe } from '../../breathe';
import type { sources, Standing } from '../../db/schema/catalogue';
import { readSource, SourceError, type ReadContext, type Source } from '../sources';
import { loadKnown, type Known } from './known';
import type { Run } from './revise';
import { isUndecided, judgeMissing, mayReturn, type Observed } from './rules/freshness';
import { Sightings, type Sighting } from './sightings';
import type { Spool } from './spool';
import { BATCH_ROWS } from './sql';
import { countRemoval, type SourceSummary } from './summary';

/** A source in a run. */
export interface Feed {
  source: Source;
  stored: Pick<typeof sources.$inferSelect, 'id' | 'validator' | 'importedAt'>;
  /** The operator has said that its removals are real. */
  accepted: boolean;
  summary: SourceSummary;
  /** The rows of refs that are new, and of those whose facts have changed. */
  arrivals: Spool;
  changes: Spool;
}

/** What a whole, well-formed read asks of the store, besides the feed's spools. */
export interface Reading {
  feed: Feed;
  notModified: boolean;
  validator: string | null;
  hadAdverts: boolean;
  /** The refs whose standing changes. `listed` has those with unchanged facts only. */
  standings: Record<Standing, string[]>;
}

const USUAL: Observed = { standing: 'listed', heldAt: null, expiresAt: null, inactiveReason: null, hasLink: true };

// In the order of storing, which lets a run that was interrupted judge the rest of the read as it did before.
const noStandings = (): Reading['standings'] => ({
  held: [],
  removed: [],
  sold: [],
  rented: [],
  unreadable: [],
  listed: [],
});

async function compare(
  feed: Feed,
  known: Known,
  sighted: Map<string, Sighting>,
  at: number,
  foresee: boolean,
): Promise<Reading['standings']> {
  const { source, summary, accepted } = feed;
  const standings = noStandings();
  const missing: (Observed & { ref: string })[] = [];
  const evidence = { at, accepted, empty: sighted.size === 0, undecided: 0, held: 0 };
  let visited = 0;

  for (const ref of known.fingerprints.keys()) {
    if (++visited % BATCH_ROWS === 0) await breathe();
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
      if (foresee && returns) summary.returned++;
      summary.unchanged++;
    } else if (typeof sighting === 'string' && sighting !== advert.standing) {
      standings[sighting].push(ref);
      if (foresee && undecided && sighting !== 'unreadable') countRemoval(summary, sighting);
    }
  }

  const { held, removed } = judgeMissing(missing, evidence);
  standings.held = held.filter(({ standing }) => standing !== 'held').map(({ ref }) => ref);
  standings.removed = removed.map(({ ref }) => ref).concat(standings.removed);
  if (foresee) countRemoval(summary, 'removed', removed.length);
  summary.held = held.length;
  if (held.length > 0) summary.outcome = 'held';
  return standings;
}

/** Reads a source to its end and stores nothing. Null means that it failed. A dry run counts what would happen. */
export async function readFeed(
  { services, at }: Run,
  feed: Feed,
  { dryRun, onProgress }: { dryRun: boolean; onProgress: ReadContext['onProgress'] },
): Promise<Reading | null> {
  const { source, stored, summary } = feed;
  const known = await loadKnown(services.db, stored.id);
  const sightings = new Sightings(known, feed, summary, at.getTime());
  // "Nothing has changed" names no advert, so it cannot settle one that waits for a read.
  const awaitsRead = [...known.unusual.values()].some((advert) =>
    advert.standing === 'held'
      ? isUndecided(advert)
      : advert.standing === 'listed' && mayReturn(advert, at.getTime(), source.checkLinks),
  );

  try {
    const { notModified, validator } = await readSource(source, {
      known: known.fingerprints,
      validator: awaitsRead || dryRun ? null : stored.validator,
      signal: services.stopping,
      onRows: (rows) => sightings.take(rows),
      onProgress,
    });
    summary.added = feed.arrivals.size;
    summary.changed = feed.changes.size;
    if (notModified) summary.unchanged = known.fingerprints.size - known.unusual.size;
    const standings = notModified ? noStandings() : await compare(feed, known, sightings.byRef, at.getTime(), dryRun);
    return { feed, notModified, validator, hadAdverts: known.fingerprints.size > 0, standings };
  } catch (error) {
    services.stopping.throwIfAborted();
    if (!(error instanceof SourceError)) throw error;
    Object.assign(summary, { outcome: 'failed', error: error.message, refused: 0, refusals: [] });
    return null;
  }
}
