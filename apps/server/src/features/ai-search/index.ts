export { aiSearchFeature } from './routes';
