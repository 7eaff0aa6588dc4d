import { expect } from 'vitest';

/** A date in the past, `dayNumber` days into 2020. */
export function getDate(dayNumber) {
  return new Date(Date.UTC(2020, 0, dayNumber)).toISOString().slice(0, 10);
}

export function createRoundBody(fields) {
  const score = fields.holeScores ? {} : { totalStrokes: 90 };
  return { id: crypto.randomUUID(), playedOn: getDate(1), ...score, ...fields };
}

/** Resolves to the saved round, and fails the test if the server refuses it. */
export async function postRound(user, fields) {
  const { status, body } = await user.api.post('/rounds', createRoundBody(fields));
  expect(status, JSON.stringify(body)).toBe(200);
  return body;
}

export async function getPassport(user) {
  return (await user.api.get('/me/passport')).body;
}
