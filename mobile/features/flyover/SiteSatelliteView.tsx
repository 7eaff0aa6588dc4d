import { type Coordinates, frameSite } from '@marram/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { turfColors } from '../../lib/mapColors';
import { useServices } from '../../lib/services';
import { spacing } from '../../lib/theme';
import { useCourseShapesQuery } from './flyoverApi';
import { createSiteMarker } from './markers';

const PADDING = { top: spacing.lg, right: spacing.lg, bottom: spacing.lg, left: spacing.lg };

interface SiteSatelliteViewProps {
  label: string;
  center: Coordinates;
  /** The course to frame, where it is mapped. */
  courseId?: string;
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
}

export function useHasSatelliteImagery(): boolean {
  return useServices().hasSatelliteImagery;
}

/** A still satellite view of a club's ground. */
export function SiteSatelliteView({ label, center, courseId, style }: SiteSatelliteViewProps) {
  const { MapView } = useServices();
  const { currentData: geometry, isLoading } = useCourseShapesQuery(courseId ?? skipToken);
  return (
    <View style={[styles.view, style]}>
      {MapView && !isLoading && (
        <MapView
          key={courseId}
          kind="satellite"
          label={label}
          getInitialCamera={(size) => frameSite(center, geometry, size, PADDING)}
          isInteractive={false}
          markers={[createSiteMarker(center)]}
          course={geometry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { overflow: 'hidden', backgroundColor: turfColors.woods, pointerEvents: 'none' },
});
