import { DrizzleQueryError } from 'drizzle-orm/errors';

/** PostgreSQL's data exceptions and JSON's syntax errors repeat the text that they could not read. */
const quotesInput = ({ name, code }: NodeJS.ErrnoException): boolean =>
  name === 'SyntaxError' || /^22...$/.test(`${code}`);

/** Keeps what locates a fault. A failed query's parameters and a database's details can hold tokens or chat text. */
export function describeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError)
    return { query: error.query.slice(0, 300), cause: describeError(error.cause) };
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack, cause, code } = error as NodeJS.ErrnoException;
  const words = quotesInput(error) ? { stack: stack?.split(message).at(-1) } : { message, stack };
  return { type: name, code, ...words, cause: cause === undefined ? undefined : describeError(cause) };
}
