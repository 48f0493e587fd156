import type { Command } from 'commander';
import type { SourceSummary } from '../features/catalogue';
import type { DailyRunSummary } from '../jobs/daily-run';
import { readSettings } from '../settings';
import { asOfOption } from './as-of-option';
import { counted, holdLines, plural, printLines, refusalLines, removedText } from './catalogue-text';
import { runTask } from './run-task';

interface Options {
  asOf?: string;
  acceptRemovals?: string[];
  dryRun?: boolean;
  json?: boolean;
}

function sourceLines(source: SourceSummary, dryRun: boolean): string[] {
  const { portal, outcome, merged, reposted, returned, held, linksChecked, unusedColumns } = source;
  const removed = removedText(source.removed);
  if (outcome === 'dropped') return [`${portal}: no longer in the sources file; ${removed}`];
  if (outcome === 'failed') {
    const effect = Object.keys(source.removed).length > 0 ? `  ${removed}` : '  Its adverts stay as they were.';
    return [`${portal}: FAILED. ${source.error}`, effect];
  }
  const joined = [merged > 0 && counted(merged, 'merged'), reposted > 0 && counted(reposted, 'reposted')].filter(
    Boolean,
  );
  const counts = [
    counted(source.added, joined.length > 0 ? `added (${joined.join(', ')})` : 'added'),
    counted(source.changed, 'changed'),
    counted(source.unchanged, 'unchanged'),
    returned > 0 && counted(returned, 'back'),
    removed,
    counted(source.refused, 'refused'),
    linksChecked > 0 && `${plural(linksChecked, 'link')} checked`,
  ];
  const unused =
    dryRun && unusedColumns.length > 0 ? [`  Not read, unless named under "columns": ${unusedColumns.join(', ')}`] : [];
  return [
    `${portal}: ${counts.filter(Boolean).join(', ')}`,
    ...refusalLines(source.refusals),
    ...unused,
    ...holdLines(portal, held),
  ];
}

function runLines({ sources, dryRun, matches, alerts }: DailyRunSummary): string[] {
  return [
    ...(sources.length > 0
      ? sources.flatMap((source) => sourceLines(source, dryRun))
      : ['The sources file names no source.']),
    dryRun
      ? 'Dry run: nothing was stored, merged or visited.'
      : `Watches: ${plural(matches, 'match', 'matches')}, ${plural(alerts, 'alert')}.`,
  ];
}

async function ingest({ json, ...options }: Options): Promise<void> {
  const settings = readSettings(process.env);
  const summary = await runTask(settings, 'ingest', { ...options, sourcesFile: settings.sourcesFile });
  if (json) console.log(JSON.stringify(summary, null, 2));
  else printLines(runLines(summary));
  if (summary.sources.some(({ outcome }) => outcome === 'failed')) process.exitCode = 1;
}

export function addIngestCommand(program: Command): void {
  program
    .command('ingest')
    .description('do one whole run: read the sources, merge, check links, match watches')
    .addOption(asOfOption())
    .option(
      '--accept-removals <portal>',
      "apply a source's held removals; repeat it for several",
      (portal, earlier: string[] = []) => [...earlier, portal],
    )
    .option('--dry-run', 'read the sources and say what would change')
    .option('--json', 'print the summary as JSON')
    .action(ingest);
}
