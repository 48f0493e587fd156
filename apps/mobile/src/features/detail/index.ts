export { ListingScreen } from './listing-screen';
export { PhotosScreen } from './viewer/photos-screen';
