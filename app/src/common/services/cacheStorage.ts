import AsyncStorage from '@react-native-async-storage/async-storage';

/** Copies of the server's answers. A full or damaged store costs the copy and nothing more. */
export interface CacheStorage {
  read<Value>(key: string): Promise<Value | null>;
  write(key: string, value: unknown): Promise<void>;
  wipe(): Promise<void>;
}

const prefix = 'pennyfrost.cache/';

/** Entries belong to one `version` of the app, which may expect other shapes than the last. */
export const createCacheStorage = (version: string): CacheStorage => ({
  read: <Value>(key: string) =>
    AsyncStorage.getItem(`${prefix}${version}/${key}`)
      .then((text) => JSON.parse(text ?? 'null') as Value | null)
      .catch(() => null),

  write: (key, value) =>
    AsyncStorage.setItem(`${prefix}${version}/${key}`, JSON.stringify(value)).catch(
      (error: unknown) => console.warn('Could not keep an offline copy', error),
    ),

  async wipe() {
    const keys = await AsyncStorage.getAllKeys();
    await Promise.all(
      keys.filter((key) => key.startsWith(prefix)).map((key) => AsyncStorage.removeItem(key)),
    );
  },
});
