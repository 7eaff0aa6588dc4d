import { STAR_VALUES } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldError, Icon, LabeledControl, Row, Text, Touchable } from '../../components';

function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      size={size}
      color={isFilled ? 'accent' : 'faint'}
    />
  );
}

export function Stars({ count }: { count: number }) {
  const { t } = useTranslation('club');
  return (
    <Row accessible role="img" aria-label={t('reviews.stars', { count })} gap="xxs">
      {STAR_VALUES.map((stars) => (
        <Star key={stars} isFilled={stars <= count} size={13} />
      ))}
    </Row>
  );
}

interface StarInputProps {
  /** 0 until the user has chosen. */
  value: number;
  isInvalid: boolean;
  onChange: (stars: number) => void;
}

export function StarInput({ value, isInvalid, onChange }: StarInputProps) {
  const { t } = useTranslation('club');
  const ratingName = t('reviews.ratingNames', { returnObjects: true })[value - 1];
  return (
    <LabeledControl label={t('reviews.starsLabel')}>
      <Row role="radiogroup" aria-label={t('reviews.starsLabel')} gap="xxs">
        {STAR_VALUES.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            label={t('reviews.stars', { count: stars })}
            aria-checked={stars === value}
            onPress={() => onChange(stars)}
            style={styles.starButton}
          >
            <Star isFilled={stars <= value} size={36} />
          </Touchable>
        ))}
      </Row>
      {isInvalid ? (
        <FieldError message={t('reviews.starsMissing')} />
      ) : (
        <Text variant="caption" color={ratingName ? 'accent' : 'faint'}>
          {ratingName ?? t('reviews.starsHint')}
        </Text>
      )}
    </LabeledControl>
  );
}

const styles = StyleSheet.create({
  starButton: { width: 48, height: 48, justifyContent: 'center' },
});
