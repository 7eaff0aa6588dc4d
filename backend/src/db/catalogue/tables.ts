import sql, { type Sql } from 'sql-template-tag';

export interface TableDefinition {
  keyColumns: readonly string[];
  /** An editor's change to one column of a group keeps the whole group from being updated. */
  columnGroups: readonly (readonly string[])[];
  /** Selects the rows of `live` that an import may touch. */
  liveCondition?: Sql;
  /** Runs before the merge, to fit the incoming rows to what editors have deleted or linked. */
  prepareStatements?: readonly Sql[];
  /** Selects the rows of `live` that can go when the sources no longer yield them. */
  removalCondition?: Sql;
}

function createGroups<const Column extends string>(...columns: Column[]): Column[][] {
  return columns.map((column) => [column]);
}

function skipDeletedCourses(incomingTable: Sql): Sql {
  return sql`
    DELETE FROM ${incomingTable} WHERE NOT EXISTS (SELECT FROM courses WHERE courses.id = course_id)`;
}

const IS_UNPINNED = sql`NOT EXISTS (SELECT FROM imported.pins WHERE pins.id = live.id)`;

/** In insertion order. Each has a table of the same name and columns in the schema "imported". */
export const TABLES = {
  clubs: {
    keyColumns: ['id'],
    columnGroups: [
      ['lat', 'lng', 'town', 'region', 'region_code', 'country', 'time_zone'],
      ...createGroups('name', 'description', 'access_type', 'facilities', 'address', 'phone'),
      ...createGroups(
        'website',
        'booking_url',
        'photo_urls',
        'architect',
        'year_built',
        'source_codes',
      ),
    ],
    removalCondition: sql`${IS_UNPINNED} AND NOT EXISTS (SELECT FROM courses WHERE club_id = live.id)`,
  },
  courses: {
    keyColumns: ['id'],
    columnGroups: [
      ['lat', 'lng'],
      ['first_nine_id', 'second_nine_id'],
      ...createGroups('club_id', 'name', 'holes', 'par', 'length_yards', 'source_codes'),
    ],
    prepareStatements: [
      sql`
        DELETE FROM incoming_courses AS incoming
        WHERE NOT EXISTS (SELECT FROM clubs WHERE id = incoming.club_id)
          AND NOT EXISTS (SELECT FROM courses WHERE id = incoming.id)`,
      sql`
        UPDATE incoming_courses SET first_nine_id = NULL, second_nine_id = NULL
        WHERE ARRAY[first_nine_id, second_nine_id]
          && ARRAY(SELECT id FROM imported.courses EXCEPT SELECT id FROM courses)`,
    ],
    removalCondition: sql`${IS_UNPINNED} AND NOT EXISTS (
      SELECT FROM courses AS pair JOIN imported.pins USING (id)
      WHERE live.id IN (pair.first_nine_id, pair.second_nine_id))`,
  },
  holes: {
    keyColumns: ['course_id', 'number'],
    columnGroups: createGroups('par', 'stroke_index', 'line'),
    prepareStatements: [skipDeletedCourses(sql`incoming_holes`)],
  },
  tee_sets: {
    keyColumns: ['course_id', 'name', 'gender'],
    columnGroups: [
      ['unit', 'lengths'],
      ...createGroups('rating', 'slope', 'par', 'pars', 'stroke_indexes'),
    ],
    liveCondition: sql`live.owner_id IS NULL`,
    prepareStatements: [skipDeletedCourses(sql`incoming_tee_sets`)],
  },
  course_shapes: {
    keyColumns: ['course_id'],
    columnGroups: createGroups('shapes'),
    prepareStatements: [skipDeletedCourses(sql`incoming_course_shapes`)],
  },
  ranking_lists: {
    keyColumns: ['id'],
    columnGroups: createGroups('name', 'publisher', 'year'),
  },
  ranking_entries: {
    keyColumns: ['list_id', 'rank'],
    columnGroups: [['course_id', 'printed_name', 'printed_place']],
    prepareStatements: [
      sql`DELETE FROM incoming_ranking_entries WHERE list_id NOT IN (SELECT id FROM ranking_lists)`,
      sql`
        UPDATE incoming_ranking_entries AS incoming SET course_id = NULL
        WHERE NOT EXISTS (SELECT FROM courses WHERE courses.id = incoming.course_id)
          OR EXISTS (
            SELECT FROM (
              SELECT list_id, rank, course_id, printed_name, printed_place FROM ranking_entries
              EXCEPT TABLE imported.ranking_entries
            ) AS edited
            WHERE (edited.list_id, edited.course_id) = (incoming.list_id, incoming.course_id)
              AND edited.rank <> incoming.rank)`,
    ],
  },
} as const satisfies Record<string, TableDefinition>;

export type TableName = keyof typeof TABLES;

/** Keys are column names. Undefined is stored as NULL. */
export type TableRow<Name extends TableName> = Record<
  | (typeof TABLES)[Name]['keyColumns'][number]
  | (typeof TABLES)[Name]['columnGroups'][number][number],
  unknown
>;

export type CatalogueRows = { [Name in TableName]: TableRow<Name>[] };
