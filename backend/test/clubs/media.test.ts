import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { MAX_PHOTO_BYTES } from '@marram/core';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { afterEach, describe, expect, test } from 'vitest';
import { getMediaDirectory } from '../../src/gateways/mediaFiles';
import { deleteUnusedMedia } from '../../src/services/media';
import { startTestServer } from '../support/testServer';
import {
  createQuadrantImage,
  downloadMedia,
  getCornerColors,
  readHeicFixture,
  storeMedia,
  uploadBytes,
  uploadPhoto,
} from './photoFixtures';

const HOUR_MS = 3_600_000;
const server = await startTestServer();
const user = await server.createUser();

afterEach(() => server.setTime(null));

async function convertBytes(bytes) {
  const { body } = await uploadBytes(user, bytes);
  return (await downloadMedia(server, body.url)).bytes;
}

async function getRefusal(bytes) {
  const { status, body } = await uploadBytes(user, bytes);
  return [status, body.error?.code];
}

function createBlankImage(width, height, background = 'green') {
  return sharp({ create: { width, height, channels: 4, background } });
}

function hasFiles(media) {
  return existsSync(getMediaDirectory(server.settings.MEDIA_DIR, media.id));
}

describe('conversion', () => {
  test('a photo is stored as JPEGs of three sizes', async () => {
    const { body } = await uploadBytes(user, await createBlankImage(3000, 1500).png().toBuffer());
    const sizes = [];
    for (const url of [body.url, body.mediumUrl, body.thumbnailUrl]) {
      const { format, width, height } = await sharp(
        (await downloadMedia(server, url)).bytes,
      ).metadata();
      sizes.push(`${format} ${width}x${height}`);
    }
    expect(sizes).toEqual(['jpeg 2000x1000', 'jpeg 1280x640', 'jpeg 400x200']);
  });

  test('a small photo is not enlarged', async () => {
    expect(await uploadPhoto(user)).toMatchObject({ width: 300, height: 200 });
  });

  test('a JPEG is turned upright by its EXIF orientation', async () => {
    const jpeg = await createQuadrantImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();
    expect(await getCornerColors(await convertBytes(jpeg))).toEqual([
      'blue',
      'red',
      'white',
      'green',
    ]);
  });

  test.each([
    ['tiled-orientation-1', ['red', 'green', 'blue', 'white']],
    ['tiled-orientation-3', ['white', 'blue', 'green', 'red']],
    ['tiled-orientation-6', ['blue', 'red', 'white', 'green']],
    ['tiled-orientation-8', ['green', 'white', 'red', 'blue']],
    ['untiled-orientation-6', ['blue', 'red', 'white', 'green']],
  ])('the HEIC %s, named me.jpg, is decoded upright', async (name, expectedColors) => {
    expect(await getCornerColors(await convertBytes(await readHeicFixture(name)))).toEqual(
      expectedColors,
    );
  });

  test('location and other metadata are removed', async () => {
    const exif = { IFD0: { Artist: 'Test' }, IFD3: { GPSLatitude: '36/1 36/1 0/1' } };
    const jpeg = await createQuadrantImage().withExif(exif).withXmp('<x/>').jpeg().toBuffer();
    const metadata = await sharp(await convertBytes(jpeg)).metadata();
    expect([metadata.exif, metadata.xmp]).toEqual([undefined, undefined]);
  });

  test('transparency becomes white', async () => {
    const png = await createBlankImage(20, 20, 'transparent').png().toBuffer();
    expect(await getCornerColors(await convertBytes(png))).toEqual(Array(4).fill('white'));
  });

  test.each([
    ['a greyscale JPEG', 'b-w', 'jpeg'],
    ['a CMYK JPEG', 'cmyk', 'jpeg'],
    ['a 16-bit PNG', 'rgb16', 'png'],
  ])('%s keeps its white corner', async (_name, colorspace, format) => {
    const bytes = await createQuadrantImage().toColorspace(colorspace).toFormat(format).toBuffer();
    expect((await getCornerColors(await convertBytes(bytes))).at(-1)).toBe('white');
  });

  test('a 24-megapixel HEIC is shrunk without a gap at any edge', async () => {
    const bytes = await convertBytes(await readHeicFixture('tiled-24-megapixels'));
    expect(await getCornerColors(bytes)).toEqual(['blue', 'red', 'white', 'green']);
  });

  test.skipIf(!process.env.HEIC_SAMPLE_PATH)(
    'an iPhone portrait is upright and has no EXIF',
    async () => {
      const bytes = await convertBytes(await readFile(process.env.HEIC_SAMPLE_PATH));
      const { width, height, exif } = await sharp(bytes).metadata();
      expect({ width, height, exif }).toEqual({ width: 1500, height: 2000, exif: undefined });
    },
  );
});

