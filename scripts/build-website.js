import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { run } from './run.js';
import { ROOT, unlessCurrent } from './stamp.js';

const APP = join(ROOT, 'apps/mobile');
const OUTPUT = join(APP, 'dist');
const NOT_INPUTS = ['dist', 'node_modules', 'test', 'android', 'ios', '.expo'];

function compressAhead() {
  for (const name of readdirSync(OUTPUT, { recursive: true }).filter((file) => /\.(js|css|ttf|json)$/.test(file))) {
    const file = join(OUTPUT, name);
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content));
    writeFileSync(`${file}.br`, brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
  }
}

export function buildWebsite() {
  const own = readdirSync(APP).filter((name) => !NOT_INPUTS.includes(name));
  const inputs = [...own.map((name) => `apps/mobile/${name}`), 'packages/core/src', 'package-lock.json', 'scripts'];
  return unlessCurrent('apps/mobile/dist/.stamp', inputs, async () => {
    console.log('Building the website');
    run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', OUTPUT], {
      cwd: APP,
      env: { NODE_ENV: 'production' },
    });
    compressAhead();
  });
}
