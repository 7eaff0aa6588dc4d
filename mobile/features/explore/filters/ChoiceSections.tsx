import {
  accessTypeSchema,
  courseKindSchema,
  holesOptionSchema,
  minRatingOptionSchema,
} from '@marram/core';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, RadioChips } from '../../../components';
import { formatHolesOption } from './filterLabels';
import { toggleOption } from './filterValues';
import { NullableFilterSection } from './NullableFilterSection';
import { type FilterSectionProps, useFilters } from './useFilters';

interface MultipleChoiceSectionProps<Option> extends FilterSectionProps {
  name: 'access' | 'holes' | 'kind';
  options: readonly Option[];
  getLabel: (option: Option) => string;
}

function MultipleChoiceSection<Option extends string>({
  name,
  options,
  getLabel,
  counts,
}: MultipleChoiceSectionProps<Option>) {
  const { t } = useTranslation('explore');
  const { filters, changeFilters } = useFilters();
  const selectedOptions: string[] = filters[name] ?? [];
  const optionCounts: Record<string, number> | undefined = counts?.options[name];
  const title = t(`sections.${name}`);
  return (
    <NullableFilterSection title={title} name={name} counts={counts}>
      <ChipGroup label={title}>
        {options.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={getLabel(option)}
            count={optionCounts?.[option]}
            isSelected={selectedOptions.includes(option)}
            onPress={() =>
              changeFilters({ [name]: toggleOption(options, selectedOptions, option) })
            }
          />
        ))}
      </ChipGroup>
    </NullableFilterSection>
  );
}

export function AccessSection({ counts }: FilterSectionProps) {
  const { t } = useTranslation();
  return (
    <MultipleChoiceSection
      name="access"
      options={accessTypeSchema.options}
      getLabel={(option) => t(`access.${option}`)}
      counts={counts}
    />
  );
}

export function HolesSection({ counts }: FilterSectionProps) {
  return (
    <MultipleChoiceSection
      name="holes"
      options={holesOptionSchema.options}
      getLabel={formatHolesOption}
      counts={counts}
    />
  );
}

export function KindSection({ counts }: FilterSectionProps) {
  const { t } = useTranslation('explore');
  return (
    <MultipleChoiceSection
      name="kind"
      options={courseKindSchema.options}
      getLabel={(option) => t(`kinds.${option}`)}
      counts={counts}
    />
  );
}

export function RatingSection({ counts }: FilterSectionProps) {
  const { t } = useTranslation('explore');
  const { filters, changeFilters } = useFilters();
  const options = [
    { value: undefined, label: t('any'), count: counts?.without.minRating ?? counts?.total },
    ...minRatingOptionSchema.options.map((value) => ({
      value,
      label: t('orMore', { value }),
      count: counts?.options.minRating[value],
    })),
  ];
  return (
    <NullableFilterSection title={t('sections.minRating')} name="minRating" counts={counts}>
      <RadioChips
        label={t('sections.minRating')}
        options={options}
        value={filters.minRating}
        onChange={(minRating) => changeFilters({ minRating })}
      />
    </NullableFilterSection>
  );
}
