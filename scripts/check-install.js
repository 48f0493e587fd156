// Installs Haabaan into an empty folder as an operator would, and uses it: `node scripts/check-install.js tarball|git`.
// The git install takes the last commit, and builds it from nothing.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { ROOT } from './stamp.js';

const START_LIMIT_MS = 10 * 60_000;

const npm = (args, cwd) => execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

const SOURCES = {
  tarball: (scratch) => join(scratch, npm(['pack', '--silent', '--pack-destination', scratch], ROOT).trim()),
  git: () => `git+${pathToFileURL(join(ROOT, '.git'))}`,
};

async function useProduct(origin, folder) {
  const get = async (path, type) => {
    const response = await fetch(new URL(path, origin));
    assert.equal(response.status, 200, path);
    assert.match(response.headers.get('content-type'), type, path);
    return response;
  };
  const page = await (await get('/', /html/)).text();
  await get(/<script[^>]* src="([^"]+)"/.exec(page)[1], /javascript/);
  // The service worker names every file that the website needs, and packing can drop some.
  const worker = readFileSync(join(folder, 'node_modules/haabaan/apps/mobile/dist/sw.js'), 'utf8');
  const files = [...worker.matchAll(/url"?: ?"([^"]+)"/g)].map(([, path]) => path);
  assert.ok(files.length > 1, 'The service worker names no files');
  for (const path of files) await get(path, path.endsWith('.html') ? /html/ : /^(?!text\/html)/);

  const { items, total } = await (await get('/api/listings?deal=rent', /json/)).json();
  assert.ok(total > 1000, `Only ${total} sample homes are for rent`);
  await get(`${items.find(({ photos }) => photos.length > 0).photos[0]}?fallback=none`, /image/);
  assert.match(await (await get(`/listing/${items[0].id}`, /html/)).text(), /og:title/);
  const { areas } = await (await get('/api/pulse', /json/)).json();
  assert.ok(
    areas.some(({ rent }) => rent.medianPriceThb > 0),
    'Market Pulse has no figures',
  );
}

async function serveAndUse(folder) {
  // Only what npm needs, so that no setting of this machine reaches the server.
  const env = { PATH: process.env.PATH, HOME: process.env.HOME, PORT: '0' };
  const npx = ['exec', '--no', '--', 'haabaan'];
  const server = spawn('npm', [...npx, 'serve'], {
    cwd: folder,
    env,
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(server, 'close');
  try {
    const signal = AbortSignal.timeout(START_LIMIT_MS);
    const [line] = await Promise.race([once(createInterface(server.stdout), 'line', { signal }), ended]);
    const origin = /^Haabaan is at (\S+) with sample data$/.exec(line)?.[1];
    assert.ok(origin, 'The server did not start');
    await useProduct(origin, folder);
    execFileSync('npm', [...npx, 'backup', 'store.backup'], { cwd: folder, env, stdio: 'inherit' });
  } finally {
    // To npm and the server alike, as Ctrl-C does.
    if (server.exitCode === null) process.kill(-server.pid, 'SIGINT');
    await ended;
  }
}

const kind = process.argv[2];
assert.ok(Object.hasOwn(SOURCES, kind), 'Say "tarball" or "git".');
const scratch = mkdtempSync(join(tmpdir(), 'haabaan-install-'));
try {
  const folder = join(scratch, 'empty');
  mkdirSync(folder);
  // Without one, npm would install into the nearest folder above that has one.
  writeFileSync(join(folder, 'package.json'), '{}');
  // Strict about engines: package.json names light-my-request only to keep Fastify off releases that want Node 22.
  console.log(npm(['install', '--engine-strict', '--no-audit', '--no-fund', SOURCES[kind](scratch)], folder).trim());
  await serveAndUse(folder);
  console.log(`Installed from ${kind}, Haabaan serves the website and the sample market.`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
