import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { insertMedia } from '../../src/db/media';
import { writeMediaFiles } from '../../src/gateways/mediaFiles';
import { getMediaUrls } from '../../src/services/media';

const COLOR_NAMES = { '100': 'red', '010': 'green', '001': 'blue', '111': 'white', '000': 'black' };
const QUADRANT_PIXELS = Buffer.from([255, 0, 0, 0, 255, 0, 0, 0, 255, 255, 255, 255]);

/** Red and green above blue and white. The HEIC fixtures, encoded by libheif, store the same. */
export function createQuadrantImage(width = 300, height = 200) {
  return sharp(QUADRANT_PIXELS, { raw: { width: 2, height: 2, channels: 3 } }).resize(
    width,
    height,
    {
      fit: 'fill',
      kernel: 'nearest',
    },
  );
}

export function readHeicFixture(name) {
  return readFile(new URL(`fixtures/${name}.heic`, import.meta.url));
}

/** The colours of the top left, top right, bottom left and bottom right pixels. */
export async function getCornerColors(bytes) {
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  const pixelCount = info.width * info.height;
  return [0, info.width - 1, pixelCount - info.width, pixelCount - 1].map((pixelIndex) => {
    const samples = [...data.subarray(pixelIndex * 3, pixelIndex * 3 + 3)];
    return COLOR_NAMES[samples.map((sample) => Number(sample > 128)).join('')];
  });
}

/** Every upload claims to be me.jpg of type image/jpeg, whatever its bytes are. */
export function uploadBytes(user, bytes, fieldName = 'file') {
  const form = new FormData();
  form.append(fieldName, new Blob([bytes], { type: 'image/jpeg' }), 'me.jpg');
  return user.api.post('/media', form);
}

export async function uploadPhoto(user) {
  return (await uploadBytes(user, await createQuadrantImage().jpeg().toBuffer())).body;
}

/** Stores what an upload leaves behind, without the cost of a conversion. */
export async function storeMedia({ db, settings }, user) {
  const media = await insertMedia(
    db,
    user.id,
    { width: 1, height: 1, placeholder: '' },
    new Date(),
  );
  await writeMediaFiles(settings.MEDIA_DIR, media.id, { large: Buffer.from('bytes') });
  return { ...media, ...getMediaUrls(settings, media.id) };
}

export async function downloadMedia(server, url) {
  const response = await fetch(server.url + new URL(url).pathname);
  return { response, bytes: Buffer.from(await response.arrayBuffer()) };
}
