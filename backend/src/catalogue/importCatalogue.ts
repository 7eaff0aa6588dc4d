import {
  analyzeDatabase,
  beginImport,
  type CatalogueChanges,
  replaceNotes,
  stagePlaces,
  upsertRecords,
  upsertRegions,
} from '../db/catalogue';
import type { Database, Queryable } from '../db/database';
import type { Note } from './model';
import { type FileContent, RefusedFileError } from './read/content';
import { listSourceFiles, readSourceFile } from './read/files';
import { type ProgressListener, rebuildCatalogue } from './rebuild';

export interface ImportReport {
  importedFiles: string[];
  refusedFiles: { path: string; reason: string }[];
  /** How many source rows joined a club that another row had started. */
  mergedRowCount: number;
  changes: Partial<CatalogueChanges>;
  notes: Note[];
}

function storeContent(db: Queryable, content: FileContent): Promise<void> {
  switch (content.type) {
    case 'regions':
      return upsertRegions(db, content.rows);
    case 'places':
      return stagePlaces(db, content.rows);
    case 'records':
      return upsertRecords(db, content.rows);
  }
}

async function importPaths(
  transaction: Queryable,
  paths: readonly string[],
  onProgress: ProgressListener,
): Promise<ImportReport> {
  const report: ImportReport = {
    importedFiles: [],
    refusedFiles: [],
    mergedRowCount: 0,
    changes: {},
    notes: [],
  };
  const reportRefusal = (path: string) => (error: unknown) => {
    if (!(error instanceof RefusedFileError)) throw error;
    report.refusedFiles.push({ path, reason: error.message });
    return null;
  };
  const pathLists = await Promise.all(
    paths.map((path) => listSourceFiles(path).catch(reportRefusal(path))),
  );

  await beginImport(transaction);
  for (const path of pathLists.flatMap((filePaths) => filePaths ?? [])) {
    const content = await readSourceFile(path).catch(reportRefusal(path));
    if (!content) continue;
    await storeContent(transaction, content);
    report.importedFiles.push(path);
    report.notes = report.notes.concat(content.notes ?? []);
    onProgress(`Read ${path} (${content.type}: ${content.rows.length})`);
  }
  if (report.importedFiles.length === 0) return report;

  const result = await rebuildCatalogue(transaction, report.notes, onProgress);
  await replaceNotes(transaction, report.notes);
  return { ...report, ...result };
}

/**
 * Imports files and directories in one transaction. A refused file is reported and skipped, and the
 * others are stored.
 */
export async function importCatalogue(
  db: Database,
  paths: readonly string[],
  onProgress: ProgressListener = () => undefined,
): Promise<ImportReport> {
  const report = await db.runTransaction((transaction) =>
    importPaths(transaction, paths, onProgress),
  );
  if (report.importedFiles.length > 0) await analyzeDatabase(db);
  return report;
}
