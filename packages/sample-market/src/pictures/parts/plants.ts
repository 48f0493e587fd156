import { project, type Spot } from '../camera';
import { darker, mix } from '../colour';
import type { Stage } from '../stage';
import { ellipse, moved, path, pointList, several, stroke, WIDTH, type Flat } from '../svg';

const GREENS = ['#1c5a3c', '#2c7a45', '#4a9a4c', '#7cba58'] as const;
export const BLOSSOMS = ['#ec4b93', '#f7f0dc', '#f4793b', '#d946a8'] as const;

/** Green number `tone`, from shade to sunlight, seen through `distance` of haze. */
const green = (stage: Stage, tone: number, distance = 0): string =>
  mix(stage.lit(GREENS[tone]!, 'foliage'), stage.light.sky[1], distance);

function frond(angle: number, length: number, colour: string): string {
  const spine = (t: number): Flat => [Math.cos(angle) * length * t, (-Math.sin(angle) * t + 0.5 * t * t) * length];
  const leaflets = several(22, (along) => {
    const t = 0.1 + along * 0.9;
    const [[x, y], [nextX, nextY]] = [spine(t), spine(t + 0.06)];
    const heading = Math.atan2(nextY - y, nextX - x);
    const reach = length * 0.2 * Math.sin(0.5 + along * 2.3);
    return several(2, (side) => {
      const out = heading + (side - 0.5) * 1.9;
      return `M${pointList([
        [x, y],
        [x + Math.cos(out) * reach, y + (Math.sin(out) + 0.45) * reach],
        [nextX, nextY],
      ])}z`;
    });
  });
  return (
    path(leaflets, colour) +
    stroke(`M0,0Q${pointList([[spine(1)[0] / 2, (-Math.sin(angle) * length) / 2], spine(1)])}`, colour, length * 0.015)
  );
}

export function palm(stage: Stage, spot: Spot, height: number, distance = 0): void {
  const { random } = stage;
  const lean = random.between(-0.16, 0.16) * height;
  const bark = mix(stage.lit('#8c7358', 'foliage'), stage.light.sky[1], distance);
  const trunk = `M-.19,0Q${lean * 0.1 - 0.1},${-height / 2} ${lean - 0.08},${-height}h.16Q${lean * 0.1 + 0.12},${-height / 2} .19,0z`;
  const crown = several(3, (_, tone) =>
    several(6, (along) =>
      frond(
        -0.45 + tone * 0.25 + along * (4 - tone * 0.5) + random.between(-0.2, 0.2),
        random.between(2.3, 3.1),
        green(stage, tone, distance),
      ),
    ),
  );
  stage.contactShadow(spot, 1.8, 0.35);
  stage.stand(
    spot,
    path(trunk, stage.fade([bark, darker(bark, 0.4)], 'across')) + moved(`translate(${lean} ${-height})`, crown),
  );
}

/** A rounded mass of leaves about a metre in radius, lit from the upper left. */
function foliage(stage: Stage, leaves: number, distance: number, blossom?: string): string {
  const { random } = stage;
  const scatter = (count: number, reach: number, lift: number, size: number, fill: string): string => {
    const dabs = several(count, () => {
      const [angle, out] = [random.between(0, 2 * Math.PI), reach * Math.sqrt(random.between(0, 1))];
      const [length, tilt] = [size * random.between(1.9, 3), random.between(-1, 1)];
      const [dx, dy] = [Math.cos(tilt) * length, Math.sin(tilt) * length];
      const from: Flat = [Math.cos(angle) * out - lift * 0.6 - dx / 2, Math.sin(angle) * out * 0.72 - lift - dy / 2];
      const half = (way: number): string =>
        pointList([
          [way * (dx / 2 + dy * 0.7), way * (dy / 2 - dx * 0.7)],
          [way * dx, way * dy],
        ]);
      return `M${pointList([from])}q${half(1)}q${half(-1)}`;
    });
    return path(dabs, fill);
  };
  const size = 1.15 / Math.sqrt(leaves);
  const layers = several(4, (along, tone) =>
    scatter(
      leaves * (1 - along * 0.7),
      0.98 - along * 0.42,
      along * 0.32,
      size * (1 - along * 0.35),
      green(stage, tone, distance),
    ),
  );
  return (
    ellipse(0, 0, 0.9, 0.64, green(stage, 0, distance)) +
    layers +
    (blossom ? scatter(leaves * 0.6, 0.85, 0.14, size * 0.42, stage.lit(blossom)) : '')
  );
}

export function bush(stage: Stage, [x, y, z]: Spot, size: number, blossom?: string): void {
  // A distant bush needs few leaves, and they are most of a picture's cost.
  const leaves = Math.min(90, 8 + Math.abs(project(stage.camera, [x, y, z]).scale) * size * 0.7);
  stage.contactShadow([x, y, z], size * 1.7, 0.4);
  stage.stand([x, y + size * 0.6, z], foliage(stage, leaves, 0, blossom), size);
}

export function tree(stage: Stage, spot: Spot, height: number, blossom?: string): void {
  const { random } = stage;
  const bark = stage.lit('#6b5440', 'foliage');
  const clumps: Flat[] = [
    [0, -0.8],
    [-0.22, -0.66],
    [0.22, -0.64],
    [0, -0.58],
  ];
  const crown = clumps.map(([x, y]) =>
    moved(`translate(${x} ${y}) scale(${random.between(0.19, 0.25)})`, foliage(stage, 110, 0, blossom)),
  );
  stage.contactShadow(spot, height * 0.55, 0.45);
  stage.stand(
    spot,
    stroke('M0,0Q.02,-.25 0,-.6', bark, 0.035) +
      stroke('M0,-.3Q-.05,-.45 -.2,-.62M.01,-.34Q.08,-.48 .2,-.6', bark, 0.018) +
      crown.join(''),
    height,
  );
}

/** Treetops right across the picture, at a height and size given in its own units. */
export function canopy(stage: Stage, y: number, size: number, distance: number): void {
  const { random } = stage;
  stage.add(
    several(Math.ceil(WIDTH / size / 1.15), (along) =>
      moved(
        `translate(${along * WIDTH} ${y + random.between(-0.35, 0.2) * size}) scale(${size * random.between(0.85, 1.25)})`,
        foliage(stage, 36, distance),
      ),
    ),
  );
}

/** A fan of broad leaves, as of a banana plant, about a metre high. */
export function broadLeaves(stage: Stage): string {
  const { random } = stage;
  return several(3, (_, tone) =>
    several(4 - (tone >> 1), (along) => {
      const leaf =
        path('M0,-.4C-.2,-.5 -.15,-.85 .03,-1C.16,-.8 .17,-.5 0,-.4', green(stage, tone)) +
        stroke('M0,0Q-.015,-.6 .025,-.95', green(stage, tone + 1), 0.009);
      return moved(
        `rotate(${(along - 0.5) * (62 + tone * 12) + random.between(-11, 11)}) scale(${random.between(0.85, 1.1) - tone * 0.17})`,
        leaf,
      );
    }),
  );
}

export function pottedPlant(stage: Stage, [x, y, z]: Spot, height: number, pot: string): void {
  const glaze = stage.lit(pot);
  stage.contactShadow([x, y, z], height * 0.32);
  stage.stand([x, y + height * 0.18, z], broadLeaves(stage), height * 0.85);
  stage.stand(
    [x, y, z],
    path(
      'M-.12,-.25h.24Q.13,-.06 .08,0Q0,.02 -.08,0Q-.13,-.06 -.12,-.25',
      stage.fade([glaze, darker(glaze, 0.3)], 'across'),
    ),
    height,
  );
}
