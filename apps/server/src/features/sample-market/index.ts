import type { Feature } from '../../feature';
import type { Services } from '../../services';
import type { ReportProgress } from '../../task';

export const sampleMarketFeature: Feature = {};

export async function prepareSampleMarket(_services: Services, _report: ReportProgress): Promise<void> {}
