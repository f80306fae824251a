import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync, useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';
import { useSelector } from 'react-redux';

import { fonts } from '~common/theme';
import { selectStage } from '~features/CurrentSite';
import { useGetMeQuery } from '~features/Session';
import { QueryPending } from '~ui/components';
import { ScreenLayout, Stack } from '~ui/layouts';

const fontFiles = {
  [fonts.regular]: Roboto_400Regular,
  [fonts.medium]: Roboto_500Medium,
  [fonts.bold]: Roboto_700Bold,
  ...MaterialCommunityIcons.font,
};

void preventAutoHideAsync();
// Starts the loads in parallel with the rest of launch. `useFonts` reports any failure.
loadAsync(fontFiles).catch(() => undefined);

/** Holds the splash screen until the fonts and the session are ready, then keeps the account fresh. */
export function LaunchContainer({ children }: PropsWithChildren) {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const stage = useSelector(selectStage);
  const ready = (fontsLoaded || fontError !== null) && stage !== 'restoring';
  const account = useGetMeQuery(undefined, {
    skip: stage === 'restoring' || stage === 'signedOut',
    pollingInterval: 60_000,
    skipPollingIfUnfocused: true,
  });

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  if (ready && stage !== 'loadingAccount') return children;
  return (
    <ScreenLayout look="watching">
      <Stack justify="center" grow>
        {ready && <QueryPending query={account} />}
      </Stack>
    </ScreenLayout>
  );
}
