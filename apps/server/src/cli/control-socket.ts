import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { OperatorError } from '../operator-error';
import type { Progress, ReportProgress } from '../task';
import { failureText } from './failure-text';

export interface TaskCall {
  name: string;
  input: unknown;
}

export type TaskRunner = (call: TaskCall, report: ReportProgress) => Promise<unknown>;

type Message = { progress: Progress } | { output: unknown } | { failure: string } | { busy: true };

export interface ControlSocket {
  /** Until this is called, callers are told to wait. */
  accept: (runner: TaskRunner | null) => void;
  close: () => Promise<void>;
}

// A socket's path is limited to about 100 bytes, so it lies in a private temporary folder and this file points to it.
const addressFile = (dataDir: string): string => join(dataDir, 'control-address');

const lines = (socket: Socket): AsyncIterable<string> => createInterface({ input: socket, crlfDelay: Infinity });

/** Lets commands hand their work to the process that owns the embedded store. */
export async function openControlSocket(dataDir: string): Promise<ControlSocket> {
  let runner: TaskRunner | null = null;
  const answer = async (socket: Socket): Promise<void> => {
    const send = (message: Message): boolean => socket.write(`${JSON.stringify(message)}\n`);
    for await (const line of lines(socket)) {
      if (!runner) send({ busy: true });
      await runner?.(JSON.parse(line) as TaskCall, (progress) => send({ progress })).then(
        (output) => send({ output: output ?? null }),
        (error: unknown) => send({ failure: failureText(error) }),
      );
      break;
    }
  };
  const server = createServer((socket) => {
    socket.on('error', () => {});
    answer(socket).then(
      () => socket.end(),
      () => socket.destroy(),
    );
  });
  const folder = await mkdtemp(join(tmpdir(), 'haabaan-'));
  await once(server.listen(join(folder, 'control')), 'listening');
  await writeFile(addressFile(dataDir), join(folder, 'control'));
  return {
    accept: (next) => void (runner = next),
    close: async () => {
      server.close();
      await rm(addressFile(dataDir), { force: true });
      await rm(folder, { recursive: true, force: true });
    },
  };
}

/** A connection to the store's owner, or null if none is alive. */
export async function reachOwner(dataDir: string): Promise<Socket | null> {
  try {
    const socket = connect(await readFile(addressFile(dataDir), 'utf8'));
    await once(socket, 'connect');
    return socket.on('error', () => {});
  } catch {
    return null;
  }
}

/** Has the owner do a task. Null means that it takes none just now. */
export async function delegate(
  owner: Socket,
  call: TaskCall,
  report: ReportProgress,
): Promise<{ output: unknown } | null> {
  owner.write(`${JSON.stringify(call)}\n`);
  try {
    for await (const line of lines(owner)) {
      const message = JSON.parse(line) as Message;
      if ('progress' in message) report(message.progress);
      else if ('failure' in message) throw new OperatorError(message.failure);
      else return 'busy' in message ? null : message;
    }
  } finally {
    owner.destroy();
  }
  throw new OperatorError('The server stopped before it finished. Run the command again.');
}
