import { inspect } from 'node:util';
import { isOutage } from '../db/outage';
import { describeError } from '../describe-error';
import { OperatorError } from '../operator-error';

/** Why a command failed, for its operator. It often ends up in a log, so it holds no query's parameters. */
export function failureText(error: unknown): string {
  if (error instanceof OperatorError) return error.message;
  if (isOutage(error)) return 'Lost the connection to the database. Run the command again once it is back.';
  const { name, message, syscall } = (error ?? {}) as NodeJS.ErrnoException;
  if (name === 'AbortError') return 'The server stopped before it finished. Run the command again.';
  // Such as a folder that cannot be written, or a full disk.
  if (syscall) return `The system refused: ${message}`;
  return inspect(describeError(error), { depth: null });
}
