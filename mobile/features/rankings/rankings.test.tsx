import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../../test/renderApp';

const LISTS = [
  { id: 'world', name: 'World Top 100', publisher: 'Links Review', year: 2026 },
  { id: 'public', name: 'Top 100 Public', publisher: 'Links Review', year: 2025 },
];

function createEntry(rank, name, fields = {}) {
  const locality = { town: 'Monterey', region: 'California', regionCode: 'CA', country: 'US' };
  const course = { courseId: name, clubId: name, name, clubName: name, lat: 36.6, lng: -121.9 };
  return {
    rank,
    ...course,
    ...locality,
    accessType: null,
    printedPlace: null,
    isPlayed: false,
    ...fields,
  };
}

const HANDLERS = {
  'GET /rankings': { lists: LISTS },
  'GET /rankings/world': {
    entries: [
      createEntry(1, 'Bluff', { isPlayed: true }),
      createEntry(2, 'Dune'),
      createEntry(3, 'Lost Links', {
        courseId: null,
        clubId: null,
        clubName: null,
        lat: null,
        lng: null,
      }),
    ],
  },
  'GET /rankings/public': { entries: [createEntry(14, 'Bluff')] },
};

test('the picker selects another list', async () => {
  await renderApp('/rankings', { handlers: HANDLERS });
  const control = await screen.findByLabelText(/^Ranked By/);
  if (Platform.OS === 'ios') fireEvent.press(control);
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'public');
  expect(await screen.findByRole('button', { name: /^No. 14, Bluff/ })).toBeOnTheScreen();
});

test('only played courses are announced as played', async () => {
  await renderApp('/rankings', { handlers: HANDLERS });
  expect(await screen.findByRole('button', { name: /Played$/ })).toHaveTextContent(/Bluff/);
});

test('an entry without a course is listed but is not a button', async () => {
  await renderApp('/rankings', { handlers: HANDLERS });
  expect(await screen.findByText('Lost Links')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Lost Links/ })).toBeNull();
});

test('two courses at one position keep their own rank pins', async () => {
  await renderApp('/rankings', { handlers: HANDLERS });
  fireEvent.press(await screen.findByRole('button', { name: 'Show map' }));
  expect(await screen.findByRole('button', { name: 'No. 1, Bluff' })).toHaveTextContent('1');
  expect(screen.getByRole('button', { name: 'No. 2, Dune' })).toHaveTextContent('2');
});

test('a build without a map shows the list and no map toggle', async () => {
  await renderApp('/rankings', { handlers: HANDLERS, services: { MapView: null } });
  expect(await screen.findByText('Bluff')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Show map' })).toBeNull();
});

test('the tab says so when no list is imported', async () => {
  await renderApp('/rankings', { handlers: { 'GET /rankings': { lists: [] } } });
  expect(await screen.findByText('No rankings yet')).toBeOnTheScreen();
});
