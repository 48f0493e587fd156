import { DrizzleQueryError } from 'drizzle-orm';
import { destination, pino, type Logger } from 'pino';

/** Keeps what locates a fault. A failed query's parameters and a database's details can hold tokens or chat text. */
export function describeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError)
    return { query: error.query.slice(0, 300), cause: describeError(error.cause) };
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack, cause, code } = error as NodeJS.ErrnoException;
  return { type: name, code, message, stack, cause: cause === undefined ? undefined : describeError(cause) };
}

/** Logs go to standard error, which leaves standard output to a command's result. */
export function createLog(level: string): Logger {
  return pino(
    {
      level,
      serializers: { err: describeError },
      // Without a message of its own, pino would print the error's, parameters and all.
      hooks: {
        logMethod(args, method) {
          method.apply(this, typeof args[0] === 'string' || args[1] ? args : [args[0], 'Failed']);
        },
      },
    },
    destination(2),
  );
}
