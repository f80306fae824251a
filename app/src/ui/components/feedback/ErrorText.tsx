import { Text } from '~ui/presentation';

export function ErrorText({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="assertive" variant="detail" tone="urgent">
      {message}
    </Text>
  );
}
