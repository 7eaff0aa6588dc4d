const MAX_INITIAL_COUNT = 2;

const MINOR_WORD_PATTERN = /^(the|of|at|and|de|del|du|la|le|el)$/i;
// Words that most clubs share, which would give them all the same monogram.
const GOLF_WORD_PATTERN = /^(golf.*|club|courses?|country|links|resort|gc|cc)$/i;
const ELIDED_ARTICLE_PATTERN = /^[dl]['’]/i;

function hasCase(character: string): boolean {
  return character.toUpperCase() !== character.toLowerCase();
}

/** "CP" for Cormorant Point Links. A script without capitals, such as Japanese, gives one character. */
export function getMonogram(name: string): string {
  const words = (name.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu) ?? [])
    .map((word) => word.replace(ELIDED_ARTICLE_PATTERN, ''))
    .filter((word) => !MINOR_WORD_PATTERN.test(word));
  const distinctiveWords = words.filter((word) => !GOLF_WORD_PATTERN.test(word));
  const initials = (distinctiveWords.length > 0 ? distinctiveWords : words)
    .slice(0, MAX_INITIAL_COUNT)
    .map((word) => Array.from(word)[0] ?? '');
  return (initials.every(hasCase) ? initials : initials.slice(0, 1)).join('').toUpperCase();
}
