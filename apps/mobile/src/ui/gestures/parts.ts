// Everything that needs Reanimated or Gesture Handler. It must stay one entry: Expo puts what two on-demand scripts
// share into the first screen's download.
export { BottomSheet } from './bottom-sheet';
export { PhotoViewer } from './photo-viewer';
export { SwipeAway } from './swipe-away';
