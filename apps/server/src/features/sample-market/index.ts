export { sampleMarketFeature } from './pages';
export { catchUpSampleMarket, prepareSampleMarket } from './replay';
export { withSampleSources } from './sample-sources';
