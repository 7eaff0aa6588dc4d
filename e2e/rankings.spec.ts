import { formatCourseTitle } from '@marram/core';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';

/** Finds the entry's row in the list, or its pin on the map. */
function getEntryButton(page, entry) {
  return page.getByRole('button', { name: `No. ${entry.rank}, ${formatCourseTitle(entry)}` });
}

async function getLists(stack, { token }) {
  const { lists } = await stack.callApi(token, 'GET', '/rankings');
  return Promise.all(
    lists.map(async (list) => ({
      ...list,
      ...(await stack.callApi(token, 'GET', `/rankings/${list.id}`)),
    })),
  );
}

test('check 6: switching "Ranked By" changes the numbers and the map pins', async ({
  page,
  signIn,
  stack,
}) => {
  const [firstList, secondList] = await getLists(stack, await signIn(page));
  const picker = page.getByRole('combobox', { name: 'Ranked By' });
  await page.goto('/rankings');
  await expect(getEntryButton(page, firstList.entries[0])).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await picker.selectOption(secondList.id);
  for (const entry of secondList.entries.slice(0, 5))
    await expect(getEntryButton(page, entry)).toBeVisible();

  await page.getByRole('button', { name: 'Show map' }).click();
  for (const list of [firstList, secondList]) {
    await picker.selectOption(list.id);
    for (const entry of [list.entries[0], list.entries[49], list.entries.at(-1)]) {
      await expect(getEntryButton(page, entry)).toHaveText(String(entry.rank));
    }
    const linkedEntries = list.entries.filter((entry) => entry.courseId !== null);
    await expect(page.getByRole('button', { name: /^No\. \d+,/ })).toHaveCount(
      linkedEntries.length,
    );
  }
});

test("an entry opens its club, and the club's rank opens that list", async ({
  page,
  signIn,
  stack,
}) => {
  const [, secondList] = await getLists(stack, await signIn(page));
  const [entry] = secondList.entries;
  await page.goto(`/club/${entry.clubId}`);
  await page.getByRole('button', { name: new RegExp(`^No. 1 ${secondList.name}`) }).click();
  await expect(page.getByRole('combobox', { name: 'Ranked By' })).toHaveValue(secondList.id);

  await getEntryButton(page, entry).click();
  await expect(page.getByRole('heading', { name: entry.clubName })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getEntryButton(page, entry)).toBeVisible();
});
