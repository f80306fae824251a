import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';

import type { ScreenParams } from '~common/navigation';
import { selectStage } from '~features/CurrentSite';
import { screens } from '~ui/screens';

import { ScreenHost } from './ScreenHost';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<ScreenParams>();

/** The only navigator. It holds the screens of one stage, so no link leads past sign-in. */
export function Tabs() {
  const reached = useSelector(selectStage);
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => reached === 'member' && <TabBar {...props} />}
    >
      {screens
        .filter(({ stage = 'member' }) => stage === reached)
        .map((screen) => (
          <Tab.Screen key={screen.name} name={screen.name}>
            {() => <ScreenHost {...screen} />}
          </Tab.Screen>
        ))}
    </Tab.Navigator>
  );
}
