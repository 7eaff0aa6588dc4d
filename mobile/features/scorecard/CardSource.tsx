import {
  type CourseCard,
  type CourseLayout,
  formatCourseTitle,
  type LayoutTee,
} from '@marram/core';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, Text, TextButton } from '../../components';
import { useIsLargeText } from '../../lib/useIsLargeText';
import { CorrectionSheet } from '../moderation';

interface CardSourceProps {
  course: CourseCard['course'];
  layout: CourseLayout;
  tee: LayoutTee | null;
}

export function CardSource({ course, layout, tee }: CardSourceProps) {
  const { t } = useTranslation('scorecard');
  const [isReporting, setIsReporting] = useState(false);
  const isLargeText = useIsLargeText();
  const Container = isLargeText ? Column : Row;

  const teeCredits = (tee?.teeSets ?? []).flatMap<string>(({ isOwn, sourceCode, updatedAt }) => {
    if (isOwn) return [t('source.own')];
    if (sourceCode !== 'editor' && sourceCode !== 'golfer') return [];
    return [t(`source.${sourceCode}`, { date: moment(updatedAt).format('MMM YYYY') })];
  });
  const courseCredits = layout.cards
    .flatMap((card) => card.sources)
    .filter(({ code }) => code !== 'editor' || teeCredits.length === 0)
    .map(({ credit }) => credit);

  return (
    <Container>
      <Column fill={!isLargeText}>
        <Text variant="captionStrong" color="secondary">
          {formatCourseTitle(course)}
        </Text>
        {[...new Set([...teeCredits, ...courseCredits])].map((credit) => (
          <Text key={credit} variant="caption" color="secondary">
            {credit}
          </Text>
        ))}
      </Column>
      <TextButton
        variant="captionStrong"
        label={t('reportError')}
        onPress={() => setIsReporting(true)}
      />
      {isReporting && (
        <CorrectionSheet
          clubId={course.clubId}
          courseId={course.id}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Container>
  );
}
