import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTemporaryDatabase } from '@marram/dev/database/localDatabase';
import sql from 'sql-template-tag';
import { inject, onTestFinished } from 'vitest';
import { importCatalogue } from '../../src/catalogue';
import { connectDatabase } from '../../src/db/database';

/** A database of the current test's own, by default an empty migrated one. */
export async function createCatalogue(templateName = inject('templateDatabaseName')) {
  const database = await createTemporaryDatabase(templateName);
  const db = await connectDatabase(database.url);
  const directory = await mkdtemp(join(tmpdir(), 'marram-import-'));
  onTestFinished(async () => {
    await db.close();
    await database.drop();
    await rm(directory, { recursive: true });
  });

  /** `files` maps file names to contents. Resolves to the paths. */
  async function writeFiles(files) {
    const paths = Object.keys(files).map((name) => join(directory, name));
    await Promise.all(
      Object.values(files).map((content, index) => writeFile(paths[index], content)),
    );
    return paths;
  }

  return {
    db,
    url: database.url,
    directory,
    writeFiles,
    importFiles: async (files) => importCatalogue(db, await writeFiles(files)),
    listClubs: () => db.queryRows(sql`SELECT * FROM clubs ORDER BY name`),
    listCourses: () => db.queryRows(sql`SELECT * FROM courses ORDER BY name`),
    listRankedCourseNames: async () => {
      const rows = await db.queryRows(sql`
        SELECT name FROM ranking_entries LEFT JOIN courses ON id = course_id ORDER BY rank`);
      return rows.map(({ name }) => name);
    },
  };
}

export function countChanges({ changes }) {
  return Object.values(changes).reduce(
    (total, { added, updated, removed }) => total + added + updated + removed,
    0,
  );
}
