import type { CourseFilterName } from '@marram/core';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner, Button, Row, Sheet, TextButton } from '../../../components';
import { useAppDispatch } from '../../../lib/store';
import { useIsLargeText } from '../../../lib/useIsLargeText';
import { filtersCleared, selectFilters } from '../exploreSlice';
import { useExploreQuery } from '../useExploreQuery';
import { AccessSection, HolesSection, KindSection, RatingSection } from './ChoiceSections';
import { DistanceSection } from './DistanceSection';
import { FacilitiesSection } from './FacilitiesSection';
import { getActiveFilterNames } from './filterValues';
import { OnlyShowSection } from './OnlyShowSection';
import { LengthSection, SlopeSection } from './RangeSections';
import { RankingSection } from './RankingSection';
import { TeeTimesSection } from './TeeTimesSection';
import { type FilterSectionProps, useCourseCounts } from './useFilters';

/** Each section, and the filters whose chips open it. */
const SECTIONS: { Section: ComponentType<FilterSectionProps>; names: CourseFilterName[] }[] = [
  { Section: AccessSection, names: ['access'] },
  { Section: HolesSection, names: ['holes'] },
  { Section: RatingSection, names: ['minRating'] },
  { Section: LengthSection, names: ['length'] },
  { Section: FacilitiesSection, names: ['facilities', 'allFacilities'] },
  { Section: DistanceSection, names: ['distance'] },
  {
    Section: OnlyShowSection,
    names: ['played', 'friendsPlayed', 'saved', 'hasScorecard', 'hasFlyover'],
  },
  { Section: TeeTimesSection, names: ['hasTeeTimes', 'price'] },
  { Section: RankingSection, names: ['ranked', 'listId'] },
  { Section: KindSection, names: ['kind'] },
  { Section: SlopeSection, names: ['slope'] },
];

interface FilterSheetProps {
  filterName: CourseFilterName | 'all';
  onShowAll: () => void;
  onClose: () => void;
}

/** Changes apply at once, so the results are ready when the sheet closes. */
export function FilterSheet({ filterName, onShowAll, onClose }: FilterSheetProps) {
  const { t } = useTranslation(['explore', 'common']);
  const dispatch = useAppDispatch();
  const { counts, isError } = useCourseCounts(useExploreQuery().parameters);
  const isLargeText = useIsLargeText();
  const showsAll = filterName === 'all';
  const sections = SECTIONS.filter(({ names }) => showsAll || names.includes(filterName));
  const clearableNames = getActiveFilterNames(useSelector(selectFilters)).filter((name) =>
    sections.some(({ names }) => names.includes(name)),
  );

  const clearButton = (
    <TextButton
      label={t(showsAll ? 'filters.clearAll' : 'common:clear')}
      onPress={() => dispatch(filtersCleared(clearableNames))}
    />
  );
  const footer = (
    <Row align="stretch">
      {!showsAll && !isLargeText && (
        <Button icon="options" label={t('filters.showAll')} onPress={onShowAll} />
      )}
      <Button
        variant="primary"
        label={counts ? t('filters.showCount', { count: counts.total }) : t('filters.show')}
        aria-live="polite"
        onPress={onClose}
        style={styles.showButton}
      />
    </Row>
  );

  return (
    <Sheet
      title={t('filters.title')}
      headerAction={clearableNames.length > 0 && clearButton}
      footer={footer}
      onClose={onClose}
    >
      {isError && <Banner icon="cloud-offline" message={t('filters.countsUnavailable')} />}
      {sections.map(({ Section, names }) => (
        <Section key={names[0]} counts={counts} isStandalone={!showsAll} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ showButton: { flex: 1 } });
