import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { colors, fonts, radius, spacing } from '../../../lib/theme';
import { TeeSwatch } from '../TeeSwatch';
import { type CardBlock, type CardCell, formatCell, isSummable } from './cardColumns';
import type { CardRow } from './cardRows';
import { ColumnFrame, type ColumnProps, type HoleSelection } from './ColumnFrame';
import { ScoreMark } from './ScoreMark';

const MAX_DOT_COUNT = 3;
const ZERO_WIDTH_SPACE = '\u200b';

interface Density {
  /** Uses the smallest type, to fit nine holes on a narrow phone. */
  isCompact: boolean;
}

/** A name such as "Gold/Blue" takes two lines. */
function hasTwoLineLabel({ label }: CardRow): boolean {
  return /[/ ]/.test(label);
}

function getCellStyle(row: CardRow) {
  const isTall = row.kind === 'score' || hasTwoLineLabel(row);
  return [styles.cell, isTall && styles.tallCell, row.kind === 'heading' && styles.headingCell];
}

function LabelColumn({ cells, isCompact }: Density & { cells: CardCell[] }) {
  const { t } = useTranslation('scorecard');
  return (
    <View aria-hidden style={isCompact ? styles.compactLabelColumn : styles.labelColumn}>
      <View style={styles.headerCell}>
        <Text color="secondary" style={styles.label}>
          {t('rows.hole')}
        </Text>
      </View>
      {cells.map(({ row }, index) => (
        <View key={index} style={getCellStyle(row)}>
          {row.kind === 'length' && <TeeSwatch teeName={row.label} shape="edge" />}
          <Text
            color={row.kind === 'heading' ? 'accent' : 'secondary'}
            numberOfLines={hasTwoLineLabel(row) ? 2 : 1}
            style={styles.label}
          >
            {row.label.replace('/', `/${ZERO_WIDTH_SPACE}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function HoleValue({ cell, isCompact }: Density & { cell: CardCell }) {
  const { row, value, overPar } = cell;
  if (row.kind === 'heading') return null;
  if (row.kind === 'strokes' && value !== null && value >= 0 && value <= MAX_DOT_COUNT) {
    return Array.from({ length: value }, (_, index) => <View key={index} style={styles.dot} />);
  }
  return (
    <ScoreMark overPar={overPar} isCompact={isCompact}>
      <Text
        variant={row.kind === 'score' ? 'captionStrong' : 'caption'}
        color={value === null || row.kind === 'measured' ? 'secondary' : 'text'}
        style={isCompact && styles.compactText}
      >
        {formatCell(cell)}
      </Text>
    </ScoreMark>
  );
}

function HoleColumn({ column, selection, isCompact }: ColumnProps & Density) {
  return (
    <ColumnFrame column={column} selection={selection} style={styles.holeColumn}>
      <View style={styles.headerCell}>
        <Text style={[styles.title, isCompact && styles.compactTitle]}>{column.title}</Text>
      </View>
      {column.cells.map((cell, index) => (
        <View key={index} style={getCellStyle(cell.row)}>
          <HoleValue cell={cell} isCompact={isCompact} />
        </View>
      ))}
    </ColumnFrame>
  );
}

function TotalColumn({ column, isCompact }: ColumnProps & Density) {
  return (
    <ColumnFrame column={column} style={styles.totalColumn}>
      <View style={styles.headerCell}>
        <Text color="accent" style={[styles.title, isCompact && styles.compactTitle]}>
          {column.title}
        </Text>
      </View>
      {column.cells.map((cell, index) => (
        <View key={index} style={getCellStyle(cell.row)}>
          {isSummable(cell.row) && (
            <Text variant="captionStrong" color="accent" style={isCompact && styles.compactText}>
              {formatCell(cell)}
            </Text>
          )}
        </View>
      ))}
    </ColumnFrame>
  );
}

/** Up to nine holes side by side. Each hole is one view, so cells have fixed heights to line up. */
export function BlockGrid({
  block,
  selection,
  isCompact,
}: Density & { block: CardBlock; selection?: HoleSelection }) {
  return (
    <View style={styles.grid}>
      <View style={styles.headerBackground} />
      <LabelColumn cells={block.total.cells} isCompact={isCompact} />
      {block.holes.map((column) => (
        <HoleColumn
          key={column.number}
          column={column}
          selection={selection}
          isCompact={isCompact}
        />
      ))}
      <TotalColumn column={block.total} isCompact={isCompact} />
    </View>
  );
}

const CELL_HEIGHT = 25;
const centeredCell = {
  height: CELL_HEIGHT,
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: spacing.xxs,
} as const;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row' },
  headerBackground: {
    position: 'absolute',
    width: '100%',
    height: CELL_HEIGHT,
    backgroundColor: colors.raised,
  },
  labelColumn: { flex: 1.7 },
  compactLabelColumn: { flex: 2 },
  holeColumn: { flex: 1 },
  totalColumn: { flex: 1.5 },
  headerCell: centeredCell,
  cell: { ...centeredCell, borderTopWidth: 1, borderTopColor: colors.line },
  tallCell: { height: 32 },
  headingCell: { backgroundColor: colors.raised },
  title: { fontFamily: fonts.serif, fontSize: 14, lineHeight: 18 },
  label: { flex: 1, paddingLeft: 7, fontFamily: fonts.semibold, fontSize: 11, lineHeight: 13 },
  compactTitle: { fontSize: 12 },
  compactText: { fontSize: 11, letterSpacing: -0.4 },
  dot: { width: 5, height: 5, borderRadius: radius.round, backgroundColor: colors.accent },
});
