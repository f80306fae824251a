import { use, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { colours, space, type Tone } from '~common/theme';
import { Row, Stack } from '~ui/layouts';
import { Icon, Spinner, Surface, Text, Touchable, type IconName } from '~ui/presentation';

export interface ListRowProps extends AccessibilityProps {
  label: string;
  detail?: string;
  detailTone?: Tone;
  icon?: IconName;
  /** A short value at the end of the row. */
  value?: string;
  /** Replaces the chevron of a row that can be pressed; null leaves the end bare. */
  trailing?: ReactNode;
  onPress?: () => void;
  danger?: boolean;
  busy?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { label, detail, detailTone, icon, value, trailing, onPress, danger, busy, ...aria } =
    props;
  const inPanel = use(Surface) !== 'paper';
  const chevron = onPress && !danger && <Icon name="chevron-right" tone="muted" />;
  const end = trailing === undefined ? chevron : trailing;

  const content = (
    <Row gap="m" style={[styles.row, inPanel && styles.inPanel]}>
      {icon && <Icon name={icon} size={24} tone={danger ? 'urgent' : 'info'} />}
      <Stack gap="none" grow>
        <Text tone={danger ? 'urgent' : 'main'}>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone={detailTone ?? 'muted'}>
            {detail}
          </Text>
        )}
      </Stack>
      {value !== undefined && (
        <Text variant="detail" tone="muted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {busy ? <Spinner /> : end && <View>{end}</View>}
    </Row>
  );

  return onPress ? (
    <Touchable disabled={busy} onPress={() => onPress()} {...aria}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  // The negative margin tucks the first row's rule out of sight above its group.
  row: {
    minHeight: 56,
    marginTop: -1,
    borderTopWidth: 1,
    borderTopColor: colours.hairline,
    paddingHorizontal: space.l,
    paddingVertical: 10,
  },
  inPanel: { borderTopColor: colours.track, paddingHorizontal: 0 },
  value: { maxWidth: '50%' },
});
