import { nameKey } from '@haabaan/core/places';
import { distance } from 'fastest-levenshtein';
import { isAny, isThai, type Meaning, type Token } from './token';

const SAME_SOUND = ['สศษซ', 'ทธฑฒถฐ', 'นณ', 'ลฬ', 'พภ', 'ไใ', 'ดฎ', 'ตฏ', 'คฆ'];
const MAX_TOKENS_IN_A_NAME = 5;

/** Drops what is most often mistyped: tone marks, silent letters, the ร of กระ, and the choice among letters of one sound. */
function soundOf(text: string): string {
  const bare = nameKey(text).replace(/.[ิุ]?์|[็-๋ๆ]|(?<=^ก)ร(?=ะ)/g, '');
  return bare.replace(/[ก-ไ]/g, (letter) => SAME_SOUND.find((group) => group.includes(letter))?.[0] ?? letter);
}

/** Edits between two spellings, where two neighbours that changed places count as one. */
function slipsBetween(a: string, b: string): number {
  const edits = distance(a, b);
  if (edits !== 2) return edits;
  const at = a.split('').findIndex((letter, index) => letter !== b[index]);
  return a.slice(0, at) + a[at + 1] + a[at] + a.slice(at + 2) === b ? 1 : 2;
}

/** Short words lie too close to other real words: "house" to "horse", "selling" to "setting". */
function slipsAllowed(sound: string, { kind }: Meaning): number {
  if (kind === 'place') return sound.length >= 9 ? 2 : Number(sound.length >= 5 || isThai(sound));
  return sound.length >= 11 ? 2 : Number(sound.length >= (kind === 'deal' ? 8 : 6));
}

/** Finds what a mistyped word or name was meant to be. */
export class Typos {
  private readonly byInitial = new Map<string, { sound: string; meaning: Meaning; slips: number }[]>();

  add(phrase: string, meaning: Meaning): void {
    const sound = soundOf(phrase);
    if (sound.length < (meaning.kind === 'place' ? 4 : 5)) return;
    const alike = this.byInitial.get(sound[0]!) ?? this.byInitial.set(sound[0]!, []).get(sound[0]!)!;
    alike.push({ sound, meaning, slips: slipsAllowed(sound, meaning) });
  }

  /** Replaces each stretch that holds an unknown word and is nearly a known phrase. */
  mend(tokens: Token[]): Token[] {
    const mended = [...tokens];
    for (let at = 0; at < mended.length; at++) {
      const best = mended[at]!.kind === 'unknown' && this.bestAround(mended, at);
      if (!best) continue;
      const [first, last] = [mended[best.from]!, mended[best.to - 1]!];
      mended.splice(best.from, best.to - best.from, { ...first, ...best.meaning, end: last.end });
      at = best.from;
    }
    return mended;
  }

  private bestAround(tokens: Token[], at: number): { from: number; to: number; meaning: Meaning } | undefined {
    const thai = isThai(tokens[at]!.text);
    const joins = (token?: Token): boolean => !!token && /\p{L}/u.test(token.text) && isThai(token.text) === thai;
    let best;
    let bestScore = 0;
    for (let from = at; from > at - 3 && joins(tokens[from]); from--) {
      for (let to = at + 1; to <= from + MAX_TOKENS_IN_A_NAME && joins(tokens[to - 1]); to++) {
        const stretch = tokens.slice(from, to);
        // "A joke" is one slip from Asoke, so a small English word joins a name only when the spelling is exact.
        const exact = !thai && stretch.some((token) => isAny(token, 'filler', 'in', 'to', 'or', 'not', 'numeral'));
        const typed = soundOf(stretch.map(({ text }) => text).join(''));
        for (const { sound, meaning, slips } of this.byInitial.get(typed[0] ?? '') ?? []) {
          if (Math.abs(sound.length - typed.length) > slips) continue;
          if (meaning.kind !== 'place' && stretch.some((token) => isAny(token, 'place'))) continue;
          const made = slipsBetween(typed, sound);
          const score = Math.min(typed.length, sound.length) - 2 * made;
          if (made <= (exact || typed.length < 5 ? 0 : slips) && score > bestScore)
            [best, bestScore] = [{ from, to, meaning }, score];
        }
      }
    }
    return best;
  }
}
