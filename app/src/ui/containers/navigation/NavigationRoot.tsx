import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { colours } from '~common/theme';
import { t } from '~common/translations';

import { DraftGuard } from './DraftGuard';
import { linking } from './linking';
import { Tabs } from './Tabs';

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colours.groundTop },
};
const documentTitle = { formatter: () => t('common.appName') };

export function NavigationRoot() {
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={documentTitle}>
      <DraftGuard>
        <Tabs />
      </DraftGuard>
    </NavigationContainer>
  );
}
