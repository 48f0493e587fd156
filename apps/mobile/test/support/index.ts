export { setUpApp } from './app';
export { setConnected } from './network';
