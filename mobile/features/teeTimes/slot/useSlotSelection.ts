import type { CourseTeeSheet, TeeTimeSlot } from '@marram/core';
import { useState } from 'react';
import type { SyncState } from '../sync/teeSheetSync';

/** Tracks the tapped slot. `slotSheetProps` is null while none is selected. */
export function useSlotSelection({
  courses,
  isOutdated,
}: Pick<SyncState, 'courses' | 'isOutdated'>) {
  const [selection, setSelection] = useState<{ slot: TeeTimeSlot; course: CourseTeeSheet } | null>(
    null,
  );

  function findCourse(courseId: string): CourseTeeSheet | undefined {
    return courses?.find((course) => course.courseId === courseId);
  }

  function selectSlot(slot: TeeTimeSlot): void {
    const course = findCourse(slot.courseId);
    if (course) setSelection({ slot, course });
  }

  if (!selection) return { selectSlot, slotSheetProps: null };
  const currentCourse = findCourse(selection.course.courseId);
  return {
    selectSlot,
    slotSheetProps: {
      selectedSlot: selection.slot,
      // The default day moves on at sunset, also while a slot of the old day is open.
      course: currentCourse?.date === selection.course.date ? currentCourse : selection.course,
      isOutdated,
      onClose: () => setSelection(null),
    },
  };
}
