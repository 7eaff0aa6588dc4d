import { getCatalogueDirectory } from '@marram/dev/database/templates';
import { expect, test } from './support/fixtures';
import { expectHoleFramed, skipThroughFlight } from './support/flyover';

test.skip(!getCatalogueDirectory(), 'CATALOGUE_DIR is not set');
test.use({ catalogue: 'real' });

for (const name of ['Pebble Beach Golf Links', 'Bethpage Black']) {
  test(`${name} flies all 18 holes`, async ({ page, signIn, stack }) => {
    const { token } = await signIn(page);
    const { courses } = await stack.callApi(token, 'GET', `/search?q=${name}`);
    await page.clock.install();
    await page.goto(`/course/${courses[0].id}`);

    for (let holeNumber = 1; holeNumber <= 18; holeNumber += 1) {
      await page
        .getByRole('button', { name: holeNumber === 1 ? 'Play flyover' : 'Next hole' })
        .click();
      await expect(page.getByRole('heading', { name: `Hole ${holeNumber} ·` })).toBeVisible();
      await skipThroughFlight(page);
      await expectHoleFramed(page);
    }
  });
}
