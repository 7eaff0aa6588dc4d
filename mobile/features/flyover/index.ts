export { useCourseShapesQuery } from './endpoints';
export { HoleFlyover } from './HoleFlyover';
export { SiteSatelliteView, useHasSatelliteImagery } from './SiteSatelliteView';
