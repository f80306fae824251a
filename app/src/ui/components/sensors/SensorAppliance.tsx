import type { Appliance, Sensor } from '@pennyfrost/domain/api';
import { SENSOR_FIELDS } from '@pennyfrost/domain/appliances';

import { t } from '~common/translations';
import { useAppliancesQuery, useChangeApplianceMutation } from '~features/Appliances';
import { useSite } from '~features/CurrentSite';
import { BottomCard, ListRow, QueryState } from '~ui/components';
import { useDisclosure, useGo, useNotice, useTask } from '~ui/hooks';
import { Group } from '~ui/layouts';

export function SensorAppliance({ sensor }: { sensor: Sensor }) {
  const { applianceId, applianceName, sensorId } = sensor;
  const field = SENSOR_FIELDS[sensor.kind];
  const go = useGo();
  const notice = useNotice();
  const card = useDisclosure();
  const query = useAppliancesQuery(useSite().id, { skip: !card.isOpen });
  const [change] = useChangeApplianceMutation();

  const link = useTask(async (appliance: Appliance) => {
    card.close();
    await change({ ...appliance, [field]: sensorId }).unwrap();
    notice(t('sensorEdit.linked', { name: appliance.name }));
  }, notice);

  const choice = (appliance: Appliance) => {
    const replaced = appliance[field];
    return (
      <ListRow
        key={appliance.id}
        icon="fridge-outline"
        label={appliance.name}
        detail={replaced ? t('sensorEdit.replaces', { sensorId: replaced }) : undefined}
        trailing={null}
        onPress={() => link.run(appliance)}
      />
    );
  };

  return (
    <Group title={t('sensorEdit.appliance')}>
      {applianceId && applianceName ? (
        <ListRow
          icon="fridge-outline"
          label={applianceName}
          onPress={() => go.to('ApplianceEdit', { applianceId })}
        />
      ) : (
        <ListRow
          icon="link-variant"
          label={t('sensorEdit.link')}
          detail={t('sensorEdit.linkHelp')}
          busy={link.busy}
          onPress={card.open}
        />
      )}
      {card.isOpen && (
        <BottomCard title={t('sensorEdit.link')} onClose={card.close} flush>
          <QueryState query={query}>{({ appliances }) => appliances.map(choice)}</QueryState>
          <ListRow
            icon="plus"
            label={t('sensorEdit.addAppliance')}
            onPress={() => {
              card.close();
              go.to('ApplianceEdit');
            }}
          />
        </BottomCard>
      )}
    </Group>
  );
}
