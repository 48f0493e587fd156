import type { Outlook } from '../catalogue';
import { mix, paler } from '../colour';
import { LAMPLIGHT } from '../light';
import type { Stage } from '../stage';
import { ellipse, HEIGHT, moved, path, polygon, rect, several, WIDTH, type Flat } from '../svg';

function cloud(stage: Stage, x: number, y: number, size: number): string {
  const { random, light } = stage;
  const bumps = random.whole(5, 7);
  const outline = several(bumps, (along) => {
    const step = random.between(34, 58) * (0.6 + Math.sin(along * Math.PI));
    return `a${step * 0.56},${step * 0.5} 0 0 1 ${step},${(along - 0.5) * (240 / bumps)}`;
  });
  const fill = stage.fade([
    [light.cloud, 0.92],
    [light.cloud, 0.7],
    [light.cloud, 0.05],
  ]);
  return moved(`translate(${x} ${y}) scale(${size} ${size * 0.8})`, path(`M0,0${outline}z`, fill));
}

function sky(stage: Stage, sunAt: number): void {
  const { random, light, camera } = stage;
  stage.add(rect(0, 0, WIDTH, camera.horizon + 2, stage.fade(light.sky)));
  if (light.sun) {
    const y = camera.horizon - light.sun.height;
    stage.add(
      ellipse(sunAt, y, 620, 480, stage.haze(light.sun.colour, 0.85)) +
        ellipse(sunAt, y, 36, 36, paler(light.sun.colour, 0.6)),
    );
  } else if (light.lampsOn) {
    stage.add(
      several(50, () =>
        ellipse(
          random.between(0, WIDTH),
          random.between(0, camera.horizon / 2),
          1.3,
          1.3,
          '#ffffff',
          random.between(0.2, 0.8),
        ),
      ),
    );
  }
  const height = (): number => camera.horizon * random.between(0.15, 0.72);
  stage.add(
    several(5, () =>
      ellipse(
        random.between(0, WIDTH),
        height(),
        random.between(250, 480),
        random.between(14, 34),
        stage.haze(light.cloud, 0.5),
      ),
    ),
  );
  stage.add(
    several(random.whole(3, 4), (along) =>
      cloud(stage, along * 1300 + random.between(-220, 60), height(), random.between(0.5, 1.15)),
    ),
  );
}

/** A range of hills standing on the line `base`, fading into the haze with `distance`. */
function ridge(stage: Stage, [from, to]: Flat, base: number, height: number, distance: number): void {
  const { random, light } = stage;
  const [a, b, c] = [random.between(0, 7), random.between(0, 7), random.between(0, 7)];
  const isIsland = to - from < WIDTH;
  const crest = Array.from({ length: 121 }, (_, index): Flat => {
    const x = from + ((to - from) * index) / 120;
    const rolling = 0.62 + 0.24 * Math.sin(x / 230 + a) + 0.11 * Math.sin(x / 83 + b) + 0.03 * Math.sin(x / 29 + c);
    return [x, base - height * rolling * (isIsland ? Math.sin((Math.PI * index) / 120) ** 0.7 : 1)];
  });
  const colour = mix(stage.lit('#2c7257', 'foliage'), mix(light.sky[0], light.sky[2], 0.55), distance);
  const foot: Flat[] = isIsland
    ? []
    : [
        [to, base + 260],
        [from, base + 260],
      ];
  stage.add(polygon([...crest, ...foot], stage.fade([colour, mix(colour, light.sky[2], isIsland ? 0.15 : 0.4)])));
}

function sea(stage: Stage, sunAt: number): void {
  const { random, light } = stage;
  const { horizon } = stage.camera;
  stage.add(rect(0, horizon, WIDTH, 260, stage.fade(light.sea)) + rect(0, horizon + 259, WIDTH, HEIGHT, light.sea[1]));
  const glint = (x: number, colour: string, opacity: number): string => {
    const near = random.between(0, 1) ** 1.8;
    return ellipse(
      x + random.bell() * (14 + near * 60),
      horizon + 3 + near * 300,
      random.between(8, 22) + near * 36,
      0.7 + near * 1.5,
      colour,
      opacity,
    );
  };
  stage.add(several(110, () => glint(random.between(0, WIDTH), light.sky[2], 0.25)));
  const { sun } = light;
  if (sun) stage.add(several(80, () => glint(sunAt, sun.colour, 0.65)));
  ridge(stage, [sunAt + 90, sunAt + random.between(220, 330)], horizon + 2, 60, 0.65);
  ridge(stage, [random.between(300, 480), 740], horizon + 2, 80, 0.6);
  ridge(stage, [-380, random.between(260, 480)], horizon + 12, 190, 0.3);
  const sail =
    polygon(
      [
        [0, -4],
        [0, -38],
        [19, -4],
      ],
      '#fffaf0',
    ) +
    polygon(
      [
        [-3, -4],
        [-3, -30],
        [-14, -4],
      ],
      '#f1e4d2',
    );
  stage.add(
    moved(`translate(${random.between(950, 1400)} ${horizon + 30})`, sail + path('M-17,-2h39l-7,6h-27z', '#2b3a4a')),
  );
}

function skyline(stage: Stage, base: number, tallest: number, distance: number): void {
  const { random, light } = stage;
  const colour = mix(stage.lit('#7f97b3', 'side'), mix(light.sky[1], light.sky[2], 0.5), distance);
  for (let x = -20; x < WIDTH;) {
    const [width, height] = [random.between(44, 96), tallest * random.between(0.3, 1)];
    const top = base - height;
    const windows = several(Math.floor(height / 15) + 12, (_, row) =>
      light.lampsOn
        ? several(2, () =>
            rect(
              x + random.whole(0, 4) * (width / 6) + 5,
              top + 10 + row * 15,
              width / 9,
              5,
              LAMPLIGHT,
              0,
              0.85 - distance,
            ),
          )
        : rect(x + 5, top + 10 + row * 15, width * 0.7 - 10, 5, light.sky[2], 0, 0.3),
    );
    stage.add(
      rect(x, top, width, HEIGHT, colour) +
        rect(x + width * 0.7, top, width * 0.3, HEIGHT, '#14213a', 0, 0.13) +
        windows,
    );
    x += width + random.between(-6, 22);
  }
}

/** The sky, and everything out to the horizon. */
export function backdrop(stage: Stage, outlook: Outlook): void {
  const { horizon } = stage.camera;
  const sunAt = stage.random.between(1020, 1320);
  sky(stage, sunAt);
  if (outlook === 'sea') return sea(stage, sunAt);
  stage.add(rect(0, horizon, WIDTH, HEIGHT, mix(stage.lit('#3f7f58', 'foliage'), stage.light.sky[2], 0.25)));
  if (outlook === 'city') {
    skyline(stage, horizon, 300, 0.72);
    skyline(stage, horizon + 50, 270, 0.42);
    return skyline(stage, horizon + 170, 220, 0.12);
  }
  ridge(stage, [0, WIDTH], horizon, 270, 0.8);
  ridge(stage, [0, WIDTH], horizon + 10, 175, 0.52);
  ridge(stage, [0, WIDTH], horizon + 50, 120, 0.25);
}
