import { formatCourseTitle } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row, Text, Tile } from '../../../components';
import { colors, spacing } from '../../../lib/theme';
import { useIsLargeText } from '../../../lib/useIsLargeText';
import { formatLongDate, formatPrice, formatTime, getForeignZoneName } from '../format';
import { getOfferFacts, type Offer } from './slotText';

export function OfferHeader({ offer: { course, slot, rate } }: { offer: Offer }) {
  const { t } = useTranslation('teeTimes');
  const isLargeText = useIsLargeText();
  const Layout = isLargeText ? Column : Row;
  const zone = getForeignZoneName(course.date, course.timeZone);
  return (
    <Layout gap="lg">
      <Column fill={!isLargeText}>
        <Text variant="overline" color="secondary">
          {formatLongDate(course.date)}
        </Text>
        <Text role="heading" variant="display">
          {formatTime(slot.time)}
          {zone !== null && (
            <Text variant="display" color="secondary" style={styles.zone}>{` ${zone}`}</Text>
          )}
        </Text>
        <Text variant="small" color="accent">
          {formatCourseTitle(course)}
        </Text>
      </Column>
      {rate.priceCents !== null && (
        <Tile
          isAccented
          figureVariant="title"
          figure={formatPrice(rate.priceCents, slot.currency)}
          caption={t('slot.perPlayer')}
          style={styles.price}
        />
      )}
    </Layout>
  );
}

export function OfferFacts({ offer, players }: { offer: Offer; players: number | undefined }) {
  return (
    <Column>
      {getOfferFacts(offer, players).map(({ label, value, color }) => (
        <Row key={label} accessible wrap justify="space-between" style={styles.fact}>
          <Text variant="small" color="secondary" style={styles.factText}>
            {label}
          </Text>
          <Text variant="smallStrong" color={color} style={styles.factText}>
            {value}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  zone: { fontSize: 17 },
  price: { minHeight: 66, paddingHorizontal: 14 },
  fact: { rowGap: 0, paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.line },
  factText: { flexShrink: 1 },
});
