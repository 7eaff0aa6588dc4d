import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../lib/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Shown after the rule, usually a TextButton. */
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row>
      <View style={styles.diamond} />
      <Text role="heading" variant="overline" color="secondary" style={styles.title}>
        {title}
      </Text>
      <View style={styles.rule} />
      {action}
    </Row>
  );
}

export function Section({ children, ...header }: PropsWithChildren<SectionHeaderProps>) {
  return (
    <Column gap={header.action ? 'xxs' : 'md'}>
      <SectionHeader {...header} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  diamond: {
    width: 5,
    height: 5,
    backgroundColor: colors.accent,
    transform: [{ rotate: '45deg' }],
  },
  title: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
});
