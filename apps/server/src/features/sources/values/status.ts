import type { ClosedReason } from '../contract';
import { folded, remembering } from './text';

const CLOSED_WORDS: [ClosedReason, string][] = [
  ['sold', 'sold(?: ?out)?|sale agreed|ขาย(?:ไป|ได้|หมด|ออก)? ?แล้ว|ปิดการขาย(?:แล้ว)?|โอนแล้ว'],
  [
    'rented',
    'rented(?: out)?|leased|let agreed|(?:ปล่อย|ให้|ถูก)?เช่า(?:ไป)?แล้ว|มี(?:ผู้|คน)เช่าแล้ว|ปิดการเช่า(?:แล้ว)?|ไม่ว่าง(?:แล้ว)?',
  ],
  [
    'removed',
    'reserved|booked|under (?:offer|contract)|expired|withdrawn|delisted|off market|unavailable|(?:not|no longer) available|(?:ติด|ถูก)?จองแล้ว|ติดจอง|หมดอายุ(?:แล้ว)?|ปิดประกาศ(?:แล้ว)?',
  ],
];

/** These close an advert only in a status column. Elsewhere they may be about anything. */
const STATUS_WORDS: Partial<Record<ClosedReason, string>> = {
  rented: 'occupied|^let$|^(?:มีผู้|ติด)เช่า$',
  removed:
    'removed|deleted|trash(?:ed)?|on hold|taken|not active|ถอนประกาศ|ไม่(?:ขาย|ให้เช่า)แล้ว|inactive|closed|cancell?ed|archived|draft|hidden|unpublished|disabled|discontinued|out ?of ?stock|ยกเลิก|ลบแล้ว|ระงับ|^จอง$|^ปิด$',
};

function closedBy(toPattern: (words: string, reason: ClosedReason) => string): (text: string) => ClosedReason | null {
  const patterns = CLOSED_WORDS.map(([reason, words]) => [reason, new RegExp(toPattern(words, reason))] as const);
  return (text) => patterns.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

const inStatus = closedBy(
  (words, reason) => `(?<![a-z]|not (?:yet )?|to be |ยัง|ไม่)(?:${words}|${STATUS_WORDS[reason] ?? words})(?![a-z])`,
);

export const readStatus = remembering((cell) => {
  const text = folded(cell).replace(/[_-]/g, ' ');
  // "Available (was reserved)" is available.
  return /^(?:available|active|ว่าง)/.test(text) ? null : inStatus(text);
});

const NO_LETTERS = '[^a-zก-๙\\d]*';
const alone = closedBy((words) => `^${NO_LETTERS}(?:(?:status|price|สถานะ|ราคา) ?:? ?)?(?:${words})${NO_LETTERS}$`);
const asTag = closedBy(
  (words) =>
    `^${NO_LETTERS}(?:${words})(?: ?[\\])*!:|]| -|$|(?<=แล้ว) )|(?:[[(*|]|- ) ?(?:${words})(?: ?[\\])*]| [|-] |${NO_LETTERS}$)`,
);

/** Text that is nothing but "Sold" or the like, as where a price should be. */
export function closedLabel(text: string): ClosedReason | null {
  return text.length > 40 || /\d/.test(text) ? null : alone(folded(text));
}

const MAY_BE_CLOSED = new RegExp(CLOSED_WORDS.map(([, words]) => words).join('|'), 'i');

/** A title marked "[SOLD] …" or "ขายแล้ว …". "Sold furnished" and "Reserved parking" are not marks. */
export function closedTitle(title: string): ClosedReason | null {
  return MAY_BE_CLOSED.test(title) ? asTag(folded(title)) : null;
}
