import type { Spot } from '../camera';
import { darker, paler } from '../colour';
import { LAMPLIGHT } from '../light';
import { sheet, type Block, type Stage } from '../stage';
import { ellipse, moved, path, rect, several, stroke } from '../svg';

export interface Decor {
  wall: string;
  feature: string;
  floor: string;
  timber: string;
  upholstery: string;
  accents: readonly [string, string];
}

const decor = (
  wall: string,
  feature: string,
  floor: string,
  timber: string,
  upholstery: string,
  ...accents: [string, string]
): Decor => ({ wall, feature, floor, timber, upholstery, accents });

export const DECORS = [
  decor('#faf6ee', '#8fa892', '#d2a774', '#a06b40', '#f3ecdf', '#d9794a', '#3f6b5a'),
  decor('#f7f4f0', '#2f5468', '#c99a66', '#8a5a36', '#e9e4da', '#e5ad45', '#c9694a'),
  decor('#fbf1e4', '#cf8a66', '#e2cfb2', '#7d5030', '#fbf7ee', '#35706c', '#e3b860'),
  decor('#f4f3f1', '#e6dccb', '#b98a5c', '#6f4a30', '#47787a', '#efc56a', '#e8dfd0'),
  decor('#fdfbf7', '#b9d2dc', '#e0c8a2', '#bd9160', '#fdfaf3', '#33608f', '#e59a78'),
  decor('#f1ece6', '#4a4f52', '#cfae84', '#a87546', '#c47f4c', '#efe7d8', '#6f8f72'),
  decor('#faf3ea', '#e8c9b4', '#a97a52', '#80553a', '#7c9070', '#f5ead6', '#b85c42'),
  decor('#f8f6f0', '#2f5a4c', '#d9bd94', '#96633c', '#efe6d4', '#d8a545', '#b9624a'),
];

export function cushion(stage: Stage, spot: Spot, colour: string, [width, height]: [number, number]): void {
  const cloth = stage.lit(colour);
  const pillow = path(
    'M-.5,0Q-.56,-.5 -.5,-1Q0,-.93 .5,-1Q.56,-.5 .5,0Q0,.04 -.5,0',
    stage.fade([paler(cloth, 0.1), darker(cloth, 0.14)]),
  );
  stage.stand(
    spot,
    moved(
      `rotate(${stage.random.between(-5, 5)}) scale(${width} ${height})`,
      ellipse(0.06, -0.42, 0.8, 0.75, stage.haze('#101820', 0.4)) + pillow,
    ),
  );
}

export function floorShadow(stage: Stage, [x, , z, width, , depth]: Block): void {
  for (const spread of [0.02, 0.06, 0.11, 0.17])
    stage.pane([x - spread, 0, z - spread, width + 2 * spread, 0, depth + spread], '#1a1410', 0.07);
}

export function legs(stage: Stage, [x, , z, width, height, depth]: Block, colour: string): void {
  for (const away of [depth - 0.1, 0.05])
    for (const across of [0.05, width - 0.1]) stage.box([x + across, 0, z + away, 0.045, height, 0.045], colour);
}

/** A sofa, or with one seat an armchair, facing the viewer. */
export function sofa(stage: Stage, [x, , z]: Spot, seats: number, colour: string, { timber, accents }: Decor): void {
  const width = seats * 0.8;
  const arm = (left: number): void => stage.box([left, 0.19, z, 0.12, 0.4, 0.85], colour, 0.08);
  const [farArm, nearArm] =
    stage.camera.at[0] > x + width / 2 ? [x - 0.17, x + width + 0.05] : [x + width + 0.05, x - 0.17];
  floorShadow(stage, [x - 0.15, 0, z, width + 0.3, 0, 0.9]);
  legs(stage, [x - 0.15, 0, z, width + 0.3, 0.18, 0.9], timber);
  for (let seat = 0; seat < seats; seat++)
    stage.box([x + seat * 0.8 + 0.05, 0.45, z + 0.65, 0.7, 0.4, 0.15], colour, 0.1);
  arm(farArm);
  stage.box([x, 0.17, z + 0.03, width, 0.12, 0.8], darker(colour, 0.1), 0.04);
  for (let seat = 0; seat < seats; seat++) stage.box([x + seat * 0.8 + 0.04, 0.34, z, 0.72, 0.09, 0.62], colour, 0.08);
  cushion(stage, [x + 0.34, 0.45, z + 0.5], accents[0], [0.44, 0.42]);
  if (seats > 1) {
    cushion(stage, [x + 0.68, 0.45, z + 0.42], accents[1], [0.36, 0.33]);
    cushion(stage, [x + width - 0.36, 0.45, z + 0.5], accents[1], [0.44, 0.42]);
  }
  arm(nearArm);
}

