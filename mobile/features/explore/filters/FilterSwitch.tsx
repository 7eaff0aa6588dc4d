import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components';
import { type FilterSectionProps, useFilters } from './useFilters';

interface FilterSwitchProps extends FilterSectionProps {
  name:
    'hasTeeTimes' | 'ranked' | 'played' | 'friendsPlayed' | 'saved' | 'hasScorecard' | 'hasFlyover';
}

export function FilterSwitch({ name, counts }: FilterSwitchProps) {
  const { t } = useTranslation('explore');
  const { filters, changeFilters } = useFilters();
  return (
    <SwitchRow
      label={t(`switches.${name}`)}
      count={counts?.options[name].true}
      value={filters[name] === true}
      onChange={(isOn) => changeFilters({ [name]: isOn || undefined })}
    />
  );
}
