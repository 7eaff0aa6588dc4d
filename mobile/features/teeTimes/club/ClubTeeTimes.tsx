import { type ClubTeeSheets, getMatchingSlots, type ZonedCoordinates } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, QueryFallback, Section, SectionHeader, Sheet } from '../../../components';
import { useCurrentMinute } from '../../../lib/useCurrentMinute';
import { DayAndPartyPicker } from '../day/DayAndPartyPicker';
import { useTeeTimeDay } from '../day/useTeeTimeDay';
import { useSlotColumnCount } from '../slot/SlotGrid';
import { SlotSheet } from '../slot/SlotSheet';
import { useSlotSelection } from '../slot/useSlotSelection';
import { OutdatedTimesBanner, SyncBadge } from '../sync/SyncStatus';
import { useTeeSheets } from '../sync/useTeeSheets';
import { ClubCourseTimes } from './ClubCourseTimes';
import { type BookableClub, NoFeedCard } from './NoFeedCard';

interface ClubTeeTimesProps {
  club: BookableClub & ZonedCoordinates & { id: string };
  /** From the club page's own request. Shown until the live sheets have loaded. */
  initial: ClubTeeSheets;
}

/** The club page's section of next tee times, and the sheet with the club's whole day. */
export function ClubTeeTimes({ club, initial }: ClubTeeTimesProps) {
  const { t } = useTranslation('teeTimes');
  const nowMs = useCurrentMinute();
  const columnCount = useSlotColumnCount();
  const { date, players, label } = useTeeTimeDay(club);
  const sheets = useTeeSheets({ clubId: club.id }, date);
  const isInitialUsable = initial.date === date || initial.courses.length === 0;
  const courses = sheets.courses ?? (isInitialUsable ? initial.courses : undefined);
  const { selectSlot, slotSheetProps } = useSlotSelection({ ...sheets, courses });
  const [isDayOpen, setIsDayOpen] = useState(false);

  if (courses?.length === 0) {
    return (
      <Section title={t('title')}>
        <NoFeedCard club={club} />
      </Section>
    );
  }

  function closeSheets(): void {
    slotSheetProps?.onClose();
    setIsDayOpen(false);
  }

  function renderCourses(onSeeAllPress?: () => void) {
    if (!courses) return <QueryFallback query={sheets} skeletonCount={1} />;
    return (
      <>
        {sheets.isOutdated && <OutdatedTimesBanner />}
        {courses.map((course) => (
          <ClubCourseTimes
            key={course.courseId}
            course={course}
            players={players}
            onSlotPress={selectSlot}
            onSeeAllPress={onSeeAllPress}
          />
        ))}
      </>
    );
  }

  const hasSeeAllTile = courses?.some(
    (course) => getMatchingSlots(course, { players }, nowMs).length > columnCount,
  );
  const slotSheet = slotSheetProps && (
    <SlotSheet {...slotSheetProps} filter={{ players }} onNavigate={closeSheets} />
  );
  return (
    <Column gap="md">
      <SectionHeader
        title={t('club.next', { day: label })}
        action={<SyncBadge sheets={sheets} />}
      />
      {renderCourses(() => setIsDayOpen(true))}
      {!hasSeeAllTile && (
        <Button icon="calendar" label={t('club.otherDays')} onPress={() => setIsDayOpen(true)} />
      )}
      {isDayOpen ? (
        <Sheet
          title={t('title')}
          isFullHeight
          headerAction={<SyncBadge sheets={sheets} />}
          onClose={closeSheets}
        >
          <DayAndPartyPicker position={club} />
          {renderCourses()}
          {slotSheet}
        </Sheet>
      ) : (
        slotSheet
      )}
    </Column>
  );
}
