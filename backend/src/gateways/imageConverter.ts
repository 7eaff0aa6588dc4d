import { readFile } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import createLimiter from 'p-limit';
import sharp, { type Matrix3x3, type Sharp } from 'sharp';
import { ApiError, InvalidInputError } from '../errors';
import type { WorkerPool } from './workerPool';

/** The long side of each stored size, in pixels. */
export const IMAGE_SIZES = { large: 2000, medium: 1280, thumbnail: 400 };
export type ImageSize = keyof typeof IMAGE_SIZES;

const PLACEHOLDER_SIZE = 16;
const JPEG_QUALITY = 82;
const PIXELS_PER_MEGAPIXEL = 2 ** 20;
const MAX_MEGAPIXELS = 64;
// A progressive JPEG, an interlaced PNG and an untiled HEIC are held in memory whole.
const MAX_BUFFERED_MEGAPIXELS = 16;

// libheif ignores colour profiles, and an iPhone's Display P3 values look pale when read as sRGB.
const DISPLAY_P3_TO_SRGB: Matrix3x3 = [
  [1.2249, -0.2249, 0],
  [-0.0421, 1.0421, 0],
  [-0.0196, -0.0786, 1.0982],
];

// Each upload is read once, so libvips' operation cache would only retain memory.
sharp.cache(false);
// Converting one image at a time bounds memory, and leaves a worker thread for password hashing.
const runExclusively = createLimiter(1);

export interface ConvertedImage {
  width: number;
  height: number;
  placeholder: string;
  files: Record<ImageSize, Buffer>;
}

interface RgbImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

function createTypeError(): ApiError {
  return new ApiError(415, 'unsupported_image', 'That file isn’t a JPEG, PNG or HEIC photo.');
}

function createPixelLimitError(megapixels: number): ApiError {
  const message = `That photo has too many pixels. Choose one of up to ${megapixels} megapixels.`;
  return new ApiError(413, 'too_many_pixels', message);
}

function openPixels({ pixels, width, height }: RgbImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

function fitInside(image: Sharp, longSide: number): Sharp {
  return image.resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true });
}

/** A profile stores its name in ASCII or in UTF-16. */
function isDisplayP3(iccProfile: Buffer | undefined): boolean {
  return iccProfile?.toString('latin1').replaceAll('\0', '').includes('Display P3') ?? false;
}

async function openHeic(path: string, workers: WorkerPool): Promise<Sharp> {
  const image = await workers.runTask<RgbImage | null>('heic.js', 'decodeHeic', {
    bytes: await readFile(path),
    minLongSide: IMAGE_SIZES.large,
    maxTilePixels: MAX_BUFFERED_MEGAPIXELS * PIXELS_PER_MEGAPIXEL,
  });
  if (!image) throw createPixelLimitError(MAX_BUFFERED_MEGAPIXELS);
  return openPixels(image);
}

/** Checks the type and the pixel count from the file's header, before any pixel is decoded. */
async function openImage(path: string, workers: WorkerPool): Promise<Sharp> {
  const extension = (await fileTypeFromFile(path))?.ext;
  if (extension !== 'jpg' && extension !== 'png' && extension !== 'heic') throw createTypeError();

  const image = sharp(path, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height, isProgressive, icc } = await image.metadata();
  const megapixels = isProgressive ? MAX_BUFFERED_MEGAPIXELS : MAX_MEGAPIXELS;
  if (width * height > megapixels * PIXELS_PER_MEGAPIXEL) throw createPixelLimitError(megapixels);

  if (extension !== 'heic') return image;
  const heic = await openHeic(path, workers);
  return isDisplayP3(icc) ? heic.recomb(DISPLAY_P3_TO_SRGB) : heic;
}

/** Raw pixels carry no metadata, so nothing made from the result can reveal a location. */
async function decodeImage(path: string, workers: WorkerPool): Promise<RgbImage> {
  try {
    const { data, info } = await fitInside(await openImage(path, workers), IMAGE_SIZES.large)
      .flatten({ background: 'white' })
      .toColorspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { pixels: data, width: info.width, height: info.height };
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new InvalidInputError('That photo is damaged or incomplete.', 'corrupt_image');
  }
}

/** Converts the upload at `path` to upright sRGB JPEGs. Throws an ApiError if it is unusable. */
export function convertImage(path: string, workers: WorkerPool): Promise<ConvertedImage> {
  return runExclusively(async () => {
    const image = await decodeImage(path, workers);
    const encodeJpeg = (size: ImageSize) =>
      fitInside(openPixels(image), IMAGE_SIZES[size]).jpeg({ quality: JPEG_QUALITY }).toBuffer();
    const placeholder = await fitInside(openPixels(image), PLACEHOLDER_SIZE).webp().toBuffer();

    return {
      width: image.width,
      height: image.height,
      placeholder: `data:image/webp;base64,${placeholder.toString('base64')}`,
      files: {
        large: await encodeJpeg('large'),
        medium: await encodeJpeg('medium'),
        thumbnail: await encodeJpeg('thumbnail'),
      },
    };
  });
}
