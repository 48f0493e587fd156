import { inArabicDigits } from '@haabaan/core/amounts';
import type { Meaning, Span } from './token';

const PIECE = new RegExp(
  [
    // A Thai consonant with its vowels and marks. No word begins or ends inside one.
    String.raw`[เ-ไ]*[ก-ฮ][\p{M}ะาำๅ]*`,
    String.raw`\d{1,3}(?:,\d{3})+(?:\.\d+)?(?!\d)`,
    String.raw`\d{1,3}(?:\.\d{3}){2,}|\d{1,3}(?: \d{3})? 000\b|\d+,\d\d?(?= ?(?:[mk]|ล้าน))|\d+(?:\.\d+)?`,
    String.raw`(?<![a-z])m2(?![\d.,]|\s?b)|(?:(?![ก-๎])[\p{L}\p{M}]|(?<=[a-z])['’](?=[a-z]))+`,
    String.raw`[-–—~](?= ?(?:฿|thb)? ?\d)|[<>]=?|[≤≥+/&฿$€£¥,;!?|()]|(?<= )[-–—](?= )|(?<=[a-z]{4})\.(?= )`,
  ].join('|'),
  'giu',
);

/** One spelling for what keyboards write in several ways. */
export function tidy(text: string): string {
  return inArabicDigits(text)
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\u0e4d([่-๋]?)า/g, '$1ำ')
    .replace(/เเ/g, 'แ')
    .replace(/([ัิ-ู็-์])\1+/g, '$1')
    .replace(/\s*\n\s*/g, ', ')
    .replace(/\s+/g, ' ');
}

/** English words, numbers, signs and Thai letters, from which phrases are matched whatever the spacing. */
export function piecesOf(text: string): Span[] {
  return Array.from(text.matchAll(PIECE), ({ 0: piece, index }) => ({
    start: index,
    end: index + piece.length,
    text: piece.toLowerCase().replace(/['’]/g, ''),
  }));
}

export class Lexicon {
  private readonly meanings = new Map<string, Meaning>();
  private readonly beginnings = new Set<string>();

  /** The first meaning given to a phrase stands. A phrase of several words is also known written as one. */
  add(phrase: string, meaning: Meaning): void {
    const spelled = piecesOf(tidy(phrase)).map(({ text }) => text);
    for (const pieces of /^[a-z ]+$/i.test(phrase) ? [spelled, [spelled.join('')]] : [spelled]) {
      let key = '';
      for (const piece of pieces) this.beginnings.add((key += ` ${piece}`));
      if (!this.meanings.has(key)) this.meanings.set(key, meaning);
    }
  }

  /** The longest phrase that begins at a piece, with the index of the piece after it. */
  longestAt(pieces: Span[], from: number): { meaning: Meaning; next: number } | undefined {
    let found;
    let key = '';
    for (let at = from; at < pieces.length && this.beginnings.has((key += ` ${pieces[at]!.text}`)); at++) {
      const meaning = this.meanings.get(key);
      if (meaning) found = { meaning, next: at + 1 };
    }
    return found;
  }
}

/** Phrases, separated by commas, with what they mean. */
export type Words = [phrases: string, meaning: Meaning][];
