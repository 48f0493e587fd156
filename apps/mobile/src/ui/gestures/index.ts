import * as parts from './parts';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
export { PhotoViewer } from './parts';

/** The website fetches them once `wanted`: there they are undefined until they have come. */
export const useGestureParts = (_wanted = true): typeof parts | undefined => parts;
