import { seeded, type Random } from '../random';
import { project, projectShape, type Camera, type Spot } from './camera';
import { darker, under } from './colour';
import type { Face, Light } from './light';
import { ellipse, HEIGHT, moved, pointList, polygon, short, stroke, WIDTH } from './svg';

/** A corner and a size. */
export type Block = readonly [x: number, y: number, z: number, width: number, height: number, depth: number];
type Stop = string | readonly [colour: string, opacity: number];

/** The corners of a block that has no width, no height or no depth. */
export function sheet([x, y, z, width, height, depth]: Block): Spot[] {
  const [right, top, back] = [x + width, y + height, z + depth];
  return height === 0
    ? [
        [x, y, z],
        [right, y, z],
        [right, y, back],
        [x, y, back],
      ]
    : [
        [x, y, z],
        [right, y, back],
        [right, top, back],
        [x, top, z],
      ];
}

/** Draws a scene in perspective. What is drawn later covers what was drawn before. */
export class Stage {
  private readonly definitions = new Map<string, string>();
  private readonly drawn: string[] = [];
  /** −1 while a reflection is being drawn. */
  private up = 1;

  constructor(
    readonly camera: Camera,
    public light: Light,
    public random: Random,
  ) {}

  add(drawing: string): void {
    this.drawn.push(drawing);
  }

  lit(colour: string, face: Face | 'foliage' = 'front'): string {
    return under(colour, this.light[face]);
  }

  private define(tag: string, rest: string): string {
    const definition = `${tag} ${rest}</${tag}>`;
    if (!this.definitions.has(definition)) this.definitions.set(definition, `d${this.definitions.size}`);
    return `url(#${this.definitions.get(definition)})`;
  }

  fade(stops: readonly Stop[], direction: 'down' | 'across' | 'outward' = 'down'): string {
    const written = stops.map((stop, index) => {
      const [colour, opacity] = typeof stop === 'string' ? [stop, 1] : stop;
      return `<stop offset="${short(index / (stops.length - 1))}" stop-color="${colour}" stop-opacity="${opacity}"/>`;
    });
    if (direction === 'outward') return this.define('radialGradient', `>${written.join('')}`);
    return this.define('linearGradient', `${direction === 'down' ? 'x2="0" y2="1"' : ''}>${written.join('')}`);
  }

  /** A fill that is strongest in the middle and gone at the edge. */
  haze(colour: string, strength: number): string {
    return this.fade(
      [1, 0.55, 0.2, 0.05, 0].map((share) => [colour, strength * share] as const),
      'outward',
    );
  }

  private outline(corners: readonly Spot[]): ReturnType<typeof projectShape> {
    return projectShape(
      this.camera,
      corners.map(([x, y, z]) => [x, y * this.up, z]),
    );
  }

  shape(corners: readonly Spot[], fill: string, opacity = 1): void {
    this.add(polygon(this.outline(corners), fill, opacity));
  }

  pane(block: Block, fill: string, opacity = 1): void {
    this.shape(sheet(block), fill, opacity);
  }

  line(from: Spot, to: Spot, colour: string, width: number, opacity = 1): void {
    this.add(stroke(`M${pointList(this.outline([from, to]))}`, colour, width, opacity));
  }

  /** A solid block. `softness`, in metres, rounds it like a cushion. */
  box([x, y, z, width, height, depth]: Block, colour: string, softness = 0): void {
    const [eyeX, eyeHeight] = this.camera.at;
    const eyeY = eyeHeight * this.up;
    const faces: [Face, Block | false][] = [
      ['side', (eyeX < x || eyeX > x + width) && [eyeX < x ? x : x + width, y, z, 0, height, depth]],
      ['underside', eyeY < y && [x, y, z, width, 0, depth]],
      ['top', eyeY > y + height && [x, y + height, z, width, 0, depth]],
      ['front', [x, y, z, width, height, 0]],
    ];
    const rounding = softness ? softness * project(this.camera, [x, y, z]).scale : 0.4;
    for (const [face, block] of faces) {
      if (!block) continue;
      const shade = this.lit(colour, face);
      const fill = softness && face === 'front' ? this.fade([darker(shade, 0.04), darker(shade, 0.16)]) : shade;
      const edge = `stroke="${fill}" stroke-width="${short(rounding)}" stroke-linejoin="round"`;
      this.add(`<polygon points="${pointList(this.outline(sheet(block)))}" fill="${fill}" ${edge}/>`);
    }
  }

  /** Stands a flat drawing, made in metres with negative y upward, on a spot. */
  stand([x, y, z]: Spot, drawing: string, size = 1): void {
    const { point, scale } = project(this.camera, [x, y * this.up, z]);
    if (scale <= 0) return;
    this.add(
      moved(`translate(${pointList([point])}) scale(${short(scale * size)} ${short(scale * size * this.up)})`, drawing),
    );
  }

  glow(spot: Spot, radius: number, colour: string, strength: number): void {
    this.stand(spot, ellipse(0, 0, radius, radius, this.haze(colour, strength)));
  }

  /** The soft dark patch beneath a thing. */
  contactShadow(spot: Spot, radius: number, strength = 0.5): void {
    this.stand(spot, ellipse(0, 0, radius, radius * 0.2, this.haze('#101820', strength)));
  }

  within(corners: readonly Spot[], draw: () => void, opacity = 1): void {
    const clip = this.define('clipPath', `>${polygon(this.outline(corners), '#000')}`);
    this.add(`<g clip-path="${clip}" opacity="${opacity}">`);
    draw();
    this.add('</g>');
  }

  /** Makes a drawing that comes out the same each time, so that it can also be reflected. */
  repeatable(draw: () => void): () => void {
    const key = this.random.whole(0, 1e9);
    return () => {
      const outer = this.random;
      this.random = seeded(key);
      draw();
      this.random = outer;
    };
  }

  reflect(surface: readonly Spot[], draw: () => void, strength: number): void {
    const mirrored = (): void => {
      this.up = -1;
      draw();
      this.up = 1;
    };
    this.within(surface, mirrored, strength);
  }

  toSvg(width: number, flipped: boolean): string {
    const definitions = [...this.definitions].map(([definition, id]) => `<${definition.replace(' ', ` id="${id}" `)}`);
    const scene = moved(flipped ? `matrix(-1 0 0 1 ${WIDTH} 0)` : 'scale(1)', this.drawn.join(''));
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${(width * HEIGHT) / WIDTH}" viewBox="0 0 ${WIDTH} ${HEIGHT}"><defs>${definitions.join('')}</defs>${scene}</svg>`;
  }
}
