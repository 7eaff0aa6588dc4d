import type { StarRating } from '@marram/core';
import { formatInteger } from '../lib/format';
import { i18n } from '../lib/i18n';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** The rating as a screen reader says it. */
export function describeRating({ average, count }: StarRating): string {
  if (average === null) return i18n.t('rating.none');
  return i18n.t('rating.summary', { average: average.toFixed(1), count });
}

/** "★ 4.6 (128)", or "No ratings yet". */
export function RatingLabel({ rating }: { rating: StarRating }) {
  if (rating.average === null) {
    return (
      <Text variant="caption" color="secondary">
        {describeRating(rating)}
      </Text>
    );
  }
  return (
    <Row accessible role="img" aria-label={describeRating(rating)} style={{ gap: 4 }}>
      <Icon name="star" size={13} color="accent" />
      <Text variant="captionStrong">{rating.average.toFixed(1)}</Text>
      <Text variant="caption" color="secondary">
        ({formatInteger(rating.count)})
      </Text>
    </Row>
  );
}
