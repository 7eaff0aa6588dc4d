import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ConvertedImage } from './imageConverter';

/** The two-character prefix keeps the number of entries in each directory low. */
export function getMediaDirectory(rootDirectory: string, mediaId: string): string {
  return join(rootDirectory, mediaId.slice(0, 2), mediaId);
}

export async function writeMediaFiles(
  rootDirectory: string,
  mediaId: string,
  files: ConvertedImage['files'],
): Promise<void> {
  const directory = getMediaDirectory(rootDirectory, mediaId);
  await mkdir(directory, { recursive: true });
  await Promise.all(
    Object.entries(files).map(([size, bytes]) =>
      writeFile(join(directory, `${size}.jpg`), bytes, { flush: true }),
    ),
  );
}

export function deleteMediaFiles(rootDirectory: string, mediaId: string): Promise<void> {
  return rm(getMediaDirectory(rootDirectory, mediaId), { recursive: true, force: true });
}
