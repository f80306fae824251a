import { Platform } from 'react-native';

import { appVersion } from '~common/constants';
import type { Services } from '~common/services';
import { browserPush } from '~common/services/browserPush';
import { createCacheStorage } from '~common/services/cacheStorage';
import { browserDownload, shareSheet } from '~common/services/fileSharing';
import { devicePasskeys } from '~common/services/passkeys';
import { phonePush } from '~common/services/phonePush';
import { cookieTokenStore, secureTokenStore } from '~common/services/refreshTokenStore';

const inBrowser = Platform.OS === 'web';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? (inBrowser ? window.location.origin : undefined);
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the address of your Pennyfrost server');

export const services: Services = {
  apiUrl: apiUrl.replace(/\/$/, ''),
  refreshTokens: inBrowser ? cookieTokenStore : secureTokenStore,
  cache: createCacheStorage(appVersion),
  push: inBrowser ? browserPush : phonePush,
  passkeys: devicePasskeys,
  files: inBrowser ? browserDownload : shareSheet,
};
