export const rankings = {
  rankedBy: 'Ranked By',
  rankedByValue: 'Ranked By, {{list}}',
  entry: 'No. {{rank, number}}, {{title}}',
  played: 'Played',
  playedCount: 'You’ve played {{playedCount, number}} of {{totalCount, number}}',
  unlinked: 'No club page yet',
  mapLabel: 'Map of ranked courses',
  noListsTitle: 'No rankings yet',
  noListsMessage: 'No Top 100 list has been added. Until one is, find courses on the map.',
  explore: 'Explore courses',
  noEntriesTitle: 'This list is empty',
  noEntriesMessage: 'Its courses haven’t been added yet.',
} as const;
