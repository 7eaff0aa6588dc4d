import { type CourseCounts, getPriceLimits } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { RadioChips, Section, Text } from '../../../components';
import { DayAndPartyPicker, formatPrice } from '../../teeTimes';
import { selectIncludeUnknown } from '../exploreSlice';
import { useExploreQuery } from '../useExploreQuery';
import { FilterSwitch } from './FilterSwitch';
import { NullableFilterSection } from './NullableFilterSection';
import { type FilterSectionProps, useFilters } from './useFilters';

function countPricedCourses({ prices }: CourseCounts, currency: string, maxCents = Infinity) {
  return prices
    .filter((price) => price.currency === currency && price.priceCents <= maxCents)
    .reduce((sum, price) => sum + price.count, 0);
}

/** The currency of the most courses in the area. */
function findMainCurrency(counts: CourseCounts): string | undefined {
  const currencies = [...new Set(counts.prices.map((price) => price.currency))];
  return currencies.sort(
    (first, second) => countPricedCourses(counts, second) - countPricedCourses(counts, first),
  )[0];
}

function PriceChips({ counts, currency }: FilterSectionProps & { currency: string }) {
  const { t } = useTranslation('explore');
  const { filters, changeFilters } = useFilters();
  const includesUnpriced = useSelector(selectIncludeUnknown).includes('price');
  const unpricedCount = includesUnpriced ? (counts?.unknown.price ?? 0) : 0;
  return (
    <RadioChips
      label={t('sections.price')}
      options={[
        { value: undefined, label: t('any'), count: counts?.without.price ?? counts?.total },
        ...getPriceLimits(currency).map((maxCents) => ({
          value: maxCents,
          label: formatPrice(maxCents, currency),
          count: counts && countPricedCourses(counts, currency, maxCents) + unpricedCount,
        })),
      ]}
      value={filters.price?.maxCents}
      onChange={(maxCents) =>
        changeFilters({ price: maxCents ? { maxCents, currency } : undefined })
      }
    />
  );
}

export function TeeTimesSection({ counts, isStandalone }: FilterSectionProps) {
  const { t } = useTranslation('explore');
  const { filters } = useFilters();
  const { center, dayLabel } = useExploreQuery();
  const currency = filters.price?.currency ?? (counts && findMainCurrency(counts));

  return (
    <>
      <Section title={t('teeTimesOn', { day: dayLabel })}>
        {isStandalone && <FilterSwitch name="hasTeeTimes" counts={counts} />}
        <DayAndPartyPicker position={center} />
      </Section>
      {(currency ?? counts) && (
        <NullableFilterSection title={t('sections.price')} name="price" counts={counts}>
          {currency ? (
            <PriceChips counts={counts} currency={currency} />
          ) : (
            <Text variant="caption" color="secondary">
              {t('noPrices')}
            </Text>
          )}
        </NullableFilterSection>
      )}
    </>
  );
}
