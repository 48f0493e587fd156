export { ListingScreen } from './listing-screen';
export { PhotosScreen } from './photos-screen';
