import type { CourseTeeSheet } from '@marram/core';
import { openClub } from '../../lib/clubPreview';

export function openCourseClub({ clubId, clubName, lat, lng }: CourseTeeSheet): void {
  openClub({ id: clubId, name: clubName, lat, lng });
}
