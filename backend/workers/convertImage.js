// The program that gateways/imageConverter.ts starts for each upload. It receives one request over
// the IPC channel, sends one reply, and exits.
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

/** @import { Matrix3x3, Sharp } from 'sharp' */
/** @import { ConversionReply, ConversionRequest } from '../src/gateways/imageConverter' */
/** @import { RgbImage } from './heic.js' */

const PLACEHOLDER_SIZE = 16;
const JPEG_QUALITY = 82;
const PIXELS_PER_MEGAPIXEL = 2 ** 20;
const MAX_MEGAPIXELS = 64;
// A progressive JPEG, an interlaced PNG and an untiled HEIC are held in memory whole.
const MAX_BUFFERED_MEGAPIXELS = 24;

/**
 * libheif ignores color profiles, and an iPhone's Display P3 values look pale when read as sRGB.
 * @type {Matrix3x3}
 */
const DISPLAY_P3_TO_SRGB = [
  [1.2249, -0.2249, 0],
  [-0.0421, 1.0421, 0],
  [-0.0196, -0.0786, 1.0982],
];

class PixelLimitError extends Error {
  /** @param {number} maxMegapixels */
  constructor(maxMegapixels) {
    super(`The image exceeds ${maxMegapixels} megapixels`);
    this.maxMegapixels = maxMegapixels;
  }
}

/** @param {RgbImage} image */
function openPixels({ pixels, width, height }) {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/**
 * @param {Sharp} image
 * @param {number} longSide
 */
function fitInside(image, longSide) {
  return image.resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true });
}

/**
 * @param {ConversionRequest} request
 * @param {Buffer | undefined} iccProfile
 */
async function openHeic({ path, sizes }, iccProfile) {
  // Loaded on demand, because compiling the decoder takes longer than converting a JPEG.
  const { decodeHeic } = await import('./heic.js');
  const maxTilePixels = MAX_BUFFERED_MEGAPIXELS * PIXELS_PER_MEGAPIXEL;
  const image = decodeHeic(await readFile(path), sizes.large, maxTilePixels);
  if (!image) throw new PixelLimitError(MAX_BUFFERED_MEGAPIXELS);

  // A profile stores its name in ASCII or in UTF-16.
  const isDisplayP3 = iccProfile?.toString('latin1').replaceAll('\0', '').includes('Display P3');
  return isDisplayP3 ? openPixels(image).recomb(DISPLAY_P3_TO_SRGB) : openPixels(image);
}

/**
 * Checks the pixel count in the file's header, then decodes it upright at the largest stored size.
 * @param {ConversionRequest} request
 * @returns {Promise<RgbImage>}
 */
async function decodeImage(request) {
  const file = sharp(request.path, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { format, width, height, isProgressive, icc } = await file.metadata();
  const maxMegapixels = isProgressive ? MAX_BUFFERED_MEGAPIXELS : MAX_MEGAPIXELS;
  if (width * height > maxMegapixels * PIXELS_PER_MEGAPIXEL)
    throw new PixelLimitError(maxMegapixels);

  const image = format === 'heif' ? await openHeic(request, icc) : file;
  const { data, info } = await fitInside(image, request.sizes.large)
    .flatten({ background: 'white' })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/**
 * Every output is made from raw pixels, so none carries a location or other metadata.
 * @param {ConversionRequest} request
 * @returns {Promise<ConversionReply>}
 */
async function convertImage(request) {
  const image = await decodeImage(request);
  /** @param {number} longSide */
  const encodeJpeg = (longSide) =>
    fitInside(openPixels(image), longSide).jpeg({ quality: JPEG_QUALITY }).toBuffer();
  const placeholder = await fitInside(openPixels(image), PLACEHOLDER_SIZE).webp().toBuffer();

  return {
    status: 'converted',
    width: image.width,
    height: image.height,
    placeholder: `data:image/webp;base64,${placeholder.toString('base64')}`,
    files: {
      large: await encodeJpeg(request.sizes.large),
      medium: await encodeJpeg(request.sizes.medium),
      thumbnail: await encodeJpeg(request.sizes.thumbnail),
    },
  };
}

/**
 * @param {unknown} error
 * @returns {ConversionReply}
 */
function toRefusal(error) {
  if (!(error instanceof PixelLimitError)) return { status: 'corrupt' };
  return { status: 'too_many_pixels', maxMegapixels: error.maxMegapixels };
}

// Each image is read once, so libvips' operation cache would only hold memory.
sharp.cache(false);

process.on('message', (/** @type {ConversionRequest} */ request) => {
  void convertImage(request)
    .catch(toRefusal)
    .then((reply) => process.send?.(reply, () => process.disconnect()));
});
