import type { Home } from '../market/home';
import { seeded } from '../random';
import { describe } from './descriptions';
import type { Phrase } from './phrase';
import { entitle } from './titles';

export interface Wording {
  title: Phrase;
  description: Phrase;
}

export function wordingOf(seed: string, home: Home): Wording {
  const random = seeded(seed, 'wording', home.id);
  return { title: entitle(home, random), description: describe(home, random) };
}
