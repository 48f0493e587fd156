/** A number with any grouping or decimal mark, as a piece of a larger pattern. */
export const NUMBER = String.raw`(?:\d{1,3}(?:[ '’]\d{3})+(?!\d|,\d{3})(?:[.,]\d+)?|\d+(?:[.,]\d+)*(?:e\+?\d\d?)?)`;

/** Reads "25,000.50", "25 000", "1.790.000" and "45,5". Marks that fit no convention give NaN. */
export function readNumber(token: string): number {
  const text = token.replace(/[ '’]/g, '');
  if (/^[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}(?:\.\d+)?$/.test(text)) return Number(text.replaceAll(',', ''));
  if (/^\d{1,3}(?:\.\d{3})+(?:\.\d{3}|,\d+)$/.test(text)) return Number(text.replaceAll('.', '').replace(',', '.'));
  return Number(text.replace(',', '.'));
}

const DIGIT_WORDS = new Map<string, number>([
  ...['หนึ่ง', 'สอง', 'สาม', 'สี่', 'ห้า', 'หก', 'เจ็ด', 'แปด', 'เก้า'].map((word, at) => [word, at + 1] as const),
  ['เอ็ด', 1],
  ['ยี่', 2],
]);
const SCALE_WORDS = new Map(['สิบ', 'ร้อย', 'พัน', 'หมื่น', 'แสน', 'ล้าน'].map((word, at) => [word, 10 ** (at + 1)]));

const DIGIT = `(?:${NUMBER}|${[...DIGIT_WORDS.keys()].join('|')})`;
const SCALE = `(?:${[...SCALE_WORDS.keys()].join('|')})`;
const AMOUNT_ENDS = '(?= ?(?:$|บาท|/|ต่อ))';
const TAIL = `(?: ?(?:ครึ่ง|${DIGIT}${AMOUNT_ENDS}))`;
// Scale words also occur inside other words, so one with no number before it must end the amount.
const THAI_AMOUNT = new RegExp(
  `${DIGIT} ?${SCALE}(?: ?${DIGIT} ?${SCALE}|${SCALE})*${TAIL}?|(?<![ก-๙])${SCALE}(?:${DIGIT}?${SCALE})*${TAIL}?${AMOUNT_ENDS}`,
  'g',
);
const THAI_TOKEN = new RegExp(`${DIGIT}|${SCALE}|ครึ่ง`, 'g');

function thaiAmount(phrase: string): number {
  let [millions, rest, scale] = [0, 0, 1];
  let pending: number | null = null;
  for (const token of phrase.match(THAI_TOKEN) ?? []) {
    const nextScale = SCALE_WORDS.get(token);
    if (!nextScale) {
      pending = token === 'ครึ่ง' ? 5 : (DIGIT_WORDS.get(token) ?? readNumber(token));
      continue;
    }
    scale = nextScale;
    if (scale < 1e6) rest += (pending ?? 1) * scale;
    else [millions, rest] = [millions + (rest + (pending ?? 0) || 1), 0];
    pending = null;
  }
  // Last digits go on from the scale before them: "2 หมื่น 5" is 25,000 and "2 ล้าน 95" is 2,950,000.
  const digits = String(pending).length;
  const goesOn = scale >= 10 ** digits && digits <= (scale < 1e6 ? 2 : 3);
  const tail = (pending ?? 0) * (goesOn ? scale / 10 ** digits : 1);
  return millions * 1e6 + rest + tail;
}

/** Rewrites amounts such as "3.5 ล้าน", "2 ล้าน 5 แสน" and "สองหมื่นห้า" in digits. */
export function withThaiAmountsInDigits(text: string): string {
  return text.replace(THAI_AMOUNT, (phrase) => String(Math.round(thaiAmount(phrase))));
}
