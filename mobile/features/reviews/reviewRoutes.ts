import { router } from 'expo-router';

export function openReviewList(clubId: string, stars?: number): void {
  router.push({ pathname: '/club/[id]/reviews', params: { id: clubId, stars } });
}

/** The form edits the user's review of `targetId` if there is one. */
export function openReviewForm(clubId: string, targetId: string): void {
  router.push({ pathname: '/club/[id]/write-review', params: { id: clubId, targetId } });
}
