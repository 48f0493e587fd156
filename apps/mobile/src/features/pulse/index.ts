export { AreaScreen } from './area/area-screen';
export { FavouriteAreasScreen } from './favourites-screen';
export { PriceContext } from './price-context';
export { PulseScreen } from './pulse-screen';
