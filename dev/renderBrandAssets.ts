// Writes the app's icons and splash image to mobile/assets.
import { resolve } from 'node:path';
import { BRAND_MARK_PATH, BRAND_MARK_SIZE } from '@marram/mobile/lib/brandMark';
import { colors } from '@marram/mobile/lib/theme';
import sharp from 'sharp';

const ASSET_DIRECTORY = resolve(import.meta.dirname, '../mobile/assets');
const IMAGE_SIZE = 1024;

/** The mark on a transparent square, of whose side it takes `markFraction`. */
function renderMark(markFraction: number) {
  const viewSize = BRAND_MARK_SIZE / markFraction;
  const origin = (BRAND_MARK_SIZE - viewSize) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"
    viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
    <path d="${BRAND_MARK_PATH}" fill="${colors.accent}"/>
  </svg>`;
  return sharp(Buffer.from(svg));
}

const images = {
  // The App Store refuses an icon with transparency.
  'icon.png': renderMark(0.72).flatten({ background: colors.page }),
  // Android's masks keep only a circle of 61% of the side.
  'adaptive-icon.png': renderMark(0.48),
  'splash-icon.png': renderMark(0.75),
};

for (const [fileName, image] of Object.entries(images)) {
  await image.png({ compressionLevel: 9 }).toFile(resolve(ASSET_DIRECTORY, fileName));
}
