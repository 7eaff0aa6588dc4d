import { randomUUID } from 'expo-crypto';
import { api } from '../api/api';
import type { RequestError } from '../api/errors';
import { sendRequest } from '../api/request';
import { selectToken } from '../session/sessionSlice';
import type { AppThunk } from '../store/types';
import { showErrorToast } from '../toast';
import {
  type QueuedWrite,
  replayStateChanged,
  selectQueuedWrites,
  writeQueued,
  writeRefused,
  writeSynced,
} from './queueSlice';

export type WriteOutcome =
  | { status: 'synced'; data: unknown }
  | { status: 'queued' }
  | { status: 'refused'; error: RequestError };

/** The submitWrite calls that have not resolved, by write id. `token` identifies their session. */
const submissions = new Map<
  string,
  { token: string | null; resolve(outcome: WriteOutcome): void }
>();

function resolveOutcome(writeId: string, outcome: WriteOutcome): void {
  submissions.get(writeId)?.resolve(outcome);
  submissions.delete(writeId);
}

function sendWrite(write: QueuedWrite): AppThunk<Promise<WriteOutcome>> {
  return async (dispatch) => {
    const result = await dispatch(sendRequest(write));
    if (!result.error) return { status: 'synced', data: result.data };
    // A rejected token is not a refusal of the write, which waits for the next sign-in.
    if (result.error.kind !== 'refused') return { status: 'queued' };
    const isAlreadyDeleted = write.method === 'DELETE' && result.error.status === 404;
    if (isAlreadyDeleted) return { status: 'synced', data: null };
    return { status: 'refused', error: result.error };
  };
}

/** Sends the queued writes in order, and stops at the first one that has to be retried. */
export function replayQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    if (token === null || getState().queue.isReplaying) return;
    const isSameSession = () => selectToken(getState()) === token;
    const getNextWrite = () => selectQueuedWrites(getState())[0];

    dispatch(replayStateChanged(true));
    for (let write = getNextWrite(); write; write = getNextWrite()) {
      const outcome = await dispatch(sendWrite(write));
      if (outcome.status === 'queued' || !isSameSession()) break;

      if (outcome.status === 'synced') {
        dispatch(writeSynced({ ...write, response: outcome.data }));
      } else {
        dispatch(
          writeRefused({ ...write, reason: outcome.error.message, code: outcome.error.code }),
        );
        showErrorToast(outcome.error);
      }
      dispatch(api.util.invalidateTags(write.invalidatedTags));
      resolveOutcome(write.id, outcome);
    }

    if (isSameSession()) dispatch(replayStateChanged(false));
    submissions.forEach((submission, writeId) => {
      if (submission.token === token) resolveOutcome(writeId, { status: 'queued' });
    });
  };
}

/**
 * Queues a write and tries to send it at once. It resolves when the server has answered, or when
 * the write has to wait. A refusal is already shown in a toast and kept as a draft.
 */
export function submitWrite(
  write: Omit<QueuedWrite, 'id' | 'createdAt'>,
): AppThunk<Promise<WriteOutcome>> {
  return (dispatch, getState) =>
    new Promise((resolve) => {
      const id = randomUUID();
      submissions.set(id, { token: selectToken(getState()), resolve });
      dispatch(writeQueued({ ...write, id, createdAt: new Date().toISOString() }));
      void dispatch(replayQueue());
    });
}
