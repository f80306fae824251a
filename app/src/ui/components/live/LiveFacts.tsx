import type { LiveAppliance } from '@pennyfrost/domain/api';
import { formatDuration, formatVolts, formatWatts } from '@pennyfrost/domain/format';

import type { Tone } from '~common/theme';
import { t } from '~common/translations';
import { formatAge } from '~features/Clock';
import { isRecent, lastHeard } from '~features/Live';
import { IconText, type IconName } from '~ui/presentation';

import type { LiveProps } from './LiveProps';

const activityIcons = { resting: 'sleep', defrosting: 'snowflake-melt' } as const;

function describePower({ watts, volts }: LiveAppliance) {
  const figures = [watts !== null && formatWatts(watts), volts !== null && formatVolts(volts)];
  return figures.filter(Boolean).join(' · ');
}

function describeDoor({ doorOpen, doorOpenSince }: LiveAppliance, now: number) {
  if (!doorOpen) return doorOpen === null ? '' : t('live.closed');
  if (!doorOpenSince) return t('live.open');
  return t('live.openFor', { duration: formatDuration(now - Date.parse(doorOpenSince)) });
}

function Age({ live, now }: LiveProps) {
  const heardAt = lastHeard(live);
  if (!heardAt || !isRecent(heardAt, now)) {
    const isLinked = Object.values(live.linked).includes(true);
    return (
      <IconText
        icon="cloud-off-outline"
        text={t(isLinked ? 'live.noRecentData' : 'live.noSensors')}
      />
    );
  }
  return <IconText icon="clock-outline" text={formatAge(heardAt, now)} />;
}

/** Power, door, what the unit is doing, and how fresh all that is. */
export function LiveFacts({ live, now }: LiveProps) {
  const { linked, doorOpen, activity } = live;
  const isHeard = isRecent(lastHeard(live), now);

  function reading(icon: IconName, text: string, at: string | null, tone: Tone = 'main') {
    if (!text) return <IconText icon={icon} text={t('common.noData')} />;
    if (isRecent(at, now)) return <IconText icon={icon} text={text} tone={tone} />;
    return <IconText icon={icon} text={isHeard ? t('live.old', { reading: text }) : text} />;
  }

  return (
    <>
      {linked.power && reading('lightning-bolt', describePower(live), live.powerAt)}
      {linked.door &&
        reading(
          doorOpen ? 'door-open' : 'door-closed',
          describeDoor(live, now),
          live.doorAt,
          doorOpen ? 'warning' : 'main',
        )}
      {activity && isHeard && (
        <IconText
          icon={activityIcons[activity]}
          tone="info"
          text={t(`live.activity.${activity}`)}
        />
      )}
      <Age live={live} now={now} />
    </>
  );
}
