/** A set of positions, one bit each. */
export type Bitset = Int32Array;

/** It has an even number of words, so that they can be taken in pairs. */
export const emptyBitset = (positions: number): Bitset => new Int32Array(((positions + 63) >>> 6) * 2);

export function addBit(bits: Bitset, position: number): void {
  bits[position >>> 5]! |= 1 << position;
}

export function hasBit(bits: Bitset, position: number): boolean {
  return (bits[position >>> 5]! & (1 << position)) !== 0;
}

/** Makes the set exactly the positions from `start` up to `end`. */
export function setRange(bits: Bitset, start: number, end: number): void {
  bits.fill(0);
  if (start >= end) return;
  bits.fill(-1, start >>> 5, ((end - 1) >>> 5) + 1);
  bits[start >>> 5]! &= -1 << start;
  bits[(end - 1) >>> 5]! &= -1 >>> (31 - ((end - 1) & 31));
}

/** The words that an operation need look at, from `from` up to `to`. */
export interface Words {
  from: number;
  to: number;
}

export const wordsOf = (start: number, end: number): Words => ({ from: start >>> 5, to: (end + 31) >>> 5 });
const allWords = (bits: Bitset): Words => ({ from: 0, to: bits.length });

/** V8 works on these in machine words, at twice the pace of 32-bit ones. */
const inPairs = (bits: Bitset): BigInt64Array => new BigInt64Array(bits.buffer);

export function unite(bits: Bitset, other: Bitset, { from, to }: Words): void {
  const [into, a] = [inPairs(bits), inPairs(other)];
  for (let pair = from >>> 1, end = (to + 1) >>> 1; pair < end; pair++) into[pair]! |= a[pair]!;
}

/** Takes three sets at a pass, since the loop itself costs more than reading another word. */
export function intersect(bits: Bitset, others: Bitset[], { from, to }: Words = allWords(bits)): void {
  const into = inPairs(bits);
  for (let next = 0; next < others.length; next += 3) {
    const a = inPairs(others[next]!);
    const b = others[next + 1] ? inPairs(others[next + 1]!) : a;
    const c = others[next + 2] ? inPairs(others[next + 2]!) : a;
    for (let pair = from >>> 1, end = (to + 1) >>> 1; pair < end; pair++) into[pair]! &= a[pair]! & b[pair]! & c[pair]!;
  }
}

export function countBits(bits: Bitset, { from, to }: Words = allWords(bits)): number {
  let count = 0;
  for (let word = from | 0, end = to | 0; word < end; word++) {
    let sums = bits[word]!;
    sums -= (sums >>> 1) & 0x55555555;
    sums = (sums & 0x33333333) + ((sums >>> 2) & 0x33333333);
    count += Math.imul((sums + (sums >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
  }
  return count;
}

export function listBits(bits: Bitset): Int32Array {
  const positions = new Int32Array(countBits(bits));
  for (let word = 0, found = 0; word < bits.length; word++) {
    for (let rest = bits[word]!; rest !== 0; rest &= rest - 1)
      positions[found++] = word * 32 + 31 - Math.clz32(rest & -rest);
  }
  return positions;
}

/** The first member at or after a position, or -1. */
export function bitFrom(bits: Bitset, position: number): number {
  for (let word = position >>> 5, mask = -1 << position; word < bits.length; word++, mask = -1) {
    const found = bits[word]! & mask;
    if (found !== 0) return word * 32 + 31 - Math.clz32(found & -found);
  }
  return -1;
}

/** The last member before a position, or -1. */
export function bitBefore(bits: Bitset, position: number): number {
  for (let word = (position - 1) >> 5, mask = -1 >>> (31 - ((position - 1) & 31)); word >= 0; word--, mask = -1) {
    const found = bits[word]! & mask;
    if (found !== 0) return word * 32 + 31 - Math.clz32(found);
  }
  return -1;
}
