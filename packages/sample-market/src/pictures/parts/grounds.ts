import type { Spot } from '../camera';
import { darker, mix, paler } from '../colour';
import { sheet, type Block, type Stage } from '../stage';
import { ellipse, HEIGHT, moved, path, rect, several, stroke, WIDTH } from '../svg';
import type { Finishes } from './building';
import { broadLeaves } from './plants';

/** Grass from the viewer's feet out to `far` metres. */
export function lawn(stage: Stage, far: number): void {
  const { random } = stage;
  const grass = stage.lit('#7fb858', 'foliage');
  stage.pane([-400, 0, -90, 800, 0, far + 90], stage.fade([paler(grass, 0.1), grass, darker(grass, 0.3)]));
  for (let patch = 0; patch < 26; patch++) {
    const tone = patch % 2 ? paler(grass, 0.3) : darker(grass, 0.4);
    stage.stand(
      [random.between(-20, 20), 0, random.between(-10, far / 2)],
      ellipse(0, 0, 4, 0.22, stage.haze(tone, 0.45)),
    );
  }
}

/** Slabs or boards, with a joint at each given spacing. */
export function paving(stage: Stage, block: Block, colour: string, [across, away]: [number, number]): void {
  const [x, y, z, width, , depth] = block;
  const shade = stage.lit(colour, 'top');
  stage.pane(block, shade);
  for (let left = 0; left < width; left += across) {
    const strip = Math.min(across, width - left);
    stage.pane([x + left, y, z, strip, 0, depth], darker(shade, 0.5), stage.random.between(0, 0.09));
    stage.line([x + left, y, z], [x + left, y, z + depth], darker(shade, 0.5), 1, 0.25);
  }
  for (let near = away; near < depth; near += away)
    stage.line([x, y, z + near], [x + width, y, z + near], darker(shade, 0.5), 1, 0.2);
}

export function pool(stage: Stage, block: Block, surroundings: () => void): void {
  const { random, light } = stage;
  const [x, , z, width, , depth] = block;
  const water = sheet(block);
  stage.pane([x - 0.35, 0, z - 0.35, width + 0.7, 0, depth + 0.7], stage.lit('#f7f3ea', 'top'));
  stage.shape(water, stage.fade(light.pool));
  stage.reflect(water, surroundings, light.lampsOn ? 0.42 : 0.3);
  stage.within(water, () => {
    stage.pane([x, -0.14, z + depth, width, 0.14, 0], darker(light.pool[1], 0.25), 0.7);
    stage.pane([x, -0.14, z, 0, 0.14, depth], darker(light.pool[1], 0.35), 0.7);
    for (let ripple = 0; ripple < 170; ripple++) {
      const colour = ripple % 3 ? mix(light.pool[0], light.pool[1], random.between(0, 1)) : paler(light.pool[0], 0.7);
      stage.stand(
        [x + random.between(0, width), 0, z + random.between(0, depth)],
        ellipse(0, 0, random.between(0.2, 0.75), 0.014, colour, 0.5),
      );
    }
    if (light.lampsOn)
      for (let along = 1.5; along < width; along += 3.2)
        stage.stand([x + along, -0.2, z + depth], ellipse(0, 0, 1.7, 0.55, stage.haze('#c8ffff', 0.8)));
  });
}

/** A sunbed whose foot points at the viewer. */
export function lounger(stage: Stage, [x, , z]: Spot, { timber, fabric }: Finishes): void {
  stage.pane([x + 0.05, 0, z - 0.05, 0.95, 0, 2], '#101828', 0.2);
  for (const [across, away] of [
    [0.62, 1.7],
    [0, 0.1],
    [0.62, 0.1],
  ] as const)
    stage.box([x + across, 0, z + away, 0.08, 0.22, 0.08], timber);
  stage.box([x, 0.2, z, 0.7, 0.07, 1.9], timber);
  stage.shape(
    [
      [x + 0.7, 0.27, z + 1.25],
      [x + 0.7, 0.82, z + 1.9],
      [x + 0.7, 0.27, z + 1.9],
    ],
    stage.lit(timber, 'side'),
  );
  stage.shape(
    [
      [x, 0.36, z + 1.25],
      [x + 0.7, 0.36, z + 1.25],
      [x + 0.7, 0.9, z + 1.9],
      [x, 0.9, z + 1.9],
    ],
    darker(stage.lit(fabric), 0.07),
  );
  stage.box([x + 0.02, 0.29, z, 0.66, 0.06, 1.25], fabric, 0.04);
  stage.box([x + 0.16, 0.66, z + 1.62, 0.38, 0.13, 0.05], '#ffffff', 0.07);
}

export function parasol(stage: Stage, spot: Spot, { fabric }: Finishes): void {
  const cloth = stage.lit(fabric);
  const gores = several(5, (along, index) => {
    const from = -1.5 + index * 0.6;
    return path(
      `M0,-2.85L${from},-2.25v.1q.3,.08 .6,0v-.1z`,
      darker(index % 2 ? paler(cloth, 0.3) : cloth, along * 0.22),
    );
  });
  stage.contactShadow(spot, 1.9, 0.35);
  stage.stand(spot, stroke('M0,0V-2.92', stage.lit('#6b5440'), 0.05) + gores);
}

/** Leaves close to the lens and a slight darkening of the corners, which give a picture depth. */
export function foreground(stage: Stage): void {
  const { random } = stage;
  stage.add(
    moved(
      `translate(${random.between(-20, 50)} ${HEIGHT + 120}) rotate(18) scale(${random.between(330, 430)})`,
      broadLeaves(stage),
    ),
  );
  if (random.chance(0.5))
    stage.add(moved(`translate(${WIDTH} ${HEIGHT + 120}) rotate(-22) scale(320)`, broadLeaves(stage)));
}

export function vignette(stage: Stage): void {
  const edge = stage.fade(
    [0, 0, 0, 0.1, 0.34].map((opacity) => ['#0b1224', opacity] as const),
    'outward',
  );
  stage.add(rect(-WIDTH * 0.22, -HEIGHT * 0.28, WIDTH * 1.44, HEIGHT * 1.5, edge));
}
