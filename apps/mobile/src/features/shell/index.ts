export { AppFrame } from './app-frame';
export { keepRecent, useBuried } from './buried';
export { CrashedPage, UnknownPage } from './dead-ends';
export { TabPill } from './tab-pill';
