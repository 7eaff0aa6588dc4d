import { expect, test } from 'vitest';
import { completeMention, findMentions, findMentionTokenAt, suggestMentions } from '../src';

const MEMBERS = [
  { id: 'zoe', displayName: 'Zoë Hart', handle: 'zhart' },
  { id: 'samOrtiz', displayName: 'Sam Ortiz', handle: 'sam_o' },
  { id: 'samLee', displayName: 'Sam Lee', handle: 'sam_lee' },
];

test.each([
  ['@zhart tee at 9?', ['zoe']],
  ['(@ZHart),@sam_o!', ['zoe', 'samOrtiz']],
  ['Is it @Zoë’s turn?', ['zoe']],
  ['@zhart⛳', ['zoe']],
  ['@zhart… are you in?', ['zoe']],
  ['“@zhart”', ['zoe']],
  ['@sam', []],
  ['@zharts', []],
  ['write to me@zhart.example', []],
  ['meet @ 9', []],
])('"%s" mentions %j', (text, expectedIds) => {
  expect(findMentions(text, MEMBERS).map(({ userId }) => userId)).toEqual(expectedIds);
});

test.each([
  ['@', ['zoe', 'samOrtiz', 'samLee']],
  ['hello @sa', ['samOrtiz', 'samLee']],
  ['@ort', ['samOrtiz']],
])('typing "%s" suggests %j', (text, expectedIds) => {
  const token = findMentionTokenAt(text, text.length);
  expect(suggestMentions(token, MEMBERS).map(({ id }) => id)).toEqual(expectedIds);
});

test('the cursor is outside a mention once a space follows it', () => {
  expect(findMentionTokenAt('@zhart ', 7)).toBeUndefined();
});

test('completing a mention keeps the text around it', () => {
  const text = 'ask @zo about it';
  const token = findMentionTokenAt(text, 7);
  expect(completeMention(text, token, MEMBERS[0])).toBe('ask @zhart about it');
});
