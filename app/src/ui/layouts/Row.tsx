import { Stack, type StackProps } from './Stack';

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      gap="s"
      align="center"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...rest}
    />
  );
}
