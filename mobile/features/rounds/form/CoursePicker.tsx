import { formatCourseTitle, formatLocality, type Locality, MAX_SEARCH_LENGTH } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  EmptyState,
  Icon,
  ListRow,
  QueryFallback,
  SearchField,
  SectionHeader,
} from '../../../components';
import { useSearchResults } from '../../search';
import { useSuggestedCourses } from '../useSuggestedCourses';
import type { CourseIdentity } from './roundSetup';

interface CoursePickerProps {
  onSelect: (course: CourseIdentity) => void;
}

function CourseList({
  title,
  courses,
  onSelect,
}: CoursePickerProps & { title?: string; courses: (CourseIdentity & Locality)[] }) {
  if (courses.length === 0) return null;
  return (
    <Column>
      {title !== undefined && <SectionHeader title={title} />}
      {courses.map((course) => (
        <ListRow
          key={course.id}
          title={formatCourseTitle(course)}
          subtitle={formatLocality(course)}
          leading={<Icon name="golf" size={18} color="accent" />}
          onPress={() => onSelect(course)}
        />
      ))}
    </Column>
  );
}

function SuggestedCourses({ onSelect }: CoursePickerProps) {
  const { t } = useTranslation('passport');
  const { recentCourses, nearbyCourses, nearbyQuery } = useSuggestedCourses();
  return (
    <>
      <CourseList title={t('picker.recent')} courses={recentCourses} onSelect={onSelect} />
      <CourseList title={t('picker.nearby')} courses={nearbyCourses} onSelect={onSelect} />
      {!nearbyQuery.isUninitialized && !nearbyQuery.data && (
        <QueryFallback query={nearbyQuery} skeletonCount={2} />
      )}
    </>
  );
}

function MatchingCourses({ text, onSelect }: CoursePickerProps & { text: string }) {
  const { t } = useTranslation('passport');
  const { query, results } = useSearchResults(text);
  if (!results) return <QueryFallback query={query} skeletonCount={2} />;
  if (results.courses.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('picker.noResults')}
        message={t('picker.noResultsMessage')}
      />
    );
  }
  return <CourseList courses={results.courses} onSelect={onSelect} />;
}

export function CoursePicker({ onSelect }: CoursePickerProps) {
  const { t } = useTranslation('passport');
  const [text, setText] = useState('');
  return (
    <>
      <SearchField
        label={t('picker.search')}
        hint={t('picker.searchHint')}
        maxLength={MAX_SEARCH_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {text.trim() === '' ? (
        <SuggestedCourses onSelect={onSelect} />
      ) : (
        <MatchingCourses text={text} onSelect={onSelect} />
      )}
    </>
  );
}
