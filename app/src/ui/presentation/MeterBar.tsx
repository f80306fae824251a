import { StyleSheet, View } from 'react-native';

import { colours, radius } from '~common/theme';

/** `share` runs from 0 to 1. */
export function MeterBar({ share }: { share: number }) {
  return (
    <View aria-hidden style={[styles.bar, styles.track]}>
      <View style={[styles.bar, { width: `${Math.min(share, 1) * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colours.ice },
  track: { backgroundColor: colours.track },
});
