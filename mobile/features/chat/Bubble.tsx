import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { colors, radius, spacing } from '../../lib/theme';

type BubbleVariant = 'own' | 'received' | 'mention' | 'placeholder' | 'queued' | 'refused';

interface BubbleProps extends PropsWithChildren {
  variant: BubbleVariant;
  senderName?: string;
  /** The time, or the delivery state. */
  footer: string;
}

export function Bubble({ variant, senderName, footer, children }: BubbleProps) {
  const isOwn = variant === 'own';
  const isPlaceholder = variant === 'placeholder';
  const receivedTextColor = isPlaceholder ? 'faint' : 'text';
  return (
    <View style={[styles.bubble, styles[variant]]}>
      {senderName !== undefined && (
        <Text variant="captionStrong" color={isPlaceholder ? 'secondary' : 'accent'}>
          {senderName}
        </Text>
      )}
      <Text color={isOwn ? 'onAccent' : receivedTextColor}>{children}</Text>
      <Text
        variant="caption"
        color={isOwn ? 'onAccent' : 'secondary'}
        align="right"
        style={styles.footer}
      >
        {footer}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  own: { borderColor: colors.accent, backgroundColor: colors.accent },
  received: { borderColor: colors.line, backgroundColor: colors.card },
  mention: { borderColor: colors.accentLine, backgroundColor: colors.accentWash },
  placeholder: { borderColor: colors.line },
  queued: { borderColor: colors.accentLine, backgroundColor: colors.raised },
  refused: { borderColor: colors.bad, backgroundColor: colors.raised },
  footer: { opacity: 0.85 },
});
