import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import {
  COURSE_ID,
  createId,
  createRound,
  createScorecard,
  createTeeSet,
} from '../../test/scorecardFixtures';

const CARD_ROUTE = `GET /courses/${COURSE_ID}/holes`;

const pressControl = async (label) => fireEvent.press(await screen.findByLabelText(label));

async function enterScores(scores) {
  for (const score of scores) await pressControl(`${score} strokes`);
}

/** Presses Save and resolves to the body that the app sends. */
async function saveRound({ requests }) {
  await pressControl('Save');
  await screen.findByText('Pending sync');
  return requests.find(({ route }) => /^(POST|PATCH) \/rounds/.test(route)).body;
}

function openRoundForm(scorecard = createScorecard()) {
  return renderApp(`/log-round?courseId=${COURSE_ID}`, { handlers: { [CARD_ROUTE]: scorecard } });
}

test('a back nine takes nine taps', async () => {
  const app = await openRoundForm();
  await pressControl('Back nine');
  const holeScores = [4, 5, 6, 3, 4, 5, 10, 4, 5];
  await enterScores(holeScores);
  expect(await saveRound(app)).toMatchObject({ holesPlayed: 'back', holeScores, totalStrokes: 46 });
});

test('saving with a hole left out selects that hole', async () => {
  await openRoundForm();
  await enterScores([4]);
  await pressControl('Next hole');
  await enterScores([4]);
  await pressControl('Save');
  await waitFor(() => expect(screen.getByLabelText('Hole 2, par 4')).toBeSelected());
});

test('the last key counts upward from 11', async () => {
  await openRoundForm();
  await enterScores(['11 or more', '11 or more']);
  expect(screen.getByLabelText('Hole 1, par 4, scored 12')).toBeSelected();
});

test('two nines are sent with the first one’s tees', async () => {
  const teeSet = createTeeSet({ rating: 36, lengths: Array(9).fill(400) });
  const bluff = createScorecard({ holeCount: 9, teeSets: [teeSet] });
  const cove = {
    ...bluff,
    course: { ...bluff.course, id: createId(2), name: 'Cove' },
    teeSets: [{ ...teeSet, id: createId(3) }],
  };
  const app = await openRoundForm({ ...bluff, relatedCards: [cove] });

  fireEvent.press((await screen.findAllByLabelText('Cove'))[0]);
  fireEvent.press(screen.getAllByLabelText('Bluff')[1]);
  await pressControl('Total only');
  fireEvent.changeText(screen.getByLabelText('Total strokes'), '91');
  expect(await saveRound(app)).toMatchObject({
    courseId: createId(2),
    secondCourseId: COURSE_ID,
    teeSetId: createId(3),
    holeCount: 18,
  });
});

test('an edit without the course’s card keeps the round’s tees', async () => {
  const round = createRound();
  const app = await renderApp(`/log-round?roundId=${round.id}`, {
    handlers: { 'GET /rounds': { rounds: [round], next: null } },
  });
  await enterScores([3]);
  await waitFor(() => expect(screen.getByLabelText('Save')).toBeEnabled());
  expect(await saveRound(app)).toMatchObject({ teeSetId: round.teeSetId, totalStrokes: 88 });
});

test('the handicap history charts a plus index', async () => {
  const history = {
    handicapIndex: -1.5,
    snapshots: [
      { playedOn: '2026-05-01', index: 0.4 },
      { playedOn: '2026-06-01', index: -1.5 },
    ],
    rounds: [1, 2, 3, 4].map((number) => createRound({ id: createId(number) })),
  };
  await renderApp('/handicap', { handlers: { 'GET /me/handicap': history } });
  expect(await screen.findByLabelText('Handicap index from 0.4 to +1.5')).toBeVisible();
});
