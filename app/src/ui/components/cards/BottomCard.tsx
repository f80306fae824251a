import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '~common/theme';
import { t } from '~common/translations';
import { BottomCardLayout, Row } from '~ui/layouts';
import { Text } from '~ui/presentation';

import { IconButton } from '../controls';

interface BottomCardProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Lets rows run from edge to edge. */
  flush?: boolean;
}

/** Open for as long as it is rendered. */
export function BottomCard({ title, onClose, flush, children }: BottomCardProps) {
  return (
    <BottomCardLayout label={title} onClose={onClose}>
      <Row style={styles.header}>
        <Text variant="title" role="heading" aria-level={2} grow>
          {title}
        </Text>
        <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !flush && styles.padded]}
      >
        {children}
      </ScrollView>
    </BottomCardLayout>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.s, paddingLeft: space.l },
  content: { paddingBottom: space.l },
  padded: { paddingHorizontal: space.l, gap: space.l },
});
