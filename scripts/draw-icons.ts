// Draws every icon of the app and the website. Run `npx tsx scripts/draw-icons.ts` after a change, and commit the files.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { colors } from '../apps/mobile/src/theme/tokens';
import { ROOT } from './stamp.js';

/** A Thai gable, the walls under it, and a map pin for a door, in a square of 100 around the origin. */
const MARK = [
  'M0-50C7-31 21-13 38-7c5 1.7 9 .5 12-3.5C50-1 43 6.5 32 3.5 19-.5 8-11 0-24-8-11-19-.5-32 3.5-43 6.5-50-1-50-10.5-47-6.5-43-5.3-38-7-21-13-7-31 0-50Z',
  'M0-15C8-4 18 4 30 8V39a7 7 0 0 1-7 7H-23a7 7 0 0 1-7-7V8C-18 4-8-4 0-15Z',
  'M0 4a13 13 0 0 1 13 13C13 25 6 32 0 39-6 32-13 25-13 17A13 13 0 0 1 0 4Zm0 8a5 5 0 1 0 0 10A5 5 0 0 0 0 12Z',
].join('');

const SKY = `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${colors.accent}"/><stop offset="1" stop-color="${colors.action}"/></linearGradient>`;

/** `share` is the mark's part of the width. `corner` puts it on a blue tile, rounded by that much. */
function drawing({ share, corner }: { share: number; corner?: number }): string {
  const tile =
    corner === undefined
      ? ''
      : `${SKY}<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="url(#sky)"/>`;
  const mark = `<path d="${MARK}" fill="#fff" fill-rule="evenodd" transform="scale(${share})"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${tile}${mark}</svg>\n`;
}

const SQUARE = { share: 0.66, corner: 0 };
const ROUNDED = { share: 0.7, corner: 23 };
const PICTURES = {
  'assets/icon.png': [1024, SQUARE],
  // Android may crop this to a circle of 61% of its width. Its shape alone is also the themed icon.
  'assets/icon-foreground.png': [1024, { share: 0.46 }],
  'assets/notification.png': [96, { share: 0.92 }],
  'assets/splash.png': [512, ROUNDED],
  'public/apple-touch-icon.png': [180, SQUARE],
  'public/icon-192.png': [192, ROUNDED],
  'public/icon-512.png': [512, ROUNDED],
  'public/icon-maskable.png': [512, { share: 0.6, corner: 0 }],
} as const;

for (const [name, [size, shape]] of Object.entries(PICTURES)) {
  const file = join(ROOT, 'apps/mobile', name);
  const picture = sharp(Buffer.from(drawing(shape)), { density: (72 * size) / 100 }).resize(size);
  await mkdir(dirname(file), { recursive: true });
  // The App Store refuses an icon that has an alpha channel.
  await (shape === SQUARE ? picture.removeAlpha() : picture).png({ compressionLevel: 9 }).toFile(file);
}
await writeFile(join(ROOT, 'apps/mobile/public/icon.svg'), drawing({ share: 0.8, corner: 23 }));
