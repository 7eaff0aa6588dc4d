import { useTranslation } from 'react-i18next';
import { Column, SectionHeader, SwitchRow } from '../../../components';
import { FilterSwitch } from './FilterSwitch';
import { type FilterSectionProps, useFilters } from './useFilters';

const OTHER_SWITCH_NAMES = [
  'friendsPlayed',
  'played',
  'saved',
  'hasScorecard',
  'hasFlyover',
] as const;

export function OnlyShowSection({ counts }: FilterSectionProps) {
  const { t } = useTranslation('explore');
  const { filters, changeFilters } = useFilters();
  return (
    <Column>
      <SectionHeader title={t('sections.onlyShow')} />
      <FilterSwitch name="hasTeeTimes" counts={counts} />
      <FilterSwitch name="ranked" counts={counts} />
      <SwitchRow
        label={t('switches.notPlayed')}
        count={counts?.options.played.false}
        value={filters.played === false}
        onChange={(isOn) => changeFilters({ played: isOn ? false : undefined })}
      />
      {OTHER_SWITCH_NAMES.map((name) => (
        <FilterSwitch key={name} name={name} counts={counts} />
      ))}
    </Column>
  );
}
