import type { ClubDetail } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button, Column, Icon, ListRow, Sheet } from '../../components';
import { useOwnReviews } from './ownReviews';
import { openReviewForm } from './reviewRoutes';
import { listTargets, type NamedTarget } from './targets';

/** Asks whether to review the club or one of its courses, and opens the form. */
export function WriteReviewButton({
  club,
  style,
}: {
  club: ClubDetail;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation('club');
  const ownReviews = useOwnReviews(club);
  const [isChoosing, setIsChoosing] = useState(false);

  function describeTarget({ targetId, targetType }: NamedTarget): string {
    const review = ownReviews.find((ownReview) => ownReview.targetId === targetId);
    if (!review) return t(`reviews.targetHints.${targetType}`);
    return t('reviews.alreadyReviewed', { stars: t('reviews.stars', { count: review.stars }) });
  }

  return (
    <>
      <Button
        variant="primary"
        icon="create"
        label={t('reviews.write')}
        onPress={() => setIsChoosing(true)}
        style={style}
      />
      {isChoosing && (
        <Sheet title={t('reviews.chooseTarget')} onClose={() => setIsChoosing(false)}>
          <Column>
            {listTargets(club).map((target) => (
              <ListRow
                key={target.targetId}
                title={target.name}
                subtitle={describeTarget(target)}
                leading={
                  <Icon
                    name={target.targetType === 'club' ? 'home' : 'golf'}
                    size={20}
                    color="accent"
                  />
                }
                onPress={() => {
                  setIsChoosing(false);
                  openReviewForm(club.id, target.targetId);
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
