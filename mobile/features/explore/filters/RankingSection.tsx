import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, Section } from '../../../components';
import { FilterSwitch } from './FilterSwitch';
import { type FilterSectionProps, useFilters } from './useFilters';

export function RankingSection({ counts, isStandalone }: FilterSectionProps) {
  const { t } = useTranslation('explore');
  const { filters, changeFilters } = useFilters();
  const lists = counts?.lists ?? [];
  if (lists.length === 0 && !isStandalone) return null;

  return (
    <Section title={t('sections.ranking')}>
      {isStandalone && <FilterSwitch name="ranked" counts={counts} />}
      <ChipGroup label={t('sections.ranking')}>
        {lists.map(({ id, count, ...list }) => {
          const isSelected = filters.listId?.id === id;
          const hasDuplicateName = lists.some(
            (other) => other.name === list.name && other.id !== id,
          );
          const name = hasDuplicateName
            ? t('listEdition', { ...list, year: String(list.year) })
            : list.name;
          return (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              count={count}
              isSelected={isSelected}
              onPress={() => changeFilters({ listId: isSelected ? undefined : { id, name } })}
            />
          );
        })}
      </ChipGroup>
    </Section>
  );
}
