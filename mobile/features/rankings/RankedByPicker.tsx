import type { RankingList } from '@marram/core';
import { Picker, type PickerProps } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, Card, CardButton, Column, Icon, Row, Sheet, Text } from '../../components';
import { joinFacts } from '../../lib/format';
import { colors, fonts, spacing } from '../../lib/theme';

// The card stays above the map, which needs the rest of a small screen.
const MAX_FONT_SCALE = 1.5;

const MULTILINE_PROPS = Platform.select({ native: { numberOfLines: 2 } });

interface RankedByPickerProps {
  lists: RankingList[];
  selectedList: RankingList;
  onSelect: (listId: string) => void;
}

function formatEdition({ publisher, year }: RankingList): string {
  return joinFacts([publisher, String(year)]);
}

function formatListLabel(list: RankingList): string {
  return joinFacts([list.name, formatEdition(list)]);
}

function SelectedList({ list }: { list: RankingList }) {
  const { t } = useTranslation('rankings');
  return (
    <Row aria-hidden>
      <Column fill>
        <Text variant="overline" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('rankedBy')}
        </Text>
        <Text variant="figure" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {list.name}
        </Text>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatEdition(list)}
        </Text>
      </Column>
      <Icon name="chevron-down" size={18} color="secondary" />
    </Row>
  );
}

function ListPicker({
  lists,
  selectedList,
  onSelect,
  style,
}: RankedByPickerProps & Pick<PickerProps, 'style'>) {
  const { t } = useTranslation('rankings');
  return (
    <Picker
      accessibilityLabel={t('rankedBy')}
      prompt={t('rankedBy')}
      {...MULTILINE_PROPS}
      selectedValue={selectedList.id}
      onValueChange={(listId) => onSelect(listId)}
      itemStyle={styles.wheelItem}
      style={style}
    >
      {lists.map((list) => (
        <Picker.Item key={list.id} value={list.id} label={formatListLabel(list)} />
      ))}
    </Picker>
  );
}

/** The iOS picker is a tall wheel, so the card opens it in a sheet. */
function WheelPickerCard(props: RankedByPickerProps) {
  const { t } = useTranslation(['rankings', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <CardButton
        label={t('rankedByValue', { list: formatListLabel(props.selectedList) })}
        onPress={() => setIsOpen(true)}
        style={styles.card}
      >
        <SelectedList list={props.selectedList} />
      </CardButton>
      {isOpen && (
        <Sheet
          title={t('rankedBy')}
          footer={<Button variant="primary" label={t('common:done')} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <ListPicker {...props} />
        </Sheet>
      )}
    </>
  );
}

/** The Android picker opens its own dialog, so it covers the card and takes the tap. */
function DialogPickerCard(props: RankedByPickerProps) {
  return (
    <Card style={styles.card}>
      <SelectedList list={props.selectedList} />
      <ListPicker {...props} style={[StyleSheet.absoluteFill, styles.invisible]} />
    </Card>
  );
}

export const RankedByPicker = Platform.OS === 'ios' ? WheelPickerCard : DialogPickerCard;

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  // TalkBack skips a view whose opacity is 0.
  invisible: { opacity: 0.001 },
  wheelItem: { color: colors.text, fontFamily: fonts.regular, fontSize: 15 },
});
