import { View } from 'react-native';

import { Text } from './Text';

/** A small named figure. Several in a row share its width. */
export function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={{ flexGrow: 1 }}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}
