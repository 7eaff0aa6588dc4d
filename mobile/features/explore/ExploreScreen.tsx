import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useIsMapAvailable } from '../../components/map';
import { colors } from '../../lib/theme';
import { ExploreHeader } from './ExploreHeader';
import { selectView } from './exploreSlice';
import { ExploreMap } from './map/ExploreMap';
import { ClubList } from './results/ClubList';
import { useExploreResults } from './useExploreResults';

export function ExploreScreen() {
  const view = useSelector(selectView);
  const isMapAvailable = useIsMapAvailable();
  const results = useExploreResults();
  const [headerHeight, setHeaderHeight] = useState(0);
  const isListShown = view === 'list' || !isMapAvailable;

  return (
    <View style={styles.screen}>
      <View
        style={[styles.header, isListShown && styles.opaque]}
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <ExploreHeader isListShown={isListShown} results={results} />
      </View>
      {/* The map stays mounted under the list, which keeps its camera. */}
      {isMapAvailable && (
        <ExploreMap results={results} headerHeight={headerHeight} isCovered={isListShown} />
      )}
      {isListShown && (
        <View style={styles.screen}>
          <ClubList results={results} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { zIndex: 1, pointerEvents: 'box-none' },
  opaque: { backgroundColor: colors.page },
});
