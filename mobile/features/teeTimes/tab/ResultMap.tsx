import { formatCourseTitle, getBoundsAround, getEnclosingBounds } from '@marram/core';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../../components';
import { type MapPin, PinMap, type PinMapHandle } from '../../../components/map';
import { useDeviceLocation } from '../../../lib/location';
import { spacing } from '../../../lib/theme';
import { CourseTimesCard } from './CourseTimesCard';
import { NoResults } from './NoResults';
import type { ResultsProps } from './ResultList';

const CARD_HEIGHT = 160;

interface ResultMapProps extends ResultsProps {
  /** Shown over the map while a day is loading, so that the camera survives a change of day. */
  fallback: ReactNode;
}

export function ResultMap({ area, day, results, fallback, onSlotPress }: ResultMapProps) {
  const { t } = useTranslation('teeTimes');
  const { position } = useDeviceLocation();
  const mapRef = useRef<PinMapHandle>(null);
  const [selectedCourseId, setSelectedCourseId] = useState<string | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const openResults = results.filter(({ slots }) => slots.length > 0);
  const selectedResult = openResults.find(({ course }) => course.courseId === selectedCourseId);
  const pins = openResults.map(({ course, slots }) => ({
    id: course.courseId,
    lat: course.lat,
    lng: course.lng,
    text: String(slots.length),
    label: t('results.pin', { name: formatCourseTitle(course), count: slots.length }),
  }));
  const courseBounds =
    results.length > 1 ? getEnclosingBounds(results.map(({ course }) => course)) : null;

  function selectPin(pin: MapPin): void {
    setSelectedCourseId(pin.id);
    setIsExpanded(false);
    mapRef.current?.centerOn(pin);
  }

  return (
    <View style={styles.container}>
      <PinMap
        ref={mapRef}
        label={t('results.map')}
        pins={pins}
        initialBounds={courseBounds ?? getBoundsAround(area.near, area.radiusKm)}
        padding={{ bottom: CARD_HEIGHT }}
        selectedPinId={selectedCourseId}
        userPosition={position}
        onPinPress={selectPin}
        onMapPress={() => setSelectedCourseId(null)}
      />
      {selectedResult && (
        <ScrollView style={styles.overlay}>
          <CourseTimesCard
            result={selectedResult}
            isExpanded={isExpanded}
            onExpandedChange={setIsExpanded}
            onSlotPress={onSlotPress}
          />
        </ScrollView>
      )}
      {pins.length === 0 && (
        <ScrollView style={styles.overlay}>
          <Card style={styles.emptyCard}>
            {fallback ?? <NoResults results={results} day={day} />}
          </Card>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: spacing.xs },
  overlay: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xxl,
    left: spacing.lg,
    maxHeight: '75%',
  },
  emptyCard: { padding: 0 },
});
