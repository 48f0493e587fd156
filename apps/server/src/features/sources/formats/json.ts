import { SourceError } from '../contract';
import { feedFormat, type TextParser } from '../feed';
import { FIELDS, type Field, type RawAdvert } from '../fields';
import { remembering } from '../values/text';
import { matchColumns, missingColumn, unusedColumns } from './columns';
import { asCell, at, isObject, jsonValues, type JsonObject } from './json-values';

// Taking a first page for the whole would remove every advert on the others.
const NEXT_PAGE = /^(?:next(?:_?(?:page|cursor))?(?:_?url)?|has_?(?:more|next))$/i;
const TOTAL = /^(?:total|count|total_?(?:count|items|results))$/i;
const ONE_PAGE = 'It is one page of a longer list. Give an address that returns every advert';

/** A list of adverts: the whole document, a member of it such as `{ "data": [...] }`, or one advert a line. */
export const json = feedFormat((source, rows) => {
  const paths = FIELDS.flatMap((field) => {
    const keys = source.columns[field]?.split('.') ?? [];
    return keys.length > 1 ? [{ field, keys }] : [];
  });
  const positionsFor = remembering((lines) => {
    const names = lines.split('\n');
    const positions = matchColumns(names, source);
    rows.noteUnused(unusedColumns(names, positions, source));
    return positions;
  });
  const seen = new Set<Field>();
  let row = 0;
  let promised = 0;
  let isList = false;

  function advertIn(item: JsonObject): RawAdvert {
    const raw: RawAdvert = {};
    const values = Object.values(item);
    const names = Object.keys(item).map((name) => name.replaceAll('\n', ' '));
    const put = (field: Field, value: unknown): void => {
      if (value === undefined) return;
      raw[field] = asCell(value);
      seen.add(field);
    };
    for (const [field, position] of positionsFor(names.join('\n'))) put(field, values[position]);
    for (const { field, keys } of paths) put(field, at(item, ...keys));
    return raw;
  }

  function add(item: unknown): void {
    if (isObject(item)) rows.add(++row, advertIn(item));
    else rows.refuse(++row, {}, 'It is not an object');
  }

  function parserFor(start: string): TextParser {
    isList = start.startsWith('[');
    if (isList) return jsonValues(['$.*'], ({ value }) => add(value));
    if (/\.(?:jsonl|ndjson)\b/i.test(source.location)) {
      return jsonValues(['$'], ({ value }) => add(value), { manyDocuments: true });
    }
    return jsonValues(['$.*', '$.*.*'], ({ value, key, depth }) => {
      if (value && NEXT_PAGE.test(String(key))) throw new SourceError(ONE_PAGE);
      if (typeof value === 'number' && TOTAL.test(String(key))) promised = value;
      if (depth === 1)
        isList ||= Array.isArray(value) && /^(?:data|items|listings|properties|results|rows)$/i.test(String(key));
      else if (typeof key === 'number' && isObject(value)) add(value);
    });
  }

  let parser: TextParser | undefined;
  return {
    write(text) {
      if (text.trim()) parser ??= parserFor(text.trimStart());
      parser?.write(text);
    },
    end() {
      parser?.end();
      if (row === 0 && !isList) throw new SourceError('It holds no list of adverts');
      if (row < promised) throw new SourceError(ONE_PAGE);
      const missing = row > 0 && missingColumn(seen, source);
      if (missing) throw new SourceError(`No row has ${missing}. Name the right key under "columns"`);
    },
  };
});
