import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, spacing } from '../lib/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Defaults to the title followed by the subtitle. */
  label?: string;
  titleColor?: ColorName;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Static content at the end of the row. Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  /** Controls after the row, outside its touch target. */
  actions?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  label = subtitle ? `${title}, ${subtitle}` : title,
  titleColor,
  subtitleLineCount,
  leading,
  trailing,
  actions,
  onPress,
}: ListRowProps) {
  const hasChevron = onPress && trailing === undefined && actions === undefined;
  const content = (
    <>
      {leading}
      <Column fill>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" color="secondary" />}
    </>
  );

  return (
    <Row style={styles.row}>
      {onPress ? (
        <Touchable label={label} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} style={styles.content}>
          {content}
        </View>
      )}
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: colors.line },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
});
