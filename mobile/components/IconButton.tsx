import { StyleSheet } from 'react-native';
import { type ColorName, colors, MIN_TOUCH_SIZE, radius } from '../lib/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  color?: ColorName;
  /** "overlay" is a dark circle, for use over photos and satellite imagery. */
  variant?: 'bordered' | 'plain' | 'overlay';
}

export function IconButton({
  icon,
  color,
  variant = 'bordered',
  style,
  children,
  ...props
}: IconButtonProps) {
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} size={20} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bordered: {
    backgroundColor: colors.card,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.line,
  },
  plain: { backgroundColor: colors.transparent },
  overlay: { backgroundColor: colors.overlay, borderRadius: radius.round },
});
