import Ionicons from '@expo/vector-icons/Ionicons';
import { type ColorName, colors } from '../lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative. The enclosing control carries the label. */
export function Icon({ name, size = 16, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
