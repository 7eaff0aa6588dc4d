export { LogRoundScreen } from './form/LogRoundScreen';
export { formatRoundFacts } from './format';
export { openRound, RoundRow } from './RoundRow';
export { useGetPlayedCoursesQuery } from './roundsApi';
export { RoundScreen } from './RoundScreen';
export type { TimelineEntry } from './timeline';
export { useOfflineRoundPreparation } from './useSuggestedCourses';
export { useTimeline } from './useTimeline';
