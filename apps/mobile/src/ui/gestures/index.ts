import * as parts from './parts';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

/** The website fetches them once `wanted`: there they are undefined while on their way, and null if that failed. */
export const useGestureParts = (_wanted = true): typeof parts | null | undefined => parts;
