import type { SliceRegistration } from '../../lib/store';
import { teeTimeSearchSchema, teeTimesSlice } from './teeTimesSlice';

export { ClubTeeTimes } from './club/ClubTeeTimes';
export { DayAndPartyPicker } from './day/DayAndPartyPicker';
export { useChosenTeeTimeDate, useTeeTimeDay } from './day/useTeeTimeDay';
export { formatPrice, formatTime } from './format';
export { NoticeList } from './NoticeList';
export { SlotTiles } from './slot/SlotTiles';
export { TeeTimeCard } from './slot/TeeTimeCard';
export { TeeTimesScreen } from './tab/TeeTimesScreen';

export const teeTimeSlices: SliceRegistration[] = [
  { slice: teeTimesSlice, persistedSchema: teeTimeSearchSchema },
];
