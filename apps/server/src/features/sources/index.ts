export * from './contract';
export { readSource } from './read-source';
export { loadSources, parseSources, sourceOrigin, type Source } from './source';
export { FetchError, guardedFetch, type Fetched } from './web/guarded-fetch';
export { createLinkChecker, type LinkChecker } from './web/link-checker';
