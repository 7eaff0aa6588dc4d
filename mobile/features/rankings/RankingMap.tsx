import { getEnclosingBounds, type RankingEntry, WORLD_BOUNDS } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components';
import { type MapPin, PinMap } from '../../components/map';
import { spacing } from '../../lib/theme';
import { describeEntry, RankingRow } from './RankingRow';

function createPins(entries: RankingEntry[]): MapPin[] {
  return entries.flatMap((entry) => {
    const { courseId: id, lat, lng, rank } = entry;
    if (id === null || lat === null || lng === null) return [];
    return { id, lat, lng, text: String(rank), label: describeEntry(entry) };
  });
}

/** Frames the entries that it mounts with, so give it a key for each list. */
export function RankingMap({ entries }: { entries: RankingEntry[] }) {
  const { t } = useTranslation('rankings');
  const [selectedCourseId, setSelectedCourseId] = useState<string>();
  const selectedEntry = entries.find((entry) => entry.courseId === selectedCourseId);
  const pins = createPins(entries);

  return (
    <Column fill>
      <PinMap
        label={t('mapLabel')}
        pins={pins}
        initialBounds={getEnclosingBounds(pins) ?? WORLD_BOUNDS}
        selectedPinId={selectedCourseId}
        onPinPress={(pin) => setSelectedCourseId(pin.id)}
        onMapPress={() => setSelectedCourseId(undefined)}
      />
      {selectedEntry && (
        <View style={styles.preview}>
          <RankingRow entry={selectedEntry} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.md },
});
