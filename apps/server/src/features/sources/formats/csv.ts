import { CsvError, parse } from 'csv-parse/sync';
import { SourceError } from '../contract';
import { feedFormat, type TextParser } from '../feed';
import { FIELDS, type Field, type RawAdvert } from '../fields';
import { LIMITS } from '../limits';
import { digest, type Rows } from '../rows';
import type { Source } from '../source';
import { oneLine, quoted } from '../values/text';
import { matchColumns, missingColumn, unusedColumns } from './columns';
import { nextRecord } from './csv-records';

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_BEFORE_HEADER = 30;
const UNCLOSED = 'A quote (") opens a cell and is never closed';

/** The cells of each record, or null for one that cannot be parsed. */
function cellsOf(records: string[], delimiter: string): (string[] | null)[] {
  try {
    const options = { delimiter, record_delimiter: '\n', relax_quotes: true, relax_column_count: true };
    // csv-parse trims a cell by looking at each of its bytes, so it is asked to only where that matters.
    const text = records.join('\n');
    const parsed = parse(text, { ...options, ltrim: text.includes(' "') });
    if (parsed.length === records.length) return parsed;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
  }
  return records.length === 1 ? [null] : records.flatMap((record) => cellsOf([record], delimiter));
}

interface Header {
  text: string;
  delimiter: string;
  names: string[];
  positions: Map<Field, number>;
}

/** Reads a record as a header, by whichever delimiter gives the most of our fields. */
function asHeader(text: string, source: Source): Header {
  const readings = DELIMITERS.map((delimiter) => {
    const names = cellsOf([text], delimiter)[0] ?? [];
    return { text, delimiter, names, positions: matchColumns(names, source) };
  });
  return readings.sort((a, b) => b.positions.size - a.positions.size || b.names.length - a.names.length)[0]!;
}

function lacks(column: string, header: Header | undefined): SourceError {
  const names = oneLine(header?.names.join(', ') ?? '', 300);
  return new SourceError(`It has no column ${column}. Name the right one under "columns". Its header reads: ${names}`);
}

class CsvParser implements TextParser {
  private text = '';
  private afterReturn = false;
  private row = 0;
  private header: Header | undefined;
  private likeliest: Header | undefined;
  private headerDigest = '';

  constructor(
    private readonly source: Source,
    private readonly rows: Rows,
  ) {}

  write(piece: string): void {
    if (!piece) return;
    this.text += (this.afterReturn ? piece.replace(/^\n/, '') : piece).replace(/\r\n?/g, '\n');
    this.afterReturn = piece.endsWith('\r');
    this.take(false);
  }

  end(): void {
    this.take(true);
    if (!this.header) throw this.noHeader();
  }

  private noHeader(): SourceError {
    return lacks(missingColumn(this.likeliest?.positions ?? new Set(), this.source)!, this.likeliest);
  }

  private take(atEnd: boolean): void {
    const changed: { row: number; text: string; fingerprint: string }[] = [];
    let start = 0;
    while (start < this.text.length) {
      const delimiter = this.header?.delimiter ?? ',';
      // Past the limit on a row, a quote that is still open will not be closed.
      const overdue = this.text.length - start > LIMITS.rowCharacters;
      const record = nextRecord(this.text, start, delimiter, atEnd || overdue);
      if (!record) break;
      const unterminated = record.next > this.text.length;
      const { text } = record;
      const row = ++this.row;
      start = record.next;

      if (text.length > LIMITS.rowCharacters || (unterminated && !atEnd)) {
        throw new SourceError(`Row ${row} is longer than ${LIMITS.rowCharacters} characters`);
      }
      if (row > LIMITS.rows) throw new SourceError(`It has more than ${LIMITS.rows} rows, blank ones included`);
      if (!this.header) this.tryHeader(text);
      else if (/^[\s,;|"]*$/.test(text) || text === this.header.text) continue;
      else if (unterminated && this.isCutShort(text)) throw new SourceError(`It is cut short in row ${row}`);
      else if (record.unclosed) this.rows.refuse(row, this.advertIn(text.split(delimiter)), UNCLOSED);
      else {
        const fingerprint = this.rows.fingerprint(this.headerDigest + text);
        if (!this.rows.recall(row, fingerprint)) changed.push({ row, text, fingerprint });
      }
    }
    this.text = this.text.slice(start);
    if (changed.length === 0) return;
    const records = changed.map(({ text }) => text);
    cellsOf(records, this.header!.delimiter).forEach((cells, at) => this.addRow(changed[at]!, cells));
  }

  private tryHeader(text: string): void {
    const header = asHeader(text, this.source);
    if (missingColumn(header.positions, this.source)) {
      const score = ({ positions, names }: Header): number => positions.size * 1000 + names.filter(Boolean).length;
      if (!this.likeliest || score(header) > score(this.likeliest)) this.likeliest = header;
      if (this.row > LINES_BEFORE_HEADER) throw this.noHeader();
      return;
    }
    // Reading on without a mapped column would wipe that value from every advert.
    const lost = FIELDS.find((field) => this.source.columns[field] && !header.positions.has(field));
    if (lost) throw lacks(quoted(this.source.columns[lost]!), header);
    this.rows.noteUnused(unusedColumns(header.names, header.positions, this.source));
    this.header = header;
    this.headerDigest = digest(text);
  }

  /** CSV has no end mark. A last row that lacks both cells and a line end is the sign of a broken transfer. */
  private isCutShort(lastRecord: string): boolean {
    const { delimiter, names } = this.header!;
    return (cellsOf([lastRecord], delimiter)[0]?.length ?? 0) <= names.findLastIndex(Boolean);
  }

  private advertIn(cells: string[]): RawAdvert {
    const raw: RawAdvert = {};
    for (const [field, position] of this.header!.positions) raw[field] = cells[position];
    return raw;
  }

  private addRow(
    { row, text, fingerprint }: { row: number; text: string; fingerprint: string },
    cells: string[] | null,
  ): void {
    const { delimiter, names } = this.header!;
    if (!cells) return this.rows.refuse(row, this.advertIn(text.split(delimiter)), UNCLOSED);
    if (!cells.slice(names.length).some((cell) => cell.trim()))
      return this.rows.add(row, this.advertIn(cells), fingerprint);
    const reason = `It has ${cells.length} cells and the header ${names.length}: a value that holds "${delimiter}" needs quotes`;
    this.rows.refuse(row, this.advertIn(cells), reason);
  }
}

export const csv = feedFormat((source, rows) => new CsvParser(source, rows));
