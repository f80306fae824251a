import { isInRange } from '@pennyfrost/domain/appliances';
import { formatTenths } from '@pennyfrost/domain/format';

import { t } from '~common/translations';
import { isRecent, lastHeard } from '~features/Live';
import { Stack } from '~ui/layouts';
import { BigNumber, Text } from '~ui/presentation';

import type { LiveProps } from './LiveProps';

function remarkOn({ live, now }: LiveProps) {
  const { tempC, tempAt, linked, activity, pausedUntil } = live;
  if (tempC === null || !isRecent(tempAt, now)) {
    // When the whole appliance is silent, its last line says so once.
    const words =
      isRecent(lastHeard(live), now) && t(linked.temp ? 'live.noRecentData' : 'live.noProbe');
    return { tone: 'muted', words } as const;
  }
  if (isInRange(tempC, live) || activity === 'defrosting' || pausedUntil)
    return { tone: 'info' } as const;
  return {
    tone: 'warning',
    words: t(tempC > live.maxC ? 'live.aboveRange' : 'live.belowRange'),
  } as const;
}

export function LiveTemperature(props: LiveProps) {
  const { tempC } = props.live;
  const { tone, words } = remarkOn(props);
  return (
    <Stack gap="none">
      <BigNumber tone={tone} value={tempC === null ? '–' : formatTenths(tempC)} unit="°C" />
      {words && (
        <Text variant="caption" tone={tone}>
          {words}
        </Text>
      )}
    </Stack>
  );
}
