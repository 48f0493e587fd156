export { backUp } from './back-up';
export { restoreStore } from './restore';
