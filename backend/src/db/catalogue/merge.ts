import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../database';
import { executeBulk, executeInBatches } from './batches';
import { pinReferencedRows } from './pins';
import { type CatalogueRows, type TableDefinition, type TableName, TABLES } from './tables';

// A three-way merge of `live` (the app's table), `previous` (what the last import derived) and
// `incoming` (what this one derives). Where live differs from previous, an editor has changed it.

export type CatalogueChanges = Record<
  TableName,
  { added: number; updated: number; removed: number; keptAsEdited: number }
>;

function toRow(alias: string, columns: readonly string[]): Sql {
  return raw(`ROW(${columns.map((column) => `${alias}.${column}`).join(', ')})`);
}

function createStatements(name: TableName) {
  const {
    keyColumns,
    columnGroups,
    liveCondition = sql`true`,
    removalCondition = sql`true`,
  }: TableDefinition = TABLES[name];
  const table = raw(name);
  const incoming = raw(`incoming_${name}`);
  const keys = raw(keyColumns.join(', '));
  const valueColumns = columnGroups.flat();
  const columns = raw([...keyColumns, ...valueColumns].join(', '));
  const hasSameKey = (a: string, b: string) =>
    sql`${toRow(a, keyColumns)} = ${toRow(b, keyColumns)}`;
  const isEqual = (a: string, b: string, group: readonly string[] = valueColumns) =>
    sql`${toRow(a, group)} IS NOT DISTINCT FROM ${toRow(b, group)}`;
  const mergedValues = join(
    columnGroups.flatMap((group) =>
      group.map(
        (column) =>
          sql`CASE WHEN ${isEqual('live', 'previous', group)} THEN incoming.${raw(column)} ELSE live.${raw(column)} END`,
      ),
    ),
  );

  return {
    createIncoming: sql`CREATE TEMPORARY TABLE ${incoming} (LIKE imported.${table}) ON COMMIT DROP`,
    fillIncoming: (json: string) =>
      sql`INSERT INTO ${incoming} SELECT * FROM json_populate_recordset(NULL::${incoming}, ${json})`,
    // The planner expects few rows to pass isEqual and picks nested loops, which need the index.
    indexIncoming: sql`ALTER TABLE ${incoming} ADD PRIMARY KEY (${keys}); ANALYZE ${incoming} (${keys})`,
    // A row that an editor inserted counts as changed from a blank one, so its gaps get filled.
    insertBlankPrevious: sql`
      INSERT INTO imported.${table} (${keys})
      SELECT ${keys} FROM ${incoming} AS incoming
      WHERE EXISTS (SELECT FROM ${table} AS live WHERE ${hasSameKey('live', 'incoming')} AND ${liveCondition})
        AND NOT EXISTS (SELECT FROM imported.${table} AS previous WHERE ${hasSameKey('previous', 'incoming')})`,
    insert: sql`
      INSERT INTO ${table} (${columns}) SELECT ${columns} FROM ${incoming} AS incoming
      WHERE NOT EXISTS (SELECT FROM imported.${table} AS previous WHERE ${hasSameKey('previous', 'incoming')})`,
    update: sql`
      UPDATE ${table} AS live SET (${raw(valueColumns.join(', '))}) = ROW(${mergedValues})
      FROM ${incoming} AS incoming JOIN imported.${table} AS previous ON ${hasSameKey('previous', 'incoming')}
      WHERE ${hasSameKey('live', 'incoming')} AND ${liveCondition} AND NOT ${isEqual('previous', 'incoming')}
        AND ROW(${mergedValues}) IS DISTINCT FROM ${toRow('live', valueColumns)}`,
    selectEdited: sql`
      SELECT FROM ${incoming} AS incoming JOIN imported.${table} AS previous ON ${hasSameKey('previous', 'incoming')}
      WHERE NOT EXISTS (
        SELECT FROM ${table} AS live WHERE ${hasSameKey('live', 'incoming')} AND ${isEqual('live', 'incoming')})`,
    remove: sql`
      DELETE FROM ${table} AS live USING imported.${table} AS previous
      WHERE ${hasSameKey('live', 'previous')} AND ${liveCondition} AND ${isEqual('live', 'previous')}
        AND NOT EXISTS (SELECT FROM ${incoming} AS incoming WHERE ${hasSameKey('previous', 'incoming')})
        AND ${removalCondition}`,
    deleteStalePrevious: sql`
      DELETE FROM imported.${table} AS previous WHERE NOT EXISTS (
        SELECT FROM ${incoming} AS incoming
        WHERE ${hasSameKey('previous', 'incoming')} AND ${isEqual('previous', 'incoming')})`,
    // EXCEPT reads the table once. NOT EXISTS can be planned to rescan it for each inserted row.
    saveIncomingAsPrevious: sql`
      INSERT INTO imported.${table} TABLE ${incoming} EXCEPT TABLE imported.${table}`,
  };
}

/** Writes the rows that changed since the last import, except where an editor has changed them. */
export async function mergeCatalogueRows(
  transaction: Queryable,
  rows: CatalogueRows,
): Promise<CatalogueChanges> {
  const execute = (statement: Sql) => executeBulk(transaction, statement);
  const names = Object.keys(TABLES) as TableName[];
  const changes = {} as CatalogueChanges;

  for (const name of names) {
    const statements = createStatements(name);
    const { prepareStatements = [] }: TableDefinition = TABLES[name];
    await execute(statements.createIncoming);
    await executeInBatches(transaction, rows[name], statements.fillIncoming);
    for (const statement of [
      statements.indexIncoming,
      ...prepareStatements,
      statements.insertBlankPrevious,
    ])
      await execute(statement);
    const added = await execute(statements.insert);
    const updated = await execute(statements.update);
    changes[name] = {
      added,
      updated,
      removed: 0,
      keptAsEdited: await execute(statements.selectEdited),
    };
  }
  // Users can have added references since the import began.
  await pinReferencedRows(transaction);
  // A club is deleted only after its courses have been moved or deleted.
  for (const name of names.toReversed()) {
    const statements = createStatements(name);
    changes[name].removed = await execute(statements.remove);
    await execute(statements.deleteStalePrevious);
    await execute(statements.saveIncomingAsPrevious);
  }
  return changes;
}
