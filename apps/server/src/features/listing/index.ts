export { loadListing } from './load-listing';
export { listingFeature } from './routes';
