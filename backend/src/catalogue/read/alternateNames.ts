import { foldText } from '../names/words';

const MIN_CITY_POPULATION = 200_000;
const MAX_NATIVE_NAMES = 3;
const LATIN_NAME_PATTERN = /^\p{Lu}\p{Ll}[\p{Script=Latin} -]+$/u;

// By ISO 15924 script code.
const NATIVE_NAME_PATTERNS: Record<string, RegExp> = {
  Arab: /^\p{Script=Arabic}/u,
  Cyrl: /^\p{Script=Cyrillic}/u,
  Grek: /^\p{Script=Greek}/u,
  Hans: /^\p{Script=Han}/u,
  Hant: /^\p{Script=Han}/u,
  Hebr: /^\p{Script=Hebrew}/u,
  Jpan: /^\p{Script=Han}/u,
  Kore: /^\p{Script=Hangul}/u,
  Thai: /^\p{Script=Thai}/u,
};

const conventionsByCountry = new Map<string, { isEnglish: boolean; nativePattern?: RegExp }>();

function getConventions(country: string) {
  let conventions = conventionsByCountry.get(country);
  if (!conventions) {
    const { language, script = '' } = new Intl.Locale(`und-${country}`).maximize();
    conventions = { isEnglish: language === 'en', nativePattern: NATIVE_NAME_PATTERNS[script] };
    conventionsByCountry.set(country, conventions);
  }
  return conventions;
}

/**
 * The ASCII name and the names in the country's script. GeoNames does not say which language a name
 * is in, so a large city keeps its Latin spellings too: one is "München", or "Cologne".
 */
export function selectAlternateNames(
  { name, country, population }: { name: string; country: string; population: number },
  asciiName: string,
  commaSeparatedNames: string,
): string[] {
  const { isEnglish, nativePattern } = getConventions(country);
  const hasExonyms = !isEnglish && population >= MIN_CITY_POPULATION;
  if (asciiName === name && !nativePattern && !hasExonyms) return [];

  const names = commaSeparatedNames.split(',');
  const wordCount = name.split(' ').length;
  const nativeNames = names.filter((text) => nativePattern?.test(text)).slice(0, MAX_NATIVE_NAMES);
  const latinNames = names.filter(
    (text) => hasExonyms && LATIN_NAME_PATTERN.test(text) && text.split(' ').length === wordCount,
  );
  const candidates = [asciiName, ...nativeNames, ...latinNames].filter(Boolean);
  const namesByFoldedText = new Map(candidates.map((text) => [foldText(text), text]));
  namesByFoldedText.delete(foldText(name));
  return [...namesByFoldedText.values()];
}
