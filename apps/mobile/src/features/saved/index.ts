export { Heart } from './heart';
export { SavedScreen } from './saved-screen';
export { SavedSync } from './saved-sync';
export { useSaved } from './saved-state';
export { FEWEST_COMPARED, MOST_COMPARED } from './compare-bar';
