import { type ClubSort, clubSortSchema } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceSheet, Icon, Text, Touchable } from '../../../components';
import { useAppDispatch } from '../../../lib/store';
import { MIN_TOUCH_SIZE, spacing } from '../../../lib/theme';
import { sortChanged } from '../exploreSlice';

export function SortButton({ sort }: { sort: ClubSort }) {
  const { t } = useTranslation('explore');
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        label={t('sort.label', { sort: t(`sort.${sort}`) })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="smallStrong" color="accent">
          {t(`sort.${sort}`)}
        </Text>
        <Icon name="chevron-down" size={14} color="accent" />
      </Touchable>
      {isOpen && (
        <ChoiceSheet
          title={t('sort.title')}
          options={clubSortSchema.options.map((value) => ({ value, label: t(`sort.${value}`) }))}
          value={sort}
          onChange={(nextSort) => dispatch(sortChanged(nextSort))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
