import { COUNTRY_NAMES_BY_CODE } from '@marram/core';

/** One word of a query, and what else satisfies it. */
export interface SearchTerm {
  word: string;
  /** The user may still be typing the word. */
  isPrefix: boolean;
  /** An optional term improves the score of a match, and never excludes one. */
  isOptional: boolean;
  /** Each alternative is a list of words that must all be present. */
  alternatives: string[][];
  /** Set when the word is part of a country's name. Only codes are indexed. */
  countryCode?: string;
}

// Clubs and golfers use these interchangeably, or leave them out.
export const GENERIC_WORDS = (
  'and at cc club country course courses de gc golf golfclub golfklubb in le links no number of ' +
  'resort the'
).split(' ');

const SYNONYM_PAIRS = [
  ['st', 'saint'],
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['mtn', 'mountain'],
  ['muni', 'municipal'],
  ['natl', 'national'],
  ['cc', 'country'],
  ['gc', 'golf'],
];

const MIN_GENERIC_PREFIX_LENGTH = 3;

const COUNTRY_CODES_BY_NAME = new Map([
  ...[...COUNTRY_NAMES_BY_CODE].map(
    ([code, name]) => [name.toLowerCase(), code.toLowerCase()] as const,
  ),
  ['usa', 'us'],
  ['uk', 'gb'],
]);

/** The code of the country whose name ends the query and includes words[index]. */
function findCountryCode(words: string[], index: number): string | undefined {
  for (let startIndex = 1; startIndex <= index; startIndex += 1) {
    const code = COUNTRY_CODES_BY_NAME.get(words.slice(startIndex).join(' '));
    if (code) return code;
  }
  return undefined;
}

function isGenericWord(word: string, isPrefix: boolean): boolean {
  return isPrefix && word.length >= MIN_GENERIC_PREFIX_LENGTH
    ? GENERIC_WORDS.some((genericWord) => genericWord.startsWith(word))
    : GENERIC_WORDS.includes(word);
}

function findSynonyms(word: string): string[] {
  return SYNONYM_PAIRS.find((pair) => pair.includes(word))?.filter((other) => other !== word) ?? [];
}

/** `words` are already folded. */
export function createSearchTerms(words: string[]): SearchTerm[] {
  return words.map((word, index) => {
    const isPrefix = index === words.length - 1;
    return {
      word,
      isPrefix,
      isOptional: isGenericWord(word, isPrefix),
      alternatives: findSynonyms(word).map((synonym) => [synonym]),
      countryCode: findCountryCode(words, index),
    };
  });
}
