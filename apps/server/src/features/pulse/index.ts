export { buildPulse } from './build';
export { latestFigures } from './latest-figures';
export { pulseFeature } from './routes';
