export { AppFrame } from './app-frame';
export { CrashedPage, UnknownPage } from './dead-ends';
export { TabPill } from './tab-pill';
