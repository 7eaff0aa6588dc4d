import sql, { type Sql } from 'sql-template-tag';

/** A JSON expression: the rows of `select` in their order, as objects keyed by column name. */
export function toJsonArray(select: Sql): Sql {
  return sql`array_to_json(ARRAY(SELECT item FROM (${select}) AS item))`;
}
