import type { Command } from 'commander';
import { readSettings } from '../settings';
import { asOfOption } from './as-of-option';
import { runTask } from './run-task';

function summary(weeks: string[]): string {
  if (weeks.length === 0) return 'No week to build. A week is built once it has ended and a source was read in it.';
  if (weeks.length === 1) return `Built the week of ${weeks[0]}.`;
  return `Built ${weeks.length} weeks, from the week of ${weeks[0]} to the week of ${weeks.at(-1)}.`;
}

export function addPulseCommand(program: Command): void {
  program
    .command('pulse')
    .description('build every finished week of Market Pulse that is missing')
    .addOption(asOfOption())
    .action(async ({ asOf }: { asOf?: string }) => {
      const { weeks } = await runTask(readSettings(process.env), 'pulse', { asOf });
      console.log(summary(weeks));
    });
}
