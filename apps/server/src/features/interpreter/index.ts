export { interpret, type Reading } from './interpret';
