import { inArabicDigits } from '@haabaan/core/amounts';
import { load } from 'cheerio/slim';
import { LIMITS } from '../limits';

// What PostgreSQL cannot store, a terminal would obey, or would turn the text around it. Most cells are spared the slow test.
const NOT_TEXT = /(?![\t\n\r])\p{Cc}|[\p{Cs}\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/gu;
const MAYBE_NOT_TEXT = /[^ -~ก-๛]/;
const NO_VALUE = /^(?:[-–—?]+|#?n\/a|n\.?a\.?|nan|null|nil|none|undefined|unknown|\\n|#\w+!|ไม่มี|ไม่ระบุ|ไม่ทราบ)$/i;
const SPREADSHEET_TEXT = /^(?:="(.*)"|'([\d.,]+))$/;

/** A cell's text, or '' for any of the ways in which exports say that there is none. */
export function cellText(cell: string | undefined): string {
  if (!cell) return '';
  const text = (MAYBE_NOT_TEXT.test(cell) ? cell.replace(NOT_TEXT, '') : cell).trim();
  if (text[0] === '=' || text[0] === "'") return text.replace(SPREADSHEET_TEXT, '$1$2');
  return NO_VALUE.test(text) ? '' : text;
}

export function shortened(text: string, characters: number): string {
  return text.length > characters ? text.slice(0, characters).replace(/[\ud800-\udbff]$/, '') : text;
}

export function oneLine(text: string, characters: number): string {
  return shortened(text.replace(/\s{2,}|[^\S ]/g, ' '), characters).trim();
}

/** A value as a refusal shows it. */
export function quoted(text: string): string {
  return `"${oneLine(text, 60)}"`;
}

/** The form that patterns are matched against: lower case, Arabic digits, "m2" for "m²" and plain dashes. */
export function folded(text: string, characters: number = LIMITS.valueCharacters): string {
  const line = oneLine(text, characters).toLowerCase();
  if (!/[^ -~]/.test(line)) return line;
  return inArabicDigits(line)
    .normalize('NFKC')
    .replace(/\u0e4d\u0e32/g, 'ำ')
    .replace(/เเ/g, 'แ')
    .replace(/[–—−]/g, '-');
}

export const isThai = (text: string): boolean => /[ก-ฮ]/.test(text);

const FORMATTING = /<\/?(?:p|br|div|ul|li|b|strong|em|span|h\d)\b[^<>]*>|&(?:amp|nbsp|quot|#\d+|#x[\da-f]+);/i;
const LINE_ENDS = /<(?:br|\/p|\/div|\/li|\/h\d|\/tr)\b[^<>]*>/gi;

/** Prose from a source, which often comes as HTML from the agency's editor. */
export function prose(cell: string): string {
  let text = shortened(cell, LIMITS.descriptionCharacters);
  if (FORMATTING.test(text)) {
    const $ = load(text.replace(LINE_ENDS, '$&\n'));
    $('script, style').remove();
    text = cellText($.root().text());
  }
  return text.replace(/\r\n?/g, '\n').replace(/\n{3,}/g, '\n\n');
}

const REMEMBERED_VALUES = 5000;

/** For columns that repeat a few values over many rows. */
export function remembering<Value>(read: (text: string) => Value): (text: string) => Value {
  const values = new Map<string, Value>();
  return (text) => {
    if (values.has(text)) return values.get(text) as Value;
    if (values.size >= REMEMBERED_VALUES) values.clear();
    const value = read(text);
    // A copy, because a slice would keep the whole chunk of the feed that it was cut from.
    if (text.length <= LIMITS.valueCharacters) values.set(structuredClone(text), value);
    return value;
  };
}
