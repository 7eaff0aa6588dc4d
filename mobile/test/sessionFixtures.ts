import { TEST_USER } from './testStore';

export const OTHER_USER = {
  ...TEST_USER,
  id: '00000000-0000-4000-8000-000000000002',
  displayName: 'Other Golfer',
};

/** An argument for submitWrite. */
export function createRoundWrite(entityId, overrides = {}) {
  return {
    entityType: 'round',
    entityId,
    method: 'POST',
    url: '/rounds',
    body: { id: entityId, totalStrokes: 88 },
    invalidatedTags: ['Rounds'],
    ...overrides,
  };
}
