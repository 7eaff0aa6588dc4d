import type { Queryable } from '@marram/backend/db/database';
import { insertRows } from '../database/rowFactories';

// In foreign-key order.
const TABLE_NAMES = [
  'sources',
  'clubs',
  'courses',
  'holes',
  'tee_sets',
  'course_shapes',
  'ranking_lists',
  'ranking_entries',
  'users',
  'reviews',
  'saved_clubs',
  'bag_clubs',
] as const;

export type RowsByTable = Partial<Record<(typeof TABLE_NAMES)[number], object[]>>;

export const SAMPLE_SOURCE = {
  code: 'sample',
  name: 'Sample world',
  credit: 'Invented sample data',
};

export async function storeRows(db: Queryable, rowSets: RowsByTable[]): Promise<void> {
  for (const tableName of TABLE_NAMES) {
    await insertRows(
      db,
      tableName,
      rowSets.flatMap((rowSet) => rowSet[tableName] ?? []),
    );
  }
}
