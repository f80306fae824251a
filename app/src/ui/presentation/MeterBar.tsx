import { StyleSheet, View } from 'react-native';

import { colours, radius, type Tone } from '~common/theme';

import { useInk } from './Surface';

/** `share` runs from 0 to 1. */
export function MeterBar({ share, tone = 'info' }: { share: number; tone?: Tone }) {
  const backgroundColor = useInk(tone);
  return (
    <View aria-hidden style={[styles.bar, styles.track]}>
      <View style={[styles.bar, { backgroundColor, width: `${Math.min(share, 1) * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill },
  track: { backgroundColor: colours.track },
});
