import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { colours } from './colours';
import { radius } from './metrics';
import { fonts } from './typography';

export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  roundness: radius.field,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
    primary: colours.cobalt,
    error: colours.red,
    background: colours.white,
    surface: colours.white,
    onSurface: colours.navy,
    onSurfaceVariant: colours.graphite,
    outline: colours.outline,
    inversePrimary: colours.ice,
    inverseSurface: colours.slate,
    inverseOnSurface: colours.white,
  },
};
