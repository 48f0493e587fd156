export { LocationMap } from './location-map';
export { ResultsMap } from './results-map';
