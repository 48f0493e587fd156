export interface CsvRecord {
  text: string;
  /** Where the next record starts. */
  next: number;
  /** A quote opens a cell and nothing closes it. `text` then stops at the end of that line. */
  unclosed: boolean;
}

/**
 * Finds where records end, without reading their cells. That lets an unchanged row be skipped unparsed,
 * and keeps a stray quote from swallowing the rows after it. `text` has "\n" line ends.
 * Returns null while more text is needed to tell.
 */
export function nextRecord(text: string, start: number, delimiter: string, isLast: boolean): CsvRecord | null {
  const endOfLine = (from: number): number => {
    const end = text.indexOf('\n', from);
    return end < 0 ? text.length : end;
  };
  const recordTo = (end: number, unclosed = false): CsvRecord | null =>
    end < text.length || isLast ? { text: text.slice(start, end), next: end + 1, unclosed } : null;

  let end = endOfLine(start);
  for (let from = start; ;) {
    const quote = text.slice(from, end).indexOf('"');
    if (quote < 0) return recordTo(end);
    const opening = from + quote;
    from = opening + 1;

    let before = opening - 1;
    while (before >= start && text[before] === ' ') before--;
    if (before >= start && text[before] !== delimiter) continue;

    let closing = text.indexOf('"', from);
    while (closing >= 0 && text[closing + 1] === '"') closing = text.indexOf('"', closing + 2);
    if (closing < 0 || closing === text.length - 1) {
      if (!isLast) return null;
      if (closing < 0) return recordTo(end, true);
    }
    if (closing > end) {
      const after = text[closing + 1] ?? '\n';
      if (after !== delimiter && after !== '\n') return recordTo(end, true);
      end = endOfLine(closing);
    }
    from = closing + 1;
  }
}
