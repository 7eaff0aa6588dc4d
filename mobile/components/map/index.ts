export { MapUnavailableNotice, useIsMapAvailable } from './availability';
export { PinMap, type PinMapHandle } from './PinMap';
export type { MapPin } from './types';
