/** A set of positions, one bit each. */
export type Bitset = Int32Array;

/** Words come in blocks of eight, which a loop takes at one step, since a step costs more than a word. */
const wordsFor = (positions: number): number => ((positions + 255) >>> 8) * 8;

export const emptyBitset = (positions: number): Bitset => new Int32Array(wordsFor(positions));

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

export const wordsOf = (start: number, end: number): Words => ({ from: (start >>> 8) * 8, to: wordsFor(end) });
const allWords = (bits: Bitset): Words => ({ from: 0, to: bits.length });

/** V8 works on these in machine words, at twice the pace of 32-bit ones. */
const inPairs = (bits: Bitset): BigInt64Array => new BigInt64Array(bits.buffer);

export function unite(bits: Bitset, other: Bitset, { from, to }: Words): void {
  const [into, pairs] = [inPairs(bits), inPairs(other)];
  for (let at = from >> 1, end = to >> 1; at < end; at += 4) {
    into[at]! |= pairs[at]!;
    into[at + 1]! |= pairs[at + 1]!;
    into[at + 2]! |= pairs[at + 2]!;
    into[at + 3]! |= pairs[at + 3]!;
  }
}

export function intersect(bits: Bitset, others: Bitset[], { from, to }: Words = allWords(bits)): void {
  const into = inPairs(bits);
  for (const other of others) {
    const pairs = inPairs(other);
    for (let at = from >> 1, end = to >> 1; at < end; at += 4) {
      into[at]! &= pairs[at]!;
      into[at + 1]! &= pairs[at + 1]!;
      into[at + 2]! &= pairs[at + 2]!;
      into[at + 3]! &= pairs[at + 3]!;
    }
  }
}

function onesIn(word: number): number {
  const twos = (word - ((word >>> 1) & 0x55555555)) | 0;
  const fours = (twos & 0x33333333) + ((twos >>> 2) & 0x33333333);
  return Math.imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

const carryOf = (a: number, b: number, c: number): number => (a & b) | ((a ^ b) & c);

/** Harley and Seal's method: words are added bit by bit, and only the carries that are worth four are counted. */
export function countBits(bits: Bitset, { from, to }: Words = allWords(bits)): number {
  let ones = 0;
  let twos = 0;
  let fours = 0;
  for (let word = from | 0, end = to | 0; word < end; word += 4) {
    const first = carryOf(ones, bits[word]!, bits[word + 1]!);
    ones ^= bits[word]! ^ bits[word + 1]!;
    const second = carryOf(ones, bits[word + 2]!, bits[word + 3]!);
    ones ^= bits[word + 2]! ^ bits[word + 3]!;
    fours += onesIn(carryOf(twos, first, second));
    twos ^= first ^ second;
  }
  return 4 * fours + 2 * onesIn(twos) + onesIn(ones);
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
export function bitFrom(bits: Bitset, position: number, { to }: Words = allWords(bits)): number {
  for (let word = position >>> 5, mask = -1 << position; word < to; word++, mask = -1) {
    const found = bits[word]! & mask;
    if (found !== 0) return word * 32 + 31 - Math.clz32(found & -found);
  }
  return -1;
}

/** The last member before a position, or -1. */
export function bitBefore(bits: Bitset, position: number, { from }: Words): number {
  for (let word = (position - 1) >> 5, mask = -1 >>> (31 - ((position - 1) & 31)); word >= from; word--, mask = -1) {
    const found = bits[word]! & mask;
    if (found !== 0) return word * 32 + 31 - Math.clz32(found);
  }
  return -1;
}
