import { StyleSheet } from 'react-native';
import { type ColorName, MIN_TOUCH_SIZE } from '../lib/theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  color?: ColorName;
  variant?: 'smallStrong' | 'captionStrong';
}

export function TextButton({
  color = 'accent',
  variant = 'smallStrong',
  style,
  ...props
}: TextButtonProps) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Text variant={variant} color={color}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
  },
});
