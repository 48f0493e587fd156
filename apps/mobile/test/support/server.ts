import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** The real server, in a process of its own because it cannot run inside React Native's test environment. */
export async function startServerProcess(environment) {
  const child = fork(join(__dirname, 'server-process.mts'), [JSON.stringify(environment)], {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
    cwd: join(__dirname, '../../../..'),
  });
  const ended = once(child, 'exit');
  const [{ url }] = await Promise.race([
    once(child, 'message'),
    ended.then(() => Promise.reject(new Error('The test server did not start.'))),
  ]);

  const waiting = new Map();
  child.on('message', ({ id, ...answer }) => waiting.get(id)(answer));
  const remote =
    (command) =>
    async (...args) => {
      const id = waiting.size;
      const { result, failure } = await new Promise((resolve) => {
        waiting.set(id, resolve);
        child.send({ id, command, args });
      });
      if (failure) throw new Error(failure);
      return result;
    };

  return {
    url,
    seed: remote('seed'),
    setTime: remote('setTime'),
    /** `call(method, path, body, headers)` gives `{ status, body }`. */
    call: remote('call'),
    faults: { add: remote('addFault'), clear: remote('clearFaults') },
    /** `run(file, name, ...args)` calls a module's export in the server's process, with the test server first. */
    run: remote('run'),
    close: () => (child.disconnect(), ended),
  };
}
