import { execFileSync, spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN = '/usr/lib/postgresql';

function program(name) {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => b - a) : [];
  const folders = [...process.env.PATH.split(delimiter), ...versions.map((version) => join(DEBIAN, version, 'bin'))];
  const folder = folders.find((each) => existsSync(join(each, 'initdb')));
  if (!folder) throw new Error("Install PostgreSQL's server, and put its initdb on the PATH.");
  return join(folder, name);
}

/** Below the range that the system hands out, so that it stays free while its server restarts. */
export async function steadyPort() {
  for (;;) {
    const port = randomInt(10_000, 30_000);
    const probe = createServer().listen(port, '127.0.0.1');
    if (await once(probe, 'listening').catch(() => false)) return once(probe.close(), 'close').then(() => port);
  }
}

/** PostgreSQL refuses to run as root. */
function unprivileged(dir) {
  if (process.getuid() !== 0) return {};
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'nobody'])));
  chownSync(dir, uid, gid);
  return { uid, gid };
}

/** Starts a throwaway PostgreSQL on loopback, from the installed programs. */
export async function startPostgres() {
  const dir = mkdtempSync(join(tmpdir(), 'haabaan-postgres-'));
  const options = { cwd: dir, env: { ...process.env, LC_ALL: 'C' }, ...unprivileged(dir) };
  const locale = process.platform === 'darwin' ? 'en_US.UTF-8' : 'C.UTF-8';
  const setUp = [
    '-D',
    dir,
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    `--locale=${locale}`,
    '--lc-messages=C',
    '-N',
  ];
  execFileSync(program('initdb'), setUp, options);
  const port = await steadyPort();
  let server, ended;

  function start() {
    const args = ['-D', dir, '-h', '127.0.0.1', '-p', `${port}`, '-k', '', '-N', '300', '-F'];
    server = spawn(program('postgres'), args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
    ended = once(server, 'close');
    let log = '';
    return new Promise((resolve, reject) => {
      server.stderr.on('data', function awaitReady(text) {
        if (!(log += text).includes('ready to accept connections')) return;
        server.stderr.off('data', awaitReady).resume();
        resolve();
      });
      ended.then(() => reject(new Error(`PostgreSQL did not start: ${log}`)), reject);
    });
  }
  /** SIGINT is an orderly stop. SIGQUIT is as good as a crash: the next start recovers from the log. */
  const stop = (signal) => (server.kill(signal), ended);

  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove: () => stop('SIGQUIT').then(() => rmSync(dir, { recursive: true, force: true })),
  };
}
