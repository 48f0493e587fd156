/** How amounts are said in Thailand, for adverts' prices and people's searches alike. */

const THAI_ZERO = 0x0e50;

export const inArabicDigits = (text: string): string =>
  text.replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO));

/** The words for one to nine, with the forms that 11 and 20 take. */
export const THAI_DIGITS = new Map<string, number>([
  ...['หนึ่ง', 'สอง', 'สาม', 'สี่', 'ห้า', 'หก', 'เจ็ด', 'แปด', 'เก้า'].map((word, at) => [word, at + 1] as const),
  ['เอ็ด', 1],
  ['ยี่', 2],
]);

export const THAI_SCALES = new Map(['สิบ', 'ร้อย', 'พัน', 'หมื่น', 'แสน', 'ล้าน'].map((word, at) => [word, 10 ** (at + 1)]));

export const THAI_HALF = 'ครึ่ง';

/** The abbreviations that follow a number, as in "35k" and "5.49 MB". */
export const SHORT_SCALES = new Map<string, number>([
  ['k', 1e3],
  ...['million', 'millions', 'mill', 'mil', 'mio', 'mln', 'mn', 'mm', 'mb', 'm', 'ลบ'].map(
    (word) => [word, 1e6] as const,
  ),
]);

/** Adds up the words of one amount as they come: "forty five thousand", "2 ล้าน 5 แสน", "ล้านครึ่ง". */
export class SpokenAmount {
  /** A count that no scale has followed yet. */
  pending: number | undefined;
  private terms: { value: number; scale: number }[] = [];

  get value(): number {
    return this.terms.reduce((sum, term) => sum + term.value, this.pending ?? 0);
  }

  get largestScale(): number {
    return this.terms[0]?.scale ?? 1;
  }

  get lastScale(): number | undefined {
    return this.terms.at(-1)?.scale;
  }

  /** A scale multiplies all that is smaller before it, or one if there is nothing. */
  scaleBy(scale: number): void {
    const smaller = this.terms.filter((term) => term.scale < scale);
    const count = smaller.reduce((sum, term) => sum + term.value, this.pending ?? 0) || (this.pending ?? 1);
    this.terms = [...this.terms.filter((term) => term.scale >= scale), { value: count * scale, scale }];
    this.pending = undefined;
  }

  addHalf(): void {
    const { pending, lastScale } = this;
    if (pending !== undefined || lastScale === undefined) this.pending = (pending ?? 0) + 0.5;
    else this.terms.push({ value: lastScale / 2, scale: lastScale / 10 });
  }

  /** Thai leaves out the last unit, so last digits go on from the scale before: "หมื่นห้า" is 15,000, "2 ล้าน 95" 2,950,000. */
  endWith(count: number): void {
    const [scale, digits] = [this.lastScale ?? 1, String(count).length];
    const goesOn = scale >= 10 ** digits && digits <= (scale < 1e6 ? 2 : 3);
    this.pending = goesOn ? (count * scale) / 10 ** digits : count;
  }
}
