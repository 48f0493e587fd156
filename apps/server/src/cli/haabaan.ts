#!/usr/bin/env node
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { Command } from 'commander';
import { version } from '../../../../package.json';
import { addBackupCommands } from './backup-commands';
import { failureText } from './failure-text';
import { addIngestCommand } from './ingest-command';
import { addPulseCommand } from './pulse-command';
import { addServeCommand } from './serve-command';
import { addStatusCommand } from './status-command';

/** The decoder drops a byte-order mark, which Node's own loader would take for part of the first name. */
function loadEnvFile(): void {
  if (existsSync('.env'))
    Object.assign(process.env, parseEnv(new TextDecoder().decode(readFileSync('.env'))), { ...process.env });
}

const program = new Command('haabaan').description('A home finder for Thailand').version(version).showHelpAfterError();
for (const add of [addServeCommand, addIngestCommand, addPulseCommand, addStatusCommand, addBackupCommands])
  add(program);

try {
  loadEnvFile();
  await program.parseAsync();
} catch (error) {
  console.error(failureText(error));
  process.exitCode = 1;
}
// Once the output is written, an idle keep-alive or a library's timer is no reason to stay.
process.stdout.write('', () => process.exit());
