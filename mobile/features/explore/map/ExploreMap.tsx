import type { CoursePin } from '@marram/core';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { type MapPin, PinMap, type PinMapHandle } from '../../../components/map';
import { useDeviceLocation } from '../../../lib/location';
import { useAppDispatch } from '../../../lib/store';
import { spacing } from '../../../lib/theme';
import {
  cameraMoveStarted,
  courseSelected,
  mapMoved,
  selectCameraTarget,
  selectSelectedCourseId,
} from '../exploreSlice';
import { useExploreQuery } from '../useExploreQuery';
import type { ExploreResults } from '../useExploreResults';
import { MapFooter } from './MapFooter';
import { PreviewCard } from './PreviewCard';

function toMapPin({ lat, lng, count, courseId, title = '', isPrivate }: CoursePin): MapPin {
  const id = courseId ?? `${lat},${lng}`;
  return { id, lat, lng, label: title, weight: count, icon: isPrivate ? 'lock' : 'flag' };
}

interface ExploreMapProps {
  results: ExploreResults;
  headerHeight: number;
  isCovered: boolean;
}

export function ExploreMap({ results, headerHeight, isCovered }: ExploreMapProps) {
  const { t } = useTranslation('explore');
  const dispatch = useAppDispatch();
  const mapRef = useRef<PinMapHandle>(null);
  const cameraTarget = useSelector(selectCameraTarget);
  const selectedCourseId = useSelector(selectSelectedCourseId);
  const { bounds } = useExploreQuery();
  const { position } = useDeviceLocation();
  const pins = (isCovered ? undefined : results.pins?.map(toMapPin)) ?? [];
  const selectedPin = pins.find((pin) => pin.id === selectedCourseId);

  useEffect(() => {
    if (!cameraTarget) return;
    mapRef.current?.showBounds(cameraTarget);
    dispatch(cameraMoveStarted());
  }, [cameraTarget, dispatch]);

  return (
    <View aria-hidden={isCovered} style={[StyleSheet.absoluteFill, isCovered && styles.covered]}>
      <PinMap
        ref={mapRef}
        isClustered
        label={t('mapLabel')}
        pins={pins}
        initialBounds={bounds}
        selectedPinId={selectedCourseId}
        userPosition={position}
        padding={{ top: headerHeight }}
        onPinPress={(pin) => dispatch(courseSelected(pin.id))}
        onMapPress={() => dispatch(courseSelected(null))}
        onBoundsChange={(nextBounds) => dispatch(mapMoved(nextBounds))}
      />
      {!isCovered && (
        <View style={[styles.overlay, { top: headerHeight + spacing.sm }]}>
          {selectedPin ? (
            <PreviewCard pin={selectedPin} listedClubs={results.clubs} />
          ) : (
            <MapFooter results={results} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  covered: { pointerEvents: 'none' },
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
