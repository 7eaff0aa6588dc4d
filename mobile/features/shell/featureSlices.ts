import { clubSlices } from '../club';
import { exploreSlices } from '../explore';
import { passportSlices } from '../passport';
import { scorecardSlices } from '../scorecard';
import { searchSlices } from '../search';
import { socialSlices } from '../social';
import { teeTimeSlices } from '../teeTimes';

export const featureSlices = [
  ...clubSlices,
  ...exploreSlices,
  ...passportSlices,
  ...scorecardSlices,
  ...searchSlices,
  ...socialSlices,
  ...teeTimeSlices,
];
