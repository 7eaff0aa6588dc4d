import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking, Modal, Platform } from 'react-native';
import { replayQueue } from '../../lib/queue/replay';
import { createErrorReply, NETWORK_ERROR } from '../../test/fakeApi';
import { renderApp } from '../../test/renderApp';

const CLUB = {
  id: '00000000-0000-4000-8000-0000000000c1',
  name: 'Skerry Head',
  accessType: null,
  lat: 56.35,
  lng: -2.8,
  town: null,
  region: null,
  regionCode: null,
  country: 'GB',
  timeZone: 'Europe/London',
  rating: { average: null, count: 0 },
  starCounts: [0, 0, 0, 0, 0],
  description: null,
  facilities: [],
  address: null,
  architect: null,
  yearBuilt: null,
  phone: null,
  website: null,
  bookingUrl: null,
  photoUrls: [],
  golferPhotos: [],
  golferPhotoCount: 0,
  courses: [],
  ranks: [],
  teeTimes: { date: '2027-05-15', courses: [] },
  notices: [],
  sources: [],
  isSaved: false,
  ownReviews: [],
};

const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

async function renderClub(fields = {}, handlers = {}) {
  const app = await renderApp(`/club/${CLUB.id}`, {
    handlers: { [`GET /clubs/${CLUB.id}`]: { ...CLUB, ...fields }, ...handlers },
  });
  await screen.findByRole('heading', { name: CLUB.name });
  return app;
}

function pressButton(name) {
  fireEvent.press(screen.getByLabelText(name));
}

test("Directions opens the platform's maps app", async () => {
  await renderClub();
  pressButton('Directions');
  expect(openUrl).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=56.350000,-2.800000',
      android: 'https://www.google.com/maps/dir/?api=1&destination=56.350000%2C-2.800000',
    }),
  );
});

test('Call dials the number without its punctuation or trunk prefix', async () => {
  await renderClub({ phone: '+44 (0)1632 960-001' });
  pressButton('Call');
  expect(openUrl).toHaveBeenLastCalledWith('tel:+441632960001');
});

test('a club with only a name and a position has no empty section', async () => {
  await renderClub();
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Skerry Head', 'Tee times', 'Reviews', 'Details']);
});

test('a club without contacts has no Call or Website button', async () => {
  await renderClub();
  expect(screen.queryByLabelText(/^(Call|Website)$/)).toBeNull();
});

test('a club without photos has a satellite cover', async () => {
  await renderClub();
  expect(screen.getByLabelText('Satellite view of Skerry Head')).toBeOnTheScreen();
});

test.each([
  { lineCount: 5, fullHeight: 100.33, canExpand: false },
  { lineCount: 6, fullHeight: 120, canExpand: true },
  { lineCount: 12, fullHeight: 240, canExpand: true },
])(
  'a description of $lineCount lines can expand: $canExpand',
  async ({ fullHeight, canExpand }) => {
    await renderClub({ description: 'A links.' });
    const [foldedText, fullCopy] = screen.getAllByText('A links.', { includeHiddenElements: true });
    fireEvent(foldedText, 'layout', { nativeEvent: { layout: { height: 100 } } });
    fireEvent(fullCopy, 'layout', { nativeEvent: { layout: { height: fullHeight } } });
    expect(screen.queryByLabelText('Read more') !== null).toBe(canExpand);
  },
);

test('a club saved offline shows as saved', async () => {
  await renderClub();
  pressButton('Save to want to play');
  await screen.findByText(/^Saved to Want to play/);
  expect(screen.getByLabelText('Remove from want to play')).toBeOnTheScreen();
});

test('a queued save that the server later refuses is undone', async () => {
  const saveClub = jest
    .fn(() => createErrorReply(409, 'The list is full.'))
    .mockReturnValueOnce(NETWORK_ERROR);
  const { store } = await renderClub({}, { [`PUT /me/saved-clubs/${CLUB.id}`]: saveClub });
  pressButton('Save to want to play');
  await screen.findByText(/^Saved to Want to play/);

  await act(() => store.dispatch(replayQueue()));
  expect(await screen.findByLabelText('Save to want to play')).toBeOnTheScreen();
});

test('a deleted review does not reappear while the club reloads', async () => {
  const review = {
    id: 'review',
    targetId: CLUB.id,
    stars: 4,
    text: 'Firm greens.',
    createdAt: '2027-05-01',
  };
  const getClub = jest
    .fn(() => new Promise(() => undefined))
    .mockReturnValueOnce({ ...CLUB, ownReviews: [review] });
  await renderClub({}, { [`GET /clubs/${CLUB.id}`]: getClub, 'DELETE /reviews/review': null });
  pressButton('Delete review');
  pressButton('Delete');

  await screen.findByText('Your review has been deleted.');
  expect(screen.queryByText(review.text)).toBeNull();
});

describe('the correction sheet', () => {
  async function typeCorrection(text) {
    await renderClub();
    pressButton('Suggest a correction');
    fireEvent.changeText(screen.getByLabelText('Correction'), text);
  }

  test('announces a field error to screen readers', async () => {
    await typeCorrection('No');
    pressButton('Send to editors');
    await screen.findByText('Use 5 to 2,000 characters.');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Use 5 to 2,000 characters.',
    );
  });

  test('asks about unsaved text without opening a second modal', async () => {
    await typeCorrection('It closed in 2025.');
    pressButton('Close');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('shows the text again after Keep editing', async () => {
    await typeCorrection('It closed in 2025.');
    pressButton('Close');
    pressButton('Keep editing');
    expect(screen.getByLabelText('Correction')).toHaveDisplayValue('It closed in 2025.');
  });
});
