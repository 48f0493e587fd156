import type { Feature } from '../../feature';
import type { Services } from '../../services';
import type { Task } from '../../task';
import type { RunSummary } from './summary';

export type { RunSummary, SourceSummary } from './summary';

export const catalogueFeature: Feature = {};

export const reportStatus: Task<{ sourcesFile: string | null }, null> = async () => null;

export const ingestSources: Task<
  { sources: unknown[]; asOf?: string; acceptRemovals?: string[]; dryRun?: boolean; checkLinks?: boolean },
  RunSummary
> = async (services) => ({ at: services.now().toISOString(), dryRun: false, sources: [] });

export function checkIfDue(_services: Services, _listingId: string): void {}
