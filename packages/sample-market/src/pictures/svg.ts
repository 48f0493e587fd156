export type Flat = readonly [x: number, y: number];

export const WIDTH = 1500;
export const HEIGHT = 1000;

export const short = (value: number): number => Math.round(value * 1000) / 1000;
export const pointList = (points: readonly Flat[]): string =>
  points.map(([x, y]) => `${short(x)},${short(y)}`).join(' ');

export function polygon(points: readonly Flat[], fill: string, opacity = 1): string {
  return `<polygon points="${pointList(points)}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function ellipse(x: number, y: number, rx: number, ry: number, fill: string, opacity = 1): string {
  return `<ellipse cx="${short(x)}" cy="${short(y)}" rx="${short(rx)}" ry="${short(ry)}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function rect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
  opacity = 1,
): string {
  return `<rect x="${short(x)}" y="${short(y)}" width="${short(width)}" height="${short(height)}" rx="${radius}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export const path = (outline: string, fill: string): string => `<path d="${outline}" fill="${fill}"/>`;

export function stroke(outline: string, colour: string, width: number, opacity = 1): string {
  return `<path d="${outline}" fill="none" stroke="${colour}" stroke-width="${short(width)}" stroke-opacity="${opacity}" stroke-linecap="round"/>`;
}

export const moved = (transform: string, drawing: string): string => `<g transform="${transform}">${drawing}</g>`;

/** Joins `count` drawings. Each is given its place, from 0 to 1. */
export function several(count: number, draw: (along: number, index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(count > 1 ? index / (count - 1) : 0.5, index)).join('');
}
