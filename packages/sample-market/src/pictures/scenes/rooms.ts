import { cameraFacing } from '../camera';
import { darker, paler } from '../colour';
import { indoors } from '../light';
import { backdrop } from '../parts/backdrop';
import { balustrade, part, slats, uprights } from '../parts/building';
import {
  books,
  cushion,
  DECORS,
  floorShadow,
  lamp,
  legs,
  pendant,
  print,
  sofa,
  vase,
  type Decor,
} from '../parts/furniture';
import { paving } from '../parts/grounds';
import { canopy, palm, pottedPlant } from '../parts/plants';
import { Stage, type Block } from '../stage';
import { inTurn, type Brief, type Scene } from './scene';

const CEILING = 2.9;
/** The back wall runs from LEFT to WINDOW, and glass from there round the corner at RIGHT. */
const [LEFT, WINDOW, RIGHT] = [-3.4, 0.9, 3.3];

function curtain(stage: Stage, block: Block): void {
  const cloth = stage.lit('#fbf6ec');
  for (let fold = 0; fold < 5; fold++)
    stage.pane(
      part(block, fold / 5, 0.21),
      stage.fade([darker(cloth, 0.16), paler(cloth, 0.5), darker(cloth, 0.05)], 'across'),
      0.94,
    );
}

/** An empty room with a glazed corner, and the view from it. */
function room({ outlook, light, random, variant }: Brief, decor: Decor): Stage {
  const eye = [random.between(-1.9, 0.6), 1.45, random.between(-5.9, -5.4)] as const;
  const stage = new Stage(cameraFacing(eye, [random.between(-0.35, 0), 0, 0], 1160, 450), light, random);
  backdrop(stage, outlook);
  if (outlook === 'hills') canopy(stage, 600, 70, 0.15);
  if (outlook === 'hills') canopy(stage, 700, 100, 0);
  if (outlook !== 'city') palm(stage, [random.between(12, 15), -5, 15], 8.5);
  paving(stage, [0, 0, -6, RIGHT + 1.2, 0, 7.2], '#d9d2c6', [0.6, 0.6]);
  balustrade(stage, [0, 0, 1.2, RIGHT + 1.2, 1, 0]);
  balustrade(stage, [RIGHT + 1.2, 0, -4, 0, 1, 5.2]);

  stage.light = indoors(light);
  const [wall, ceiling] = [stage.lit(decor.wall), stage.lit(decor.wall, 'underside')];
  const feature: Block = [LEFT, 0, 0, WINDOW - LEFT, CEILING, 0];
  paving(stage, [LEFT, 0, -7, RIGHT - LEFT, 0, 7], decor.floor, [0.2, 9]);
  stage.pane([LEFT, CEILING, -7, RIGHT - LEFT, 0, 7], stage.fade([darker(ceiling, 0.08), paler(ceiling, 0.4)]));
  stage.pane([LEFT, 0, -7, 0, CEILING, 7], darker(wall, 0.06));
  stage.pane(feature, stage.lit(decor.feature));
  if (variant % 3 === 0) slats(stage, part(feature, 0, 0.24), decor.timber);
  if (variant % 3 === 1) uprights(stage, feature, 6, darker(decor.feature, 0.3), 2, 0.4);
  stage.pane(
    feature,
    stage.fade(
      [
        ['#101820', 0.2],
        ['#101820', 0],
        ['#fff6e0', 0.12],
      ],
      'across',
    ),
  );
  stage.pane(part(feature, 0, 1, 0, 0.03), wall);
  if (light.lampsOn)
    stage.pane(
      part(feature, 0, 1, 0.75, 0.25),
      stage.fade([
        ['#ffe2a6', 0.7],
        ['#ffe2a6', 0],
      ]),
    );

  const windows: Block[] = [
    [WINDOW, 0, 0, RIGHT - WINDOW, CEILING, 0],
    [RIGHT, 0, -3.6, 0, CEILING, 3.6],
  ];
  windows.forEach((glass, index) => {
    uprights(stage, glass, 2 + index, '#33373c', 7);
    stage.pane(part(glass, 0, 1, 0, 0.015), '#33373c');
    stage.pane(part(glass, 0, 1, 0.95, 0.05), wall);
  });
  curtain(stage, [WINDOW - 0.15, 0.03, -0.08, 0.5, CEILING - 0.03, 0]);

  stage.pane([-2.8, 0, -2.55, 3.7, 0, 2], stage.lit(paler(decor.accents[0], 0.55), 'top'));
  stage.pane([-2.68, 0, -2.45, 3.46, 0, 1.8], stage.lit('#f2eadb', 'top'));
  if (!light.lampsOn)
    for (const x of [1.25, 2.3])
      stage.shape(
        [
          [x, 0, 0],
          [x + 0.95, 0, 0],
          [x - 0.75, 0, -2.9],
          [x - 1.7, 0, -2.9],
        ],
        '#fff6d8',
        0.3,
      );
  return stage;
}

