import { expect } from './fixtures';

function getFlagMarker(page) {
  return page.getByRole('img', { name: 'Flag', exact: true });
}

export function getTeeMarker(page) {
  return page.getByRole('img', { name: 'Tee', exact: true });
}

/** The map clips its markers, so one that is wholly in the viewport is wholly on the map. */
export async function expectHoleFramed(page) {
  await expect(getTeeMarker(page)).toBeInViewport({ ratio: 0.99 });
  await expect(getFlagMarker(page)).toBeInViewport({ ratio: 0.99 });
}

/** Runs the flight in progress to its end in a few frames. Needs page.clock.install(). */
export async function skipThroughFlight(page) {
  const replayButton = page.getByRole('button', { name: 'Replay flyover' });
  await expect(async () => {
    await page.clock.fastForward(4000);
    expect(await replayButton.isVisible()).toBe(true);
  }).toPass({ intervals: [0], timeout: 30_000 });
  await page.clock.fastForward(1000);
}
