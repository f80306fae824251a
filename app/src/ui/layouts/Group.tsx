import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '~common/theme';
import { Block, Text } from '~ui/presentation';

import { Stack } from './Stack';
import { useLayout } from './useLayout';

interface GroupProps extends PropsWithChildren {
  title?: string;
  footer?: string;
}

/** White rows under a heading: edge to edge on a phone, a rounded block on a tablet. */
export function Group({ title, footer, children }: GroupProps) {
  const { isTablet } = useLayout();
  return (
    <Stack gap="s">
      {title !== undefined && (
        <Text variant="overline" tone="info" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
      )}
      <Block fill="paper" style={[styles.rows, isTablet ? styles.rounded : styles.edgeToEdge]}>
        {children}
      </Block>
      {footer !== undefined && (
        <Text variant="caption" tone="muted">
          {footer}
        </Text>
      )}
    </Stack>
  );
}

/** A group with room around its content, for fields and prose. */
export function FieldGroup({ children, ...group }: GroupProps) {
  return (
    <Group {...group}>
      <Stack style={styles.padded}>{children}</Stack>
    </Group>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.xs },
  rows: { overflow: 'hidden' },
  rounded: { borderRadius: radius.panel },
  edgeToEdge: { marginHorizontal: -space.l },
  padded: { padding: space.l },
});
