import type { CoursePin } from '@marram/core';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../../components';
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

/** A pin below this share of the map's height would lie under the preview card. */
const PREVIEW_HEIGHT_SHARE = 0.4;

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
  const isSelectionStale = selectedCourseId !== null && !selectedPin;

  useEffect(() => {
    if (!cameraTarget) return;
    mapRef.current?.showBounds(cameraTarget);
    dispatch(cameraMoveStarted());
  }, [cameraTarget, dispatch]);

  useEffect(() => {
    if (isSelectionStale) dispatch(courseSelected(null));
  }, [isSelectionStale, dispatch]);

  function selectPin(pin: MapPin): void {
    dispatch(courseSelected(pin.id));
    const heightInView = (pin.lat - bounds.south) / (bounds.north - bounds.south);
    if (heightInView < PREVIEW_HEIGHT_SHARE) mapRef.current?.centerOn(pin);
  }

  function closePreview(): void {
    dispatch(courseSelected(null));
  }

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
        onPinPress={selectPin}
        onMapPress={closePreview}
        onBoundsChange={(nextBounds) => dispatch(mapMoved(nextBounds))}
      />
      {!isCovered && (
        <View style={[styles.overlay, { top: headerHeight + spacing.sm }]}>
          {selectedPin ? (
            <>
              <IconButton
                icon="close"
                label={t('closePreview')}
                onPress={closePreview}
                style={styles.closeButton}
              />
              <PreviewCard pin={selectedPin} listedClubs={results.clubs} />
            </>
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
  closeButton: { alignSelf: 'flex-end' },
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
