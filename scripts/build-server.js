import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import { buildCoastline } from './build-coastline.js';
import { ROOT, unlessCurrent } from './stamp.js';

const SOURCE = join(ROOT, 'apps/server/src');
const OUTPUT = join(ROOT, 'apps/server/dist');
const INPUTS = ['apps/server/src', 'packages/core/src', 'packages/sample-market/src', 'package.json', 'scripts'];

/** Bundles the command, and each `*.worker.ts`, with our own packages inside. */
export async function buildServer() {
  await buildCoastline();
  return unlessCurrent('apps/server/dist/.stamp', INPUTS, async () => {
    const workers = readdirSync(SOURCE, { recursive: true }).filter((file) => file.endsWith('.worker.ts'));
    rmSync(OUTPUT, { recursive: true, force: true });
    await build({
      entryPoints: ['cli/haabaan.ts', ...workers].map((file) => ({
        in: join(SOURCE, file),
        out: basename(file, '.ts'),
      })),
      outdir: OUTPUT,
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      charset: 'utf8',
      external: Object.keys(JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8')).dependencies),
    });
  });
}
