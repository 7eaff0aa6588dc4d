import type { CourseResult } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Column, EmptyState, QueryFallback, SectionHeader, TextButton } from '../../components';
import { useAppDispatch } from '../../lib/store';
import { CourseResultRow, PlaceResultRow } from './ResultRows';
import { coursesExpanded, type NamedPlace, selectSearch } from './searchSlice';
import { useSearchResults } from './useSearchResults';

// Keeps the places within reach below the courses.
const COLLAPSED_COURSE_COUNT = 5;

interface SearchResultsProps {
  onCourseSelect: (course: CourseResult) => void;
  onPlaceSelect: (place: NamedPlace) => void;
}

export function SearchResults({ onCourseSelect, onPlaceSelect }: SearchResultsProps) {
  const { t } = useTranslation('search');
  const dispatch = useAppDispatch();
  const search = useSelector(selectSearch);
  const { query, results, searchedText } = useSearchResults(search.query);

  if (!results) return <QueryFallback query={query} />;
  const { courses, places } = results;
  if (courses.length === 0 && places.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('noResultsTitle', { query: searchedText })}
        message={t('noResultsMessage')}
      />
    );
  }

  const isCollapsed = places.length > 0 && !search.showsAllCourses;
  const visibleCourses = isCollapsed ? courses.slice(0, COLLAPSED_COURSE_COUNT) : courses;
  const hiddenCount = courses.length - visibleCourses.length;
  return (
    <>
      {courses.length > 0 && (
        <Column>
          <SectionHeader title={t('courses')} />
          {visibleCourses.map((course) => (
            <CourseResultRow
              key={course.id}
              course={course}
              onPress={() => onCourseSelect(course)}
            />
          ))}
          {hiddenCount > 0 && (
            <TextButton
              label={t('moreCourses', { count: hiddenCount })}
              onPress={() => dispatch(coursesExpanded())}
            />
          )}
        </Column>
      )}
      {places.length > 0 && (
        <Column>
          <SectionHeader title={t('places')} />
          {places.map((place) => (
            <PlaceResultRow key={place.id} place={place} onSelect={onPlaceSelect} />
          ))}
        </Column>
      )}
    </>
  );
}
