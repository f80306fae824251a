import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { textVariants, type TextVariant, type Tone } from '~common/theme';

import { useInk } from './Surface';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Takes the spare width of a row. */
  grow?: boolean;
}

export function Text({ variant = 'body', tone = 'main', align, grow, style, ...rest }: TextProps) {
  const color = useInk(tone);
  const sizing = grow ? styles.growing : styles.shrinking;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[styles[variant], sizing, { color, textAlign: align }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  growing: { flex: 1, minWidth: 0 },
  shrinking: { flexShrink: 1, minWidth: 0 },
});
