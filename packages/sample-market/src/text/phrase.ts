import { withSeparators } from '@haabaan/core/money';
import type { Language } from '@haabaan/core/vocabulary';

/** The same thing said in both languages. */
export type Phrase = Record<Language, string>;

export const say = (en: string, th: string): Phrase => ({ en, th });

export function joined(phrases: Phrase[]): Phrase {
  return say(phrases.map(({ en }) => en).join(' '), phrases.map(({ th }) => th).join(' '));
}

/** A plot in Thai units: 400 square wah, or 4 ngan, make a rai. */
export function plotSize(areaM2: number): Phrase {
  const wah = areaM2 / 4;
  const parts = [
    [Math.floor(wah / 400), 'ไร่'],
    [Math.floor((wah % 400) / 100), 'งาน'],
    [wah % 100, 'ตร.ว.'],
  ] as const;
  const thai = parts.filter(([amount]) => amount > 0).map(([amount, unit]) => `${amount} ${unit}`);
  return say(`${withSeparators(areaM2)} m²`, thai.join(' '));
}
