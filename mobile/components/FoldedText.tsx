import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { spacing, typography } from '../lib/theme';
import { Text } from './Text';
import { TextButton } from './TextButton';

const FOLDED_LINE_COUNT = 5;
// Two layouts of the same lines can differ by rounding, but never by half a line.
const HEIGHT_TOLERANCE = typography.small.lineHeight / 2;

/**
 * Five lines of `text`, which a tap expands if there are more. It compares heights with an invisible
 * full copy, because the line count of onTextLayout includes the folded lines on Android only.
 */
export function FoldedText({ text, testID }: { text: string; testID?: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [foldedHeight, setFoldedHeight] = useState(Infinity);
  const [fullHeight, setFullHeight] = useState(0);
  const canToggle = isExpanded || fullHeight > foldedHeight + HEIGHT_TOLERANCE;

  function toggleFold() {
    if (canToggle) setIsExpanded(!isExpanded);
  }

  return (
    <View>
      <Pressable accessible={false} tabIndex={-1} onPress={toggleFold} style={styles.clip}>
        <Text
          testID={testID}
          variant="small"
          numberOfLines={isExpanded ? undefined : FOLDED_LINE_COUNT}
          onLayout={({ nativeEvent }) => {
            if (!isExpanded) setFoldedHeight(nativeEvent.layout.height);
          }}
        >
          {text}
        </Text>
        <View
          aria-hidden
          style={styles.fullCopy}
          onLayout={({ nativeEvent }) => setFullHeight(nativeEvent.layout.height)}
        >
          <Text variant="small">{text}</Text>
        </View>
      </Pressable>
      {canToggle && (
        <TextButton
          label={t(isExpanded ? 'showLess' : 'readMore')}
          aria-expanded={isExpanded}
          onPress={toggleFold}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  fullCopy: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
  // The label reads as the next line of the text, and its touch target overlaps both neighbours.
  toggle: { alignSelf: 'flex-start', marginVertical: -spacing.md, paddingVertical: spacing.lg },
});
