import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../lib/navigation';
import { colors, spacing } from '../lib/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** A tab's root screen has a large title and no back button. */
  isRoot?: boolean;
  actions?: ReactNode;
}

/** A page with a header below the status bar. Its child is a ScreenScrollView, a list or a map. */
export function Screen({ title, subtitle, isRoot = false, actions, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Row style={styles.header}>
        {!isRoot && <BackButton variant="plain" />}
        <Column fill>
          <Text role="heading" variant={isRoot ? 'title' : 'heading'} numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Column>
        {actions}
      </Row>
      {children}
    </View>
  );
}

export function BackButton({ variant }: { variant: 'plain' | 'overlay' }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('back')}
      variant={variant}
      onPress={goBack}
      style={variant === 'plain' && styles.plainBackButton}
    />
  );
}

/** Scrolling content with the gutter. It clears the home bar and keeps a field above the keyboard. */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: KeyboardAwareScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> }) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.gutter;
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxl * 2}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { minHeight: 60, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  plainBackButton: { marginLeft: -14, marginRight: -spacing.xs },
  content: {
    flexGrow: 1,
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
});
