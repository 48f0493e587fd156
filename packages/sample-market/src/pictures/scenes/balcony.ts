import { cameraFacing } from '../camera';
import { darker } from '../colour';
import { backdrop } from '../parts/backdrop';
import { balustrade, FINISHES, slats, wallLamp } from '../parts/building';
import { books, DECORS, floorShadow, legs, pendant, sofa, vase } from '../parts/furniture';
import { lounger, paving } from '../parts/grounds';
import { BLOSSOMS, bush, canopy, palm, pottedPlant } from '../parts/plants';
import { Stage, type Block } from '../stage';
import { inTurn, type Scene } from './scene';

export const balcony: Scene = ({ outlook, light, random, variant }) => {
  const stage = new Stage(cameraFacing([random.between(-0.4, 1.2), 1.55, -5], [0.1, 0, 0], 1080, 440), light, random);
  const [finishes, decor] = [inTurn(FINISHES, variant), inTurn(DECORS, variant)];
  backdrop(stage, outlook);
  if (outlook === 'hills') canopy(stage, 570, 52, 0.2);
  if (outlook === 'hills') canopy(stage, 660, 80, 0.08);
  if (outlook !== 'city') {
    palm(stage, [random.between(8, 11), -7, 14], random.between(9, 11));
    palm(stage, [random.between(-6, -3), -9, 18], 8.5);
    canopy(stage, 790, 105, 0);
  }

  paving(
    stage,
    [-3, 0, -6, 10, 0, 6],
    variant % 2 ? decor.floor : finishes.paving,
    variant % 2 ? [0.16, 9] : [0.6, 0.6],
  );
  balustrade(stage, [-3, 0.08, 0, 10, 1, 0]);
  stage.box([-3, 0, -0.06, 10, 0.1, 0.12], finishes.wall);
  stage.box([-3, 1.06, -0.04, 10, 0.04, 0.08], finishes.timber);
  stage.pane([-3, 3, -6, 10, 0, 5.8], stage.lit(finishes.timber, 'underside'));
  for (let x = -3; x < 7; x += 0.2) stage.line([x, 3, -6], [x, 3, -0.2], darker(finishes.timber, 0.6), 1.2, 0.4);
  stage.box([-3, 2.9, -0.25, 10, 0.1, 0.25], finishes.wall);
  slats(stage, [-3, 0, -6, 0, 3, 6], finishes.timber);
  stage.box([-3, 0, -0.3, 0.32, 2.9, 0.3], finishes.wall);
  wallLamp(stage, [-2.84, 2.1, -0.3]);
  pottedPlant(stage, [-2.35, 0, -0.55], 1.8, finishes.accent);
  bush(stage, [2.75, 0.36, -0.4], 0.42, random.pick(BLOSSOMS));
  stage.box([2.35, 0, -0.7, 0.8, 0.42, 0.4], finishes.wall);

  if (variant % 3 === 1) for (const x of [-1.55, 0.35]) lounger(stage, [x, 0, -2.05], finishes);
  else {
    sofa(stage, [-1.75, 0, -1.15], variant % 3 ? 1 : 2, decor.upholstery, decor);
    sofa(stage, [0.85, 0, -1.15], 1, decor.upholstery, decor);
    pendant(stage, [-1.4, 2.3, -0.9], 3);
  }
  const table: Block = [-0.45, 0, -1.75, 0.55, 0.38, 0.5];
  floorShadow(stage, table);
  legs(stage, table, darker(finishes.timber, 0.3));
  stage.box([-0.45, 0.38, -1.75, 0.55, 0.04, 0.5], finishes.timber, 0.02);
  vase(stage, [-0.05, 0.42, -1.45], decor.feature);
  books(stage, [-0.27, 0.42, -1.65], decor);
  return stage;
};
