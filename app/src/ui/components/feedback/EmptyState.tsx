import { StyleSheet } from 'react-native';

import { space, type Tone } from '~common/theme';
import { Stack } from '~ui/layouts';
import { Icon, Text, type IconName } from '~ui/presentation';

import { Pill, type PillProps } from '../controls';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  tone?: Tone;
  action?: PillProps;
}

export function EmptyState({ icon, title, message, tone = 'info', action }: EmptyStateProps) {
  return (
    <Stack align="center" gap="l" style={styles.state}>
      <Icon name={icon} size={52} tone={tone} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="title" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text variant="detail" tone="muted" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Pill {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: space.xl, paddingHorizontal: space.s },
  words: { width: '100%', maxWidth: 340 },
});
