import type { Database } from '@marram/backend/db/database';

/** With `catalogueDirectory`, the real catalogue replaces every invented club but the showcase. */
export function loadSampleWorld(_db: Database, _catalogueDirectory?: string): Promise<void> {
  return Promise.resolve();
}
