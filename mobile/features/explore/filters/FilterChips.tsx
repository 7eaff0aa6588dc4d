import type { CourseFilterName } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipScroller } from '../../../components';
import { usePreferences } from '../../../lib/preferences';
import { useExploreQuery } from '../useExploreQuery';
import { getChipLabels } from './filterLabels';
import { FilterSheet } from './FilterSheet';
import { getActiveFilterNames } from './filterValues';
import { useFilters } from './useFilters';

const PERMANENT_CHIPS = ['access', 'holes', 'minRating', 'ranked', 'hasTeeTimes'] as const;

/** The filters that are on, with their values, and then the permanent chips that are off. */
export function FilterChips() {
  const { t } = useTranslation('explore');
  const { filters, changeFilters } = useFilters();
  const labels = getChipLabels(filters, usePreferences(), useExploreQuery().dayLabel);
  const [openFilter, setOpenFilter] = useState<CourseFilterName | 'all' | null>(null);

  const activeNames = getActiveFilterNames(filters);
  const inactiveNames = PERMANENT_CHIPS.filter((name) => !activeNames.includes(name));
  const chips = [
    ...activeNames.map((name) => ({ name, label: labels[name] ?? '', isSelected: true })),
    ...inactiveNames.map((name) => ({ name, label: t(`chips.${name}`), isSelected: false })),
  ];

  function openChoices(name: CourseFilterName): void {
    // The label of a switch's chip is its value, so pressing the chip also turns it on.
    if (name === 'ranked' || name === 'hasTeeTimes') changeFilters({ [name]: true });
    setOpenFilter(name);
  }

  return (
    <>
      {/* The key scrolls back to the start, where a newly set filter's chip is. */}
      <ChipScroller key={activeNames.length}>
        <Chip
          icon="options"
          label={activeNames.length > 0 ? String(activeNames.length) : t('filters.title')}
          aria-label={t('filters.label', { count: activeNames.length })}
          isSelected={activeNames.length > 0}
          onPress={() => setOpenFilter('all')}
        />
        {chips.map(({ name, ...chip }) => (
          <Chip
            key={name}
            hint={t('filters.chipHint')}
            onPress={() => openChoices(name)}
            {...chip}
          />
        ))}
      </ChipScroller>
      {openFilter && (
        <FilterSheet
          filterName={openFilter}
          onShowAll={() => setOpenFilter('all')}
          onClose={() => setOpenFilter(null)}
        />
      )}
    </>
  );
}
