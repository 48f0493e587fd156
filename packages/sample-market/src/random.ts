export interface Random {
  between: (low: number, high: number) => number;
  /** Both ends included. */
  whole: (low: number, high: number) => number;
  chance: (share: number) => boolean;
  pick: <Item>(items: readonly Item[]) => Item;
  weighted: <Item>(items: readonly (readonly [item: Item, weight: number])[]) => Item;
  /** Bell-shaped around 0, with a deviation of 1 and no value beyond 3. */
  bell: () => number;
}

/** A stream of numbers that depends on its keys alone, so that any part of the market can be worked out by itself. */
export function seeded(...keys: (string | number)[]): Random {
  let state = 0x811c9dc5;
  for (const character of keys.join('/')) state = Math.imul(state ^ character.charCodeAt(0), 0x01000193);

  const next = (): number => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
    return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
  };
  const whole: Random['whole'] = (low, high) => low + Math.floor(next() * (high - low + 1));

  return {
    between: (low, high) => low + next() * (high - low),
    whole,
    chance: (share) => next() < share,
    pick: (items) => items[whole(0, items.length - 1)]!,
    weighted(items) {
      let left = next() * items.reduce((sum, [, weight]) => sum + weight, 0);
      return (items.find(([, weight]) => (left -= weight) < 0) ?? items.at(-1)!)[0];
    },
    bell: () => (next() + next() + next() - 1.5) * 2,
  };
}
