import type { Dictionary } from './dictionary';
import { piecesOf } from './lexicon';
import { joinNumbers } from './numbers';
import { isThai, type Meaning, type Token } from './token';

const thaiWords = new Intl.Segmenter('th', { granularity: 'word' });

/** Thai words this short also occur inside others, as ห้า (five) does in ห้าง (mall). */
const SHORT = 4;

function meaningOfSign(text: string): Meaning {
  if (/^\d/.test(text)) {
    const digits = /^\d+,\d\d?$/.test(text)
      ? text.replace(',', '.')
      : text.replace(/[, ]|\.(?=\d{3}\.)|(?<=\.\d{3})\./g, '');
    return { kind: 'numeral', value: Number(digits) };
  }
  if (/^[-–—]$/.test(text)) return { kind: 'to' };
  return { kind: /\p{L}/u.test(text) ? 'unknown' : 'pause' };
}

/** Cuts tidied text into the longest known phrases, which needs no spaces between Thai words. */
export function tokenise(text: string, { lexicon, typos }: Dictionary): Token[] {
  const pieces = piecesOf(text);
  const breaks = new Set(isThai(text) ? Array.from(thaiWords.segment(text), ({ index }) => index) : []);
  const beginsWord = (at: number): boolean => {
    const [before, piece] = [pieces[at - 1], pieces[at]];
    return (
      !before ||
      !piece ||
      before.end < piece.start ||
      !isThai(before.text) ||
      !isThai(piece.text) ||
      breaks.has(piece.start)
    );
  };

  const tokens: Token[] = [];
  for (let at = 0; at < pieces.length;) {
    const piece = pieces[at]!;
    const last = tokens.at(-1);
    const insideUnknown = last?.kind === 'unknown' && !beginsWord(at);
    const found = lexicon.longestAt(pieces, at);
    const end = found ? pieces[found.next - 1]!.end : piece.end;
    const endsWell =
      found && (beginsWord(found.next) || (end - piece.start > 1 && lexicon.longestAt(pieces, found.next)));

    // The segmenter cuts badly around a name that it does not know, so แถว and ใกล้ are trusted without it.
    const short = found && ['in', 'near'].includes(found.meaning.kind) ? 2 : SHORT;

    if (found && (end - piece.start > short || (endsWell && !insideUnknown))) {
      tokens.push({ ...found.meaning, start: piece.start, end, text: text.slice(piece.start, end).toLowerCase() });
      at = found.next;
      continue;
    }
    if (insideUnknown) Object.assign(last, { end: piece.end, text: last.text + piece.text });
    else tokens.push({ ...meaningOfSign(piece.text), ...piece });
    at++;
  }
  return joinNumbers(typos.mend(tokens));
}
