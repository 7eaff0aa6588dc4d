import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors, radius, spacing } from '../lib/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: 'accent' | 'bad' | 'good';
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  icon = 'information-circle',
  tone = 'accent',
  style,
}: BannerProps) {
  return (
    <Row role="status" aria-live="polite" style={[styles.banner, style]}>
      <Icon name={icon} color={tone} />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

/** Marks data that came from the device's cache. */
export function OutdatedBanner({
  message,
  style,
}: Partial<Pick<BannerProps, 'message' | 'style'>>) {
  const { t } = useTranslation();
  return <Banner icon="cloud-offline" message={message ?? t('outdated')} style={style} />;
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  message: { flexShrink: 1 },
});
