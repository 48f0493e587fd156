import { Tokenizer, TokenParser, TokenType } from '@streamparser/json';
import { SourceError } from '../contract';
import type { TextParser } from '../feed';
import { LIMITS } from '../limits';
import { oneLine } from '../values/text';

export type JsonObject = Record<string, unknown>;

export function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** What lies at a path of keys, if anything. */
export function at(value: unknown, ...keys: string[]): unknown {
  return keys.reduce((inner, key) => (isObject(inner) ? inner[key] : undefined), value);
}

/** A value as a cell: a list is joined by "|", and a picture or a named thing gives its address or name. */
export function asCell(value: unknown): string {
  if (Array.isArray(value)) return value.map(asCell).filter(Boolean).join('|');
  if (!isObject(value)) return String(value ?? '');
  const inner = value.url ?? value.contentUrl ?? value.src ?? value.name;
  // Facilities also come as { "pool": true, "gym": false }.
  return asCell(inner ?? Object.keys(value).filter((key) => value[key] === true));
}

class ExactTokenizer extends Tokenizer {
  /** A long id would lose its last digits as a number. */
  protected override parseNumber(digits: string): number {
    return /^\d{16,}$/.test(digits) ? (digits as unknown as number) : Number(digits);
  }
}

export interface JsonValue {
  value: unknown;
  key: string | number | undefined;
  /** 0 for a whole document, 1 for a member of it. */
  depth: number;
}

export const JSON_RULES = 'JSON allows no comment, no NaN and no comma before ] or }';

const linesIn = (text: string): number => text.split('\n').length - 1;

/** Streams the values at `paths`, such as `$.items.*`, within the limits on nesting and on a row. */
export function jsonValues(
  paths: string[],
  onValue: (found: JsonValue) => void,
  { manyDocuments = false } = {},
): TextParser {
  const separator = manyDocuments ? '' : undefined;
  const tokenizer = new ExactTokenizer({ separator });
  const parser = new TokenParser({ paths, keepStack: false, separator });
  let [depth, sinceValue, line, written, tokenAt] = [0, 0, 1, 0, 0];

  tokenizer.onToken = (token) => {
    tokenAt = token.offset;
    if (token.token === TokenType.LEFT_BRACE || token.token === TokenType.LEFT_BRACKET) depth++;
    else if (token.token === TokenType.RIGHT_BRACE || token.token === TokenType.RIGHT_BRACKET) depth--;
    if (depth > LIMITS.nesting) throw new SourceError(`It is nested more than ${LIMITS.nesting} deep`);
    parser.write(token);
  };
  const found: JsonValue[] = [];
  parser.onValue = ({ value, key, parent, stack }) => {
    found.push({ value, key, depth: stack.length });
    // The parser would keep each value for the sake of a list that is itself asked for.
    if (Array.isArray(parent)) parent.length = 0;
    else if (parent) delete parent[key!];
  };

  const run = (step: () => void, text = ''): void => {
    try {
      step();
    } catch (error) {
      if (error instanceof SourceError) throw error;
      const { message } = error as Error;
      // The parser counts bytes, and gives no position for a token that is merely out of place.
      const bytes = Number(/chunk position "(\d+)"/.exec(message)?.[1] ?? Math.max(0, tokenAt - written));
      const where = line + linesIn(Buffer.from(text).toString('latin1', 0, bytes));
      const fault = oneLine(message.replace(/ (?:at chunk position|in state) .*/s, ''), 120);
      throw new SourceError(`It is not valid JSON, at line ${where}: ${fault}. ${JSON_RULES}`);
    }
    line += linesIn(text);
    written += Buffer.byteLength(text);
    if (found.length > 0) sinceValue = 0;
    found.splice(0).forEach(onValue);
  };
  return {
    write(text) {
      if (sinceValue > LIMITS.rowCharacters)
        throw new SourceError(`A row is longer than ${LIMITS.rowCharacters} characters`);
      sinceValue += text.length;
      run(() => tokenizer.write(text), text);
    },
    end() {
      if (depth > 0) throw new SourceError('It is cut short: its JSON is not closed');
      run(() => tokenizer.end());
    },
  };
}
