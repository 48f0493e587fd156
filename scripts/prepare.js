// npm runs this after installing in a clone, which is the only chance to build that an install from a git URL gives.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { unlessInstalled } from './installed.js';
import { ROOT } from './stamp.js';

const { devDependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));

if (Object.keys(devDependencies).every((name) => existsSync(join(ROOT, 'node_modules', name)))) {
  // Spares `npm start` a second install.
  if (process.env.npm_command === 'ci') await unlessInstalled(() => {});
  await import('./build.js');
} else {
  console.log('The build tools are not installed, so nothing was built.');
}
