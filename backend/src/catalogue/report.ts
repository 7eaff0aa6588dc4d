import { groupBy } from './collections';
import type { ImportReport } from './importCatalogue';

const EXAMPLE_COUNT = 3;

export function formatReport({ changes, mergedRowCount, notes }: ImportReport): string {
  const changeLines = Object.entries(changes).map(
    ([table, { added, updated, removed, keptAsEdited }]) =>
      `${table}: ${added} added, ${updated} updated, ${removed} removed, ${keptAsEdited} kept as edited`,
  );
  const noteLines = [...groupBy(notes, ({ reason }) => reason)]
    .sort(([a], [b]) => a.localeCompare(b))
    .flatMap(([reason, group]) => [
      `${reason}: ${group.length}`,
      ...group.slice(0, EXAMPLE_COUNT).map(({ subject }) => `    ${subject}`),
    ]);
  return [
    ...changeLines,
    `${mergedRowCount} rows merged into another row's club`,
    ...noteLines,
  ].join('\n');
}
