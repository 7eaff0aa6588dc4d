import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../lib/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
}

/** `children` are the buttons that offer the next step. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <Column gap="md" style={styles.container}>
      <View style={styles.emblem}>
        <Icon name={icon} size={24} color="accent" />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="small" color="secondary" align="center">
          {message}
        </Text>
      )}
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xxl },
  emblem: {
    alignSelf: 'center',
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.accentLine,
    backgroundColor: colors.accentWash,
  },
  actions: { alignSelf: 'center', minWidth: 180, maxWidth: '100%', marginTop: spacing.xs },
});
