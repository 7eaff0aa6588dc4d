import { groupBy } from './collections';
import type { ImportReport } from './importCatalogue';
import type { Note } from './model';

// A longer list is cut to a few examples.
const MAX_LISTED_NOTES = 50;
const EXAMPLE_COUNT = 3;

function formatNotes(reason: string, notes: readonly Note[]): string[] {
  const subjects = notes.map(({ subject }) => subject);
  const lines =
    subjects.length <= MAX_LISTED_NOTES
      ? subjects
      : [...subjects.slice(0, EXAMPLE_COUNT), '... (the table imported.notes lists them all)'];
  return [`${reason} (${notes.length})`, ...lines.map((line) => `    ${line}`)];
}

export function formatReport({ changes, mergedRowCount, notes }: ImportReport): string {
  const noteLines = [...groupBy(notes, ({ reason }) => reason)]
    .sort(([a], [b]) => a.localeCompare(b))
    .flatMap(([reason, group]) => formatNotes(reason, group));
  const changeLines = Object.entries(changes).map(
    ([table, { added, updated, removed, keptAsEdited }]) =>
      `${table}: ${added} added, ${updated} updated, ${removed} removed, ${keptAsEdited} kept as edited`,
  );
  return [
    ...noteLines,
    `Rows merged into another row's club: ${mergedRowCount}`,
    ...changeLines,
  ].join('\n');
}
