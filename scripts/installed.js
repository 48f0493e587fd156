import { unlessCurrent } from './stamp.js';

/** Does `install` unless node_modules already holds what the lock file names. */
export const unlessInstalled = (install) => unlessCurrent('node_modules/.stamp', ['package-lock.json'], install);
