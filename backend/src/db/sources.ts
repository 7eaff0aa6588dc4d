import type { Source } from '@marram/core';
import sql from 'sql-template-tag';
import type { Queryable } from './database';

/** Marram's own editors and golfers are the sources without a URL. */
export function listExternalSources(db: Queryable) {
  return db.queryRows<Source>(
    sql`SELECT code, name, credit, url FROM sources WHERE url IS NOT NULL ORDER BY name`,
  );
}
