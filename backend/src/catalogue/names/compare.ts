import { COMMON_WORDS, getSignificantWords, isLayoutWord, splitWords } from './words';

const MIN_TYPO_LENGTH = 6;

export interface Name {
  text: string;
  /** The significant words, or every word of a name that has none ("The Country Club"). */
  words: string[];
  /** Equal for names with the same words in any order. */
  key: string;
  /** Equal for names that differ in spacing: "Country View" and "Countryview". */
  letters: string;
}

export const Similarity = { none: 0, sharedWord: 1, subset: 2, typo: 3, same: 4 } as const;
export type Similarity = (typeof Similarity)[keyof typeof Similarity];

export function createName(text: string): Name {
  const significantWords = getSignificantWords(text);
  const words = [
    ...new Set(
      significantWords.length > 0
        ? significantWords
        : splitWords(text).filter((word) => word !== 'the' && word !== 'course'),
    ),
  ];
  return { text, words, key: words.toSorted().join(' ') || text, letters: words.join('') || text };
}

export function isSameName(a: Name, b: Name): boolean {
  return a.key === b.key || a.letters === b.letters;
}

/** Whether one insertion, deletion or substitution turns `a` into `b`. */
function isOneEditApart(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1 || Math.min(a.length, b.length) < MIN_TYPO_LENGTH) {
    return false;
  }
  let index = 0;
  while (index < a.length && a[index] === b[index]) index += 1;
  const [restOfA, restOfB] = [a.slice(index + 1), b.slice(index + 1)];
  return restOfA === restOfB || restOfA === b.slice(index) || a.slice(index) === restOfB;
}

/** The one name comparison behind duplicates, cards, geometry and rankings. */
export function compareNames(a: Name, b: Name): Similarity {
  if (isSameName(a, b)) return Similarity.same;
  const sharedWords = a.words.filter((word) => b.words.includes(word));
  const isLabel = (word: string) =>
    !sharedWords.includes(word) && (isLayoutWord(word) || word.length === 1);
  // "Pinehurst 2" and "Pinehurst 4" are not misspellings of each other.
  if (a.words.some(isLabel) && b.words.some(isLabel)) return Similarity.none;
  if (sharedWords.length > 0 && sharedWords.length === Math.min(a.words.length, b.words.length)) {
    return Similarity.subset;
  }
  if (/^[a-z]+$/.test(a.letters) && isOneEditApart(a.letters, b.letters)) return Similarity.typo;
  const isDistinctive = (word: string) => !COMMON_WORDS.has(word) && !isLayoutWord(word);
  return sharedWords.some(isDistinctive) ? Similarity.sharedWord : Similarity.none;
}

/** A town often has both an X Golf Club and an X Country Club. */
export function isCountryClub({ text }: Name): boolean {
  return /country club|\bC\.?C\b/i.test(text) && !/[\u3040-\ud7af]/.test(text);
}

/** Whether the name marks a club's lesser layout, which implies that the club has a main one too. */
export function isShortCourse({ text }: Name): boolean {
  return /\b(par.?(3|three)|executive|short|academy|pitch|junior|(nine|9).hole|kurzplatz)\b/i.test(
    text,
  );
}
