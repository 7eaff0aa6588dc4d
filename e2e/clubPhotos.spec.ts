import { readFileSync } from 'node:fs';
import { insertClub } from '@marram/dev/database/rowFactories';
import { SHOWCASE } from '@marram/dev/sampleWorld/showcase';
import sql from 'sql-template-tag';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';

const HEIC_BYTES = readFileSync(
  new URL('../backend/test/clubs/fixtures/tiled-orientation-6.heic', import.meta.url),
);
const GESTURE_STEP_COUNT = 10;

test.use({ hasTouch: true });
test.beforeEach(({ page, signIn }) => signIn(page));

function insertRemoteClub(stack) {
  return insertClub(stack.db, { name: 'Petrel Sands', lat: -37, lng: -12 });
}

async function chooseFile(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await (await fileChooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
}

async function openViewer(page, club) {
  await page.goto(`/club/${club.id}`);
  await page.getByRole('button', { name: 'Photo 1 of' }).click();
  const viewer = page.getByRole('dialog', { name: 'Photos' });
  await expect(viewer).toBeVisible();
  return viewer;
}

/** Moves one finger horizontally for each [startX, endX] pair. */
async function dragFingers(page, paths) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= GESTURE_STEP_COUNT; step++) {
    const touchPoints = paths.map(([startX, endX], id) => {
      return { id, x: startX + ((endX - startX) * step) / GESTURE_STEP_COUNT, y: 420 };
    });
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a golfer adds a HEIC photo, sees it credited, and removes it', async ({ page, stack }) => {
  await page.goto(`/club/${(await insertRemoteClub(stack)).id}`);
  await chooseFile(page, HEIC_BYTES);
  await page.getByRole('button', { name: 'Photo 1 of 1' }).click();
  await expect(page.getByText('Photo: Test Golfer')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' }).last()).toHaveJSProperty(
    'naturalHeight',
    300,
  );

  await page.getByRole('button', { name: 'Remove photo' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByText('Your photo has been removed.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeHidden();
});

for (const [name, buffer, message] of [
  ['a text file', Buffer.from('Not a photo'), 'That file isn’t a JPEG, PNG or HEIC photo.'],
  ['an 11 MB file', Buffer.alloc(11 * 2 ** 20), 'That photo is larger than 10 MB.'],
]) {
  test(`${name} is refused with a toast`, async ({ page, stack }) => {
    await page.goto(`/club/${(await insertRemoteClub(stack)).id}`);
    await chooseFile(page, buffer);
    await expect(page.getByRole('alert')).toContainText(message);
  });
}

test('a swipe in the viewer shows the next photo', async ({ page }) => {
  const viewer = await openViewer(page, SHOWCASE[0]);
  await dragFingers(page, [[350, 40]]);
  await expect(viewer.getByText(/^2 \/ \d$/)).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});

test('a pinch in the viewer enlarges the photo', async ({ page }) => {
  const photo = (await openViewer(page, SHOWCASE[0])).getByRole('img', { name: 'Photo 1 of' });
  await dragFingers(page, [
    [170, 40],
    [220, 350],
  ]);
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(600);
});

test('the viewer loads the photos beyond those that came with the club', async ({
  page,
  stack,
  createUser,
}) => {
  const club = await insertRemoteClub(stack);
  await stack.db.execute(sql`
    WITH uploads AS (
      INSERT INTO media (user_id, width, height, placeholder)
      SELECT ${(await createUser()).id}, 1, 1, '' FROM generate_series(1, 9) RETURNING id, user_id
    )
    INSERT INTO club_photos (id, user_id, club_id) SELECT id, user_id, ${club.id} FROM uploads`);
  const viewer = await openViewer(page, club);

  for (let position = 2; position <= 9; position++) {
    await viewer.getByRole('button', { name: 'Next photo' }).click();
    await expect(viewer.getByText(`${position} / 9`)).toBeVisible();
  }
});
