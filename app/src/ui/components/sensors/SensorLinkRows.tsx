import { SENSOR_FIELDS } from '@pennyfrost/domain/appliances';
import { SENSOR_KINDS } from '@pennyfrost/domain/readings';

import { t } from '~common/translations';
import { findSensor } from '~features/Sensors';
import { useFormField } from '~ui/components';
import { Group } from '~ui/layouts';

import { DoorTest } from './DoorTest';
import { SensorLinkRow } from './SensorLinkRow';
import { useLiveSensors } from './useLiveSensors';

/** Reads and writes the three sensor fields of the enclosing appliance form. */
export function SensorLinkRows({ applianceId }: { applianceId?: string }) {
  const { currentData, isError } = useLiveSensors();
  const sensors = currentData?.sensors;
  const doorId = useFormField<string | null>(SENSOR_FIELDS.door).value;
  const door = findSensor(sensors ?? [], 'door', doorId ?? '');

  return (
    <>
      <Group title={t('sensors.title')} footer={isError ? t('sensorLinks.unavailable') : undefined}>
        {SENSOR_KINDS.map((kind) => (
          <SensorLinkRow key={kind} kind={kind} sensors={sensors} applianceId={applianceId} />
        ))}
      </Group>
      {door && (door.applianceId ?? applianceId) === applianceId && <DoorTest sensor={door} />}
    </>
  );
}