export function vase(stage: Stage, spot: Spot, colour: string): void {
  const stems = several(5, (along) => {
    const [x, y] = [(along - 0.5) * 0.26, -0.42 + Math.abs(along - 0.5) * 0.16];
    return (
      stroke(`M0,-.15Q0,-.28 ${x},${y}`, stage.lit('#4a7a4c'), 0.007) +
      ellipse(x, y, 0.028, 0.036, stage.lit('#5f9a58'))
    );
  });
  stage.stand(spot, stems + path('M-.025,-.2h.05v.05Q.11,-.06 .045,0h-.09Q-.11,-.06 -.025,-.15z', stage.lit(colour)));
}

/** A lampshade whose bottom is at a spot. */
function shade(stage: Stage, spot: Spot, outline: string, colour: string): void {
  const { lampsOn } = stage.light;
  if (lampsOn) stage.glow(spot, 1.2, LAMPLIGHT, 0.75);
  stage.stand(
    spot,
    path(outline, stage.fade(lampsOn ? ['#ffdf9e', '#fff8e2'] : [paler(colour, 0.2), darker(colour, 0.1)])),
  );
}

export function lamp(stage: Stage, [x, y, z]: Spot, height: number): void {
  stage.stand([x, y, z], stroke(`M0,0V${-height}`, '#3a342e', 0.022) + ellipse(0, 0, 0.1, 0.02, '#3a342e'));
  shade(stage, [x, y + height, z], 'M-.19,0Q0,.03 .19,0L.13,-.26h-.26z', '#f3e8d2');
}

export function pendant(stage: Stage, [x, y, z]: Spot, ceiling: number): void {
  stage.line([x, y, z], [x, ceiling, z], '#3a342e', 2);
  shade(stage, [x, y, z], 'M-.27,0Q0,.04 .27,0C.27,-.36 -.27,-.36 -.27,0', '#c99a5e');
  stage.stand(
    [x, y, z],
    stroke(
      several(7, (along) => `M0,-.27Q${(along - 0.5) * 0.44},-.22 ${(along - 0.5) * 0.48},.008`),
      '#8a5a30',
      0.006,
      0.6,
    ),
  );
}

/** A framed print of a sun over hills. */
export function print(stage: Stage, block: Block, { timber, accents }: Decor): void {
  const { random } = stage;
  const [x, y, z, width, height] = block;
  const paper: Block = [x + 0.07, y + 0.07, z, width - 0.14, height - 0.14, 0];
  stage.pane([x - 0.05, y - 0.06, z, width + 0.05, height + 0.03, 0], '#101820', 0.16);
  stage.box([x - 0.02, y - 0.02, z, width + 0.04, height + 0.04, 0.03], timber);
  stage.pane(block, stage.lit('#fffdf7'));
  stage.pane(paper, stage.lit('#f0e2cb'));
  stage.within(sheet(paper), () => {
    stage.stand(
      [x + width * random.between(0.3, 0.7), y + height * 0.64, z],
      ellipse(0, 0, 0.12, 0.12, stage.lit('#dd8a4e')),
    );
    accents.forEach((colour, index) => {
      stage.stand(
        [x + width * (index ? 0.8 : 0.2), y, z],
        ellipse(0, 0, width * 0.6, height * random.between(0.3, 0.52), darker(stage.lit(colour), 0.08), 0.92),
      );
    });
  });
}

export function books(stage: Stage, spot: Spot, { accents }: Decor): void {
  stage.stand(
    spot,
    rect(-0.14, -0.035, 0.28, 0.035, stage.lit(accents[1])) + rect(-0.11, -0.065, 0.23, 0.03, stage.lit('#f5efe2')),
  );
}
