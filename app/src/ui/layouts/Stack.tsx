import { View, type ViewProps, type ViewStyle } from 'react-native';

import { space, type Space } from '~common/theme';

export interface StackProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the spare room of its parent. */
  grow?: boolean;
}

export function Stack({ gap = 'm', align, justify, grow, style, ...rest }: StackProps) {
  const layout = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}
