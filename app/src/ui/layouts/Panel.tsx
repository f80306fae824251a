import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space, type Fill, type Space } from '~common/theme';
import { Block, Text, Touchable } from '~ui/presentation';

import { Row } from './Row';

interface PanelProps extends PropsWithChildren {
  title?: string;
  /** A quiet note opposite the title. */
  aside?: string;
  fill?: Fill;
  gap?: Space;
  /** Fills the height of its cell, so that tiles in one row match. */
  stretch?: boolean;
  onPress?: () => void;
}

export function Panel(props: PanelProps) {
  const { title, aside, fill = 'plain', gap = 's', stretch, onPress, children } = props;
  const height = stretch && styles.stretched;

  const panel = (
    <Block fill={fill} style={[styles.panel, height, { gap: space[gap] }]}>
      {title !== undefined && (
        <Row justify="space-between" wrap>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {aside}
          </Text>
        </Row>
      )}
      {children}
    </Block>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={height}>
      {panel}
    </Touchable>
  ) : (
    panel
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.panel, padding: 14 },
  stretched: { flexGrow: 1 },
});
