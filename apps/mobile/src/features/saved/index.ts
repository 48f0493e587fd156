export { Heart } from './heart';
export { SavedTab } from './saved-tab';
export { SavedSync } from './saved-sync';
export { useSaved } from './saved-state';
export { FEWEST_COMPARED, MOST_COMPARED } from './selection-tray';
