import { randomUUID } from 'node:crypto';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';

const DRAG_STEP_COUNT = 20;

async function createBag(stack, user, types) {
  for (const type of types)
    await stack.callApi(user.token, 'POST', '/me/bag', { id: randomUUID(), type });
}

const getClubs = async (stack, user) => (await stack.callApi(user.token, 'GET', '/me/bag')).clubs;

test('clubs added, edited and deleted offline show as pending, then sync', async ({
  page,
  context,
  signIn,
  stack,
}) => {
  const user = await signIn(page);
  await createBag(stack, user, ['driver']);
  await page.goto('/bag');
  await page.getByRole('button', { name: 'Driver' }).click();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Delete club' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await page.getByRole('button', { name: 'Add a club' }).click();
  await page.getByRole('radio', { name: 'Iron' }).click();
  await page.getByRole('textbox', { name: 'Brand' }).fill('Dunlin');
  await page.getByRole('textbox', { name: 'Number' }).fill('7');
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: '7 Iron' }).click();
  await page.getByRole('textbox', { name: 'Loft' }).fill('30,5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByRole('button', { name: '7 Iron · Dunlin · 30.5° · Pending sync' }),
  ).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('Pending sync')).toBeHidden();
  expect(await getClubs(stack, user)).toMatchObject([
    { type: 'iron', brand: 'Dunlin', loft: 30.5 },
  ]);
  await expectNoSeriousAxeViolations(page);
});

test('dragging a handle reorders the bag', async ({ page, signIn, stack }) => {
  const user = await signIn(page);
  await createBag(stack, user, ['putter', 'driver', 'wedge']);
  await page.goto('/bag');
  const handles = page.getByTestId('drag-handle');
  await handles.first().hover();
  const target = await handles.last().boundingBox();
  const firstRow = page.getByRole('button', { name: 'Putter' });
  const restingWidth = (await firstRow.boundingBox()).width;

  await page.mouse.down();
  // The row grows once the press has lasted long enough to start a drag.
  await expect.poll(async () => (await firstRow.boundingBox()).width).toBeGreaterThan(restingWidth);
  await page.mouse.move(target.x, target.y + target.height, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();

  await expect
    .poll(async () => (await getClubs(stack, user)).map((club) => club.type))
    .toEqual(['driver', 'wedge', 'putter']);
});
