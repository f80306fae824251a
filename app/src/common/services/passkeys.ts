import { isRunningInExpoGo } from 'expo';
import type * as Library from 'react-native-passkeys';

type OptionsOf<Call extends (options: never) => unknown> = Omit<Parameters<Call>[0], 'extensions'>;

export interface Passkeys {
  isAvailable(): Promise<boolean>;
  create(options: OptionsOf<typeof Library.create>): ReturnType<typeof Library.create>;
  get(options: OptionsOf<typeof Library.get>): ReturnType<typeof Library.get>;
}

// Expo Go lacks the native module, and importing the library there throws.
const loadLibrary = () => import('react-native-passkeys');

export const devicePasskeys: Passkeys = {
  isAvailable: async () => !isRunningInExpoGo() && (await loadLibrary()).isSupported(),
  create: async (options) => (await loadLibrary()).create({ ...options, extensions: undefined }),
  get: async (options) => (await loadLibrary()).get({ ...options, extensions: undefined }),
};
