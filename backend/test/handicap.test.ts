import { scoreRoundsInOrder } from '@marram/core';
import { insertRatedCourse } from '@marram/dev/database/cardFactories';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editRound, getRoundsPage, logRound, removeRound } from '../src/services/rounds';
import { createRoundBody, getDate, getPassport, postRound } from './support/rounds';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
const tee = await insertRatedCourse(server.db);

async function createGolferWithTotals(totals) {
  const golfer = await server.createUser();
  const rounds = [];
  for (const [index, totalStrokes] of totals.entries()) {
    rounds.push(await postRound(golfer, { ...tee, totalStrokes, playedOn: getDate(index + 1) }));
  }
  return { ...golfer, rounds };
}

/** Scores the golfer's whole history from nothing, and compares it with what is stored. */
async function expectConsistentHistory(golfer) {
  const { rounds } = await getRoundsPage(server.db, golfer.id, { limit: 1000 });
  const ratedRounds = rounds.filter(({ teeSetId }) => teeSetId !== null).reverse();
  const expectedRounds = scoreRoundsInOrder(ratedRounds);
  expect(ratedRounds).toEqual(expectedRounds);
  expect(await getPassport(golfer)).toMatchObject({
    handicapIndex: expectedRounds.at(-1)?.handicapIndex ?? null,
    roundCount: rounds.length,
  });
}

test('the third rated round establishes the index', async () => {
  const { rounds } = await createGolferWithTotals([90, 87, 95]);
  expect(rounds.map((round) => round.handicapIndex)).toEqual([null, null, 13]);
});

test('the profile carries the index', async () => {
  const golfer = await createGolferWithTotals([90, 87, 95]);
  expect((await golfer.api.get('/me')).body.handicapIndex).toBe(13);
});

test('an edit recomputes the index', async () => {
  const golfer = await createGolferWithTotals([90, 87, 95]);
  await golfer.api.patch(`/rounds/${golfer.rounds[0].id}`, { totalStrokes: 80 });
  expect((await getPassport(golfer)).handicapIndex).toBe(6);
});

test('deleting one of three rounds removes the index', async () => {
  const golfer = await createGolferWithTotals([90, 87, 95]);
  await golfer.api.delete(`/rounds/${golfer.rounds[0].id}`);
  expect((await getPassport(golfer)).handicapIndex).toBeNull();
});

test('the history marks the differentials that count', async () => {
  const golfer = await createGolferWithTotals([90, 84, 95, 86, 99, 91]);
  const { rounds } = (await golfer.api.get('/me/handicap')).body;
  expect(rounds.filter((round) => round.isCounting).map((round) => round.differential)).toEqual([
    14, 12,
  ]);
});

test('the history has the index after each round from the third', async () => {
  const golfer = await createGolferWithTotals([90, 84, 95, 86, 99, 91]);
  const { snapshots } = (await golfer.api.get('/me/handicap')).body;
  expect(snapshots.map(({ index }) => index)).toEqual([10, 11, 12, 12]);
});

test('requests that race end at the index of all their rounds', async () => {
  const golfer = await createGolferWithTotals([90, 87, 95]);
  await Promise.all([
    ...[7, 2, 9, 4, 1, 8].map((day) =>
      postRound(golfer, {
        ...tee,
        playedOn: getDate(day),
        holeScores: Array(18).fill(4).fill(9, 0, day),
      }),
    ),
    golfer.api.patch(`/rounds/${golfer.rounds[0].id}`, { totalStrokes: 75 }),
    golfer.api.delete(`/rounds/${golfer.rounds[1].id}`),
  ]);
  await expectConsistentHistory(golfer);
});

test('a change to the first round carries through more than 40 capped rounds', async () => {
  const golfer = await createGolferWithTotals([72, 72, 72]);
  for (let day = 4; day <= 60; day++) {
    const body = createRoundBody({
      ...tee,
      playedOn: getDate(day),
      holeScores: Array(18).fill(12).fill(3, 9),
    });
    await logRound(server.context, golfer.id, body);
  }
  await golfer.api.patch(`/rounds/${golfer.rounds[0].id}`, { totalStrokes: 30 });
  await expectConsistentHistory(golfer);
});

test('any order of creates, edits and deletes ends at the index of the final rounds', async () => {
  const holeScores = fc.array(fc.integer({ min: 3, max: 10 }), { minLength: 18, maxLength: 18 });
  const command = fc.record({
    kind: fc.constantFrom('create', 'create', 'create', 'create', 'edit', 'delete'),
    targetIndex: fc.nat(),
    day: fc.integer({ min: 1, max: 40 }),
    teeSetId: fc.option(fc.constant(tee.teeSetId), { freq: 10 }),
    holesPlayed: fc.constantFrom('all', 'all', 'back'),
    holeScores,
  });

  async function runCommands(commands) {
    const golfer = await server.createUser();
    const ids = [];
    for (const { kind, targetIndex, day, holeScores, ...choices } of commands) {
      const scores = holeScores.slice(choices.holesPlayed === 'back' ? 9 : 0);
      const fields = { ...tee, ...choices, playedOn: getDate(day), holeScores: scores };
      if (kind === 'create' || ids.length === 0) {
        ids.push((await logRound(server.context, golfer.id, createRoundBody(fields))).id);
      } else if (kind === 'edit') {
        await editRound(server.context, golfer.id, ids[targetIndex % ids.length], fields);
      } else {
        await removeRound(server.context, golfer.id, ...ids.splice(targetIndex % ids.length, 1));
      }
    }
    await expectConsistentHistory(golfer);
  }

  const commands = fc.oneof(
    fc.array(command, { minLength: 4, maxLength: 15 }),
    fc.array(command, { minLength: 110, maxLength: 130 }),
  );
  await fc.assert(fc.asyncProperty(fc.noBias(commands), runCommands), { seed: 1744, numRuns: 8 });
}, 120_000);
