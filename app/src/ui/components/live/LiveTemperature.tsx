import { isInRange } from '@pennyfrost/domain/appliances';
import { formatTenths } from '@pennyfrost/domain/format';

import { t } from '~common/translations';
import { Stack } from '~ui/layouts';
import { BigNumber, Text } from '~ui/presentation';

import type { LiveProps } from './LiveProps';

function describeTemperature({ live, age, isTempRecent }: LiveProps) {
  const { tempC, linked, activity, pausedUntil } = live;
  if (tempC === null || !isTempRecent) {
    // When the whole appliance is silent, its last line says so once.
    const words = age && t(linked.temp ? 'live.noRecentData' : 'live.noProbe');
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
  const { tone, words } = describeTemperature(props);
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
