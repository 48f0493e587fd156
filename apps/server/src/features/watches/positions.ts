import type { Bitset } from '../search';

/** A set of positions as `watch_matches` keeps it. Node's platforms of note are all little-endian. */
export const packPositions = (bits: Bitset): Buffer => Buffer.from(bits.buffer, bits.byteOffset, bits.byteLength);

/** Copied first, because a Buffer need not begin on a word. */
export const unpackPositions = (stored: Buffer): Bitset => new Int32Array(new Uint8Array(stored).buffer);
