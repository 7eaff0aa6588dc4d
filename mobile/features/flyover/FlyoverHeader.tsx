import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton, Row, Text } from '../../components';
import { colors, radius, spacing } from '../../lib/theme';

export function FlyoverHeader({ title, caption }: { title: string; caption: string }) {
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  return (
    <Row align="flex-start" style={[styles.header, { paddingTop }]}>
      <BackButton variant="overlay" />
      <View style={styles.panel}>
        <Text role="heading" variant="figure" numberOfLines={2}>
          {title}
        </Text>
        {caption !== '' && (
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xl },
  panel: {
    flexShrink: 1,
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.overlay,
  },
});
