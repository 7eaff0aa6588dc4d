import {
  bagClubUpdateSchema,
  bagOrderSchema,
  type NewBagClub,
  newBagClubSchema,
} from '@marram/core';
import type { QueuedWrite } from '../../lib/queue';

export type BagEntry = NewBagClub & { isPending?: boolean };

/** As on the server, entries that are not in `ids` follow the others. */
function sortEntries(entries: BagEntry[], ids: string[]): BagEntry[] {
  const listedEntries = ids.flatMap((id) => entries.filter((entry) => entry.id === id));
  return [...listedEntries, ...entries.filter((entry) => !ids.includes(entry.id))];
}

function applyWrite(entries: BagEntry[], { method, entityId, body }: QueuedWrite): BagEntry[] {
  const isTarget = (entry: BagEntry) => entry.id === entityId;
  switch (method) {
    case 'POST':
      // The server already has the club if only the response was lost.
      return entries.some(isTarget) ? entries : [...entries, newBagClubSchema.parse(body)];
    case 'PATCH':
      return entries.map((entry) =>
        isTarget(entry) ? { ...entry, ...bagClubUpdateSchema.parse(body) } : entry,
      );
    case 'DELETE':
      return entries.filter((entry) => !isTarget(entry));
    case 'PUT':
      return sortEntries(entries, bagOrderSchema.parse(body).ids);
  }
}

/** The bag as it will be when `writes` have synced. */
export function applyQueuedWrites(clubs: BagEntry[], writes: QueuedWrite[]): BagEntry[] {
  // A move's `preview` is the id of the moved club.
  const pendingIds = new Set(writes.map((write) => write.preview ?? write.entityId));
  return writes
    .reduce(applyWrite, clubs)
    .map((entry) => ({ ...entry, isPending: pendingIds.has(entry.id) }));
}
