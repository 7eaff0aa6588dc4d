import type { Coordinates } from '@marram/core';
import sql from 'sql-template-tag';
import type { Queryable } from '../database';
import { executeBulk, executeInBatches, removeDuplicates } from './batches';

export interface RegionRow {
  /** "US.CA". */
  key: string;
  name: string;
}

/** Keys are column names. */
export interface PlaceRow extends Coordinates {
  id: string;
  name: string;
  postcode?: string;
  region?: string;
  region_key?: string;
  region_code?: string;
  country: string;
  population: number;
  time_zone?: string;
  alternate_names: string[];
}

export interface Place extends Coordinates {
  name: string;
  postcode: string | null;
  region: string | null;
  regionCode: string | null;
  country: string;
  population: number;
  timeZone: string | null;
}

export async function upsertRegions(db: Queryable, rows: readonly RegionRow[]): Promise<void> {
  await executeInBatches(
    db,
    removeDuplicates(rows, ({ key }) => key),
    (json) => sql`
      INSERT INTO imported.regions SELECT * FROM json_populate_recordset(NULL::imported.regions, ${json})
      ON CONFLICT (key) DO UPDATE SET name = excluded.name`,
  );
  await executeBulk(
    db,
    sql`
      UPDATE places SET region = regions.name FROM imported.regions
      WHERE regions.key = places.region_key AND places.region IS DISTINCT FROM regions.name`,
  );
}

export function upsertPlaces(db: Queryable, rows: readonly PlaceRow[]): Promise<void> {
  const columns = sql`name, postcode, region, region_key, region_code, country, lat, lng, population, time_zone, alternate_names`;
  return executeInBatches(
    db,
    removeDuplicates(rows, ({ id }) => id),
    (json) => sql`
      WITH incoming (id, ${columns}) AS (
        SELECT id, place.name, postcode, coalesce(region, regions.name), region_key,
          nullif(region_code, ''), country, lat, lng, population, time_zone, alternate_names
        FROM json_populate_recordset(NULL::places, ${json}) AS place
        LEFT JOIN imported.regions ON regions.key = place.region_key
      )
      INSERT INTO places (id, ${columns})
      SELECT * FROM incoming
      WHERE (id, ${columns}) IS DISTINCT FROM (SELECT (id, ${columns}) FROM places WHERE id = incoming.id)
      ON CONFLICT (id) DO UPDATE SET (${columns}) = (SELECT ${columns} FROM (SELECT excluded.*) AS place)`,
  );
}

export function listPlaces(db: Queryable): Promise<Place[]> {
  return db.queryRows(sql`
    SELECT name, postcode, region, region_code, country, lat, lng, population, time_zone
    FROM places ORDER BY id COLLATE "C"`);
}

export async function listTimeZones(db: Queryable): Promise<Set<string>> {
  const rows = await db.queryRows<{ name: string }>(sql`SELECT name FROM pg_timezone_names`);
  return new Set(rows.map(({ name }) => name));
}
