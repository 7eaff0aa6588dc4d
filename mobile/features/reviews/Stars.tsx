import { STAR_VALUES } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text, Touchable } from '../../components';

function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      size={size}
      color={isFilled ? 'accent' : 'faint'}
    />
  );
}

export function Stars({ count, size = 13 }: { count: number; size?: number }) {
  const { t } = useTranslation('club');
  return (
    <Row accessible role="img" aria-label={t('reviews.stars', { count })} gap="xxs">
      {STAR_VALUES.map((stars) => (
        <Star key={stars} isFilled={stars <= count} size={size} />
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
  const verdict = t('reviews.verdicts', { returnObjects: true })[value - 1];
  return (
    <Column gap="xxs">
      <Text variant="overline" color="secondary" aria-hidden>
        {t('reviews.starsLabel')}
      </Text>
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
        <Text role="alert" aria-live="polite" variant="caption" color="bad">
          {t('reviews.starsMissing')}
        </Text>
      ) : (
        <Text variant="caption" color={verdict ? 'accent' : 'faint'}>
          {verdict ?? t('reviews.starsHint')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  starButton: { width: 48, height: 48, justifyContent: 'center' },
});
