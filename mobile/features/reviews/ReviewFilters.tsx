import { type ClubDetail, reviewSortSchema, sumStarCounts, toStarRating } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { Chip, ChipScroller, Column, RadioChips } from '../../components';
import { spacing } from '../../lib/theme';
import { RatingSummary } from './RatingSummary';
import type { ReviewFilter } from './reviewsApi';
import { listTargets } from './targets';

interface ReviewFiltersProps {
  club: ClubDetail;
  filter: ReviewFilter;
  onChange: (filter: ReviewFilter) => void;
}

export function ReviewFilters({ club, filter, onChange }: ReviewFiltersProps) {
  const { t } = useTranslation('club');
  const targets = listTargets(club);
  const allTargets = {
    targetId: undefined,
    name: t('reviews.targets.all'),
    starCounts: sumStarCounts(targets),
  };
  const selectedTarget = targets.find(({ targetId }) => targetId === filter.targetId) ?? allTargets;

  return (
    <>
      <Column
        role="radiogroup"
        aria-label={t('reviews.targetLabel')}
        style={{ marginHorizontal: -spacing.gutter }}
      >
        <ChipScroller>
          {[allTargets, ...targets].map(({ targetId, name, starCounts }) => (
            <Chip
              key={targetId ?? 'all'}
              role="radio"
              label={name}
              count={toStarRating(starCounts).count}
              isSelected={targetId === filter.targetId}
              onPress={() => onChange({ ...filter, targetId })}
            />
          ))}
        </ChipScroller>
      </Column>
      <RatingSummary
        starCounts={selectedTarget.starCounts}
        selectedStars={filter.stars}
        onStarsPress={(stars) =>
          onChange({ ...filter, stars: stars === filter.stars ? undefined : stars })
        }
      />
      <RadioChips
        label={t('reviews.sortLabel')}
        options={reviewSortSchema.options.map((value) => ({
          value,
          label: t(`reviews.sorts.${value}`),
        }))}
        value={filter.sort}
        onChange={(sort) => onChange({ ...filter, sort })}
      />
    </>
  );
}
