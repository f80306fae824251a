import type { LinkingOptions } from '@react-navigation/native';

import type { ScreenParams } from '~common/navigation';
import { screens } from '~ui/screens';

const parse = { sensorKey: Number, firstRun: (text: string) => text === 'true' };

export const linking: LinkingOptions<ScreenParams> = {
  prefixes: ['pennyfrost://'],
  config: {
    path: 'app',
    screens: Object.fromEntries(screens.map(({ name, path }) => [name, { path, parse }])),
  },
};
