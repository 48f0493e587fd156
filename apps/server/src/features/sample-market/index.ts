import type { Feature } from '../../feature';
import type { Services } from '../../services';
import type { ReportProgress } from '../../task';

export const sampleMarketFeature: Feature = {};

export async function prepareSampleMarket(_services: Services, _report: ReportProgress): Promise<void> {}

/** Serves the sample portals as they are at `at` for as long as `work` reads them. */
export async function withSampleSources<Result>(
  _services: Services,
  work: (sources: never[]) => Promise<Result>,
  _at?: Date,
): Promise<Result> {
  return work([]);
}
