import type { Task } from '../../task';
import { ingest, type IngestInput } from './ingest';
import { forRuns } from './revise';
import type { RunSummary } from './summary';
import { runThreadOf } from './thread/run-thread';

/** Reads the sources, brings the catalogue and search up to date, then checks links. A source left out goes stale. */
export const ingestSources: Task<IngestInput, RunSummary> = (services, input, report) =>
  services.exclusively(
    'ingest',
    () => runThreadOf(services)?.ingest(services, input, report) ?? ingest(forRuns(services), input, report),
  );
