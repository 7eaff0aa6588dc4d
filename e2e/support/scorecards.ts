import { insertClub } from '@marram/dev/database/rowFactories';
import { expect } from '@playwright/test';

/** A hole's column on the card. */
export function getHole(page, number) {
  return page.getByRole('button', { name: new RegExp(`^Hole ${number},`) });
}

/** Adds Yellow tees rated 70.0/113. `lengths` are typed in one run, as the grid moves the focus. */
export async function addTeesWithLengths(page, lengths) {
  await page.getByRole('button', { name: 'Add tees from the printed card' }).click();
  await page.getByRole('textbox', { name: 'Tee name' }).fill('Yellow');
  await page.getByRole('textbox', { name: 'Rating' }).fill('70,0');
  await page.getByRole('textbox', { name: 'Slope' }).fill('113');
  await page.getByRole('textbox', { name: 'Yards, hole 1', exact: true }).click();
  await page.keyboard.type(lengths.join(''), { delay: 20 });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('radio', { name: 'Yellow (yours)' })).toBeChecked();
}

export const REMOTE_CLUB_NAME = 'Tussac Links';

/** Far from every club that other journeys count. */
export function insertRemoteClub(db) {
  return insertClub(db, { name: REMOTE_CLUB_NAME, lat: -51.7, lng: -57.85 });
}
