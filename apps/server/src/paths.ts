import { fileURLToPath } from 'node:url';

// This file and the bundles in dist/ lie equally deep, so one set of paths serves both.
const beside = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = beside('../migrations');
export const WEBSITE_DIR = beside('../../mobile/dist');

/** The built script of a thread whose source is `<name>.worker.ts`. */
export function workerScript(name: string): string {
  return beside(`../dist/${name}.worker.js`);
}
