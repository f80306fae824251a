import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '~common/theme';
import { t } from '~common/translations';
import { Stack } from '~ui/layouts';
import { Block, Logo, Text } from '~ui/presentation';

/** The name and promise of the app, above a white card for one step of signing in. */
export function Welcome({ children }: PropsWithChildren) {
  return (
    <Stack gap="xl" justify="center" style={styles.column}>
      <Stack gap="s" align="center">
        <Logo size={72} />
        <Text variant="display" role="heading">
          {t('common.appName')}
        </Text>
        <Text tone="muted" align="center">
          {t('signIn.tagline')}
        </Text>
      </Stack>
      <Block fill="paper" style={styles.card}>
        {children}
      </Block>
    </Stack>
  );
}

export function StepHeading({ title, message }: { title: string; message: string }) {
  return (
    <Stack gap="xs">
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text variant="detail" tone="muted">
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, width: '100%', maxWidth: 420, alignSelf: 'center' },
  card: { borderRadius: radius.card, padding: 20, gap: space.l },
});