function prints(stage: Stage, middle: number, y: number, decor: Decor): void {
  const count = stage.random.whole(1, 3);
  const width = [1.5, 0.75, 0.56][count - 1]!;
  for (let index = 0; index < count; index++)
    print(stage, [middle + (index - count / 2) * (width + 0.14) + 0.07, y, 0, width, 0.85, 0], decor);
}

export const living: Scene = (brief) => {
  const decor = inTurn(DECORS, brief.variant);
  const stage = room(brief, decor);
  prints(stage, -1, 1.3, decor);
  lamp(stage, [-2.65, 0, -0.45], 1.45);
  pottedPlant(stage, [2.9, 0, -0.4], 1.6, decor.wall);
  sofa(stage, [-2.15, 0, -1], 3, decor.upholstery, decor);
  sofa(stage, [1.45, 0, -1.5], 1, decor.accents[0], { ...decor, accents: [decor.wall, decor.wall] });
  const table: Block = [-1.5, 0, -2.05, 1.25, 0.34, 0.6];
  floorShadow(stage, table);
  legs(stage, table, darker(decor.timber, 0.3));
  stage.box([-1.5, 0.33, -2.05, 1.25, 0.04, 0.6], decor.timber, 0.02);
  vase(stage, [-0.6, 0.38, -1.7], decor.feature);
  books(stage, [-1.1, 0.38, -1.85], decor);
  if (brief.variant % 2)
    for (const [x, y] of [
      [0.25, 2.15],
      [0.7, 1.95],
    ] as const)
      pendant(stage, [x, y, -1.3], CEILING);
  return stage;
};

export const bedroom: Scene = (brief) => {
  const decor = inTurn(DECORS, brief.variant + 3);
  const stage = room(brief, decor);
  const [left, width] = [-2, 1.95];
  prints(stage, left + width / 2, 1.52, decor);
  pottedPlant(stage, [2.9, 0, -0.4], 1.5, decor.feature);
  stage.box([left - 0.1, 0.2, -0.1, width + 0.2, 1.05, 0.08], decor.upholstery, 0.07);
  uprights(stage, [left + 0.17, 0.3, -0.1, width - 0.34, 0.95, 0], 6, darker(decor.upholstery, 0.4), 2, 0.3);
  for (const x of [left - 0.72, left + width + 0.22]) {
    floorShadow(stage, [x, 0, -0.5, 0.5, 0, 0.45]);
    legs(stage, [x, 0, -0.5, 0.5, 0.2, 0.45], darker(decor.timber, 0.3));
    stage.box([x, 0.2, -0.5, 0.5, 0.32, 0.45], decor.timber);
    stage.pane([x + 0.18, 0.38, -0.5, 0.14, 0.015, 0], '#ead7a8');
    if (brief.variant % 2) lamp(stage, [x + 0.25, 0.52, -0.3], 0.28);
    else pendant(stage, [x + 0.25, 1.1, -0.35], CEILING);
  }
  sofa(stage, [1.6, 0, -1.35], 1, decor.upholstery, decor);
  floorShadow(stage, [left, 0, -2.15, width, 0, 2]);
  stage.box([left - 0.04, 0.06, -2.15, width + 0.08, 0.2, 2.05], decor.timber);
  stage.box([left + 0.03, 0.3, -2.1, width - 0.06, 0.24, 1.95], '#ffffff', 0.12);
  for (const x of [0.5, 1.45]) cushion(stage, [left + x, 0.56, -0.3], '#ffffff', [0.78, 0.42]);
  for (const x of [0.62, 1.33]) cushion(stage, [left + x, 0.56, -0.52], decor.accents[0], [0.46, 0.36]);
  cushion(stage, [left + width / 2, 0.56, -0.7], decor.accents[1], [0.48, 0.24]);
  stage.box([left + 0.02, 0.34, -2.12, width - 0.04, 0.22, 0.6], decor.accents[brief.variant % 2]!, 0.13);
  return stage;
};
