import type { ClubDetail, ReviewTarget } from '@marram/core';
import { i18n } from '../../lib/i18n';

export interface NamedTarget extends ReviewTarget {
  name: string;
  starCounts: number[];
}

/** Everything at `club` that can be reviewed: the club itself, then each course. */
export function listTargets(club: ClubDetail): [NamedTarget, ...NamedTarget[]] {
  const t = i18n.getFixedT(null, 'club');
  const { id: targetId, starCounts } = club;
  return [
    { targetType: 'club', targetId, starCounts, name: t('reviews.targets.club') },
    ...club.courses.map((course) => ({
      targetType: 'course' as const,
      targetId: course.id,
      starCounts: course.starCounts,
      name: course.name === club.name ? t('reviews.targets.course') : course.name,
    })),
  ];
}

/** Falls back to the club itself. */
export function getTarget(club: ClubDetail, targetId: string | undefined): NamedTarget {
  const targets = listTargets(club);
  return targets.find((target) => target.targetId === targetId) ?? targets[0];
}
