import { Text } from '~ui/presentation';

/** Says what pressing a row does, where its label names a thing rather than an action. */
export function RowAction({ label }: { label: string }) {
  return (
    <Text variant="label" tone="info">
      {label}
    </Text>
  );
}
