import sharp from 'sharp';
import { seeded } from '../random';
import { PICTURES, type SceneName } from './catalogue';
import { LIGHTS } from './light';
import { vignette } from './parts/grounds';
import { balcony } from './scenes/balcony';
import { house } from './scenes/house';
import { land } from './scenes/land';
import { bedroom, living } from './scenes/rooms';
import { inTurn, type Scene } from './scenes/scene';
import { shophouse, townhouse } from './scenes/street';
import { tower } from './scenes/tower';
import { villa } from './scenes/villa';

const SCENES: Record<SceneName, Scene> = { villa, tower, house, townhouse, shophouse, land, living, bedroom, balcony };
/** Just under the 2,000 pixels beyond which libvips draws an SVG again for each tile. */
const FULL_WIDTH = 1998;

/** A picture as a JPEG, or null if none has that name. */
export async function renderPicture(name: string, width = FULL_WIDTH): Promise<Buffer | null> {
  const picture = PICTURES.get(name);
  if (!picture) return null;
  const { scene, outlook, variant } = picture;
  const random = seeded(name);
  // Bare land has no lamps to show it by.
  const lights = LIGHTS.filter(({ lampsOn }) => scene !== 'land' || !lampsOn);
  const light = inTurn(lights, variant + seeded(scene, outlook).whole(0, lights.length));
  const stage = SCENES[scene]({ outlook, light, random, variant });
  vignette(stage);
  return sharp(Buffer.from(stage.toSvg(width, random.chance(0.5))))
    .jpeg({ quality: 86, optimiseCoding: false })
    .toBuffer();
}
