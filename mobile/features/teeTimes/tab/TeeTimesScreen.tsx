import { getTeeTimeResults, type TeeTimeArea } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  IconButton,
  QueryFallback,
  Screen,
  ScreenScrollView,
  SkeletonCards,
} from '../../../components';
import { MapUnavailableNotice, useIsMapAvailable } from '../../../components/map';
import { useDeviceLocation } from '../../../lib/location';
import { spacing } from '../../../lib/theme';
import { useCurrentMinute } from '../../../lib/useCurrentMinute';
import { useTeeTimeDay } from '../day/useTeeTimeDay';
import { SlotSheet } from '../slot/SlotSheet';
import { useSlotSelection } from '../slot/useSlotSelection';
import { OutdatedTimesBanner, SyncBadge } from '../sync/SyncStatus';
import { type TeeSheets, useTeeSheets } from '../sync/useTeeSheets';
import { toTeeTimeFilter, useTeeTimeSearch } from '../teeTimesSlice';
import { PlacePrompt } from './PlaceControls';
import { ResultList, type ResultsProps } from './ResultList';
import { ResultMap } from './ResultMap';
import { SearchControls } from './SearchControls';

function Results({
  sheets,
  showsMap,
  ...props
}: ResultsProps & { sheets: TeeSheets; showsMap: boolean }) {
  const { search } = useTeeTimeSearch();
  // The map frames the area's courses when it mounts, so it waits for the area's first load.
  const [hasLoaded, setHasLoaded] = useState(false);
  if (sheets.courses && !hasLoaded) setHasLoaded(true);

  if (showsMap && hasLoaded) {
    const fallback = sheets.courses ? null : <QueryFallback query={sheets} skeletonCount={1} />;
    return <ResultMap {...props} fallback={fallback} />;
  }
  // The key returns the list to its top when the search changes.
  if (sheets.courses) return <ResultList key={JSON.stringify(search)} {...props} />;
  return (
    <ScreenScrollView contentContainerStyle={styles.fallback}>
      <QueryFallback query={sheets} />
    </ScreenScrollView>
  );
}

function AreaSearch({ area }: { area: TeeTimeArea }) {
  const { t } = useTranslation(['teeTimes', 'common']);
  const { search, updateSearch } = useTeeTimeSearch();
  const isMapAvailable = useIsMapAvailable();
  const nowMs = useCurrentMinute();
  const day = useTeeTimeDay(area.near);
  const sheets = useTeeSheets(area, day.date);
  const { selectSlot, slotSheetProps } = useSlotSelection(sheets);

  const courses = sheets.courses ?? [];
  const filter = toTeeTimeFilter(search);
  const results = getTeeTimeResults(
    courses,
    { origin: area.near, filter, sort: search.sort },
    nowMs,
  );
  const isMapChosen = search.view === 'map';

  return (
    <Screen
      isRoot
      title={t('title')}
      actions={
        <>
          <SyncBadge sheets={sheets} />
          <IconButton
            icon={isMapChosen ? 'list' : 'map'}
            label={t(isMapChosen ? 'common:showList' : 'common:showMap')}
            onPress={() => updateSearch({ view: isMapChosen ? 'list' : 'map' })}
          />
        </>
      }
    >
      <SearchControls day={day} courses={courses} />
      {sheets.courses && sheets.isOutdated && <OutdatedTimesBanner style={styles.banner} />}
      {isMapChosen && !isMapAvailable && <MapUnavailableNotice style={styles.banner} />}
      <Results
        key={JSON.stringify(area)}
        sheets={sheets}
        showsMap={isMapChosen && isMapAvailable}
        area={area}
        day={day}
        results={results}
        onSlotPress={selectSlot}
      />
      {slotSheetProps && <SlotSheet {...slotSheetProps} filter={filter} />}
    </Screen>
  );
}

export function TeeTimesScreen() {
  const { t } = useTranslation('teeTimes');
  const { place, radiusKm } = useTeeTimeSearch().search;
  const { status, position } = useDeviceLocation();
  const near = place ?? position;

  if (near) return <AreaSearch area={{ near, radiusKm }} />;
  return (
    <Screen isRoot title={t('title')}>
      <ScreenScrollView>
        {status === 'pending' ? <SkeletonCards /> : <PlacePrompt />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginVertical: spacing.xs, marginHorizontal: spacing.gutter },
  fallback: { paddingTop: spacing.gutter },
});
