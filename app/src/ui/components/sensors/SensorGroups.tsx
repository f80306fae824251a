import { useState } from 'react';

import type { Sensor } from '@pennyfrost/domain/api';
import { compareNames } from '@pennyfrost/domain/lists';
import { t } from '~common/translations';
import { EmptyState, ListRow, SearchBox } from '~ui/components';
import { useNow, useSearch } from '~ui/hooks';
import { Group } from '~ui/layouts';
import { Text } from '~ui/presentation';

import { SensorRow } from './SensorRow';

/** The list is polled and not virtualised, so a large site's rows are shown a page at a time. */
const pageSize = 45;

function SensorGroup({ title, sensors }: { title: string; sensors: Sensor[] }) {
  const now = useNow();
  const [shownCount, setShownCount] = useState(pageSize);
  if (sensors.length === 0) return null;

  return (
    <Group title={title}>
      {sensors.slice(0, shownCount).map((sensor) => (
        <SensorRow key={sensor.key} sensor={sensor} now={now} />
      ))}
      {sensors.length > shownCount && (
        <ListRow
          icon="chevron-down"
          label={t('common.showMore')}
          value={t('sensors.shown', { shown: shownCount, total: sensors.length })}
          trailing={null}
          onPress={() => setShownCount(shownCount + pageSize)}
        />
      )}
    </Group>
  );
}

export function SensorGroups({ sensors }: { sensors: Sensor[] }) {
  const { isSearchable, matches, inputProps } = useSearch(
    sensors,
    ({ sensorId, applianceName }) => `${sensorId} ${applianceName ?? ''}`,
  );
  if (sensors.length === 0) {
    return (
      <EmptyState icon="access-point" title={t('sensors.empty')} message={t('sensors.emptyHelp')} />
    );
  }

  const unlinked = matches.filter(({ applianceId }) => !applianceId);
  const linked = matches
    .filter(({ applianceId }) => applianceId)
    .sort((left, right) => compareNames(left.applianceName ?? '', right.applianceName ?? ''));

  return (
    <>
      {isSearchable && <SearchBox {...inputProps} />}
      {matches.length === 0 && <Text tone="muted">{t('picker.noMatch')}</Text>}
      <SensorGroup title={t('sensors.unlinked')} sensors={unlinked} />
      <SensorGroup title={t('sensors.linked')} sensors={linked} />
    </>
  );
}
