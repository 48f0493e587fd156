import type { Spot } from '../camera';
import { darker, mix, paler } from '../colour';
import { LAMPLIGHT } from '../light';
import { sheet, type Block, type Stage } from '../stage';
import { ellipse, rect } from '../svg';

export interface Finishes {
  wall: string;
  accent: string;
  timber: string;
  roof: string;
  paving: string;
  fabric: string;
}

const finishes = (
  wall: string,
  accent: string,
  timber: string,
  roof: string,
  paving: string,
  fabric: string,
): Finishes => ({ wall, accent, timber, roof, paving, fabric });

export const FINISHES = [
  finishes('#fbfaf6', '#59626b', '#b57a48', '#4b505c', '#e9e0d0', '#f4efe4'),
  finishes('#f6ead4', '#c58f62', '#8a5633', '#b9573a', '#e6d2b2', '#e2784d'),
  finishes('#e6e4df', '#3d4448', '#c58f58', '#3b4148', '#c99d6e', '#f0c75e'),
  finishes('#fdf8ee', '#7f9c8a', '#a26c42', '#6d4a3a', '#ded8cc', '#2f8c8c'),
  finishes('#f3dfcc', '#b8674a', '#7a4b30', '#8f4632', '#eee2cf', '#fbf6ea'),
  finishes('#ffffff', '#4f7596', '#cfa572', '#46607a', '#d9b68a', '#3d6fa8'),
];

const FRAME = '#2b3036';

/** A part of an upright sheet, as shares of its length and height. */
export function part(
  [x, y, z, width, height, depth]: Block,
  from: number,
  length: number,
  bottom = 0,
  tall = 1,
): Block {
  return [x + width * from, y + height * bottom, z + depth * from, width * length, height * tall, depth * length];
}

/** Lines that divide an upright sheet into bays. */
export function uprights(stage: Stage, block: Block, bays: number, colour: string, width: number, opacity = 1): void {
  for (let bay = 0; bay <= bays; bay++) {
    const [foot, , , head] = sheet(part(block, bay / bays, 0));
    stage.line(foot!, head!, colour, width, opacity);
  }
}

/** A window: the sky's reflection by day, a lit room in the evening. */
export function glazing(stage: Stage, block: Block, bays: number, { frame = 2.5, occupied = true } = {}): void {
  const { light, random } = stage;
  const glowing = light.lampsOn && occupied;
  const dim = block[3] === 0 ? 0.25 : 0;
  const tones = glowing
    ? ['#e8963f', LAMPLIGHT, '#ffe9b8']
    : [mix('#16303f', light.sky[0], 0.18), mix('#2b5263', light.sky[1], 0.35), mix('#4d7580', light.sky[2], 0.42)];
  stage.pane(block, stage.fade(tones.map((tone) => darker(tone, glowing ? dim / 3 : dim))));
  const curtain = glowing ? '#fff4d8' : stage.lit('#f0ebe0');
  stage.pane(part(block, 0, random.between(0.06, 0.15)), curtain, 0.55);
  stage.pane(part(block, 0.9, 0.1), curtain, 0.5);
  if (bays > 2 && block[4] > 2.4) furnish(stage, block, glowing);
  if (!glowing) {
    const from = random.between(0.1, 0.45);
    const [[a, b], [, , c, d]] = [sheet(part(block, from, 0.18)), sheet(part(block, from + 0.2, 0.18))];
    stage.shape([a!, b!, c!, d!], '#ffffff', 0.1);
  }
  uprights(stage, block, bays, stage.lit(FRAME), frame);
  for (const bottom of [0, 0.975]) stage.pane(part(block, 0, 1, bottom, 0.025), stage.lit(FRAME));
}

