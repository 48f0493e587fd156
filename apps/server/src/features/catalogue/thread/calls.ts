import type { MessagePort, Worker } from 'node:worker_threads';
import { DrizzleQueryError } from 'drizzle-orm';
import { OperatorError } from '../../../operator-error';

type Functions = Record<string, (...args: never[]) => unknown>;

export type Remote<Offered extends Functions> = <Name extends keyof Offered & string>(
  name: Name,
  ...args: Parameters<Offered[Name]>
) => Promise<Awaited<ReturnType<Offered[Name]>>>;

/** What tells an outage from a fault. Sending the error itself would drop its class and its code. */
type Failure = Pick<NodeJS.ErrnoException, 'message' | 'stack' | 'code' | 'syscall'> & { forOperator: boolean };

type Message = { id: number } & ({ name: string; args: never[] } | { result: unknown } | { failure: Failure });

function failureOf(error: unknown): Failure {
  // A failed query's own message holds a whole batch of rows.
  if (error instanceof DrizzleQueryError) return failureOf(error.cause);
  const { message, stack, code, syscall } = error as NodeJS.ErrnoException;
  return { message, stack, code, syscall, forOperator: error instanceof OperatorError };
}

const errorOf = ({ forOperator, ...fields }: Failure): Error =>
  Object.assign(forOperator ? new OperatorError() : new Error(), fields);

/** Answers the other thread's calls to `offered`, and returns the way to call it. Calls fail if that thread ends. */
export function exchangeCalls<Theirs extends Functions>(
  other: Worker | MessagePort,
  offered: Functions,
): Remote<Theirs> {
  const waiting = new Map<number, { resolve: (result: never) => void; reject: (error: Error) => void }>();
  let sent = 0;
  let ended: Error | undefined;

  other.on('message', async (message: Message) => {
    const { id } = message;
    if ('name' in message) {
      try {
        other.postMessage({ id, result: await offered[message.name]!(...message.args) });
      } catch (error) {
        other.postMessage({ id, failure: failureOf(error) });
      }
      return;
    }
    if ('failure' in message) waiting.get(id)?.reject(errorOf(message.failure));
    else waiting.get(id)?.resolve(message.result as never);
    waiting.delete(id);
  });
  other.on('error', (error: Error) => (ended = error));
  other.on('exit', () => {
    ended ??= new Error('The thread has ended');
    for (const { reject } of waiting.values()) reject(ended);
  });

  return (name, ...args) =>
    new Promise((resolve, reject) => {
      if (ended) return reject(ended);
      waiting.set(++sent, { resolve, reject });
      other.postMessage({ id: sent, name, args });
    });
}

const PROGRESS_EVERY_MS = 100;

/** Passes on the first report of each step, then a few a second. */
export function sparingly<Report>(
  send: (report: Report) => unknown,
  stepOf = (_: Report) => '',
): (report: Report) => void {
  let [step, sentAt] = ['', -Infinity];
  return (report) => {
    if (stepOf(report) === step && performance.now() - sentAt < PROGRESS_EVERY_MS) return;
    [step, sentAt] = [stepOf(report), performance.now()];
    send(report);
  };
}
