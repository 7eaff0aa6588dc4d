import { type ReactNode, type Ref, useId, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, fonts, radius, spacing } from '../lib/theme';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Read by screen readers, and shown under the field unless the field is compact. */
  hint: string;
  /** Replaces the hint. */
  error?: string;
  /** Hides the label and hint from sight, for a search box or a message composer. */
  isCompact?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isCompact = false,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const labelId = useId();
  const hasError = error !== undefined;
  return (
    <Column gap="xs">
      {!isCompact && (
        <Text variant="overline" color="secondary" id={labelId} accessibilityElementsHidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
        {icon && <Icon name={icon} size={18} color="secondary" />}
        <TextInput
          aria-label={label}
          // TalkBack can omit an input's own label once it has text, but reads a linked one.
          aria-labelledby={isCompact ? undefined : labelId}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.faint}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          style={[styles.input, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      {hasError && <FieldError message={error} />}
      {!hasError && !isCompact && (
        <Text variant="caption" color="faint">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.bad },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: spacing.lg,
    paddingRight: spacing.sm,
    paddingLeft: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 15,
    // The box's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
