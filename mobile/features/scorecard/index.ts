import type { SliceRegistration } from '../../lib/store';
import { scorecardSlice, scorecardStateSchema } from './scorecardSlice';

export { AddTeesButtons } from './AddTeesButtons';
export { CourseScreen } from './CourseScreen';
export { formatRating, formatRoundDate } from './format';
export { NinePicker } from './NinePicker';
export { HoleCountChips } from './OptionChips';
export { usePrefetchScorecards } from './scorecardApi';
export { createIndexRow, createParRow, createScoreRow } from './table/cardRows';
export { CardTable } from './table/CardTable';
export { TeePicker } from './TeePicker';
export { TeeSetScreen } from './teeForm/TeeSetScreen';
export { useDefaultTee } from './useDefaultTee';
export { useScorecard } from './useScorecard';

export const scorecardSlices: SliceRegistration[] = [
  { slice: scorecardSlice, persistedSchema: scorecardStateSchema },
];
