import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  photoUrl: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => Array.from(word)[0]?.toUpperCase() ?? '').join('');
}

/** The initials stay under the photo, so they show while it loads and if it fails. */
export function Avatar({ name, photoUrl, size = 40 }: AvatarProps) {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        variant="figure"
        color="accent"
        allowFontScaling={false}
        style={{ fontSize: Math.max(11, size * 0.38), lineHeight: size * 0.52 }}
      >
        {getInitials(name) || <Icon name="person" size={size * 0.45} color="faint" />}
      </Text>
      {photoUrl !== null && (
        <Image
          source={photoUrl}
          recyclingKey={photoUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.accentLine,
    backgroundColor: colors.raised,
  },
});
