import { DAY_MS, dayStart } from '@haabaan/core/calendar';
import { folded, remembering } from './text';

const MONTHS = [
  'jan|มกรา|มค',
  'feb|กุมภา|กพ',
  'mar|มีนา|มีค',
  'apr|เมษา|เมย',
  'may|พฤษภา|พค',
  'jun|มิถุนา|มิย',
  'jul|กรกฎา|กค',
  'aug|สิงหา|สค',
  'sep|กันยา|กย',
  'oct|ตุลา|ตค',
  'nov|พฤศจิกา|พย',
  'dec|ธันวา|ธค',
].map((names) => new RegExp(names));

const BUDDHIST_ERA = 543;
const TIME = /(?:t|,? )(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?([ap]m)? ?(?:น\.?|(z|utc|gmt)? ?([+-]\d\d)?:?(\d\d)?)$/;
const SPREADSHEET_EPOCH = dayStart('1899-12-30').getTime();

function fullYear(year: number): number {
  // Two digits from 43 up are the Buddhist years 2543 (AD 2000) onwards.
  const written = year >= 100 ? year : year + (year < 43 ? 2000 : 2500);
  return written > 2400 ? written - BUDDHIST_ERA : written;
}

function yearMonthDay(text: string, monthFirst: boolean): (number | undefined)[] {
  const numbers = (/^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? []).map(Number);
  const [first = 0, second, third] = numbers;
  const letters = text.replaceAll('.', '');
  const named = MONTHS.findIndex((names) => names.test(letters)) + 1;
  if (numbers.length !== (named ? 2 : 3)) return [];
  if (named) return first > 31 ? [first, named, second] : [second, named, first];
  if (first > 31) return numbers;
  return monthFirst ? [third, first, second] : [third, second, first];
}

/** The start of the Bangkok day that the text names, or NaN. */
function startOfDay(text: string, monthFirst: boolean): number {
  if (/^\d{5}(?:\.\d+)?$/.test(text)) return SPREADSHEET_EPOCH + Math.floor(Number(text)) * DAY_MS;
  const [year = NaN, month = NaN, day = NaN] = yearMonthDay(text, monthFirst);
  const date = new Date(Date.UTC(fullYear(year), month - 1, day));
  if (date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day) return NaN;
  return dayStart(date.toISOString().slice(0, 10)).getTime();
}

function sinceMidnight([, hour, minute, second = '0', half, utc, zoneHours, zoneMinutes = '0']: string[]): number {
  const hours = half ? (Number(hour) % 12) + (half === 'pm' ? 12 : 0) : Number(hour);
  const zone = zoneHours ? Number(zoneHours) * 60 + Number(zoneHours[0] + zoneMinutes) : utc ? 0 : 7 * 60;
  return ((hours * 60 + Number(minute) + 7 * 60 - zone) * 60 + Number(second)) * 1000;
}

const [EARLIEST, LATEST] = [Date.UTC(1990, 0), Date.UTC(2200, 0)];

/**
 * A date in either era, in Bangkok's time unless it names a zone, or null.
 * One with no time of day is the day's first moment or, for a deadline, its last.
 */
export function readDate(cell: string, { monthFirst = false, deadline = false } = {}): Date | null {
  if (!cell) return null;
  const text = folded(cell);
  const time = TIME.exec(text);
  const moment = /^\d{10}(?:\d{3})?$/.test(text)
    ? Number(text.padEnd(13, '0'))
    : startOfDay(text.slice(0, time?.index), monthFirst) + (time ? sinceMidnight(time) : deadline ? DAY_MS - 1 : 0);
  return moment >= EARLIEST && moment < LATEST ? new Date(moment) : null;
}

/** Those who write a Buddhist year, or dots, put the day first. */
const ALWAYS_DAY_FIRST = /^\d\d?\.\d\d?\.|^\d\d?\D\d\d?\D(?:2[4-7]\d\d|4[3-9]|[5-9]\d)(?!\d)/;

/** What a date shows of its source's habit: `either` if the habit decides its meaning, and null if it has no bearing. */
export const monthComesFirst = remembering((cell): boolean | 'either' | null => {
  const [dayFirst, monthFirst] = [false, true].map((monthFirst) => readDate(cell, { monthFirst })?.getTime());
  if (dayFirst === monthFirst) return null;
  if (dayFirst === undefined || monthFirst === undefined) return dayFirst === undefined;
  return ALWAYS_DAY_FIRST.test(folded(cell)) ? false : 'either';
});
