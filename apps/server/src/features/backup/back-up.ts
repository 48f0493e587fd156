import { randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';
import { OperatorError } from '../../operator-error';
import type { Task } from '../../task';

/** Writes the embedded store to a file, which is either replaced whole or left as it was. */
export const backUp: Task<{ file: string }, { bytes: number }> = async ({ dump }, { file }, report) => {
  if (!dump) throw new Error('Only the embedded store can be dumped');
  report({ step: 'Backing up', done: 0, total: null });
  const archive = await dump();
  const partial = `${file}.${randomUUID()}.partial`;
  try {
    await writeFile(partial, archive.stream(), { flag: 'wx', mode: 0o600, flush: true });
    await rename(partial, file);
  } catch (error) {
    await rm(partial, { force: true }).catch(() => {});
    throw new OperatorError(`Could not write ${file} (${(error as NodeJS.ErrnoException).code}).`, { cause: error });
  }
  return { bytes: archive.size };
};
