import { t } from '~common/translations';
import { EmptyState, QueryState, Screen } from '~ui/components';
import {
  DoorTest,
  SensorAppliance,
  SensorDetails,
  SensorReading,
  SensorReporting,
  useLiveSensors,
} from '~ui/components/sensors';
import { useGo, useParams } from '~ui/hooks';

export function SensorEditScreen() {
  const go = useGo();
  const { sensorKey } = useParams<'SensorEdit'>();
  const query = useLiveSensors();
  const sensor = query.currentData?.sensors.find(({ key }) => key === sensorKey);

  return (
    <Screen
      look="editing"
      title={t(sensor ? `sensors.kindInFull.${sensor.kind}` : 'sensorEdit.title')}
      subtitle={sensor?.sensorId}
      queries={[query]}
    >
      <QueryState query={query}>
        {() =>
          sensor ? (
            <>
              <SensorReading sensor={sensor} />
              <SensorAppliance sensor={sensor} />
              {sensor.kind === 'door' && <DoorTest sensor={sensor} />}
              <SensorReporting sensor={sensor} />
              <SensorDetails sensor={sensor} />
            </>
          ) : (
            <EmptyState
              icon="access-point-off"
              title={t('sensorEdit.gone')}
              message={t('sensorEdit.goneHelp')}
              action={{ label: t('sensors.title'), onPress: () => go.to('Sensors') }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
