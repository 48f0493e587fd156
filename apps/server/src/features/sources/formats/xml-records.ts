import { SaxesParser } from 'saxes';
import { SourceError } from '../contract';
import type { TextParser } from '../feed';
import { LIMITS } from '../limits';
import { oneLine, quoted } from '../values/text';

/** A child of the root. Keys are paths within it: `price`, `pictures/picture/picture_url`, `price@period`. */
export interface XmlRecord {
  name: string;
  values: Map<string, string[]>;
}

/** Streams the children of a root named one of `roots`. Entities that a document defines are never expanded. */
export function xmlRecords(roots: string[], onRecord: (record: XmlRecord) => void): TextParser {
  const parser = new SaxesParser();
  const paths: string[] = [];
  let values = new Map<string, string[]>();
  let [text, sinceRecord, started] = ['', 0, false];

  const put = (path: string, value: string): void => {
    if (!values.get(path)?.push(value)) values.set(path, [value]);
  };
  parser.on('opentag', ({ name, attributes }) => {
    if (paths.length === 0 && !roots.includes(name.toLowerCase())) {
      throw new SourceError(`It is not in its format: it starts with ${quoted(name)}, not <${roots[0]}>`);
    }
    if (paths.length >= LIMITS.nesting) throw new SourceError(`It is nested more than ${LIMITS.nesting} deep`);
    const path =
      paths.length < 2 ? '' : paths.length === 2 ? name.toLowerCase() : `${paths.at(-1)}/${name.toLowerCase()}`;
    paths.push(path);
    if (paths.length === 2) values = new Map();
    if (paths.length <= 3) text = '';
    for (const attribute in attributes) put(`${path}@${attribute}`, attributes[attribute]!);
    starts.push(text.length);
  });
  // An element's text includes that of elements within it, as when a description holds bare HTML.
  const starts: number[] = [];
  parser.on('text', (piece) => (text += piece));
  parser.on('cdata', (piece) => (text += piece));
  parser.on('closetag', ({ name }) => {
    const [path, start] = [paths.pop()!, starts.pop()!];
    if (path) put(path, text.slice(start).trim());
    if (paths.length > 2) text += '\n';
    if (paths.length !== 1) return;
    sinceRecord = 0;
    onRecord({ name: name.toLowerCase(), values });
  });

  let fault = 'It is not valid XML';
  parser.on('error', (error) => {
    throw new SourceError(`${fault}: ${oneLine(error.message, 120)}`);
  });
  return {
    write(piece) {
      if (sinceRecord > LIMITS.rowCharacters)
        throw new SourceError(`A row is longer than ${LIMITS.rowCharacters} characters`);
      sinceRecord += piece.length;
      // Templates often leave a blank line before the declaration.
      parser.write(started ? piece : piece.trimStart());
      started ||= piece.trim() !== '';
    },
    end() {
      if (paths.length > 0) fault = 'It is cut short';
      parser.close();
    },
  };
}
