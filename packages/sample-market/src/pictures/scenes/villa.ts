import { cameraFacing } from '../camera';
import { backdrop } from '../parts/backdrop';
import {
  balustrade,
  eaveShadow,
  FINISHES,
  flatRoof,
  glazing,
  hippedRoof,
  slats,
  wallLamp,
  type Finishes,
} from '../parts/building';
import { foreground, lawn, lounger, parasol, paving, pool } from '../parts/grounds';
import { BLOSSOMS, bush, canopy, palm, pottedPlant, tree } from '../parts/plants';
import { Stage, type Block } from '../stage';
import { inTurn, type Scene } from './scene';

/** A storey with a wall of glass and, at one end, a timber screen. */
function glassRoom(stage: Stage, block: Block, colour: string, { timber }: Finishes, screen: number): void {
  const [x, y, z, width, height, depth] = block;
  const glass = width - screen - 0.8;
  stage.box(block, colour);
  glazing(stage, [x + 0.4, y + 0.05, z, glass, height - 0.4, 0], Math.round(glass / 1.4));
  glazing(stage, [x + width, y + 0.05, z + 0.6, 0, height - 0.4, depth * 0.55], 2);
  if (screen) slats(stage, [x + width - screen, y, z, screen, height, 0], timber);
  eaveShadow(stage, block, 0.7);
  if (screen) wallLamp(stage, [x + width - screen / 2, y + 2.1, z]);
}

function stacked(stage: Stage, finishes: Finishes): void {
  const { random } = stage;
  const [from, width] = [random.between(-8, -5), random.between(8, 10.5)];
  flatRoof(stage, [from - 0.9, 6.6, -0.6, width + 1.8, 0.38, 9], finishes);
  glassRoom(stage, [from, 3.6, 0.8, width, 3, 7], finishes.wall, finishes, 2.2);
  balustrade(stage, [-8.6, 3.6, -1.2, 15.4, 1, 0]);
  balustrade(stage, [6.8, 3.6, -1.2, 0, 1, 8]);
  flatRoof(stage, [-8.8, 3.2, -1.4, 15.8, 0.45, 9], finishes);
  glassRoom(stage, [-8, 0, 0, 5, 3.2, 7], finishes.accent, finishes, 0);
  glassRoom(stage, [-3, 0, 0, 9, 3.2, 7], finishes.wall, finishes, 1.6);
}

function cantilevered(stage: Stage, finishes: Finishes): void {
  flatRoof(stage, [-10, 3.2, -0.9, 9, 0.35, 8], finishes);
  stage.box([-2.6, 0, 0.4, 1.4, 7.7, 5], finishes.accent);
  stage.box([-1.2, 3.2, -1.8, 8.2, 3.7, 9], finishes.wall);
  glazing(stage, [-0.8, 3.65, -1.8, 5.4, 2.8, 0], 4);
  slats(stage, [4.6, 3.65, -1.8, 2, 2.8, 0], finishes.timber);
  eaveShadow(stage, [-0.8, 3.65, -1.8, 7.4, 2.8, 0], 0.5);
  balustrade(stage, [-0.8, 3.65, -1.8, 5.4, 1, 0]);
  glazing(stage, [7, 4.6, -0.6, 0, 1.3, 6], 3);
  glassRoom(stage, [-9.4, 0, 0, 7, 3.2, 7], finishes.wall, finishes, 1.5);
  glassRoom(stage, [-2.4, 0, 0, 8.2, 3.2, 7], finishes.accent, finishes, 0);
}

function pavilions(stage: Stage, finishes: Finishes): void {
  hippedRoof(stage, [-11.4, 3.1, 0, 8.4, 2.9, 8], finishes);
  glassRoom(stage, [-10.4, 0, 1, 7, 2.95, 6], finishes.wall, finishes, 1.2);
  hippedRoof(stage, [-1.6, 5.4, 1, 6.6, 2.7, 5.6], finishes);
  stage.box([-0.6, 4.6, 1.8, 4.6, 0.65, 4], finishes.accent);
  hippedRoof(stage, [-4.2, 3.4, -1.4, 11.8, 2.4, 10.4], finishes);
  glassRoom(stage, [-3, 0, 0, 9.4, 3.25, 7], finishes.wall, finishes, 0);
  for (const x of [-3.8, -0.2, 3.4, 7]) stage.box([x, 0, -1.1, 0.22, 3.25, 0.22], finishes.timber);
}

function longHouse(stage: Stage, finishes: Finishes): void {
  flatRoof(stage, [-11, 3, -0.6, 9, 0.3, 8], finishes);
  glassRoom(stage, [-10.4, 0, 0.4, 7.6, 3, 6], finishes.wall, finishes, 1.4);
  flatRoof(stage, [-4.4, 4.6, -2.2, 12, 0.4, 10], finishes);
  stage.box([-3.6, 0, -0.8, 0.9, 4.6, 7], finishes.accent);
  glassRoom(stage, [-2.7, 0, 0, 8.8, 4.6, 7], finishes.wall, finishes, 1.3);
  stage.box([7, 0, -1.8, 0.16, 4.6, 0.16], '#3a4046');
}

export const villa: Scene = ({ outlook, light, random, variant }) => {
  const bySea = outlook === 'sea';
  const eye = [random.between(6.5, 11), bySea ? 2.8 : 2.2, random.between(-19, -17)] as const;
  const stage = new Stage(cameraFacing(eye, [bySea ? 3.2 : 0.8, 0, 0], 1180, bySea ? 545 : 575), light, random);
  const finishes = inTurn(FINISHES, variant + variant / 4);
  backdrop(stage, outlook);
  if (!bySea) canopy(stage, stage.camera.horizon - 10, 84, 0.16);
  lawn(stage, bySea ? 3 : 12);

  const house = stage.repeatable(() => {
    palm(stage, [-15, 0, 6], stage.random.between(8, 11), 0.08);
    palm(stage, [stage.random.between(-8, 0), 0, 11], 12, 0.12);
    if (!bySea) tree(stage, [11, 0, 8], 7.5, stage.random.pick([undefined, '#f4793b', '#f7f0dc']));
    inTurn([stacked, pavilions, cantilevered, longHouse], variant)(stage, finishes);
    bush(stage, [-11, 0, -1.2], 1.3, stage.random.pick(BLOSSOMS));
    palm(stage, [stage.random.between(10.5, 12), 0, 0.5], stage.random.between(6, 8.5));
    bush(stage, [12.4, 0, 0], 0.9, stage.random.pick(BLOSSOMS));
  });
  paving(stage, [-11, 0, -16, 21.5, 0, 18], finishes.paving, [0.6, 1.2]);
  pool(stage, [-7, 0, -13.5, random.between(11.5, 12.6), 0, 10.6], house);
  house();
  pottedPlant(stage, [-2.9, 0, -1.9], 1.9, finishes.accent);
  parasol(stage, [9, 0, -3.4], finishes);
  for (const x of [6.7, 7.9]) lounger(stage, [x, 0, -6.2], finishes);
  foreground(stage);
  return stage;
};
