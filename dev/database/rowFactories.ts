import type { Queryable } from '@marram/backend/db/database';
import sql, { join, raw } from 'sql-template-tag';

// Single-row inserts for tests. Keys are column names in camelCase; jsonb values are JSON strings.
type Columns = Record<string, unknown>;
type Row = Columns & { id: string };

function toSnakeCase(key: string): string {
  return key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

export function insertRow(db: Queryable, table: string, columns: Columns): Promise<Row> {
  const columnNames = raw(Object.keys(columns).map(toSnakeCase).join(', '));
  return db.queryRow<Row>(
    sql`INSERT INTO ${raw(table)} (${columnNames}) VALUES (${join(Object.values(columns))}) RETURNING *`,
    { prepare: false },
  );
}

export function insertUser(db: Queryable, columns: Columns = {}): Promise<Row> {
  return insertRow(db, 'users', {
    email: `${crypto.randomUUID()}@marram.test`,
    displayName: 'Test Golfer',
    homeName: 'Monterey, CA',
    homeLat: 36.6002,
    homeLng: -121.8947,
    ...columns,
  });
}

export function insertClub(db: Queryable, columns: Columns = {}): Promise<Row> {
  return insertRow(db, 'clubs', {
    name: 'Test Golf Club',
    lat: 36.6,
    lng: -121.9,
    timeZone: 'America/Los_Angeles',
    ...columns,
  });
}

export function insertCourse(db: Queryable, club: Row, columns: Columns = {}): Promise<Row> {
  const { id: clubId, name, lat, lng } = club;
  return insertRow(db, 'courses', { clubId, name, lat, lng, holes: 18, ...columns });
}

export function insertFriendship(db: Queryable, requester: Row, addressee: Row): Promise<Row> {
  return insertRow(db, 'friendships', {
    requesterId: requester.id,
    addresseeId: addressee.id,
    status: 'accepted',
  });
}

/** Inserts in one statement. Every row has the first row's keys, and jsonb values are plain values. */
export async function insertRows(db: Queryable, table: string, rows: object[]): Promise<void> {
  const keys = Object.keys(rows[0] ?? {}).map((key) => [key, toSnakeCase(key)] as const);
  if (keys.length === 0) return;
  const columnNames = raw(keys.map(([, columnName]) => columnName).join(', '));
  const records = rows.map((row) =>
    Object.fromEntries(keys.map(([key, columnName]) => [columnName, (row as Columns)[key]])),
  );
  await db.execute(
    sql`INSERT INTO ${raw(table)} (${columnNames})
        SELECT ${columnNames} FROM json_populate_recordset(NULL::${raw(table)}, ${JSON.stringify(records)})`,
    { prepare: false },
  );
}
