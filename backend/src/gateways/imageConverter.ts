import { fork } from 'node:child_process';
import { join } from 'node:path';
import { fileTypeFromFile } from 'file-type';
import createLimiter from 'p-limit';
import { ApiError, InvalidInputError } from '../errors';
import { WORKERS_DIRECTORY } from '../paths';

/** The long side of each stored size, in pixels. */
export const IMAGE_SIZES = { large: 2000, medium: 1280, thumbnail: 400 };

const ACCEPTED_EXTENSIONS = ['jpg', 'png', 'heic'];
const CONVERSION_TIMEOUT_MS = 60_000;

// One conversion at a time bounds the memory and the CPU that uploads take from requests.
const runExclusively = createLimiter(1);

export interface ConvertedImage {
  width: number;
  height: number;
  placeholder: string;
  files: Record<keyof typeof IMAGE_SIZES, Buffer>;
}

export interface ConversionRequest {
  path: string;
  sizes: typeof IMAGE_SIZES;
}

export type ConversionReply =
  | ({ status: 'converted' } & ConvertedImage)
  | { status: 'too_many_pixels'; maxMegapixels: number }
  | { status: 'corrupt' };

/**
 * A process and not a worker thread: the decoders' memory returns to the system only on exit, and
 * a decoder that crashes or hangs takes nothing else with it.
 */
function runConversionProcess(request: ConversionRequest): Promise<ConversionReply> {
  return new Promise((resolve, reject) => {
    fork(join(WORKERS_DIRECTORY, 'convertImage.js'), {
      execArgv: [],
      serialization: 'advanced',
      timeout: CONVERSION_TIMEOUT_MS,
    })
      .on('message', resolve)
      .on('error', reject)
      .on('close', (code, signal) =>
        reject(new Error(`convertImage.js ended without a reply (${signal ?? code})`)),
      )
      .send(request);
  });
}

/** Converts the upload at `path` to upright sRGB JPEGs. Throws an ApiError if it is unusable. */
export async function convertImage(path: string): Promise<ConvertedImage> {
  const fileType = await fileTypeFromFile(path);
  if (!fileType || !ACCEPTED_EXTENSIONS.includes(fileType.ext)) {
    throw new ApiError(415, 'unsupported_image', 'That file isn’t a JPEG, PNG or HEIC photo.');
  }

  const reply = await runExclusively(() => runConversionProcess({ path, sizes: IMAGE_SIZES }));
  if (reply.status === 'corrupt') {
    throw new InvalidInputError('That photo is damaged or incomplete.', 'corrupt_image');
  }
  if (reply.status === 'too_many_pixels') {
    const message = `That photo has too many pixels. Choose one of up to ${reply.maxMegapixels} megapixels.`;
    throw new ApiError(413, 'too_many_pixels', message);
  }
  return reply;
}
