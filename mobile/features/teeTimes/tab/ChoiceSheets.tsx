import { getPriceLimits } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceSheet, Sheet, Text } from '../../../components';
import { useServices } from '../../../lib/services';
import { PartySizeChips } from '../day/DayAndPartyPicker';
import type { TeeTimeDay } from '../day/useTeeTimeDay';
import { formatPrice } from '../format';
import { teeTimeSearchSchema, useTeeTimeSearch } from '../teeTimesSlice';

interface CloseProps {
  onClose: () => void;
}

export function CalendarSheet({ day, onClose }: CloseProps & { day: TeeTimeDay }) {
  const { t } = useTranslation(['teeTimes', 'common']);
  const { DatePicker } = useServices();
  const { updateSearch } = useTeeTimeSearch();
  return (
    <Sheet title={t('day.title')} onClose={onClose}>
      <DatePicker
        label={t('day.date')}
        value={day.date}
        minDate={day.today}
        maxDate={day.dates.at(-1)}
        onChange={(date) => updateSearch({ date })}
      />
      <Button variant="primary" label={t('common:done')} onPress={onClose} />
    </Sheet>
  );
}

export function PlayersSheet({ onClose }: CloseProps) {
  const { t } = useTranslation('teeTimes');
  return (
    <Sheet title={t('players.title')} onClose={onClose}>
      <PartySizeChips onChange={onClose} />
    </Sheet>
  );
}

export function HolesSheet({ onClose }: CloseProps) {
  const { t } = useTranslation(['teeTimes', 'common']);
  const { search, updateSearch } = useTeeTimeSearch();
  return (
    <ChoiceSheet
      title={t('holes.title')}
      options={([null, 9, 18] as const).map((count) => ({
        value: count,
        label: count === null ? t('holes.any') : t('common:holeCount', { count }),
      }))}
      value={search.holes}
      onChange={(holes) => updateSearch({ holes })}
      onClose={onClose}
    />
  );
}

export function PriceSheet({ currency, onClose }: CloseProps & { currency: string }) {
  const { t } = useTranslation('teeTimes');
  const { search, updateSearch } = useTeeTimeSearch();
  const { priceLimit } = search;
  return (
    <ChoiceSheet
      title={t('price.title')}
      options={[null, ...getPriceLimits(currency)].map((limit) => ({
        value: limit,
        label:
          limit === null
            ? t('price.any')
            : t('price.limit', { price: formatPrice(limit, currency) }),
      }))}
      value={
        priceLimit && (priceLimit.currency === currency ? priceLimit.maxPriceCents : undefined)
      }
      onChange={(maxPriceCents) =>
        updateSearch({ priceLimit: maxPriceCents ? { maxPriceCents, currency } : null })
      }
      onClose={onClose}
    >
      <Text variant="caption" color="secondary">
        {t('price.note')}
      </Text>
    </ChoiceSheet>
  );
}

export function SortSheet({ onClose }: CloseProps) {
  const { t } = useTranslation('teeTimes');
  const { search, updateSearch } = useTeeTimeSearch();
  return (
    <ChoiceSheet
      title={t('sort.title')}
      options={teeTimeSearchSchema.shape.sort.options.map((sort) => ({
        value: sort,
        label: t(`sort.${sort}`),
      }))}
      value={search.sort}
      onChange={(sort) => updateSearch({ sort })}
      onClose={onClose}
    />
  );
}
