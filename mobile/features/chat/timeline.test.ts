import fc from 'fast-check';
import { getContiguousMessages, mergeMessages } from './timeline';

const createMessages = (sequences) => sequences.map((sequence) => ({ sequence }));

test('batches merge into one copy of each message in order, however they arrive', () => {
  const batchesArbitrary = fc.array(fc.array(fc.integer({ min: 1, max: 30 })));
  fc.assert(
    fc.property(batchesArbitrary, (batches) => {
      const expectedSequences = [...new Set(batches.flat())].sort((a, b) => a - b);
      expect(batches.map(createMessages).reduce(mergeMessages, [])).toEqual(
        createMessages(expectedSequences),
      );
    }),
    { seed: 1 },
  );
});

test.each([
  { loaded: [1, 2, 3, 4], anchor: 2, expected: [1, 2, 3, 4] },
  { loaded: [1, 2, 7, 8], anchor: 8, expected: [7, 8] },
  { loaded: [1, 2, 4], anchor: 2, expected: [1, 2] },
  { loaded: [1, 2], anchor: 0, expected: [1, 2] },
  { loaded: [5], anchor: 0, expected: [] },
])('$loaded anchored at $anchor shows $expected', ({ loaded, anchor, expected }) => {
  expect(getContiguousMessages(createMessages(loaded), anchor)).toEqual(createMessages(expected));
});
