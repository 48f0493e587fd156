export { FavouriteAreasScreen as default } from '@/features/pulse';
