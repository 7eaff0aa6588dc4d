import type { SliceRegistration } from '../../lib/store';
import { persistedSearchSchema, searchSlice } from './searchSlice';

export { PlacePickerSheet } from './PlacePickerSheet';
export { SearchScreen } from './SearchScreen';
export { type NamedPlace, placeSelected } from './searchSlice';
export { useSearchResults } from './useSearchResults';

export const searchSlices: SliceRegistration[] = [
  { slice: searchSlice, persistedSchema: persistedSearchSchema },
];
