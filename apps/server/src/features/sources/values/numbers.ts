import { SpokenAmount, THAI_DIGITS, THAI_HALF, THAI_SCALES } from '@haabaan/core/amounts';

/** A number with any grouping or decimal mark, as a piece of a larger pattern. */
export const NUMBER = String.raw`(?:\d{1,3}(?:[ '’]\d{3})+(?!\d|,\d{3})(?:[.,]\d+)?|\d+(?:[.,]\d+)*(?:e\+?\d\d?)?)`;

/** Reads "25,000.50", "25 000", "1.790.000" and "45,5". Marks that fit no convention give NaN. */
export function readNumber(token: string): number {
  const text = token.replace(/[ '’]/g, '');
  if (/^[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}(?:\.\d+)?$/.test(text)) return Number(text.replaceAll(',', ''));
  if (/^\d{1,3}(?:\.\d{3})+(?:\.\d{3}|,\d+)$/.test(text)) return Number(text.replaceAll('.', '').replace(',', '.'));
  return Number(text.replace(',', '.'));
}

const DIGIT = `(?:${NUMBER}|${[...THAI_DIGITS.keys()].join('|')})`;
const SCALE = `(?:${[...THAI_SCALES.keys()].join('|')})`;
const AMOUNT_ENDS = '(?= ?(?:$|บาท|/|ต่อ))';
const TAIL = `(?: ?(?:${THAI_HALF}|${DIGIT}${AMOUNT_ENDS}))`;
// Scale words also occur inside other words, so one with no number before it must end the amount.
const THAI_AMOUNT = new RegExp(
  `${DIGIT} ?${SCALE}(?: ?${DIGIT} ?${SCALE}|${SCALE})*${TAIL}?|(?<![ก-๙])${SCALE}(?:${DIGIT}?${SCALE})*${TAIL}?${AMOUNT_ENDS}`,
  'g',
);
const THAI_TOKEN = new RegExp(`${DIGIT}|${SCALE}|${THAI_HALF}`, 'g');

function thaiAmount(phrase: string): number {
  const amount = new SpokenAmount();
  const words = phrase.match(THAI_TOKEN) ?? [];
  words.forEach((word, at) => {
    if (word === THAI_HALF) return amount.addHalf();
    if (THAI_SCALES.has(word)) return amount.scaleBy(THAI_SCALES.get(word)!);
    const count = THAI_DIGITS.get(word) ?? readNumber(word);
    if (at === words.length - 1) amount.endWith(count);
    else amount.pending = count;
  });
  return amount.value;
}

/** Rewrites amounts such as "3.5 ล้าน", "2 ล้าน 5 แสน" and "สองหมื่นห้า" in digits. */
export function withThaiAmountsInDigits(text: string): string {
  return text.replace(THAI_AMOUNT, (phrase) => String(Math.round(thaiAmount(phrase))));
}
