import type { SliceRegistration } from '../../lib/store';
import { exploreSlice, persistedExploreSchema } from './exploreSlice';

export { ExploreScreen } from './ExploreScreen';

export const exploreSlices: SliceRegistration[] = [
  { slice: exploreSlice, persistedSchema: persistedExploreSchema },
];
