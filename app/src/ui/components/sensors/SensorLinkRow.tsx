import type { Sensor } from '@pennyfrost/domain/api';
import { SENSOR_FIELDS } from '@pennyfrost/domain/appliances';
import type { SensorKind } from '@pennyfrost/domain/readings';

import { t } from '~common/translations';
import { findSensor, linkableSensors } from '~features/Sensors';
import { ListRow, PickerCard, useFormField } from '~ui/components';
import { useDisclosure, useNow } from '~ui/hooks';

import { sensorIcons, valueAndAge } from './sensorWords';
import { TypeSensorIdCard } from './TypeSensorIdCard';

interface SensorLinkRowProps {
  kind: SensorKind;
  /** Undefined until the list has loaded. An ID can be typed all the same. */
  sensors: Sensor[] | undefined;
  applianceId: string | undefined;
}

export function SensorLinkRow({ kind, sensors, applianceId }: SensorLinkRowProps) {
  const { value, error, change } = useFormField<string | null>(SENSOR_FIELDS[kind]);
  const now = useNow();
  const picker = useDisclosure();
  const typing = useDisclosure();

  const title = t(`sensors.kindInFull.${kind}`);
  const free = linkableSensors(sensors ?? [], kind, applianceId);
  const chosen = findSensor(sensors ?? [], kind, value ?? '');
  const state = chosen ? valueAndAge(chosen, now) : sensors && t('sensors.notHeard');
  const summary = value ? [value, state].filter(Boolean).join(' · ') : t('sensorLinks.notLinked');
  const options = [
    ...free.map((sensor) => ({
      value: sensor.sensorId,
      label: sensor.sensorId,
      detail: valueAndAge(sensor, now),
      icon: sensorIcons[kind],
    })),
    { value: null, label: t('sensorLinks.notLinked'), icon: 'link-variant-off' as const },
  ];

  return (
    <>
      <ListRow
        icon={sensorIcons[kind]}
        label={t(`sensors.kind.${kind}`)}
        detail={error ?? summary}
        detailTone={error ? 'urgent' : undefined}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <PickerCard
          title={title}
          options={options}
          value={chosen?.sensorId ?? value}
          onPick={change}
          onClose={picker.close}
        >
          <ListRow
            icon="keyboard-outline"
            label={t('sensorLinks.typeId')}
            detail={sensors && free.length === 0 ? t('sensorLinks.noneFree') : undefined}
            onPress={() => {
              picker.close();
              typing.open();
            }}
          />
        </PickerCard>
      )}
      {typing.isOpen && (
        <TypeSensorIdCard
          title={title}
          sensorId={value ?? ''}
          onTyped={change}
          onClose={typing.close}
        />
      )}
    </>
  );
}
