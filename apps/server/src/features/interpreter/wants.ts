import { hasBedrooms, HOME_TYPES, type Deal, type Facility, type HomeType } from '@haabaan/core/vocabulary';
import { isAny, markUsed, skipBack, type Token } from './token';

/** Whether the thing at `at` is turned down: "no pool", "without a pool or gym", "gym not needed". */
export function isDenied(tokens: Token[], at: number): boolean {
  const after = tokens[at + (/^(is|are|ก็)$/.test(tokens[at + 1]?.text ?? '') ? 2 : 1)];
  if (isAny(after, 'notBefore')) return true;
  const before = skipBack(tokens, at, 'filler', 'with', 'in', 'near', 'to');
  if (isAny(tokens[before], 'not')) return !tokens[before]!.used;
  const listed =
    isAny(tokens[before], 'or') &&
    !tokens.slice(before, at).some((token) => token.kind === 'with' || /need|want|must/.test(token.text));
  return listed && tokens[before - 1]?.kind === tokens[at]!.kind && isDenied(tokens, before - 1);
}

/** Whether the thing at `at` is only a neighbour, as in "near a gym". */
const isNeighbour = (tokens: Token[], at: number): boolean =>
  isAny(tokens[skipBack(tokens, at, 'filler')], 'near') || /^(nearby|close by)$/.test(tokens[at + 1]?.text ?? '');

/** No filter can leave a facility out, so the words of one that is turned down stay unused. */
export function readFacilities(tokens: Token[]): { facilities: Facility[]; unwanted: Facility[] } {
  const [facilities, unwanted] = [new Set<Facility>(), new Set<Facility>()];
  tokens.forEach((token, at) => {
    if (token.kind !== 'facility' || isNeighbour(tokens, at)) return;
    token.used = !isDenied(tokens, at);
    (token.used ? facilities : unwanted).add(token.facility);
  });
  return { facilities: [...facilities], unwanted: [...unwanted] };
}

export function readTypes(tokens: Token[]): HomeType[] {
  const [wanted, denied] = [new Set<HomeType>(), new Set<HomeType>()];
  const usedSpans: [number, number][] = [];
  tokens.forEach((token, at) => {
    if (token.kind !== 'type' || isAny(tokens[skipBack(tokens, at, 'filler')], 'near')) return;
    if (isDenied(tokens, at)) {
      denied.add(token.type);
      const lead = skipBack(tokens, at, 'filler');
      usedSpans.push([isAny(tokens[lead], 'not') ? lead : at, at + 1]);
      return;
    }
    // The second type in "a house with land" or "land to build a villa" describes the first.
    const lead = skipBack(tokens, at, 'filler', 'wish', 'number', 'measure');
    if (wanted.size > 0 && isAny(tokens[lead], 'with') && !isAny(tokens[lead - 1], 'or')) return;
    if (
      wanted.size > 0 &&
      token.type === 'land' &&
      (isAny(tokens[at + 1], 'number') || isAny(tokens[at - 1], 'measure'))
    )
      return;
    wanted.add(token.type);
    usedSpans.push([at, at + 1]);
  });
  for (const span of usedSpans) markUsed(tokens, ...span);
  if (wanted.size > 0 || denied.size === 0) return [...wanted];
  return HOME_TYPES.filter((type) => hasBedrooms(type) && !denied.has(type));
}

/** The deal that the words name. Null when they name both, and undefined when they name neither. */
export function readDeal(tokens: Token[]): { named: Deal | null | undefined; hinted: Deal | undefined } {
  const named = new Set<Deal>();
  let hinted: Deal | undefined;
  tokens.forEach((token, at) => {
    if (token.kind === 'type' && token.deal) named.add(token.deal);
    if (token.kind === 'period' && token.period !== 'other') [hinted, token.used] = ['rent', true];
    if (token.kind !== 'deal') return;
    if (token.hint) return void (hinted ??= token.deal);
    const denied = isDenied(tokens, at);
    named.add(denied === (token.deal === 'rent') ? 'sale' : 'rent');
    markUsed(tokens, denied ? Math.max(0, skipBack(tokens, at, 'filler', 'to')) : at, at + 1);
  });
  return { named: named.size > 1 ? null : [...named][0], hinted };
}
