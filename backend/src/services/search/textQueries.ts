import type { TextQueries } from '../../db/search';
import { GENERIC_WORDS, type SearchTerm } from './terms';

// The search migration describes the lexemes that these queries match.
const MAX_INDEXED_PREFIX_LENGTH = 3;
const MAX_BROAD_WORD_LENGTH = 2;
const MIN_LOCALITY_PREFIX_LENGTH = 3;

// Folding removes quotes and backslashes, so a word cannot escape from its quotes.
function quoteLexeme(lexeme: string): string {
  return `'${lexeme}'`;
}

function matchAll(queries: string[]): string {
  return `(${queries.join(' & ')})`;
}

function matchAny(queries: string[]): string {
  return `(${queries.join(' | ')})`;
}

function matchInName({ word, isPrefix, alternatives }: SearchTerm): string {
  const prefixQuery =
    Array.from(word).length <= MAX_INDEXED_PREFIX_LENGTH
      ? quoteLexeme(`${word}*`)
      : `${quoteLexeme(word)}:*`;
  return matchAny([
    isPrefix ? prefixQuery : quoteLexeme(word),
    ...alternatives.map((words) => matchAll(words.map(quoteLexeme))),
  ]);
}

function matchInLocality({ word, isPrefix, alternatives, countryCode }: SearchTerm): string {
  const quoteLocality = (localityWord: string) => quoteLexeme(`@${localityWord}`);
  return matchAny([
    quoteLocality(word) + (isPrefix && word.length >= MIN_LOCALITY_PREFIX_LENGTH ? ':*' : ''),
    ...alternatives.map((words) => matchAll(words.map(quoteLocality))),
    ...(countryCode ? [quoteLocality(countryCode)] : []),
  ]);
}

function listSpellings({ word, alternatives }: SearchTerm): string[] {
  return [word, ...alternatives.flat()];
}

function matchAnywhere(term: SearchTerm): string {
  return matchAny([matchInName(term), matchInLocality(term)]);
}

export function buildTextQueries(terms: SearchTerm[]): TextQueries {
  const specificTerms = terms.filter((term) => !term.isOptional);
  const requiredTerms = specificTerms.length > 0 ? specificTerms : terms;
  const match = matchAll(requiredTerms.map(matchAnywhere));
  const anyInName = matchAny(requiredTerms.map(matchInName));
  const wholeWords = matchAll(
    requiredTerms.map((term) => matchAnywhere({ ...term, isPrefix: false })),
  );

  return {
    courseMatch: match,
    // Without a word of its own name, every town in California would match "california".
    placeMatch: requiredTerms.length === 1 ? anyInName : matchAll([match, anyInName]),
    isBroad:
      specificTerms.length <= 1 &&
      specificTerms.every((term) => term.word.length <= MAX_BROAD_WORD_LENGTH),
    wholeWords: specificTerms.length > 0 ? wholeWords : null,
    withOptionalWords: matchAll(terms.map(matchAnywhere)),
    allInName: matchAll(requiredTerms.map(matchInName)),
    anyInName,
    firstWords: terms.slice(0, 1).flatMap(listSpellings),
    ignoredNameWords: [...terms.flatMap(listSpellings), ...GENERIC_WORDS],
  };
}
