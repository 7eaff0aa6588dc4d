import type { TextQueries } from '../../db/search';
import { GENERIC_WORDS, type SearchTerm } from './terms';

// The search migration describes the lexemes that these queries match.
const MAX_INDEXED_PREFIX_LENGTH = 3;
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

function matchAnywhere(term: SearchTerm): string {
  return matchAny([matchInName(term), matchInLocality(term)]);
}

export function buildTextQueries(terms: SearchTerm[]): TextQueries {
  const requiredTerms = terms.filter((term) => !term.isOptional);
  const match = matchAll(requiredTerms.map(matchAnywhere));
  const anyInName = matchAny(requiredTerms.map(matchInName));
  const words = terms.flatMap((term) => [term.word, ...term.alternatives.flat()]);
  const wholeTerms = requiredTerms.map((term) => ({ ...term, isPrefix: false }));

  return {
    courseMatch: match,
    // Without a word of its own name, every town in California would match "california".
    placeMatch: requiredTerms.length === 1 ? anyInName : matchAll([match, anyInName]),
    wholeWords: matchAll(wholeTerms.map(matchAnywhere)),
    withOptionalWords: matchAll(terms.map(matchAnywhere)),
    allInName: matchAll(requiredTerms.map(matchInName)),
    anyInName,
    ignoredNameWords: [...words, ...GENERIC_WORDS],
  };
}
