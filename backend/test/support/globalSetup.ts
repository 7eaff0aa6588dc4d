import { createTemporaryDatabase } from '@marram/dev/database/localDatabase';
import { migrateDatabase } from '../../src/db/migrate';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const template = await createTemporaryDatabase();
  try {
    await migrateDatabase(template.url);
  } catch (error) {
    await template.drop();
    throw error;
  }
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
