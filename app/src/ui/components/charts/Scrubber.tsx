import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { colours } from '~common/theme';

import { chartPadding } from './frame';

interface ScrubberProps {
  label: string;
  /** What the chosen step holds, for a screen reader. */
  reading: string;
  /** Of the whole chart. */
  width: number;
  steps: number;
  step: number | undefined;
  onStep: (step: number) => void;
}

const swipesAcross = 24;

/** Lies over a plot and follows a finger, or a screen reader's swipes, from step to step. */
export function Scrubber({ label, reading, width, steps, step, onStep }: ScrubberProps) {
  const last = steps - 1;
  const stepWidth = (width - chartPadding.left - chartPadding.right) / steps;
  const moveTo = (wanted: number) => onStep(Math.max(0, Math.min(last, Math.floor(wanted))));
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    moveTo(nativeEvent.locationX / stepWidth);
  const swipe = Math.ceil(steps / swipesAcross);

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={step ?? last}
      aria-valuetext={reading}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        moveTo((step ?? last) + (nativeEvent.actionName === 'increment' ? swipe : -swipe))
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
      style={styles.cover}
    >
      {step !== undefined && <View style={[styles.cursor, { left: (step + 0.5) * stepWidth }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', ...chartPadding },
  cursor: { width: 1, height: '100%', backgroundColor: colours.white, pointerEvents: 'none' },
});
