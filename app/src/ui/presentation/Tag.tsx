import { StyleSheet } from 'react-native';

import { radius, space, type Fill } from '~common/theme';

import { Block } from './Block';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  fill?: Fill;
  icon?: IconName;
}

export function Tag({ label, fill = 'info', icon }: TagProps) {
  return (
    <Block fill={fill} style={styles.tag}>
      {icon && <Icon name={icon} size={14} />}
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </Block>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    borderRadius: radius.tag,
    paddingHorizontal: space.s,
    paddingVertical: 2,
  },
  label: { fontSize: 13 },
});
