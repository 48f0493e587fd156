import { PHOTO_SIZES } from '@haabaan/core/listing';
import pLimit from 'p-limit';
import sharp from 'sharp';

/** `preview` is the JPEG that chat apps show beside a shared link. */
export const RENDITIONS = [...PHOTO_SIZES, 'preview'] as const;
export type Rendition = (typeof RENDITIONS)[number];

export const PREVIEW = { width: 1200, height: 630 };
export const MAX_PHOTO_PIXELS = 64_000_000;

const LONGEST_SIDE = { blur: 24, card: 960, full: 1920, high: 3840 };
// No SVG: it is a program that can take any time to draw.
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

// Sharp works on Node's four I/O threads, and files must still be read meanwhile.
const encoding = pLimit(2);

export const contentTypeOf = (rendition: Rendition): string => (rendition === 'preview' ? 'image/jpeg' : 'image/webp');

/** Upright, without metadata and never enlarged, but for the preview. It rejects whatever is not a whole photo. */
export function render(original: Buffer, rendition: Rendition): Promise<Buffer> {
  return encoding(async () => {
    const image = sharp(original, { limitInputPixels: MAX_PHOTO_PIXELS, failOn: 'error', autoOrient: true });
    const { format } = await image.metadata();
    if (!FORMATS.includes(format)) throw new Error(`${format} is not a photo format`);
    if (rendition === 'preview') return image.resize(PREVIEW).flatten({ background: 'white' }).jpeg().toBuffer();
    const side = LONGEST_SIDE[rendition];
    return image
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: rendition === 'blur' ? 50 : 82, effort: 2 })
      .toBuffer();
  });
}

const STAND_IN = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
  <rect width="1200" height="800" fill="#262626"/>
  <path d="M510 395l90-82 90 82M532 376v104h136V376M582 480v-58h36v58" fill="none" stroke="#737373" stroke-width="9"
    stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

const standIns = new Map<Rendition, Promise<Buffer>>();

/** The outline of a house on grey, for a photo that cannot be had. */
export function standIn(rendition: Rendition): Promise<Buffer> {
  if (!standIns.has(rendition)) {
    const drawn = sharp(Buffer.from(STAND_IN)).png().toBuffer();
    standIns.set(
      rendition,
      drawn.then((png) => render(png, rendition)),
    );
  }
  return standIns.get(rendition)!;
}
