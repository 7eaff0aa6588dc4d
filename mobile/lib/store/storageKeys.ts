import AsyncStorage from '@react-native-async-storage/async-storage';

/** Every stored value belongs to one account, so the next user of the device reads none of it. */
export function getStorageKey(userId: string, name: string): string {
  return `marram/${userId}/${name}`;
}

export async function removeStoredKeys(prefix: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
