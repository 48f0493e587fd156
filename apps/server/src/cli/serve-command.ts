import type { Command } from 'commander';

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('serve the API, the website, sockets and scheduled jobs')
    .option('--no-jobs', 'schedule and catch up nothing')
    .option('--lan', 'let a phone on the same network in')
    .action(async (options) => (await import('./serve')).serve(options));
}
