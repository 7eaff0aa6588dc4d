import type { ClubDetail } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section } from '../../../components';
import { CourseCard } from './CourseCard';

const COLLAPSE_THRESHOLD = 5;
const COLLAPSED_COUNT = 4;

export function CoursesSection({ club }: { club: ClubDetail }) {
  const { t } = useTranslation('club');
  const [isExpanded, setIsExpanded] = useState(false);
  const count = club.courses.length;
  if (count === 0) return null;

  const isCollapsed = count > COLLAPSE_THRESHOLD && !isExpanded;
  return (
    <Section title={t('courses.title', { count })}>
      {club.courses.slice(0, isCollapsed ? COLLAPSED_COUNT : count).map((course) => (
        <CourseCard
          key={course.id}
          course={course}
          rank={club.ranks.find(({ courseId }) => courseId === course.id)}
        />
      ))}
      {isCollapsed && (
        <Button label={t('courses.showAll', { count })} onPress={() => setIsExpanded(true)} />
      )}
    </Section>
  );
}
