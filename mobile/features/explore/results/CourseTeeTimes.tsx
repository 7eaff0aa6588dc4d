import type { NextTeeTimes } from '@marram/core';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, Text } from '../../../components';
import { SlotTiles } from '../../teeTimes';
import { useExploreQuery } from '../useExploreQuery';

interface CourseTeeTimesProps extends PropsWithChildren {
  teeTimes: NextTeeTimes;
  onMorePress?: () => void;
}

/** `children` follow the last tile. */
export function CourseTeeTimes({ teeTimes, onMorePress, children }: CourseTeeTimesProps) {
  const { t } = useTranslation('explore');
  const { parameters, dayLabel } = useExploreQuery();
  // A stored or superseded response can be for another day than the label names.
  if (teeTimes.date !== parameters.date) return children;
  return (
    <Column gap="xs">
      <Text variant="overline" color="faint">
        {t('teeTimesOn', { day: dayLabel })}
      </Text>
      <Row gap="xs" align="flex-start">
        <Column fill>
          <SlotTiles
            key={teeTimes.courseId}
            isCompact
            teeTimes={teeTimes}
            onMorePress={onMorePress}
          />
        </Column>
        {children}
      </Row>
    </Column>
  );
}
