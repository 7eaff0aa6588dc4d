import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorReply } from '../../test/fakeApi';
import { renderApp } from '../../test/renderApp';
import {
  COURSE_ID,
  createId,
  createRound,
  createScorecard,
  createTeeSet,
} from '../../test/scorecardFixtures';
import { TEST_USER } from '../../test/testStore';

async function openCard(card, { handicapIndex = null, rounds = [] } = {}) {
  await renderApp(`/course/${COURSE_ID}`, {
    user: { ...TEST_USER, handicapIndex },
    handlers: {
      [`GET /courses/${COURSE_ID}/holes`]: createScorecard(card),
      'GET /rounds': { rounds, next: null },
    },
  });
  await screen.findByText('Report an error');
}

const selectOption = (name) => fireEvent.press(screen.getByRole('radio', { name }));

test('one tee shows par 66 for men and 72 for women', async () => {
  const mensTee = createTeeSet({ pars: Array(18).fill(4).fill(3, 12) });
  await openCard({ teeSets: [mensTee, createTeeSet({ id: createId(2), gender: 'women' })] });
  expect(screen.getByLabelText(/^Total, par 66,/)).toBeVisible();
  selectOption('Women');
  expect(screen.getByLabelText(/^Total, par 72,/)).toBeVisible();
});

test('"All tees" shows each par after the tees that it belongs to', async () => {
  const yellowTee = createTeeSet({
    id: createId(2),
    name: 'Yellow',
    lengths: Array(18).fill(220),
    pars: Array(18).fill(4).fill(3, 16),
  });
  await openCard({ teeSets: [createTeeSet(), yellowTee] });
  selectOption('All tees');
  expect(
    screen.getByLabelText(
      'Hole 18, Men, White 412 yards, par 4, stroke index 18, Yellow 220 yards, par 3, stroke index 18',
    ),
  ).toBeVisible();
});

test('12 holes from a tee named "57" without a slope show as printed', async () => {
  const teeSet = createTeeSet({
    name: '57',
    rating: 47.5,
    slope: null,
    lengths: Array(12).fill(300),
  });
  await openCard({ holeCount: 12, teeSets: [teeSet] });
  expect(screen.getByRole('radio', { name: '57', checked: true })).toBeVisible();
  expect(screen.getByLabelText('rating 47.5')).toBeVisible();
  expect(screen.getByLabelText('Out, par 24, 1,800 yards')).toBeVisible();
});

test('a plus player gives strokes back from the easiest hole', async () => {
  await openCard({}, { handicapIndex: -1 });
  expect(screen.getByLabelText(/^Hole \d+, .*you give back 1 stroke/)).toHaveAccessibleName(
    /^Hole 18/,
  );
});

test('a woman gets no strokes from men’s ratings', async () => {
  await openCard({}, { handicapIndex: 12 });
  selectOption('Women');
  expect(screen.getByText('Only men’s figures are known for this course.')).toBeVisible();
  expect(screen.queryAllByLabelText(/you get/)).toEqual([]);
});

test('a hole’s column and its tab select each other', async () => {
  await openCard();
  fireEvent.press(screen.getByLabelText(/^Hole 4,/));
  expect(screen.getByRole('tab', { name: 'Hole 4' })).toBeSelected();
  fireEvent.press(screen.getByRole('tab', { name: 'Hole 12' }));
  expect(screen.getByLabelText(/^Hole 12,/)).toBeSelected();
});

test('a back nine that was played shows under holes 10 to 18', async () => {
  const round = createRound({
    holesPlayed: 'back',
    holeScores: Array(9).fill(5),
    pars: Array(9).fill(4),
  });
  await openCard({}, { rounds: [round] });
  expect(await screen.findByLabelText(/scored 45$/)).toHaveAccessibleName(/^In,/);
});

test('the tee form’s par follows the holes’ pars', async () => {
  await openCard({ teeSets: [] });
  fireEvent.press(screen.getByText('Add tees from the printed card'));
  fireEvent.changeText(await screen.findByLabelText('Par, hole 1'), '5');
  expect(screen.getByLabelText('Par')).toHaveDisplayValue('73');
});

test('a tee set that was deleted on another device is resent under a new id', async () => {
  const teeSet = createTeeSet({ isOwn: true });
  const postTeeSet = jest.fn(({ body }) => body);
  await renderApp(`/tee-set?courseId=${COURSE_ID}&teeSetId=${teeSet.id}`, {
    handlers: {
      [`GET /courses/${COURSE_ID}/holes`]: createScorecard({ teeSets: [teeSet] }),
      [`PUT /tee-sets/${teeSet.id}`]: createErrorReply(409, 'You deleted these tees.', 'deleted'),
      'POST /tee-sets': postTeeSet,
    },
  });
  fireEvent.press(await screen.findByLabelText('Save'));
  await screen.findByText('You deleted these tees.');
  fireEvent.press(screen.getByLabelText('Save'));

  await waitFor(() => expect(postTeeSet).toHaveBeenCalled());
  expect(postTeeSet.mock.calls[0][0].body.id).not.toBe(teeSet.id);
});
