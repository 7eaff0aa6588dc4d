import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../lib/theme';
import { Column } from './Layout';

/** Stays in view below a screen's scrolling content, clear of the home bar. */
export function ScreenFooter({ children }: PropsWithChildren) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <Column gap="sm" style={[styles.footer, { paddingBottom }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
