import type { SearchQuery, SearchResponse } from '@marram/core';
import type { Queryable } from '../../db/database';
import { findSearchMatches, foldSearchText } from '../../db/search';
import { addCorrections } from './corrections';
import { createSearchTerms, type SearchTerm } from './terms';
import { buildTextQueries } from './textQueries';

const MAX_WORD_COUNT = 16;

export async function searchCatalogue(
  db: Queryable,
  { q, near, only }: SearchQuery,
): Promise<SearchResponse> {
  const foldedText = await foldSearchText(db, q);
  if (foldedText === '') return { courses: [], places: [] };

  const findMatches = (terms: SearchTerm[]) =>
    findSearchMatches(db, buildTextQueries(terms), { near, includeCourses: only !== 'places' });
  const terms = createSearchTerms(foldedText.split(' ').slice(0, MAX_WORD_COUNT));
  const { courses, places, hasProminentPlace } = await findMatches(terms);
  // Many misspellings are the name of a village somewhere, so a village alone is not enough.
  if (courses.length > 0 || hasProminentPlace) return { courses, places };

  const corrected = await findMatches(await addCorrections(db, terms));
  return { courses: corrected.courses, places: places.length > 0 ? places : corrected.places };
}