describe('refusals', () => {
  async function createPaddedJpeg(byteCount) {
    return Buffer.concat([await createQuadrantImage().jpeg().toBuffer()], byteCount);
  }

  test('a file of exactly 10 MB is accepted', async () => {
    expect((await uploadBytes(user, await createPaddedJpeg(MAX_PHOTO_BYTES))).status).toBe(201);
  });

  test('a file over 10 MB is refused', async () => {
    expect(await getRefusal(await createPaddedJpeg(MAX_PHOTO_BYTES + 1))).toEqual([
      413,
      'too_large',
    ]);
  });

  test.each(['gif', 'webp', 'tiff', 'avif'])('a %s image is refused', async (format) => {
    const bytes = await createQuadrantImage(16, 16).toFormat(format).toBuffer();
    expect(await getRefusal(bytes)).toEqual([415, 'unsupported_image']);
  });

  test.each(['', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
    'the text file "%s" is refused',
    async (text) => {
      expect(await getRefusal(text)).toEqual([415, 'unsupported_image']);
    },
  );

  test('the pixel limit is checked from the header', async () => {
    const jpeg = await createQuadrantImage().jpeg().toBuffer();
    const frameHeaderIndex = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(9000, frameHeaderIndex + 5);
    jpeg.writeUInt16BE(9000, frameHeaderIndex + 7);
    expect(await getRefusal(jpeg)).toEqual([413, 'too_many_pixels']);
  });

  test('an untiled HEIC has the lower pixel limit', async () => {
    const heic = await readHeicFixture('untiled-26-megapixels');
    expect(await getRefusal(heic)).toEqual([413, 'too_many_pixels']);
  });

  test.each(['jpeg', 'png'])('a truncated %s is refused', async (format) => {
    const noise = sharp(randomBytes(30_000), { raw: { width: 100, height: 100, channels: 3 } });
    const bytes = await noise.toFormat(format).toBuffer();
    expect(await getRefusal(bytes.subarray(0, bytes.length / 2))).toEqual([400, 'corrupt_image']);
  });

  test('a truncated HEIC is refused', async () => {
    const heic = await readHeicFixture('tiled-orientation-1');
    expect(await getRefusal(heic.subarray(0, -40))).toEqual([400, 'corrupt_image']);
  });

  test('a file in another field is refused', async () => {
    expect((await uploadBytes(user, 'bytes', 'photo')).status).toBe(400);
  });

  test('a text field named "file" is not read as a path', async () => {
    const form = new FormData();
    form.append(
      'file',
      `${getMediaDirectory(server.settings.MEDIA_DIR, (await uploadPhoto(user)).id)}/large.jpg`,
    );
    expect((await user.api.post('/media', form)).status).toBe(400);
  });

  test('a multipart body that ends early is refused', async () => {
    const body = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nab';
    const headers = { 'content-type': 'multipart/form-data; boundary=x' };
    expect((await user.api.post('/media', body, headers)).status).toBe(400);
  });

  test('the 201st upload of a day is refused, even while the 200th is in progress', async () => {
    const uploader = await server.createUser();
    await server.db.execute(sql`
      INSERT INTO media (user_id, width, height, placeholder)
      SELECT ${uploader.id}, 1, 1, '' FROM generate_series(1, 199)`);
    const results = await Promise.all([uploadPhoto(uploader), uploadPhoto(uploader)]);
    expect(results.flatMap(({ error }) => error?.code ?? [])).toEqual(['rate_limited']);
  });
});

describe('stored files', () => {
  test('a photo is cacheable and needs no token', async () => {
    const { response } = await downloadMedia(server, (await storeMedia(server, user)).url);
    expect(response.headers.get('cache-control')).toContain('immutable');
  });

  test.each([
    [23, true],
    [25, false],
  ])('after %i hours, an unused upload is kept: %s', async (hourCount, isKept) => {
    const media = await storeMedia(server, await server.createUser());
    server.setTime(new Date(Date.now() + hourCount * HOUR_MS).toISOString());
    await deleteUnusedMedia(server.context);
    expect(hasFiles(media)).toBe(isKept);
  });

  test('a profile photo is not deleted as unused', async () => {
    const owner = await server.createUser();
    const media = await storeMedia(server, owner);
    await owner.api.patch('/me', { photoUrl: media.thumbnailUrl });
    server.setTime(new Date(Date.now() + 25 * HOUR_MS).toISOString());
    await deleteUnusedMedia(server.context);
    expect(hasFiles(media)).toBe(true);
  });
});
