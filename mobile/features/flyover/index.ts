export { useCourseShapesQuery } from './flyoverApi';
export { HoleFlyover } from './HoleFlyover';
export { SiteSatelliteView, useHasSatelliteImagery } from './SiteSatelliteView';
