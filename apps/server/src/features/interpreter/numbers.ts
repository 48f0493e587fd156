import { SpokenAmount } from '@haabaan/core/amounts';
import { isAny, isThai, type Token } from './token';

type Valued = Token & { value: number };

const valued = (token: Token | undefined, kind: 'numeral' | 'scale'): Valued | undefined =>
  token?.kind === kind ? token : undefined;

/** Whether the numeral at `at` counts something of its own, as in "2-3 bedrooms". */
function countsSomething(tokens: Token[], at: number): boolean {
  let next = at + 1;
  if (isAny(tokens[next], 'to', 'or') && isAny(tokens[next + 1], 'numeral')) next += 2;
  if (tokens[next]?.text === '+') next++;
  return isAny(tokens[next], 'bedrooms', 'rooms', 'bath', 'measure', 'span');
}

/** "m" is metres in "500m from the beach" and millions in "from 2m to 4m". */
function meansMetres(tokens: Token[], at: number, count: number): boolean {
  if (tokens[at]!.text !== 'm' || isAny(tokens[at + 1], 'baht')) return false;
  const distance =
    /^(from|to|of|away|walk)/.test(tokens[at + 1]?.text ?? '') && !isAny(tokens[at + 2], 'numeral', 'baht');
  return count >= 300 || (distance && count >= 20);
}

/** Reads one number from `from`: "25,000", "1.5m", "forty five thousand", "สองหมื่นห้า", "ล้านครึ่ง". */
function readNumber(tokens: Token[], from: number): { value: number; scale: number; next: number } {
  const amount = new SpokenAmount();
  let at = from;
  for (; ; at++) {
    const token = tokens[at];
    const [numeral, scale] = [valued(token, 'numeral'), valued(token, 'scale')];
    const { pending, lastScale } = amount;
    if (scale) {
      if (meansMetres(tokens, at, pending ?? 0)) tokens[at] = { ...scale, kind: 'measure' };
      if (tokens[at] !== scale || (pending === undefined && lastScale !== undefined && lastScale >= scale.value)) break;
      amount.scaleBy(scale.value);
    } else if (token?.kind === 'half') {
      amount.addHalf();
    } else if (numeral && pending !== undefined) {
      const followsTens = pending >= 20 && pending % 10 === 0 && numeral.value < 10;
      if (!followsTens || /\d/.test(numeral.text + tokens[at - 1]!.text)) break;
      amount.pending = pending + numeral.value;
    } else if (numeral && lastScale !== undefined) {
      const [before, ownScale] = [tokens[at - 1]!.text, valued(tokens[at + 1], 'scale')?.value];
      if (lastScale < 1000 && !/\d/.test(numeral.text)) amount.pending = numeral.value;
      else if (before.length <= 2 || countsSomething(tokens, at)) break;
      else if (ownScale !== undefined && ownScale < lastScale) amount.pending = numeral.value;
      else if (ownScale === undefined && isThai(before) && numeral.value < 10) {
        amount.endWith(numeral.value);
        at++;
        break;
      } else break;
    } else if (numeral) {
      const dotGroupsThousands = /^\d{1,3}\.\d{3}$/.test(numeral.text) && !isAny(tokens[at + 1], 'scale');
      amount.pending = numeral.value * (dotGroupsThousands ? 1000 : 1);
    } else break;
  }
  return { value: amount.value, scale: amount.largestScale, next: at };
}

/** Replaces numerals and their multipliers by whole numbers. */
export function joinNumbers(given: Token[]): Token[] {
  const tokens = [...given];
  const joined: Token[] = [];
  for (let at = 0; at < tokens.length;) {
    const token = tokens[at]!;
    // A multiplier stands alone in "ไม่เกินล้าน" and "under a million", but a lone "k" or "m" is only a letter.
    const begins = isAny(token, 'numeral', 'half') || (token.kind === 'scale' && token.text.length > 2);
    if (!begins) {
      joined.push(token.kind === 'scale' ? { ...token, kind: 'wish' } : token);
      at++;
      continue;
    }
    const { value, scale, next } = readNumber(tokens, at);
    joined.push({ kind: 'number', value, scale, start: token.start, end: tokens[next - 1]!.end, text: token.text });
    at = next;
  }
  return joined;
}
