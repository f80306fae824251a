import type { LiveAppliance } from '@pennyfrost/domain/api';
import { formatVolts, formatWatts } from '@pennyfrost/domain/format';

import type { Tone } from '~common/theme';
import { t } from '~common/translations';
import { IconText, type IconName } from '~ui/presentation';

import type { LiveProps } from './LiveProps';

const activityIcons = { resting: 'sleep', defrosting: 'snowflake-melt' } as const;

function describePower({ watts, volts }: LiveAppliance) {
  const figures = [watts !== null && formatWatts(watts), volts !== null && formatVolts(volts)];
  return figures.filter(Boolean).join(' · ');
}

function describeDoor({ doorOpen }: LiveAppliance, duration: string | null) {
  if (!doorOpen) return doorOpen === null ? '' : t('live.closed');
  return duration ? t('live.openFor', { duration }) : t('live.open');
}

/** Power, door, what the unit is doing, and how fresh all that is. */
export function LiveFacts({ live, age, doorOpenDuration, isPowerRecent, isDoorRecent }: LiveProps) {
  const { linked, doorOpen, activity } = live;
  const hasSensors = Object.values(linked).includes(true);

  function renderReading(icon: IconName, text: string, isRecent: boolean, tone: Tone = 'main') {
    if (!text) return <IconText icon={icon} text={t('common.noData')} />;
    if (isRecent) return <IconText icon={icon} text={text} tone={tone} />;
    return <IconText icon={icon} text={age ? t('live.old', { reading: text }) : text} />;
  }

  return (
    <>
      {linked.power && renderReading('lightning-bolt', describePower(live), isPowerRecent)}
      {linked.door &&
        renderReading(
          doorOpen ? 'door-open' : 'door-closed',
          describeDoor(live, doorOpenDuration),
          isDoorRecent,
          doorOpen ? 'warning' : 'main',
        )}
      {activity && age && (
        <IconText
          icon={activityIcons[activity]}
          tone="info"
          text={t(`live.activity.${activity}`)}
        />
      )}
      <IconText
        icon={age ? 'clock-outline' : 'cloud-off-outline'}
        text={age ?? t(hasSensors ? 'live.noRecentData' : 'live.noSensors')}
      />
    </>
  );
}
