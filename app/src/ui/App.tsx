import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import type { Services } from '~common/services';
import { createStore } from '~store';

import {
  CrashBoundary,
  LaunchContainer,
  NavigationRoot,
  NoticeContainer,
  ThemeContainer,
} from './containers';
import { ServicesContext } from './hooks';

export function createApp(services: Services) {
  const store = createStore(services);

  return function App() {
    return (
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <Provider store={store}>
            <ThemeContainer>
              <CrashBoundary>
                <LaunchContainer>
                  <NoticeContainer>
                    <NavigationRoot />
                  </NoticeContainer>
                </LaunchContainer>
              </CrashBoundary>
            </ThemeContainer>
          </Provider>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  };
}
