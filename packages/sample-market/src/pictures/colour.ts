type Channels = [number, number, number];

const channels = (hex: string): Channels => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)) as Channels;

function blend(one: string, other: string, combine: (a: number, b: number) => number): string {
  const second = channels(other);
  const blended = channels(one).map((value, at) => Math.round(combine(value, second[at]!)));
  return `#${blended.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

export const mix = (one: string, other: string, share: number): string =>
  blend(one, other, (a, b) => a + (b - a) * share);

/** A surface's colour under a coloured light. */
export const under = (surface: string, light: string): string => blend(surface, light, (a, b) => (a * b) / 255);

export const darker = (colour: string, share: number): string => mix(colour, '#0b1620', share);
export const paler = (colour: string, share: number): string => mix(colour, '#fffdf2', share);
