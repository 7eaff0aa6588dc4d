import type { Queryable } from '../../db/database';
import { findSpellingCorrections } from '../../db/search';
import type { SearchTerm } from './terms';

const MAX_UNFINISHED_WORD_LENGTH = 2;

/** Widens each term to its likely intended spellings, with a space added or removed too. */
export async function addCorrections(db: Queryable, terms: SearchTerm[]): Promise<SearchTerm[]> {
  const requiredWords = terms.filter((term) => !term.isOptional).map((term) => term.word);
  const corrections = await findSpellingCorrections(db, requiredWords);

  return terms.map((term, index) => {
    const previousTerm = terms[index - 1];
    const nextTerm = terms[index + 1];
    // The last word can be the start of a town, or a course name that the catalogue lacks.
    const isDispensable =
      term.isPrefix &&
      requiredWords.length > (term.word.length <= MAX_UNFINISHED_WORD_LENGTH ? 1 : 2);
    return {
      ...term,
      isOptional: term.isOptional || isDispensable,
      alternatives: [
        ...term.alternatives,
        ...corrections.filter(({ typedWord }) => typedWord === term.word).map(({ words }) => words),
        ...(previousTerm ? [[previousTerm.word + term.word]] : []),
        ...(nextTerm ? [[term.word + nextTerm.word]] : []),
      ],
    };
  });
}
