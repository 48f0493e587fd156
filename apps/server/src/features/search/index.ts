export { ReadModel } from './read-model';
export { searchFeature } from './routes';
