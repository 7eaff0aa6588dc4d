import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, AccessibilityInfo, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Card, Column, Icon, Text, Touchable } from '../../components';
import { joinFacts } from '../../lib/format';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../lib/theme';
import { useIsLargeText } from '../../lib/useIsLargeText';
import type { BagEntry } from './bagEntries';
import { formatClubDetails, formatClubTitle } from './bagLabels';

interface BagRowProps {
  entry: BagEntry;
  index: number;
  entryCount: number;
  onPress: () => void;
  onMove: (targetIndex: number) => void;
}

export function BagRow({ entry, index, entryCount, onPress, onMove }: BagRowProps) {
  const { t } = useTranslation(['account', 'common']);
  const isLargeText = useIsLargeText();
  const title = formatClubTitle(entry);
  const details = formatClubDetails(entry);
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('bag.moveUp') }] : []),
    ...(index < entryCount - 1 ? [{ name: 'moveDown', label: t('bag.moveDown') }] : []),
  ];

  function handleMoveAction({ nativeEvent }: AccessibilityActionEvent) {
    const targetIndex = nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1;
    onMove(targetIndex);
    AccessibilityInfo.announceForAccessibility(
      t('bag.moved', { position: targetIndex + 1, count: entryCount }),
    );
  }

  return (
    <Card style={styles.card}>
      <Touchable
        label={joinFacts([title, details, entry.isPending && t('common:pendingSync')])}
        hint={t('bag.editHint')}
        accessibilityActions={moveActions}
        onAccessibilityAction={handleMoveAction}
        onPress={onPress}
        style={styles.content}
      >
        {!isLargeText && (
          <View style={styles.emblem}>
            <Text
              variant={entry.marking.length > 2 ? 'captionStrong' : 'figure'}
              color="accent"
              allowFontScaling={false}
              numberOfLines={1}
            >
              {entry.marking || t(`bag.typeAbbreviations.${entry.type}`)}
            </Text>
          </View>
        )}
        <Column fill>
          <View style={styles.titleLine}>
            <Text variant="bodyStrong">{title}</Text>
            {entry.isPending && (
              <Text variant="captionStrong" color="accent">
                {t('common:pendingSync')}
              </Text>
            )}
          </View>
          {details !== '' && (
            <Text variant="caption" color="secondary">
              {details}
            </Text>
          )}
        </Column>
      </Touchable>
      {entryCount > 1 && (
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Icon name="reorder-three" size={22} color="secondary" />
          </View>
        </Sortable.Handle>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  emblem: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  handle: { width: 48, height: 60, alignItems: 'center', justifyContent: 'center' },
});
