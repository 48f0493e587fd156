export { buildServer as setup } from './build-server.js';
