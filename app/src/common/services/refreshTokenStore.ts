import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export interface RefreshTokenStore {
  transport: 'body' | 'cookie';
  /** The request body that proves the session, or null when nobody is signed in. */
  load(): Promise<{ refreshToken?: string } | null>;
  save(refreshToken: string | null | undefined): Promise<void>;
  clear(): Promise<void>;
}

const tokenKey = 'pennyfrost.refreshToken';
const markerKey = 'pennyfrost.signedIn';

export const secureTokenStore: RefreshTokenStore = {
  transport: 'body',
  async load() {
    const refreshToken = await SecureStore.getItemAsync(tokenKey);
    return refreshToken ? { refreshToken } : null;
  },
  async save(refreshToken) {
    if (!refreshToken) return;
    // A reply can arrive just after the phone locks, and its token must still be kept.
    await SecureStore.setItemAsync(tokenKey, refreshToken, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  clear: () => SecureStore.deleteItemAsync(tokenKey),
};

/** Scripts cannot see the HttpOnly cookie, so only the fact that there is one is noted. */
export const cookieTokenStore: RefreshTokenStore = {
  transport: 'cookie',
  load: async () => ((await AsyncStorage.getItem(markerKey)) ? {} : null),
  save: () => AsyncStorage.setItem(markerKey, 'true'),
  clear: () => AsyncStorage.removeItem(markerKey),
};
