import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, colors, type TextVariant, typography } from '../lib/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const variantStyles = StyleSheet.create({ ...typography });

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  // Titles start large, so they grow less, as in the platforms' own type scales.
  const isTitle = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? 1.3 : 2}
      style={[variantStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
