export type { IngestOptions } from './ingest';
export { ingestSources } from './ingest-sources';
export { checkIfDue } from './links/on-demand';
export { hasRunSince } from './records';
export { catalogueFeature } from './routes';
export { reportStatus, type SourceStatus, type Status } from './status';
export type { RemovedByReason, RunSummary, SourceSummary } from './summary';
