import type { PushChannel } from './PushChannel';

const neverCalled = () => () => undefined;

/** A browser has no device token, so its alerts appear in the app and go out by e-mail. */
export const browserPush: PushChannel = {
  readPermission: () => Promise.resolve('unavailable'),
  requestPermission: () => Promise.resolve('unavailable'),
  register: () => Promise.reject(new Error('A browser cannot receive pushes')),
  unregister: () => Promise.resolve(),
  onReceive: neverCalled,
  onOpen: neverCalled,
};
