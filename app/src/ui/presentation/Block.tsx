import { View, type ViewProps } from 'react-native';

import { fills, type Fill } from '~common/theme';

import { Surface } from './Surface';

/** A filled background whose content takes the matching inks. */
export function Block({ fill, style, children, ...rest }: ViewProps & { fill: Fill }) {
  const { colour, surface } = fills[fill];
  return (
    <View style={[{ backgroundColor: colour }, style]} {...rest}>
      <Surface value={surface}>{children}</Surface>
    </View>
  );
}
