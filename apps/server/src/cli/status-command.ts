import type { Command } from 'commander';
import type { SourceStatus, Status } from '../features/catalogue';
import { readSettings } from '../settings';
import { counted, holdLines, printLines, refusalLines, removedText } from './catalogue-text';
import { runTask } from './run-task';

// Sweden writes dates as ISO 8601 does.
const inBangkok = (moment: string): string =>
  new Date(moment).toLocaleString('sv-SE', { timeZone: 'Asia/Bangkok', dateStyle: 'short', timeStyle: 'short' });

function sourceLines(source: SourceStatus): string[] {
  const { portal, attention, lastGoodReadAt, confirmedShare } = source;
  const confirmed = confirmedShare === null ? '' : `, ${Math.floor(confirmedShare * 100)}% confirmed in the last day`;
  return [
    `${portal}: ${attention.length > 0 ? 'NEEDS ATTENTION' : 'healthy'}`,
    ...attention.map((fault) => `  ! ${fault}`),
    `  Last good read: ${lastGoodReadAt ? inBangkok(lastGoodReadAt) : 'never'}`,
    `  ${counted(source.active, 'active')}${confirmed}`,
    `  Last run: ${counted(source.added, 'added')}, ${removedText(source.removed)}, ${counted(source.refused, 'refused')}`,
    ...refusalLines(source.refusals).map((line) => `  ${line}`),
    ...holdLines(portal, source.held),
    '',
  ];
}

function runLine({ at, startedAt, finishedAt }: Status['runs'][number], index: number): string {
  const unfinished = index === 0 ? 'under way or interrupted' : 'interrupted';
  const seconds = finishedAt && Math.ceil((Date.parse(finishedAt) - Date.parse(startedAt)) / 1000);
  return `  ${inBangkok(at)}  ${finishedAt ? `took ${seconds} s` : unfinished}`;
}

async function status({ json }: { json?: boolean }): Promise<void> {
  const settings = readSettings(process.env);
  const report = await runTask(settings, 'status', { sourcesFile: settings.sourcesFile });
  const runs = report.runs.length > 0 ? ['Last runs (Bangkok time):', ...report.runs.map(runLine)] : ['No run yet.'];
  if (json) console.log(JSON.stringify(report, null, 2));
  else printLines([...report.sources.flatMap(sourceLines), ...runs]);
  if (report.sources.some(({ attention }) => attention.length > 0)) process.exitCode = 1;
}

export function addStatusCommand(program: Command): void {
  program
    .command('status')
    .description("show each source's health, held removals and the last runs")
    .option('--json', 'print it as JSON')
    .action(status);
}
