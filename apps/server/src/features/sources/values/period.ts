import type { RentPeriod } from '@haabaan/core/vocabulary';
import { folded, remembering } from './text';

/** `holiday` is a day or a week, and `other` any span that is not shown, such as a quarter. */
export type Period = RentPeriod | 'holiday' | 'other';

const SPANS: [period: Period, nouns: string, adverbs: string, initials: string][] = [
  ['month', 'months?|mon?|mth|เดือน|ด\\.?(?![ก-๙])', 'monthly|pcm|p[./]?m|รายเดือน', 'm'],
  ['year', 'years?|yr|ann|annum|ปี', 'yearly|annual(?:ly)?|p\\.?a|รายปี', 'y'],
  [
    'holiday',
    'days?|nights?|weeks?|wk|wee|วัน|คืน|สัปดาห์|อาทิตย์',
    '(?:daily|nightly|weekly)(?! [a-z])|pw|รายวัน|รายสัปดาห์',
    '[dnw]',
  ],
  ['other', 'quarter|season|term|hour|ไตรมาส|เทอม|ชั่วโมง', 'quarterly|รายไตรมาส', 'q'],
];

/** Surest first. A noun that stands anywhere else is not a period: "25,000, free next year". */
const PATTERNS = [
  ...SPANS.map(
    ([period, nouns, , initials]) =>
      [period, `(?:/|\\bper |\\ba |ต่อ) ?(?:${nouns}|${initials})(?![a-z])|(?:${nouns})ละ`] as const,
  ),
  ...SPANS.map(
    ([period, nouns, adverbs]) =>
      [period, `(?<![a-z])(?:${adverbs})(?![a-z])|(?:\\d[km]?|฿|thb|baht|บาท) ?(?:${nouns})$`] as const,
  ),
].map(([period, pattern]) => [period, new RegExp(pattern)] as const);

/** The period that the folded text of a price gives. */
export function periodIn(text: string): Period | undefined {
  return PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** The period that a column of its own gives. */
export const readPeriod = remembering((cell): Period | undefined => {
  const text = folded(cell)
    .replace(/^12 ?(?:months?|เดือน)$/, 'year')
    .replace(/^1 ?(?=\D)/, '');
  if (!text) return undefined;
  return /\d/.test(text) ? 'other' : (periodIn(`/${text.replaceAll('_', ' ')}`) ?? 'other');
});
