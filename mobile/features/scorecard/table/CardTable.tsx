import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, Column } from '../../../components';
import { useIsLargeText } from '../../../lib/useIsLargeText';
import { BlockGrid } from './BlockGrid';
import { arrangeCard } from './cardColumns';
import type { CardRow } from './cardRows';
import type { HoleSelection } from './ColumnFrame';
import { HoleRow, TotalRow } from './ColumnRows';

// Window widths in points, divided by the font scale.
const MIN_GRID_WIDTH = 315;
const MIN_REGULAR_GRID_WIDTH = 365;

interface CardTableProps {
  rows: CardRow[];
  firstHoleNumber?: number;
  hasGrandTotal?: boolean;
  selection?: HoleSelection;
}

export function TableFrame({ children }: PropsWithChildren) {
  return <Card style={styles.frame}>{children}</Card>;
}

/** Stacked nines that never scroll sideways. Where nine holes do not fit, a hole takes a row. */
export function CardTable({
  rows,
  firstHoleNumber = 1,
  hasGrandTotal = true,
  selection,
}: CardTableProps) {
  const { width, fontScale } = useWindowDimensions();
  const isGrid = !useIsLargeText() && width / fontScale >= MIN_GRID_WIDTH;
  const isCompact = width / fontScale < MIN_REGULAR_GRID_WIDTH;
  const { blocks, grandTotal } = arrangeCard(rows, firstHoleNumber);
  if (blocks.length === 0) return null;

  return (
    <Column gap="md">
      {blocks.map((block, index) => (
        <TableFrame key={index}>
          {isGrid ? (
            <BlockGrid block={block} selection={selection} isCompact={isCompact} />
          ) : (
            <>
              {block.holes.map((column) => (
                <HoleRow key={column.number} column={column} selection={selection} />
              ))}
              <TotalRow column={block.total} />
            </>
          )}
          {hasGrandTotal && grandTotal && block === blocks.at(-1) && (
            <TotalRow column={grandTotal} />
          )}
        </TableFrame>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 0, padding: 0, overflow: 'hidden' },
});
