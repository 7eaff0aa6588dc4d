import type { NullableFilter } from '@marram/core';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Column, Icon, SectionHeader, Text, Touchable } from '../../../components';
import { useAppDispatch } from '../../../lib/store';
import { MIN_TOUCH_SIZE, spacing, typography } from '../../../lib/theme';
import { useIsLargeText } from '../../../lib/useIsLargeText';
import { selectIncludeUnknown, unknownsToggled } from '../exploreSlice';
import { describeUnknowns } from './filterLabels';
import type { FilterSectionProps } from './useFilters';

interface UnknownsCheckboxProps {
  name: NullableFilter;
  count: number;
  isInHeader: boolean;
}

function UnknownsCheckbox({ name, count, isInHeader }: UnknownsCheckboxProps) {
  const { t } = useTranslation('explore');
  const dispatch = useAppDispatch();
  const isChecked = useSelector(selectIncludeUnknown).includes(name);
  return (
    <Touchable
      role="checkbox"
      label={describeUnknowns(name, count)}
      aria-checked={isChecked}
      onPress={() => dispatch(unknownsToggled(name))}
      style={[styles.checkbox, isInHeader && styles.inHeader]}
    >
      <Icon name={isChecked ? 'checkbox' : 'square-outline'} color="accent" />
      <Text variant="caption" color={isChecked ? 'text' : 'secondary'} style={styles.label}>
        {t(name === 'minRating' ? 'unknown.includeUnrated' : 'unknown.include', { count })}
      </Text>
    </Touchable>
  );
}

interface NullableFilterSectionProps extends PropsWithChildren<FilterSectionProps> {
  title: string;
  name: NullableFilter;
}

/** A section that says how many courses its filter drops for lack of data, and offers them. */
export function NullableFilterSection({
  title,
  name,
  counts,
  children,
}: NullableFilterSectionProps) {
  const isLargeText = useIsLargeText();
  const count = counts?.unknown[name] ?? 0;
  const checkbox = count > 0 && (
    <UnknownsCheckbox name={name} count={count} isInHeader={!isLargeText} />
  );
  return (
    <Column gap="md">
      <SectionHeader title={title} action={!isLargeText && checkbox} />
      {children}
      {isLargeText && checkbox}
    </Column>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  // The header keeps its height, so the chips do not move when the checkbox appears.
  inHeader: { marginVertical: (typography.overline.lineHeight - MIN_TOUCH_SIZE) / 2 },
  label: { flexShrink: 1 },
});
