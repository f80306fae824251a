import { StyleSheet, View } from 'react-native';

import { space, textVariants, type TextVariant, type Tone } from '~common/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconTextProps {
  icon: IconName;
  text: string;
  variant?: TextVariant;
  tone?: Tone;
}

/** A short fact led by its icon, such as a bolt and "84 kWh". */
export function IconText({ icon, text, variant = 'caption', tone = 'muted' }: IconTextProps) {
  const { fontSize, lineHeight } = textVariants[variant];
  return (
    <View style={styles.row}>
      <View style={[styles.firstLine, { height: lineHeight }]}>
        <Icon name={icon} size={fontSize + 2} tone={tone} />
      </View>
      <Text variant={variant} tone={tone}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, gap: space.xs },
  firstLine: { justifyContent: 'center' },
});
