import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import {
  type ColorName,
  colors,
  getMaxFontScale,
  type TextVariant,
  typography,
} from '../lib/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const variantStyles = StyleSheet.create({ ...typography });

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[variantStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
