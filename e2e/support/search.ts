/** Opens Search from Explore and types `query`. */
export async function searchFor(page, query) {
  await page.getByRole('button', { name: /^Search/ }).click();
  await page.getByRole('searchbox').fill(query);
}
