import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { tabNames } from '~common/navigation';
import { colours, maxContentWidth } from '~common/theme';
import { useSite } from '~features/CurrentSite';
import { useGetSiteStatusQuery } from '~features/SiteStatus';
import { LeaveContext } from '~ui/hooks';
import { screens } from '~ui/screens';

import { TabButton } from './TabButton';
import { useDestination } from './useDestination';
import { usePreloadTabs } from './usePreloadTabs';

const polling = { pollingInterval: 5_000, skipPollingIfUnfocused: true };

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const leave = use(LeaveContext);
  const status = useGetSiteStatusQuery(useSite().id, polling).currentData;
  const shown = screens.find(({ name }) => name === state.routeNames[state.index]);
  useDestination(navigation);
  usePreloadTabs(navigation);

  return (
    <SafeAreaView role="navigation" edges={['bottom', 'left', 'right']} style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {tabNames.map((name) => (
          <TabButton
            key={name}
            name={name}
            selected={name === (shown?.under ?? shown?.name)}
            badge={name === 'Alerts' ? status?.openAlerts : undefined}
            onPress={() => leave(() => navigation.navigate(name))}
          />
        ))}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colours.tabBar, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: maxContentWidth.editing },
});
