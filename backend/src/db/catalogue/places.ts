import type { Coordinates } from '@marram/core';
import sql from 'sql-template-tag';
import type { Queryable } from '../database';
import { executeBulk, executeInBatches, removeDuplicates } from './batches';

const COLUMNS = sql`
  name, postcode, region, region_key, region_code, country, lat, lng, population, time_zone,
  alternate_names`;
const SELECT_STAGED_PLACES = sql`
  SELECT id, place.name, postcode, coalesce(region, regions.name) AS region, region_key,
    nullif(region_code, '') AS region_code, country, lat, lng, population, time_zone, alternate_names
  FROM staged_places AS place LEFT JOIN imported.regions ON regions.key = place.region_key`;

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

export async function createPlaceStage(transaction: Queryable): Promise<void> {
  await executeBulk(
    transaction,
    sql`
      CREATE TEMPORARY TABLE staged_places ON COMMIT DROP AS SELECT id, ${COLUMNS} FROM places WITH NO DATA;
      ALTER TABLE staged_places ADD PRIMARY KEY (id)`,
  );
}

/** Staged places count for listPlaces at once, and for the app after publishPlaces. */
export function stagePlaces(transaction: Queryable, rows: readonly PlaceRow[]): Promise<void> {
  return executeInBatches(
    transaction,
    rows,
    (json) => sql`
      INSERT INTO staged_places SELECT * FROM json_populate_recordset(NULL::staged_places, ${json})
      ON CONFLICT DO NOTHING`,
  );
}

export function publishPlaces(transaction: Queryable): Promise<number> {
  return executeBulk(
    transaction,
    sql`
      INSERT INTO places (id, ${COLUMNS})
      ${SELECT_STAGED_PLACES} EXCEPT SELECT id, ${COLUMNS} FROM places ORDER BY country, id
      ON CONFLICT (id) DO UPDATE SET (${COLUMNS}) = (SELECT ${COLUMNS} FROM (SELECT excluded.*) AS place)`,
  );
}

export function listPlaces(transaction: Queryable): Promise<Place[]> {
  return transaction.queryRows(
    sql`
      SELECT name, postcode, region, region_code, country, lat, lng, population, time_zone
      FROM (
        ${SELECT_STAGED_PLACES}
        UNION ALL
        SELECT id, ${COLUMNS} FROM places WHERE NOT EXISTS (SELECT FROM staged_places WHERE id = places.id)
      ) AS place
      ORDER BY id`,
    { prepare: false },
  );
}

export async function listTimeZones(db: Queryable): Promise<Set<string>> {
  const rows = await db.queryRows<{ name: string }>(sql`SELECT name FROM pg_timezone_names`);
  return new Set(rows.map(({ name }) => name));
}
