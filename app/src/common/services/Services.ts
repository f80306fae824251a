import type { CacheStorage } from './cacheStorage';
import type { FileSharing } from './fileSharing';
import type { Passkeys } from './passkeys';
import type { PushChannel } from './PushChannel';
import type { RefreshTokenStore } from './refreshTokenStore';

/** Everything outside the app that it talks to. An entry point chooses each one. */
export interface Services {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  refreshTokens: RefreshTokenStore;
  cache: CacheStorage;
  push: PushChannel;
  passkeys: Passkeys;
  files: FileSharing;
}
