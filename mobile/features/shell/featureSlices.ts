import { chatSlices } from '../chat';
import { clubSlices } from '../club';
import { exploreSlices } from '../explore';
import { scorecardSlices } from '../scorecard';
import { searchSlices } from '../search';
import { teeTimeSlices } from '../teeTimes';

export const featureSlices = [
  ...chatSlices,
  ...clubSlices,
  ...exploreSlices,
  ...scorecardSlices,
  ...searchSlices,
  ...teeTimeSlices,
];
