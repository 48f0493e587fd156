import { withSeparators } from '@haabaan/core/money';
import type { RefusedRows } from '../db/schema/catalogue';
import type { RemovedByReason } from '../features/catalogue';

const REASONS_SHOWN = 10;

export const counted = (count: number, what: string): string => `${withSeparators(count)} ${what}`;

export const plural = (count: number, noun: string, nouns = `${noun}s`): string =>
  counted(count, count === 1 ? noun : nouns);

export function removedText(removed: RemovedByReason): string {
  const groups = Object.entries(removed);
  const total = groups.reduce((sum, [, count]) => sum + count, 0);
  const reasons = groups.map(([reason, count]) =>
    counted(count, reason === 'removed' ? 'no longer listed' : reason.replace('_', ' ')),
  );
  return counted(total, total > 0 ? `removed (${reasons.join(', ')})` : 'removed');
}

export function refusalLines(refusals: RefusedRows[]): string[] {
  const lines = refusals
    .toSorted((a, b) => b.count - a.count)
    .map(({ reason, count, rows }) => {
      const more = count > rows.length ? ` and ${withSeparators(count - rows.length)} more` : '';
      return `  ${count === 1 ? 'row' : 'rows'} ${rows.join(', ')}${more}: ${reason}`;
    });
  const left = lines.length - REASONS_SHOWN;
  return left > 0
    ? [...lines.slice(0, REASONS_SHOWN), `  and ${plural(left, 'more reason')}; --json lists them`]
    : lines;
}

const shellWord = (text: string): string => (/^\w[\w.-]*$/.test(text) ? text : `'${text.replaceAll("'", `'\\''`)}'`);

export function holdLines(portal: string, held: number): string[] {
  const accept = `haabaan ingest --accept-removals ${shellWord(portal)}`;
  return held > 0 ? [`  ${plural(held, 'removal')} held. If they are real: ${accept}`] : [];
}

/** Prints lines that may quote a source, whose control characters a terminal would obey. */
export function printLines(lines: string[]): void {
  console.log(lines.map((line) => line.replace(/\p{Cc}/gu, ' ')).join('\n'));
}
