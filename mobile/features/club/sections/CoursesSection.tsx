import type { ClubDetail } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section } from '../../../components';
import { CourseCard } from './CourseCard';

const MAX_UNFOLDED_COUNT = 5;
const FOLDED_COUNT = 4;

export function CoursesSection({ club }: { club: ClubDetail }) {
  const { t } = useTranslation('club');
  const [isExpanded, setIsExpanded] = useState(false);
  const count = club.courses.length;
  if (count === 0) return null;

  const isFolded = count > MAX_UNFOLDED_COUNT && !isExpanded;
  return (
    <Section title={t('courses.title', { count })}>
      {club.courses.slice(0, isFolded ? FOLDED_COUNT : count).map((course) => (
        <CourseCard
          key={course.id}
          course={course}
          rank={club.ranks.find(({ courseId }) => courseId === course.id)}
        />
      ))}
      {isFolded && (
        <Button label={t('courses.showAll', { count })} onPress={() => setIsExpanded(true)} />
      )}
    </Section>
  );
}
