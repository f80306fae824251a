import { StyleSheet } from 'react-native';

import { radius, space } from '~common/theme';
import { Block, Text, Touchable } from '~ui/presentation';

interface SegmentedTabsProps<Value> {
  /** Names the whole choice for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>(props: SegmentedTabsProps<Value>) {
  return (
    <Block fill="plain" role="tablist" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const selected = value === props.value;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={selected}
            onPress={() => props.onChange(value)}
            style={styles.tab}
          >
            <Block fill={selected ? 'info' : 'plain'} style={styles.segment}>
              <Text variant={selected ? 'label' : 'detail'} align="center">
                {label}
              </Text>
            </Block>
          </Touchable>
        );
      })}
    </Block>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.pill },
  tab: { flex: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radius.pill,
    paddingHorizontal: space.xs,
  },
});
