import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStorageKey, removeStoredKeys } from '../store/storageKeys';

// Android's AsyncStorage holds 6 MB in all and cannot read a value over 2 MB. A character takes at
// most 3 bytes, so these limits always leave room for the write queue.
const MAX_TOTAL_CHARACTERS = 1_500_000;
const MAX_ENTRY_CHARACTERS = 600_000;
// Bounds the index, which is itself one stored value.
const MAX_ENTRY_COUNT = 500;

// Increment when a cached response changes shape. Entries of other versions are never read.
const RESPONSE_VERSION = 1;

interface IndexEntry {
  storageKey: string;
  size: number;
}

// Writes run in sequence, because each one reads, modifies and rewrites the index.
let previousWrite: Promise<unknown> = Promise.resolve();

function runInSequence(write: () => Promise<void>): Promise<void> {
  const result = previousWrite.then(write, write);
  previousWrite = result;
  return result;
}

function getEntryKey(userId: string, key: string): string {
  return getStorageKey(userId, `cache/${RESPONSE_VERSION}/${key}`);
}

export async function readCachedResponse(userId: string, key: string): Promise<object | null> {
  const json = await AsyncStorage.getItem(getEntryKey(userId, key));
  return json === null ? null : (JSON.parse(json) as object);
}

/** Evicts the least recently written entries to stay within the size limit. */
export function writeCachedResponse(userId: string, key: string, response: unknown): Promise<void> {
  return runInSequence(async () => {
    const storageKey = getEntryKey(userId, key);
    const json = JSON.stringify(response);
    if (json.length > MAX_ENTRY_CHARACTERS) return AsyncStorage.removeItem(storageKey);

    const indexKey = getStorageKey(userId, 'cache/index');
    const index = JSON.parse((await AsyncStorage.getItem(indexKey)) ?? '[]') as IndexEntry[];
    const newestFirst = [
      { storageKey, size: json.length + storageKey.length },
      ...index.filter((entry) => entry.storageKey !== storageKey),
    ];

    let totalSize = 0;
    const keptEntries = newestFirst.slice(0, MAX_ENTRY_COUNT).filter((entry) => {
      totalSize += entry.size;
      return totalSize <= MAX_TOTAL_CHARACTERS;
    });
    const evictedKeys = newestFirst.slice(keptEntries.length).map((entry) => entry.storageKey);

    if (evictedKeys.length > 0) await AsyncStorage.multiRemove(evictedKeys);
    await AsyncStorage.multiSet([
      [storageKey, json],
      [indexKey, JSON.stringify(keptEntries)],
    ]);
  });
}

export function removeCachedResponse(userId: string, key: string): Promise<void> {
  return runInSequence(() => AsyncStorage.removeItem(getEntryKey(userId, key)));
}

export function clearCachedResponses(userId: string): Promise<void> {
  return runInSequence(() => removeStoredKeys(getStorageKey(userId, 'cache/')));
}
