export { loadListings } from './load-listings';
export { listingFeature } from './routes';
