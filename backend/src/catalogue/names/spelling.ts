import { foldText, getWording } from './words';

const ACRONYM_PATTERN =
  /\b(Tpc|Pga|Lpga|Rtj|Rv|Afb|Nas|Usa|Ymca|Vfw|Jw|Mgm|Gc|Cc|[B-DF-HJ-NP-TV-Z]su|Ii|Iii|Iv|Vi|Vii)\b/g;
const AMENITY =
  'Country|Tennis|Racquet|Swim|Yacht|Beach|Athletic|Social|Fish|Hunt|Polo|Ski|Lake|River|Conference|Family';

// OpenGolfAPI drops punctuation. Each pair is a pattern and its repair.
const PUNCTUATION_REPAIRS: [RegExp, string][] = [
  [/(?<=[a-z]{2})tm\b/g, ''],
  [/^((?!(?:Golf |Country )?Club|Links).+ At )?(.+?),? The$/, '$1The $2'],
  [/(?<=[a-z]{2}) S\b(?!\.)/g, "'s"],
  [/\b(No|St|Mt|Ft|Dr|Jr) (?=\w)/g, '$1. '],
  [new RegExp(`\\b(Golf|Yacht|Resort) (?=(${AMENITY}) (Club|Resort|Center)\\b)`), '$1 & '],
  [/\b(Resort|Club) (?=(Spa|Casino|Lodge|Hotel|Conference Center)\b)/g, '$1 & '],
  [/\b(Inn|Resort|Hotel|(?<!Elks )Lodge) (?=(Golf |Country )Club\b)|\b(Inn) (?=Club\b)/, '$1$3 & '],
  [/\b(Golf(?= Tennis)|Pitch(?= Putt)) /, '$1 & '],
];

/** Removes marks that are no part of a name. */
export function cleanName(text: string): string {
  return text
    .replace(/[™®©]/g, '')
    .normalize('NFKC')
    .replace(/[, ]+(Inc|LLC|Ltd)\b\.?/gi, '')
    .replace(/^"([^"]+)"$/, '$1')
    .replace(/\b[Gg]olf (course|club)$/, (words) =>
      words.replace(/\b\w/g, (letter) => letter.toUpperCase()),
    )
    .trim();
}

/** For a source that capitalises every word alike. */
export function repairCapitalization(text: string): string {
  return text
    .replace(ACRONYM_PATTERN, (acronym) => acronym.toUpperCase())
    .replace(/\bMc([a-z])/g, (_, letter: string) => `Mc${letter.toUpperCase()}`)
    .replace(/ (At|And|(Of|On|In|By)( The)?)(?= )/g, (words) => words.toLowerCase());
}

export function repairPunctuation(text: string): string {
  return PUNCTUATION_REPAIRS.reduce(
    (name, [pattern, repair]) => name.replace(pattern, repair),
    text,
  );
}

/** Takes the punctuation, accents and inner capitals that `text` lacks from other spellings of it. */
export function restoreSpelling(text: string, references: readonly string[]): string {
  const usableReferences = references.filter((reference) => /^\P{Ll}.*\p{Ll}/u.test(reference));
  const hasMarks = (spelling: string) => /[^\w\s.,()]|[a-z][A-Z]| and /.test(spelling);
  const markedText = usableReferences.find(
    (reference) => hasMarks(reference) && getWording(reference) === getWording(text),
  );
  if (markedText) return markedText;

  const markedTokens = usableReferences
    .flatMap((reference) => reference.split(' '))
    .filter(hasMarks);
  return text
    .split(' ')
    .map((token) => markedTokens.find((marked) => foldText(marked) === foldText(token)) ?? token)
    .join(' ');
}
