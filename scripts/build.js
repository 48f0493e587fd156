import { buildServer } from './build-server.js';
import { buildWebsite } from './build-website.js';

await buildServer();
if (!process.argv.includes('--server')) await buildWebsite();
