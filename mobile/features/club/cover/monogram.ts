const MAX_INITIAL_COUNT = 2;

// Words that most clubs share, which would give them all the same monogram.
const GENERIC_WORDS = new Set(
  'the of at and de del la le el golf golfclub golfklubb club course courses country links resort gc cc'.split(
    ' ',
  ),
);

function getFirstCharacter(word: string): string {
  return Array.from(word)[0] ?? '';
}

function hasCase(character: string): boolean {
  return character.toUpperCase() !== character.toLowerCase();
}

/** "CP" for Cormorant Point Links. A script without capitals, such as Japanese, gives one character. */
export function getMonogram(name: string): string {
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu) ?? [];
  const distinctiveWords = words.filter((word) => !GENERIC_WORDS.has(word.toLowerCase()));
  const initials = (distinctiveWords.length > 0 ? distinctiveWords : words)
    .slice(0, MAX_INITIAL_COUNT)
    .map(getFirstCharacter);
  return (initials.every(hasCase) ? initials : initials.slice(0, 1)).join('').toUpperCase();
}
