import { getMatchingSlots, type TeeTimeResult } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../components';
import { formatRadius } from '../../../lib/format';
import { usePreferences } from '../../../lib/preferences';
import { useCurrentMinute } from '../../../lib/useCurrentMinute';
import type { TeeTimeDay } from '../day/useTeeTimeDay';
import { NO_FILTERS, useTeeTimeSearch } from '../teeTimesSlice';
import { RADIUS_CHOICES } from './radius';

/** Says why none of `results` has a matching slot, and offers the change most likely to help. */
export function NoResults({ results, day }: { results: TeeTimeResult[]; day: TeeTimeDay }) {
  const { t } = useTranslation('teeTimes');
  const { distanceUnit } = usePreferences();
  const { search, updateSearch } = useTeeTimeSearch();
  const nowMs = useCurrentMinute();

  if (results.length === 0) {
    const radiusKm = Math.max(...RADIUS_CHOICES[distanceUnit]);
    return (
      <EmptyState
        icon="time"
        title={t('results.noFeedsTitle')}
        message={t('results.noFeedsMessage')}
      >
        {search.radiusKm < radiusKm && (
          <Button
            label={t('results.widen', { radius: formatRadius(radiusKm, distanceUnit) })}
            onPress={() => updateSearch({ radiusKm })}
          />
        )}
      </EmptyState>
    );
  }

  const count = results.flatMap(({ course }) => getMatchingSlots(course, {}, nowMs)).length;
  if (count > 0) {
    return (
      <EmptyState
        icon="options"
        title={t('results.noMatchTitle')}
        message={t('results.noMatchMessage', { count })}
      >
        <Button
          variant="tinted"
          label={t('results.clearFilters')}
          onPress={() => updateSearch(NO_FILTERS)}
        />
      </EmptyState>
    );
  }

  const nextDate = day.dates.find((date) => date > day.date);
  return (
    <EmptyState
      icon="calendar"
      title={t('results.noTimesTitle')}
      message={t('results.noTimesMessage')}
    >
      {nextDate !== undefined && (
        <Button
          variant="tinted"
          label={t('results.nextDay')}
          onPress={() => updateSearch({ date: nextDate })}
        />
      )}
    </EmptyState>
  );
}
