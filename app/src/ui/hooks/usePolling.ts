import { useIsFocused } from '@react-navigation/native';

/** Query options that poll only while this screen is on show and the app is in the foreground. */
export const usePolling = (everyMs: number) => ({
  pollingInterval: useIsFocused() ? everyMs : 0,
  skipPollingIfUnfocused: true,
});
