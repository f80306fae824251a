import { StyleSheet } from 'react-native';

import { Stack, type StackProps } from './Stack';

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return (
    <Stack gap="s" align="center" style={[styles.row, wrap && styles.wrapping, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
