import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, colors, radius, spacing } from '../lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  tinted: 'accent',
  danger: 'bad',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  /** "primary" is solid gold, for at most one button on a screen. */
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  isBusy?: boolean;
}

export function Button({
  variant = 'secondary',
  icon,
  trailingIcon,
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <Text variant="smallStrong" color={color} align="center" style={styles.label}>
        {props.label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.line,
  },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  secondary: { backgroundColor: colors.transparent },
  tinted: { backgroundColor: colors.accentWash },
  danger: { borderColor: colors.bad },
  label: { flexShrink: 1 },
});
