#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { Command } from 'commander';
import { version } from '../../../../package.json';
import { OperatorError } from '../operator-error';
import { addBackupCommands } from './backup-commands';
import { addIngestCommand } from './ingest-command';
import { addPulseCommand } from './pulse-command';
import { addServeCommand } from './serve-command';
import { addStatusCommand } from './status-command';

if (existsSync('.env')) process.loadEnvFile('.env');

const program = new Command('haabaan').description('A home finder for Thailand').version(version).showHelpAfterError();
for (const add of [addServeCommand, addIngestCommand, addPulseCommand, addStatusCommand, addBackupCommands])
  add(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
// Once the output is written, an idle keep-alive or a library's timer is no reason to stay.
process.stdout.write('', () => process.exit());
