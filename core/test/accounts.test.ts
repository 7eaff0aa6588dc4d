import { expect, test } from 'vitest';
import { suggestHandle } from '../src';

test.each([
  ['José O’Neill', 'jose_oneill'],
  ['  Mary-Kate   Olsen ', 'mary_kate_olsen'],
  ['Bartholomew Fairway Longname', 'bartholomew_fairway'],
  ['李娜', ''],
])('suggestHandle(%j) is %j', (displayName, expected) => {
  expect(suggestHandle(displayName)).toBe(expected);
});
