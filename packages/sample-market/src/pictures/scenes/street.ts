import { cameraFacing } from '../camera';
import { darker, paler } from '../colour';
import { backdrop } from '../parts/backdrop';
import {
  balustrade,
  eaveShadow,
  FINISHES,
  glazing,
  hippedRoof,
  slats,
  uprights,
  wallLamp,
  type Finishes,
} from '../parts/building';
import { lawn, paving } from '../parts/grounds';
import { BLOSSOMS, bush, canopy, palm, pottedPlant, tree } from '../parts/plants';
import { LAMPLIGHT } from '../light';
import { Stage } from '../stage';
import { ellipse, rect } from '../svg';
import { inTurn, type Brief, type Scene } from './scene';

const UNIT = 5.2;
const PASTELS = ['#f6d77a', '#8fd0c4', '#f3a9a0', '#a9c8ec', '#f7ecd4', '#c8b3dd', '#f2b277'];

/** A terrace of like units along a road, drawn from its far end. */
function street({ outlook, light, random }: Brief, unit: (stage: Stage, x: number, index: number) => void): Stage {
  const stage = new Stage(cameraFacing([random.between(6, 10), 1.8, -16], [-1.5, 0, 0], 1120, 745), light, random);
  backdrop(stage, outlook);
  canopy(stage, stage.camera.horizon - 30, 80, 0.16);
  lawn(stage, 14);
  tree(stage, [10.5, 0, 6], 8, random.pick([undefined, '#f4793b', '#f6d34a']));
  const road = stage.lit('#8a8f98', 'top');
  stage.pane([-90, 0, -30, 140, 0, 25], stage.fade([road, darker(road, 0.3)]));
  for (let x = -40; x < 20; x += 4) stage.pane([x, 0, -8.4, 2, 0, 0.14], stage.lit('#f5efd8', 'top'), 0.8);
  stage.box([-60, 0, -5, 90, 0.12, 0.25], '#efece4');
  paving(stage, [-60, 0.12, -4.75, 90, 0, 5.5], '#dcd2c2', [1.3, 1.3]);
  stage.pane([-60, 0.12, -0.9, 67, 0, 2], '#101828', 0.2);
  for (let index = 0; index < 8; index++) unit(stage, 6 - (8 - index) * UNIT, index);
  palm(stage, [8, 0, 1], random.between(7, 9));
  bush(stage, [8.2, 0, -2.8], 0.8, random.pick(BLOSSOMS));
  return stage;
}

function terraceHome(stage: Stage, x: number, finishes: Finishes, floors: number): void {
  const top = floors * 3;
  if (floors === 2) hippedRoof(stage, [x - 0.2, top + 0.16, -0.7, UNIT + 0.4, 2, 10], finishes);
  else stage.box([x, top, -0.9, UNIT, 0.4, 10], finishes.wall);
  stage.box([x, 0, 0, UNIT, top, 9], finishes.wall);
  stage.box([x, 0, -0.8, 0.35, top, 0.8], finishes.accent);
  for (let y = top - 3; y > 0; y -= 3) {
    glazing(stage, [x + 0.7, y + 0.1, 0, 2.8, 2.35, 0], 2, { occupied: stage.random.chance(0.8) });
    slats(stage, [x + 3.7, y, 0, 1.3, 2.8, 0], finishes.timber);
    glazing(stage, [x + UNIT, y + 0.9, 2.5, 0, 1.4, 3], 2);
    eaveShadow(stage, [x, y, 0, UNIT, 3, 0], 0.55);
    balustrade(stage, [x + 0.35, y + 0.1, -0.9, UNIT - 0.5, 1, 0]);
    stage.box([x + 0.35, y - 0.2, -0.95, UNIT - 0.35, 0.3, 0.95], finishes.wall);
  }
  stage.pane([x + 0.35, 0, 0, UNIT - 0.35, 2.8, 0], stage.lit(finishes.accent));
  glazing(stage, [x + 0.8, 0.15, 0, 2.2, 2.25, 0], 2);
  slats(stage, [x + 3.6, 0.12, 0, 1.05, 2.28, 0], finishes.timber);
  eaveShadow(stage, [x, 0, 0, UNIT, 2.8, 0], 0.7);
  wallLamp(stage, [x + 3.3, 2, 0]);
  bush(stage, [x + 0.5, 0.5, -2], 0.6, stage.random.pick([undefined, ...BLOSSOMS]));
  stage.box([x, 0.12, -2.5, 1.1, 0.5, 0.6], finishes.wall);
}

