import { WIDTH, type Flat } from './svg';

/** Metres: x to the right, y up, z away from the viewer. */
export type Spot = readonly [x: number, y: number, z: number];

export interface Camera {
  at: Spot;
  /** Radians to the left of straight ahead. The camera never tilts, so that walls stay upright. */
  turn: number;
  focal: number;
  /** The height of the horizon in the picture. */
  horizon: number;
}

const NEAREST = 0.3;

export function cameraFacing(at: Spot, [x, , z]: Spot, focal: number, horizon: number): Camera {
  return { at, turn: Math.atan2(at[0] - x, z - at[2]), focal, horizon };
}

function relative({ at, turn }: Camera, [x, y, z]: Spot): Spot {
  const [across, away] = [x - at[0], z - at[2]];
  return [across * Math.cos(turn) + away * Math.sin(turn), y - at[1], away * Math.cos(turn) - across * Math.sin(turn)];
}

const flatten = ({ focal, horizon }: Camera, [x, y, z]: Spot): Flat => [
  WIDTH / 2 + (focal * x) / z,
  horizon - (focal * y) / z,
];

/** Where a spot falls in the picture, and the size of a metre there. */
export function project(camera: Camera, spot: Spot): { point: Flat; scale: number } {
  const seen = relative(camera, spot);
  return { point: flatten(camera, seen), scale: camera.focal / seen[2] };
}

/** The outline of a flat shape, without any part that lies behind the camera. */
export function projectShape(camera: Camera, corners: readonly Spot[]): Flat[] {
  const seen = corners.map((corner) => relative(camera, corner));
  return seen
    .flatMap((from, index): Spot[] => {
      const to = seen[(index + 1) % seen.length]!;
      const kept = from[2] >= NEAREST ? [from] : [];
      if (from[2] >= NEAREST === to[2] >= NEAREST) return kept;
      const share = (NEAREST - from[2]) / (to[2] - from[2]);
      return [...kept, [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share, NEAREST]];
    })
    .map((spot) => flatten(camera, spot));
}
