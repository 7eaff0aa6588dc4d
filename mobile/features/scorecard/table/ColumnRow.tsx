import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../../../components';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../../lib/theme';
import { type CardCell, formatCell } from './cardColumns';
import { ColumnFrame, type ColumnProps } from './ColumnFrame';
import { ScoreMark } from './ScoreMark';

function LabeledValue({ cell }: { cell: CardCell }) {
  if (cell.row.kind === 'heading') {
    return (
      <Text variant="overline" color="accent" style={styles.fullWidth}>
        {cell.row.label}
      </Text>
    );
  }
  if (cell.value === null) return null;
  return (
    <Row gap="xs">
      <Text variant="caption" color="secondary">
        {cell.row.label}
      </Text>
      <ScoreMark overPar={cell.overPar}>
        <Text variant="captionStrong">{formatCell(cell)}</Text>
      </ScoreMark>
    </Row>
  );
}

/** A column of the card laid out as a row that wraps: a hole at large text, or a total. */
export function ColumnRow({ column, selection }: ColumnProps) {
  const { t } = useTranslation('scorecard');
  const { number, title, cells } = column;
  const isTotal = number === undefined;
  if (isTotal && cells.every(({ value }) => value === null)) return null;

  return (
    <ColumnFrame
      column={column}
      selection={selection}
      style={[styles.row, isTotal ? styles.total : styles.hole]}
    >
      <Text
        variant="figure"
        color={isTotal ? 'accent' : 'text'}
        style={[styles.title, !isTotal && styles.fullWidth]}
      >
        {isTotal ? title : t('spoken.hole', { number })}
      </Text>
      {cells.map((cell, index) => (
        <LabeledValue key={index} cell={cell} />
      ))}
    </ColumnFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: 4,
  },
  hole: { minHeight: MIN_TOUCH_SIZE, borderBottomWidth: 1, borderBottomColor: colors.line },
  total: { backgroundColor: colors.raised },
  title: { flexGrow: 1, fontSize: 14 },
  fullWidth: { width: '100%' },
});
