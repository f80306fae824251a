import { StyleSheet } from 'react-native';

import type { Fill, Tone } from '~common/theme';
import { Panel, Row, Stack } from '~ui/layouts';
import { Icon, Text, Touchable, type IconName } from '~ui/presentation';

import { Pill, type PillProps } from '../controls';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  fill?: Fill;
  /** The icon's tone. */
  tone?: Tone;
  action?: PillProps;
  onPress?: () => void;
}

export function Banner({
  icon,
  title,
  message,
  fill,
  tone = 'info',
  action,
  onPress,
}: BannerProps) {
  const content = (
    <Row gap="m">
      <Icon name={icon} size={26} tone={tone} />
      <Stack gap="none" grow>
        <Text variant="heading">{title}</Text>
        {message !== undefined && (
          <Text variant="detail" tone="muted">
            {message}
          </Text>
        )}
      </Stack>
      {onPress && !action && <Icon name="chevron-right" tone="muted" />}
    </Row>
  );

  return (
    <Panel fill={fill}>
      <Row aria-live="polite" justify="flex-end" wrap>
        {onPress ? (
          <Touchable onPress={onPress} style={styles.words}>
            {content}
          </Touchable>
        ) : (
          <Stack style={styles.words}>{content}</Stack>
        )}
        {action && <Pill kind="outlined" {...action} />}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // With less room than this beside the button, the button moves below the words.
  words: { flexGrow: 1, flexBasis: 170, justifyContent: 'center' },
});
