import { type Facility, facilitySchema } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, FACILITY_ICONS, SwitchRow } from '../../../components';
import { toggleOption } from './filterValues';
import { NullableFilterSection } from './NullableFilterSection';
import { type FilterSectionProps, useFilters } from './useFilters';

const MAIN_FACILITIES: Facility[] = ['range', 'dining', 'walking'];
const FACILITIES = [...new Set([...MAIN_FACILITIES, ...facilitySchema.options])];

export function FacilitiesSection({ counts }: FilterSectionProps) {
  const { t } = useTranslation(['explore', 'common']);
  const { filters, changeFilters } = useFilters();
  const name = filters.allFacilities ? 'allFacilities' : 'facilities';
  const selectedFacilities = filters[name] ?? [];
  const [isExpanded, setIsExpanded] = useState(() =>
    selectedFacilities.some((facility) => !MAIN_FACILITIES.includes(facility)),
  );

  return (
    <NullableFilterSection title={t('sections.facilities')} name={name} counts={counts}>
      <ChipGroup label={t('sections.facilities')}>
        {(isExpanded ? FACILITIES : MAIN_FACILITIES).map((facility) => (
          <Chip
            key={facility}
            role="checkbox"
            icon={FACILITY_ICONS[facility]}
            label={t(`common:facilities.${facility}`)}
            count={counts?.options.facilities[facility]}
            isSelected={selectedFacilities.includes(facility)}
            onPress={() =>
              changeFilters({ [name]: toggleOption(FACILITIES, selectedFacilities, facility) })
            }
          />
        ))}
        {!isExpanded && (
          <Chip icon="add" label={t('moreFacilities')} onPress={() => setIsExpanded(true)} />
        )}
      </ChipGroup>
      {(selectedFacilities.length > 1 || name === 'allFacilities') && (
        <SwitchRow
          label={t('matchAllFacilities')}
          value={name === 'allFacilities'}
          onChange={() =>
            changeFilters({ facilities: filters.allFacilities, allFacilities: filters.facilities })
          }
        />
      )}
    </NullableFilterSection>
  );
}
