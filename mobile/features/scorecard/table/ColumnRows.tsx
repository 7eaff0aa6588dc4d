import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../../../components';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../../lib/theme';
import { type CardCell, formatCell } from './cardColumns';
import { ColumnFrame, type ColumnProps } from './ColumnFrame';
import { ScoreMark } from './ScoreMark';

function LabeledValue({ cell, isStacked = false }: { cell: CardCell; isStacked?: boolean }) {
  if (cell.row.kind === 'heading') {
    return (
      <Text variant="overline" color="accent" style={styles.heading}>
        {cell.row.label}
      </Text>
    );
  }
  const Container = isStacked ? Column : Row;
  return (
    <Container align="center" style={isStacked ? styles.stackedValue : styles.inlineValue}>
      <Text color="secondary" style={styles.label}>
        {cell.row.label}
      </Text>
      <ScoreMark overPar={cell.overPar} isCompact>
        <Text variant="captionStrong">{formatCell(cell)}</Text>
      </ScoreMark>
    </Container>
  );
}

/** A hole's column laid out as a row, for when nine holes do not fit side by side. */
export function HoleRow({ column, selection }: ColumnProps) {
  return (
    <ColumnFrame column={column} selection={selection} style={[styles.row, styles.hole]}>
      <Text variant="figure" align="center" style={[styles.title, styles.holeNumber]}>
        {column.title}
      </Text>
      <Row fill wrap gap="xs" align="flex-start">
        {column.cells.map((cell, index) => (
          <LabeledValue key={index} cell={cell} isStacked />
        ))}
      </Row>
    </ColumnFrame>
  );
}

export function TotalRow({ column }: ColumnProps) {
  if (column.cells.every(({ value }) => value === null)) return null;
  const cells = column.cells.filter(({ row, value }) => value !== null || row.kind === 'heading');
  return (
    <ColumnFrame column={column} style={[styles.row, styles.total]}>
      <Text variant="figure" color="accent" style={[styles.title, styles.totalTitle]}>
        {column.title}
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
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 4,
  },
  hole: { minHeight: MIN_TOUCH_SIZE, borderBottomWidth: 1, borderBottomColor: colors.line },
  total: { flexWrap: 'wrap', justifyContent: 'flex-end', backgroundColor: colors.raised },
  title: { fontSize: 14 },
  holeNumber: { minWidth: '12%' },
  totalTitle: { flexGrow: 1 },
  heading: { width: '100%' },
  label: { fontSize: 11, lineHeight: 15 },
  stackedValue: { flexGrow: 1 },
  inlineValue: { gap: 4 },
});