function arch(stage: Stage, x: number, y: number, width: number, height: number, fill: string): void {
  const radius = width / 2;
  const curve = Array.from({ length: 13 }, (_, step) => {
    const angle = (Math.PI * step) / 12;
    return [x + radius + Math.cos(angle) * radius, y + height + Math.sin(angle) * radius, 0] as const;
  });
  stage.shape([[x, y, 0], [x + width, y, 0], ...curve], fill);
}

/** In the Sino-Portuguese manner of Phuket's old town. */
function shop(stage: Stage, x: number, paint: string): void {
  const { random, light } = stage;
  const [trim, shutter] = [stage.lit('#fffdf6'), random.pick(['#2f6f68', '#7a4630', '#35587f'])];
  hippedRoof(stage, [x, 7.7, -0.4, UNIT, 1.9, 10], FINISHES[1]!);
  stage.box([x, 0, 0, UNIT, 7.5, 9], paint);
  for (const left of [0.65, 2.08, 3.5]) {
    arch(stage, x + left - 0.12, 4.35, 1.3, 1.85, trim);
    arch(stage, x + left, 4.45, 1.06, 1.75, light.lampsOn ? LAMPLIGHT : stage.lit('#3d5c6b'));
    slats(stage, [x + left, 4.45, 0, 1.06, 1.7, 0], shutter);
  }
  for (const left of [0, UNIT - 0.3]) stage.box([x + left, 0, -0.12, 0.3, 7.2, 0.12], '#fffdf6');
  for (const y of [7.15, 3.8]) stage.box([x, y, -0.25, UNIT, 0.25, 0.25], '#fffdf6');
  glazing(stage, [x + 0.55, 0.2, 0, UNIT - 1.1, 2.8, 0], 3);
  eaveShadow(stage, [x + 0.3, 0, 0, UNIT - 0.6, 3, 0], 0.9);
  for (let stripe = 0; stripe < 11; stripe++) {
    const [left, cloth] = [x + 0.4 + stripe * 0.4, stripe % 2 ? trim : stage.lit(paler(shutter, 0.12))];
    stage.shape(
      [
        [left, 3.65, 0],
        [left + 0.4, 3.65, 0],
        [left + 0.4, 2.85, -1.3],
        [left, 2.85, -1.3],
      ],
      cloth,
    );
    stage.pane([left, 2.63, -1.3, 0.4, 0.22, 0], darker(cloth, 0.1));
  }
  uprights(stage, [x + 0.4, 0.12, -1.3, 4.4, 2.6, 0], 1, stage.lit('#3a4046'), 2);
  if (light.lampsOn) stage.glow([x + 0.1, 3.2, -1], 1, '#ff9a5a', 0.8);
  stage.stand([x + 0.1, 3.2, -1], ellipse(0, 0, 0.24, 0.2, '#e0452f') + rect(-0.02, 0.2, 0.04, 0.22, '#f0c75e'));
  pottedPlant(stage, [x + 0.2, 0.12, -1.8], random.between(1.2, 1.8), '#b8674a');
}

export const townhouse: Scene = (brief) =>
  street(brief, (stage, x) =>
    terraceHome(stage, x, inTurn(FINISHES, brief.variant), brief.outlook === 'city' || brief.variant % 4 === 3 ? 3 : 2),
  );

export const shophouse: Scene = (brief) =>
  street(brief, (stage, x, index) =>
    shop(stage, x, inTurn(PASTELS, brief.variant * 3 + index * (1 + (brief.variant % 3)))),
  );
