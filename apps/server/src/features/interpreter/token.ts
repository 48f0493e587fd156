import type { Deal, Facility, HomeType } from '@haabaan/core/vocabulary';

export interface NamedPlace {
  name: string;
  /** Null for a city. */
  city: string | null;
  /** Set for a region. */
  areas?: string[];
}

export interface Bound {
  kind: 'bound';
  side: 'min' | 'max' | 'about' | 'exact';
  /** Where it stands to its number. */
  stands: 'before' | 'after' | 'either';
  /** "More than 2 bedrooms" leaves out 2. */
  strict?: boolean;
}

export type Period = 'month' | 'year' | 'other';

export type Meaning =
  | Bound
  | { kind: 'deal'; deal: Deal; hint?: boolean }
  | { kind: 'type'; type: HomeType; deal?: Deal }
  | { kind: 'facility'; facility: Facility }
  | { kind: 'place'; candidates: NamedPlace[] }
  | { kind: 'numeral' | 'scale' | 'layout'; value: number }
  | { kind: 'number'; value: number; scale: number }
  | { kind: 'period' | 'span'; period: Period }
  | { kind: PlainKind };

/**
 * `wish` is an everyday word that no filter holds, and `filler` one that asks for nothing.
 * Knowing both keeps them from being taken for a mistyped or unknown place.
 */
export type PlainKind =
  | 'bedrooms'
  | 'rooms'
  | 'bath'
  | 'measure'
  | 'baht'
  | 'foreign'
  | 'price'
  | 'half'
  | 'to'
  | 'or'
  | 'with'
  | 'not'
  | 'notBefore'
  | 'in'
  | 'near'
  | 'pause'
  | 'filler'
  | 'wish'
  | 'unknown';

export interface Span {
  start: number;
  end: number;
  /** In lower case. */
  text: string;
}

/** `used` is set once the token has gone into a filter. */
export type Token = Meaning & Span & { used?: boolean };

export function isAny(token: Token | undefined, ...kinds: Token['kind'][]): boolean {
  return token !== undefined && kinds.includes(token.kind);
}

/** The index of the nearest token before `index` that is none of `kinds`, or -1. */
export function skipBack(tokens: Token[], index: number, ...kinds: Token['kind'][]): number {
  let at = index - 1;
  while (isAny(tokens[at], ...kinds)) at--;
  return at;
}

export function markUsed(tokens: Token[], from: number, to = from + 1): void {
  for (const token of tokens.slice(from, to)) token.used = true;
}

export const isThai = (text: string): boolean => /[ก-๎]/.test(text);
