import { stripVTControlCharacters } from 'node:util';
import { countCharacters } from '@marram/core';
import { CellError } from './errors';
import type { CellParser } from './row';

/** Composes accents, and replaces each run of white space and control characters with a space. */
export function toSingleLine(text: string): string {
  return stripVTControlCharacters(text)
    .toWellFormed()
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function createTextParser(
  maxLength: number,
  { isMultiline = false } = {},
): CellParser<string> {
  return (text) => {
    const lines = isMultiline ? text.split(/\r\n?|\n/) : [text];
    const value = lines.map(toSingleLine).join('\n');
    if (value !== '' && countCharacters(value) <= maxLength) return value;
    throw new CellError(`is not a text of 1 to ${maxLength} characters`);
  };
}

function toChoiceKey(text: string): string {
  return text.toLowerCase().replace(/[\s_'’-]/g, '');
}

/** Ignores case, spaces and hyphens, so "Not released" is not_released. */
export function createChoiceParser<const Choice extends string>(
  choices: readonly Choice[],
  synonyms: Record<string, NoInfer<Choice>> = {},
): CellParser<Choice> {
  const entries = [
    ...choices.map((choice) => [choice, choice] as const),
    ...Object.entries(synonyms),
  ];
  const choicesByKey = new Map(entries.map(([text, choice]) => [toChoiceKey(text), choice]));
  return (text) => {
    const choice = choicesByKey.get(toChoiceKey(text));
    if (choice === undefined) throw new CellError(`is not one of ${choices.join(', ')}`);
    return choice;
  };
}

/** Items are separated by "|". Repeated items count once. */
export function createListParser<Item>(parseItem: CellParser<Item>): CellParser<Item[]> {
  return (text) => {
    const items = text.split('|').map(toSingleLine).filter(Boolean);
    return [...new Set(items.map(parseItem))];
  };
}
