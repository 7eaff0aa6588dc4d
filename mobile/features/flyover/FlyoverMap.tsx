import {
  type Coordinates,
  type CourseGeometry,
  frameHole,
  frameSite,
  type HoleLine,
  type MapCamera,
  type Size,
} from '@marram/core';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Banner, IconButton, Row } from '../../components';
import { MapUnavailableNotice } from '../../components/map';
import { turfColors } from '../../lib/mapColors';
import { type MapViewHandle, useServices } from '../../lib/services';
import { spacing } from '../../lib/theme';
import { FlightPlayer } from './FlightPlayer';
import { createHoleMarkers, createSiteMarker } from './markers';

/** The part of the satellite view below the header. */
const VIEWPORT_HEIGHT = 196;
const HOLE_MARGIN = 36;
const FRAMING_DURATION_MS = 700;

interface FlyoverMapProps {
  header: ReactNode;
  label: string;
  center: Coordinates;
  geometry: CourseGeometry | undefined;
  holeNumber: number;
  line: HoleLine | null;
  /** Shown when `line` is null. */
  unmappedNotice: string;
  shouldAutoplay: boolean;
  onNextHole: (() => void) | undefined;
}

export function FlyoverMap({
  header,
  label,
  center,
  geometry,
  holeNumber,
  line,
  unmappedNotice,
  shouldAutoplay,
  onNextHole,
}: FlyoverMapProps) {
  const { t } = useTranslation('flyover');
  const { MapView } = useServices();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapViewHandle>(null);
  const [mapSize, setMapSize] = useState<Size | null>(null);

  function getOverview(size: Size): MapCamera {
    const margin = line ? HOLE_MARGIN : spacing.sm;
    const top = size.height - VIEWPORT_HEIGHT + margin;
    const padding = { top, right: margin, bottom: margin, left: margin };
    return line ? frameHole(line, size, padding) : frameSite(center, geometry, size, padding);
  }

  const overview = mapSize && getOverview(mapSize);

  function showOverview(): void {
    if (overview) mapRef.current?.moveCamera(overview, isMotionReduced ? 0 : FRAMING_DURATION_MS);
  }

  // Compared by value, so that a refetch of the same hole does not interrupt its flight.
  const overviewKey = JSON.stringify([holeNumber, overview]);
  const handleOverviewChange = useEffectEvent(showOverview);
  useEffect(() => handleOverviewChange(), [overviewKey]);

  if (!MapView) {
    return (
      <View>
        {header}
        <MapUnavailableNotice style={styles.unavailableNotice} />
      </View>
    );
  }

  return (
    <View style={styles.view}>
      <View style={[StyleSheet.absoluteFill, styles.map]}>
        <MapView
          ref={mapRef}
          kind="satellite"
          label={label}
          getInitialCamera={getOverview}
          isInteractive={false}
          markers={line ? createHoleMarkers(line) : [createSiteMarker(center)]}
          line={line?.points}
          course={geometry}
          onViewportChange={({ size }) => setMapSize(size)}
        />
      </View>
      {header}
      <Row align="flex-end" justify="flex-end" style={styles.viewport}>
        {!line && <Banner message={unmappedNotice} style={styles.unmappedNotice} />}
        {line && overview && !isMotionReduced && (
          <FlightPlayer
            key={holeNumber}
            line={line}
            overview={overview}
            shouldAutoplay={shouldAutoplay}
            onFrame={(camera) => mapRef.current?.stepCamera(camera)}
            onFinish={showOverview}
          />
        )}
        {line && (
          <IconButton
            variant="overlay"
            icon="play-skip-forward"
            label={t('nextHole')}
            disabled={!onNextHole}
            onPress={onNextHole}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { overflow: 'hidden', backgroundColor: turfColors.woods },
  map: { pointerEvents: 'none' },
  viewport: { height: VIEWPORT_HEIGHT, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  unmappedNotice: { flex: 1 },
  unavailableNotice: { margin: spacing.xl },
});
