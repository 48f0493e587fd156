import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Command } from 'commander';
import { OperatorError } from '../operator-error';
import { readSettings, type Settings } from '../settings';
import { ownStore, storeFolder } from './ownership';
import { runTask } from './run-task';

function embeddedSettings(): Settings {
  // With no sources file the settings drop DATABASE_URL, and the sample store would pass for the operator's data.
  if (process.env.DATABASE_URL)
    throw new OperatorError('DATABASE_URL is set, so the data is in PostgreSQL. Use pg_dump and pg_restore for it.');
  return readSettings(process.env);
}

async function backup(given: string): Promise<void> {
  // A running server may write it, from another working folder.
  const file = resolve(given);
  const settings = embeddedSettings();
  const folder = storeFolder(settings);
  // Opening it would make an empty one, whose backup might replace a good file.
  if (!existsSync(folder)) throw new OperatorError(`There is no store in ${folder}. Check DATA_DIR and SOURCES_FILE.`);
  const { bytes } = await runTask(settings, 'backup', { file });
  console.log(`Backed up ${folder} to ${file} (${(bytes / 1e6).toFixed(1)} MB).`);
}

async function restore(file: string): Promise<void> {
  const settings = embeddedSettings();
  const { restoreStore } = await import('../features/backup');
  const claim = await ownStore(settings, async (owner) => owner.destroy());
  if ('answer' in claim)
    throw new OperatorError('A server or another haabaan command has the store open. Stop it, then restore.');
  const aside = await restoreStore(file, storeFolder(settings)).finally(claim.ownership.release);
  console.log(`Restored ${file} to ${storeFolder(settings)}.`);
  if (aside) console.log(`The store that it replaced is kept in ${aside}.`);
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('write the embedded store to a file, also while the server runs')
    .argument('<file>', 'the file to write')
    .action(backup);
  program
    .command('restore')
    .description('replace the embedded store with a backup, keeping the old one aside')
    .argument('<file>', 'a file that backup wrote')
    .action(restore);
}
