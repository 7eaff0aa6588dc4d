import { type FlexStyle, View, type ViewProps } from 'react-native';
import { spacing } from '../lib/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill = false, style, ...props }: LayoutProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap = false,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }) {
  const layout: FlexStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column gap={gap} align={align} style={[layout, style]} {...props} />;
}
