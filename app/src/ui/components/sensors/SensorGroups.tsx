import { useState } from 'react';

import type { Sensor } from '@pennyfrost/domain/api';
import { foldSensorId } from '@pennyfrost/domain/readings';

import { t } from '~common/translations';
import { EmptyState, SearchBox } from '~ui/components';
import { useNow } from '~ui/hooks';
import { Group } from '~ui/layouts';
import { Text } from '~ui/presentation';

import { SensorRow } from './SensorRow';

const searchableFrom = 12;

export function SensorGroups({ sensors }: { sensors: Sensor[] }) {
  const now = useNow();
  const [search, setSearch] = useState('');
  if (sensors.length === 0) {
    return (
      <EmptyState icon="access-point" title={t('sensors.empty')} message={t('sensors.emptyHelp')} />
    );
  }

  const matches = sensors
    .filter(({ sensorId, applianceName }) =>
      foldSensorId(`${sensorId} ${applianceName ?? ''}`).includes(foldSensorId(search)),
    )
    .sort((a, b) => (a.applianceName ?? '').localeCompare(b.applianceName ?? ''));
  const groups = [
    { title: t('sensors.unlinked'), members: matches.filter(({ applianceId }) => !applianceId) },
    { title: t('sensors.linked'), members: matches.filter(({ applianceId }) => applianceId) },
  ].filter(({ members }) => members.length > 0);

  return (
    <>
      {sensors.length >= searchableFrom && <SearchBox value={search} onChange={setSearch} />}
      {groups.length === 0 && <Text tone="muted">{t('picker.noMatch')}</Text>}
      {groups.map(({ title, members }) => (
        <Group key={title} title={title}>
          {members.map((sensor) => (
            <SensorRow key={sensor.key} sensor={sensor} now={now} />
          ))}
        </Group>
      ))}
    </>
  );
}
