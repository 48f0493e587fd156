import { cameraFacing, type Spot } from '../camera';
import { darker, paler } from '../colour';
import { backdrop } from '../parts/backdrop';
import { foreground, lawn } from '../parts/grounds';
import { BLOSSOMS, bush, canopy, palm, tree } from '../parts/plants';
import { sheet, Stage } from '../stage';
import { stroke } from '../svg';
import type { Scene } from './scene';

export const land: Scene = ({ outlook, light, random }) => {
  const stage = new Stage(cameraFacing([random.between(6, 16), 8, -30], [0, 0, 10], 1100, 410), light, random);
  backdrop(stage, outlook);
  if (outlook !== 'sea') canopy(stage, 500, 46, 0.22);
  lawn(stage, 36);
  for (let x = -70; x < 50; x += 3.5)
    bush(stage, [x, 0, random.between(32, 36)], random.between(1.5, outlook === 'sea' ? 2.2 : 3.6));
  for (let count = 0; count < (outlook === 'sea' ? 4 : 9); count++)
    palm(stage, [random.between(-50, 25), 0, random.between(24, 30)], random.between(8, 12), 0.1);

  const [width, depth] = [random.between(20, 27), random.between(22, 28)];
  const [left, near] = [3 - width / 2, -8];
  const mown = stage.lit('#b4d06c', 'foliage');
  for (let strip = 0; strip < 10; strip++)
    stage.pane([left + (width * strip) / 10, 0, near, width / 10, 0, depth], strip % 2 ? mown : darker(mown, 0.06));
  stage.pane([-90, 0, -13.6, 180, 0, 4.2], stage.lit('#c9a878', 'top'));
  stage.pane([-90, 0, -13.2, 180, 0, 3.4], stage.lit('#ddd6c8', 'top'));
  for (let tuft = 0; tuft < 120; tuft++) {
    const spot: Spot = [random.between(-26, 26), 0, random.between(-9, 20)];
    stage.stand(spot, stroke('M0,0l-.14,-.26M0,0l.02,-.36M0,0l.17,-.24', darker(mown, 0.35), 0.04, 0.7));
  }

  const corners = sheet([left, 0, near, width, 0, depth]);
  corners.forEach((from, index) => {
    const to = corners[(index + 1) % 4]!;
    const along = (share: number): Spot => [
      from[0] + (to[0] - from[0]) * share,
      0,
      from[2] + (to[2] - from[2]) * share,
    ];
    for (let dash = 0; dash < 16; dash++) stage.line(along(dash / 16), along((dash + 0.6) / 16), paler(mown, 0.95), 4);
  });
  for (const [x, , z] of corners) {
    stage.box([x - 0.15, 0, z - 0.15, 0.3, 1, 0.3], '#ffffff');
    stage.box([x - 0.15, 1, z - 0.15, 0.3, 0.3, 0.3], '#e0452f');
  }
  tree(stage, [left - 6, 0, 10], random.between(8, 11), random.pick([undefined, '#f4793b', '#f6d34a']));
  for (const z of [14, 6, -3]) palm(stage, [left + width + random.between(1.5, 4), 0, z], random.between(7.5, 11));
  bush(stage, [left - 3, 0, -5], 1.6, random.pick(BLOSSOMS));
  foreground(stage);
  return stage;
};
