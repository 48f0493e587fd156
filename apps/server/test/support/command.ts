import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const BIN = fileURLToPath(new URL('../../dist/haabaan.js', import.meta.url));

/** Starts the built command with only the settings given. `ended` holds its exit code and output. */
export function startCommand(args, environment, { cwd = undefined, nodeOptions = [], bin = BIN } = {}) {
  const child = spawn(process.execPath, [...nodeOptions, bin, ...args], {
    cwd,
    env: { PATH: process.env.PATH, ...environment },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  return { child, output, ended: once(child, 'close').then(([code]) => ({ code, ...output })) };
}

export const runCommand = (args, environment, options = {}) => startCommand(args, environment, options).ended;

/** Starts `haabaan serve` on a free port and waits until it prints its address. */
export async function startServeCommand(environment, args = ['--no-jobs'], options = {}) {
  const command = startCommand(['serve', ...args], { PORT: '0', ...environment }, options);
  const url = await new Promise((resolve, reject) => {
    command.child.stdout.on('data', () => {
      const address = /Haabaan is at (\S+)/.exec(command.output.stdout)?.[1];
      if (address) resolve(address);
    });
    command.ended.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)));
  });
  return { ...command, url, stop: (signal = 'SIGTERM') => (command.child.kill(signal), command.ended) };
}
