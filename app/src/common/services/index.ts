export type { CacheStorage } from './cacheStorage';
export type { DownloadedFile, FileSharing } from './fileSharing';
export type { Passkeys } from './passkeys';
export type { PushChannel, PushMessage, PushPermission } from './PushChannel';
export type { RefreshTokenStore } from './refreshTokenStore';
export type { Services } from './Services';
