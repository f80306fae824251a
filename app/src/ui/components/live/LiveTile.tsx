import { memo } from 'react';

import type { Fill } from '~common/theme';
import { t } from '~common/translations';
import { useGo } from '~ui/hooks';
import { Panel, Stack } from '~ui/layouts';
import { SeverityTag, Tag, Text } from '~ui/presentation';

import { LiveFacts } from './LiveFacts';
import type { LiveProps } from './LiveProps';
import { LiveTemperature } from './LiveTemperature';

/** Grey comes before alarm, so that an old figure is never taken for a current one. */
export function getLiveFill({ live, age }: LiveProps): Fill {
  if (!age) return 'stale';
  const severity = live.worstAlert?.severity;
  return severity === 'urgent' || severity === 'warning' ? severity : 'plain';
}

export const LiveTile = memo(function LiveTile(props: LiveProps) {
  const { id, name, worstAlert, pausedUntil } = props.live;
  const go = useGo();
  const fill = getLiveFill(props);

  return (
    <Panel stretch fill={fill} onPress={() => go.to('ApplianceDetail', { applianceId: id })}>
      <Text variant="heading" numberOfLines={2}>
        {name}
      </Text>
      <LiveTemperature {...props} />
      <Stack gap="xs">
        <LiveFacts {...props} />
      </Stack>
      {pausedUntil && <Tag fill="paper" icon="pause" label={t('live.paused')} />}
      {worstAlert && (
        <SeverityTag
          severity={worstAlert.severity}
          label={t(`alertKind.${worstAlert.kind}`)}
          filled={fill === 'stale'}
        />
      )}
    </Panel>
  );
});
