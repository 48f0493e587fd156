import { cameraFacing } from '../camera';
import { backdrop } from '../parts/backdrop';
import { balustrade, FINISHES, flatRoof, glazing, slats, type Finishes } from '../parts/building';
import { foreground, lawn, lounger, parasol, paving, pool } from '../parts/grounds';
import { BLOSSOMS, bush, canopy, palm } from '../parts/plants';
import { Stage } from '../stage';
import { inTurn, type Scene } from './scene';

interface Wing {
  x: number;
  z: number;
  bays: number;
  floors: number;
  /** Glass, solid or planted balconies. */
  style: number;
}

const [BAY, STOREY, DEPTH, BALCONY] = [4.6, 3.1, 13, 1.5];

function storey(stage: Stage, { x, z, bays, style }: Wing, y: number, finishes: Finishes): void {
  const { random } = stage;
  const [width, edge] = [bays * BAY, z - BALCONY];
  const look = (): { frame: number; occupied: boolean } => ({ frame: 1, occupied: random.chance(0.66) });
  stage.box([x - 0.3, y + STOREY - 0.35, edge, width + 0.7, 0.35, DEPTH + BALCONY], finishes.wall);
  stage.box([x, y, z, width, STOREY - 0.35, DEPTH], finishes.wall);
  for (const away of [1, 7.5]) glazing(stage, [x + width, y + 0.6, z + away, 0, 2, 4], 2, look());
  for (let bay = 0; bay < bays; bay++) {
    const left = x + bay * BAY;
    glazing(stage, [left + 0.3, y, z, BAY - 0.6, 2.6, 0], 2, look());
    if (style === 0 && random.chance(0.4))
      slats(stage, [left + random.pick([0.2, 3]), y, edge, 1.4, STOREY - 0.35, 0], finishes.timber);
    if (style === 1) stage.box([left, y, edge, 0.3, STOREY - 0.35, BALCONY], finishes.accent);
  }
  if (y === 0) return;
  balustrade(stage, [x - 0.2, y, edge, width + 0.5, 1.1, 0]);
  for (let bay = 0; bay < bays; bay++) {
    const left = x + bay * BAY;
    if (style === 1 && (bay + Math.round(y / STOREY)) % 2) stage.box([left, y, edge, BAY, 1, 0.1], finishes.wall);
    if (style === 2 && random.chance(0.5))
      bush(stage, [left + random.between(0.6, 4), y, edge], 0.9, random.pick([undefined, ...BLOSSOMS]));
  }
}

function wing(stage: Stage, plan: Wing, finishes: Finishes): void {
  const { x, z, bays, floors } = plan;
  const [width, top] = [bays * BAY, floors * STOREY];
  flatRoof(stage, [x + 1, top + 3, z - 1, width * 0.55, 0.4, 9], finishes);
  for (const share of [0.08, 0.3, 0.54]) stage.box([x + width * share, top, z, 0.3, 3, 0.3], finishes.accent);
  bush(stage, [x + width * 0.85, top, z - 1], 1.4);
  stage.box([x - 2.6, 0, z - 0.6, 2.6, top + 1.8, DEPTH], finishes.accent);
  for (let floor = floors - 1; floor >= 0; floor--) storey(stage, plan, floor * STOREY, finishes);
}

export const tower: Scene = ({ outlook, light, random, variant }) => {
  const floors = outlook === 'city' ? random.whole(12, 15) : random.whole(5, 8);
  const back = outlook === 'city' ? floors * 5.2 : 24 + floors * 3;
  const eye = [random.between(18, 27), 3, -back] as const;
  const camera = cameraFacing(eye, [outlook === 'sea' ? 9 : 1, 0, 0], 1150, outlook === 'city' ? 770 : 690);
  const stage = new Stage(camera, light, random);
  const finishes = inTurn(FINISHES, variant + variant / 6);
  const [style, bays] = [variant % 3, random.whole(4, 5)];
  backdrop(stage, outlook);
  if (outlook !== 'sea') canopy(stage, camera.horizon - 14, 58, 0.18);
  lawn(stage, outlook === 'sea' ? -12 : 20);

  const buildings = stage.repeatable(() => {
    wing(stage, { x: -36, z: 9, bays: 5, floors: floors - 1 - (variant % 2), style }, finishes);
    wing(stage, { x: 13 - bays * BAY, z: 0, bays, floors, style }, finishes);
    for (let x = -34; x < 16; x += 3.4)
      bush(stage, [x, 0, -4], stage.random.between(1.1, 1.9), stage.random.pick([undefined, undefined, ...BLOSSOMS]));
    for (const x of [-21, -12, 17, 23])
      palm(stage, [x + stage.random.between(-2, 2), 0, -14], stage.random.between(6.5, 10));
  });
  const poolEdge = 22 - back;
  paving(stage, [-30, 0, -back, 80, 0, 27], finishes.paving, [1.2, 2.4]);
  pool(stage, [eye[0] - 21, 0, 4 - back, 23, 0, 18], buildings);
  buildings();
  for (const along of [-19, -11.5, -4]) {
    parasol(stage, [eye[0] + along + 1, 0, poolEdge + 3.4], finishes);
    for (const apart of [0, 1.4]) lounger(stage, [eye[0] + along + apart, 0, poolEdge + 1], finishes);
  }
  foreground(stage);
  return stage;
};