/** A hint of the room behind a wall of glass. */
function furnish(stage: Stage, block: Block, glowing: boolean): void {
  const [shade, opacity] = glowing ? ['#8a4d24', 0.55] : ['#e8e2d4', 0.25];
  stage.pane(part(block, 0.2, 0.3, 0, 0.26), shade, opacity);
  stage.pane(part(block, 0.27, 0.16, 0.45, 0.26), shade, opacity * 0.6);
  stage.pane(part(block, 0.62, 0.2, 0.24, 0.03), shade, opacity);
  uprights(stage, part(block, 0.64, 0.16, 0, 0.24), 1, shade, 3, opacity);
  const lamp =
    rect(-0.01, 0, 0.02, 0.7, shade) + ellipse(0, 0.8, 0.2, 0.17, glowing ? '#fffbe8' : shade, glowing ? 1 : opacity);
  stage.stand(sheet(part(block, 0.72, 0))[3]!, lamp);
}

export function slats(stage: Stage, block: Block, colour: string): void {
  const shade = stage.lit(colour, block[3] === 0 ? 'side' : 'front');
  stage.pane(block, stage.fade([darker(shade, 0.12), paler(shade, 0.06)]));
  uprights(stage, block, Math.round((block[3] + block[5]) / 0.16), darker(shade, 0.45), 1.4, 0.6);
}

/** The shadow that an eave throws on the top of a wall. */
export function eaveShadow(stage: Stage, [x, y, z, width, height]: Block, fall: number): void {
  if (stage.light.lampsOn) return;
  const top = y + height;
  stage.shape(
    [
      [x, top, z],
      [x + width, top, z],
      [x + width, top - fall, z],
      [x + fall * 0.6, top - fall, z],
    ],
    '#1a2440',
    0.22,
  );
}

export function balustrade(stage: Stage, block: Block): void {
  stage.pane(block, mix(stage.light.sky[1], '#d8f3f3', 0.5), 0.36);
  stage.pane(part(block, 0, 1, 0.96, 0.04), stage.lit('#e8eef0'), 0.9);
  uprights(stage, block, Math.ceil((block[3] + block[5]) / 1.6), stage.lit('#e8eef0'), 1, 0.5);
}

/** A hipped roof whose eaves are the block's base, seen from below and to the right. */
export function hippedRoof(stage: Stage, [x, y, z, width, height, depth]: Block, { roof, timber }: Finishes): void {
  const run = Math.min(width, depth) / 2;
  const course = (rise: number): [Spot, Spot, Spot] => {
    const [inset, at] = [run * rise, y + height * rise];
    return [
      [x + inset, at, z + inset],
      [x + width - inset, at, z + inset],
      [x + width - inset, at, z + depth - inset],
    ];
  };
  const [eaves, ridge, front] = [course(0), course(1), stage.lit(roof)];
  stage.shape([eaves[1], eaves[2], ridge[2], ridge[1]], stage.lit(roof, 'side'));
  stage.shape([eaves[0], eaves[1], ridge[1], ridge[0]], stage.fade([paler(front, 0.16), front]));
  for (let rise = 0.1; rise < 0.95; rise += 0.1) {
    const [left, corner, back] = course(rise);
    stage.line(left, corner, darker(front, 0.4), 1.2, 0.4);
    stage.line(corner, back, darker(front, 0.6), 1.2, 0.4);
  }
  stage.line(eaves[1], ridge[1], paler(front, 0.25), 3);
  stage.box([x, y - 0.16, z, width, 0.16, depth], timber);
}

/** A flat roof with a timber ceiling and downlights under its overhang. */
export function flatRoof(stage: Stage, block: Block, { wall, timber }: Finishes): void {
  const [x, y, z, width, , depth] = block;
  stage.box(block, wall);
  stage.pane([x + 0.2, y, z + 0.2, width - 0.4, 0, depth - 0.4], stage.lit(timber, 'underside'));
  if (!stage.light.lampsOn) return;
  for (let along = 1; along < width; along += 1.8) stage.glow([x + along, y, z + 0.55], 0.28, '#fff2c8', 1);
}

export function wallLamp(stage: Stage, spot: Spot): void {
  if (stage.light.lampsOn) stage.glow(spot, 1.3, LAMPLIGHT, 0.75);
  stage.stand(spot, rect(-0.06, -0.15, 0.12, 0.3, stage.light.lampsOn ? '#fff8e0' : FRAME, 0.02));
}
