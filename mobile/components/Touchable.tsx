import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  label: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label and feedback on press. */
export function Touchable({ label, hint, role = 'button', style, ...props }: TouchableProps) {
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.shrunk;
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={hint}
      style={({ pressed }) => [style, pressed && pressedStyle, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  shrunk: { opacity: 0.9, transform: [{ scale: 0.96 }] },
  dimmed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
