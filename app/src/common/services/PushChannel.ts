/** `unavailable` means that this device cannot receive pushes, whatever the person allows. */
export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface PushMessage {
  title: string;
  body: string;
  siteId?: string;
  applianceId?: string;
}

type Subscribe = (handler: (message: PushMessage) => void) => () => void;

export interface PushChannel {
  readPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** The token that the server sends to. Rejects when the device cannot be given one. */
  register(): Promise<string>;
  unregister(): Promise<void>;
  /** A message arrived while the app was open. */
  onReceive: Subscribe;
  /** A notification was tapped, including the one that launched the app. */
  onOpen: Subscribe;
}
