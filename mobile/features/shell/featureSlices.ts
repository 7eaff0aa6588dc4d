import { clubSlices } from '../club';
import { exploreSlices } from '../explore';
import { scorecardSlices } from '../scorecard';
import { searchSlices } from '../search';
import { socialSlices } from '../social';
import { teeTimeSlices } from '../teeTimes';

export const featureSlices = [
  ...clubSlices,
  ...exploreSlices,
  ...scorecardSlices,
  ...searchSlices,
  ...socialSlices,
  ...teeTimeSlices,
];
