import { chatSlices } from '../chat';
import { exploreSlices } from '../explore';
import { scorecardSlices } from '../scorecard';
import { searchSlices } from '../search';
import { teeTimeSlices } from '../teeTimes';

export const featureSlices = [
  ...chatSlices,
  ...exploreSlices,
  ...scorecardSlices,
  ...searchSlices,
  ...teeTimeSlices,
];
