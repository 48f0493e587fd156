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
import { foreground, lawn, paving } from '../parts/grounds';
import { BLOSSOMS, bush, canopy, palm, pottedPlant, tree } from '../parts/plants';
import { Stage, type Block } from '../stage';
import { inTurn, type Scene } from './scene';

function framedWindow(stage: Stage, block: Block, shutters: string | null): void {
  const [x, y, z, width, height] = block;
  stage.box([x - 0.12, y - 0.12, z - 0.08, width + 0.24, height + 0.24, 0.08], '#ffffff');
  glazing(stage, [x, y, z - 0.08, width, height, 0], 2);
  if (shutters) for (const left of [x - 0.68, x + width + 0.18]) slats(stage, [left, y, z, 0.5, height, 0], shutters);
}

function upstairs(stage: Stage, finishes: Finishes, shutters: string | null): void {
  const walls: Block = [-4.5, 3.1, 0.3, 10, 2.9, 7.5];
  hippedRoof(stage, [-5.5, 6.15, -0.7, 12, 3, 9.5], finishes);
  stage.box(walls, finishes.wall);
  stage.pane([-4.5, 3.1, 0.3, 4.6, 2.9, 0], stage.lit(finishes.accent));
  glazing(stage, [-3.8, 3.3, 0.3, 3.2, 2.2, 0], 3);
  framedWindow(stage, [1.7, 4, 0.3, 2.3, 1.4, 0], shutters);
  for (const z of [1.4, 5]) glazing(stage, [5.5, 4, z, 0, 1.4, 1.6], 2);
  eaveShadow(stage, walls, 0.6);
  balustrade(stage, [-4.7, 3.25, -1.3, 5, 1, 0]);
  stage.box([-4.8, 3, -1.4, 5.3, 0.28, 2], '#ffffff');
  stage.box([0.5, 3, -0.15, 5.2, 0.2, 8], '#ffffff');
}

export const house: Scene = ({ outlook, light, random, variant }) => {
  const bungalow = variant % 3 === 2;
  const eye = [random.between(5.5, 10), 1.8, bungalow ? -14.5 : -17] as const;
  const stage = new Stage(cameraFacing(eye, [-0.6, 0, 0], 1200, bungalow ? 620 : 690), light, random);
  const finishes = inTurn(FINISHES, variant + variant / 6);
  const shutters = variant % 2 ? finishes.timber : null;
  backdrop(stage, outlook);
  canopy(stage, stage.camera.horizon - 30, 88, 0.16);
  lawn(stage, 14);
  palm(stage, [-13, 0, 8], random.between(8, 11), 0.08);
  tree(stage, [9.5, 0, 6], random.between(7, 9), random.pick([undefined, '#f4793b', '#f6d34a']));
  paving(stage, [-9.4, 0, -20, 4.8, 0, 26], '#d6d1c8', [1.6, 1.6]);
  stage.pane([-9.4, 0, -0.8, 16.4, 0, 8], '#101828', 0.25);

  flatRoof(stage, [-9.6, 2.7, -0.8, 5.2, 0.25, 6.5], finishes);
  slats(stage, [-9.4, 0, -0.4, 0, 2.7, 5.8], finishes.timber);
  stage.box([-9.5, 0, -0.6, 0.3, 2.7, 0.3], finishes.accent);
  if (bungalow) hippedRoof(stage, [-5.7, 3.15, -1.4, 12.4, 3.2, 10.4], finishes);
  else upstairs(stage, finishes, shutters);
  const walls: Block = [-4.5, 0, 0, 10, 3, 7.8];
  stage.box(walls, finishes.wall);
  stage.box([-4.5, 0, 0, 10, 0.45, 7.8], finishes.accent);
  glazing(stage, [-3.9, 0.2, 0, 2.5, 2.3, 0], 2);
  slats(stage, [-0.9, 0.2, 0, 1.15, 2.3, 0], finishes.timber);
  framedWindow(stage, [1.9, 1, 0, 2.3, 1.45, 0], shutters);
  for (const z of [1.4, 5]) glazing(stage, [5.5, 1, z, 0, 1.45, 1.6], 2);
  eaveShadow(stage, walls, 0.45);
  wallLamp(stage, [0.65, 2.1, 0]);
  stage.box([-4.7, 0, -1.4, 5.4, 0.2, 1.4], finishes.paving);
  for (const x of [-4.6, 0.2]) stage.box([x, 0.2, -1.3, 0.24, 2.8, 0.24], '#ffffff');

  for (let step = 0; step < 11; step++)
    stage.box([-1.2 + step * step * 0.045, 0, -2.5 - step * 1.05, 1.4, 0.03, 0.7], finishes.paving);
  const blossom = random.pick(BLOSSOMS);
  for (let x = 1.8; x < 7; x += 1.1)
    bush(stage, [x, 0, -0.9], random.between(0.5, 0.75), random.chance(0.6) ? blossom : undefined);
  pottedPlant(stage, [-4, 0, -2], 1.5, finishes.roof);
  palm(stage, [random.between(7.5, 8.5), 0, 1], random.between(7.5, 9));
  bush(stage, [9.6, 0, -3], 0.9, random.pick(BLOSSOMS));
  foreground(stage);
  return stage;
};
