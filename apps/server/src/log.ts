import { destination, pino, stdTimeFunctions, type DestinationStream, type Logger } from 'pino';
import { isOutage } from './db/outage';
import { describeError } from './describe-error';

const OUTAGE_QUIET_MS = 30_000;

/** Logs go to standard error, which leaves standard output to a command's result. */
export function createLog(level: string, output: DestinationStream = destination(2)): Logger {
  const quietUntil = new Map<unknown, number>();
  return pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      serializers: { err: describeError },
      hooks: {
        logMethod(args, method) {
          const [subject, words] = args as unknown[];
          if (typeof subject === 'string') return method.apply(this, args);
          const err = subject instanceof Error ? subject : (subject as { err?: unknown } | null)?.err;
          // An outage fails thousands of requests in the same way.
          if (isOutage(err)) {
            if (performance.now() < (quietUntil.get(words) ?? 0)) return;
            quietUntil.set(words, performance.now() + OUTAGE_QUIET_MS);
          }
          // Pino and Fastify would print the error's own message, parameters and all.
          const ownWords = words && words !== (err as Error | undefined)?.message;
          method.apply(this, ownWords ? args : [subject, 'Failed']);
        },
      },
    },
    output,
  );
}
