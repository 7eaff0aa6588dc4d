import { type BadgeCode, badgeCodeSchema, type EarnedBadge } from '@marram/core';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, type IconName, Row, Section, Text } from '../../components';
import { colors, radius, spacing } from '../../lib/theme';
import { useIsLargeText } from '../../lib/useIsLargeText';

const BADGE_ICONS: Record<BadgeCode, IconName> = {
  first_round: 'golf',
  ten_courses: 'map',
  five_ranked_courses: 'trophy',
  under_80: 'flame',
};

function BadgeCard({ code, earnedAt }: { code: BadgeCode; earnedAt?: string }) {
  const { t } = useTranslation('passport');
  const isLargeText = useIsLargeText();
  const isEarned = earnedAt !== undefined;
  const name = t(`badges.${code}.name`);
  const caption = isEarned
    ? t('badges.earned', { date: moment(earnedAt).format('MMM YYYY') })
    : t(`badges.${code}.rule`);

  return (
    <Card
      accessible
      role="group"
      aria-label={t(isEarned ? 'badges.earnedLabel' : 'badges.unearnedLabel', { name, caption })}
      style={[styles.badge, isLargeText && styles.fullWidth]}
    >
      <View style={[styles.emblem, isEarned && styles.earnedEmblem]}>
        <Icon name={BADGE_ICONS[code]} size={20} color={isEarned ? 'accent' : 'control'} />
      </View>
      <Text variant="smallStrong" color={isEarned ? 'text' : 'faint'} align="center">
        {name}
      </Text>
      <Text variant="caption" color={isEarned ? 'accent' : 'faint'} align="center">
        {caption}
      </Text>
    </Card>
  );
}

export function BadgeGrid({ badges }: { badges: EarnedBadge[] }) {
  const { t } = useTranslation('passport');
  return (
    <Section title={t('badges.title')}>
      <Row wrap align="stretch">
        {badgeCodeSchema.options.map((code) => (
          <BadgeCard
            key={code}
            code={code}
            earnedAt={badges.find((badge) => badge.code === code)?.earnedAt}
          />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  badge: { flexGrow: 1, flexBasis: '40%', alignItems: 'center', gap: 0, padding: spacing.md },
  fullWidth: { flexBasis: '100%' },
  emblem: {
    width: 42,
    height: 42,
    marginBottom: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.control,
  },
  earnedEmblem: {
    borderStyle: 'solid',
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
  },
});
