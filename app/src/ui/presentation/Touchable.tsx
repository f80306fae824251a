import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { touchTarget } from '~common/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Large enough for a thumb, and dims while pressed. */
export function Touchable({ style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        { minHeight: touchTarget, minWidth: touchTarget },
        style,
        pressed && { opacity: 0.65 },
        rest.disabled && { opacity: 0.4 },
      ]}
      {...rest}
    />
  );
}
