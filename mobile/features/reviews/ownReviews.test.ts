import { mergeOwnReviews } from './ownReviews';

const STORED_REVIEW = { id: 'stored', targetId: 'course', stars: 2, text: 'Stored text' };

function createWrite(method, entityId, stars = 4) {
  return { method, entityId, preview: { targetId: 'course', stars, text: 'Typed text' } };
}

test('the last queued edit is what the user sees', () => {
  const writes = [createWrite('POST', 'new', 3), createWrite('PATCH', 'new', 5)];
  expect(mergeOwnReviews([], [], writes).get('course')).toMatchObject({
    id: 'new',
    stars: 5,
    isPending: true,
  });
});

test('a queued delete hides the stored review', () => {
  expect(mergeOwnReviews([STORED_REVIEW], [], [createWrite('DELETE', 'stored')]).size).toBe(0);
});

test('a review queued after a delete has its own id', () => {
  const writes = [createWrite('DELETE', 'stored'), createWrite('POST', 'new')];
  expect(mergeOwnReviews([STORED_REVIEW], [], writes).get('course').id).toBe('new');
});

test('a refused second review becomes an edit of the stored one', () => {
  const reviews = mergeOwnReviews([STORED_REVIEW], [createWrite('POST', 'refused')], []);
  expect(reviews.get('course')).toMatchObject({ id: 'stored', text: 'Typed text' });
});

test('a refused edit of a deleted review becomes a new review', () => {
  const reviews = mergeOwnReviews([], [createWrite('PATCH', 'deleted')], []);
  expect(reviews.get('course')).toMatchObject({ id: null, text: 'Typed text' });
});
