import type { BagClubFields } from '@marram/core';
import { randomUUID } from 'expo-crypto';
import { type QueuedWrite, submitWrite } from '../../lib/queue';
import type { BagEntry } from './bagEntries';

export const BAG_ENTITY_TYPE = 'bagClub';

// A write discards its entity's draft, so a move does not use the id of the moved club.
const ORDER_ENTITY_ID = 'bagOrder';

function submitBagWrite(
  entityId: string,
  request: Pick<QueuedWrite, 'method' | 'url' | 'body' | 'preview'>,
) {
  return submitWrite({
    ...request,
    entityType: BAG_ENTITY_TYPE,
    entityId,
    invalidatedTags: ['Bag'],
  });
}

export function addBagClub(fields: BagClubFields) {
  const id = randomUUID();
  return submitBagWrite(id, { method: 'POST', url: '/me/bag', body: { ...fields, id } });
}

export function editBagClub(clubId: string, fields: BagClubFields) {
  return submitBagWrite(clubId, { method: 'PATCH', url: `/me/bag/${clubId}`, body: fields });
}

export function deleteBagClub(clubId: string) {
  return submitBagWrite(clubId, { method: 'DELETE', url: `/me/bag/${clubId}` });
}

export function moveBagClub(entries: BagEntry[], clubId: string, targetIndex: number) {
  const ids = entries.map((entry) => entry.id).filter((id) => id !== clubId);
  ids.splice(targetIndex, 0, clubId);
  return submitBagWrite(ORDER_ENTITY_ID, {
    method: 'PUT',
    url: '/me/bag/order',
    body: { ids },
    preview: clubId,
  });
}
