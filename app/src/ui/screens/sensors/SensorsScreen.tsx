import { useState } from 'react';

import { t } from '~common/translations';
import { useSite } from '~features/CurrentSite';
import { Pill, QueryState, Screen, SegmentedTabs } from '~ui/components';
import {
  FeedProblems,
  SensorGroups,
  useLiveFeedProblems,
  useLiveSensors,
} from '~ui/components/sensors';
import { useGo } from '~ui/hooks';

const counted = (label: string, items: unknown[] = []) =>
  items.length > 0 ? `${label} (${items.length})` : label;

export function SensorsScreen() {
  const go = useGo();
  const site = useSite();
  const heard = useLiveSensors();
  const rejected = useLiveFeedProblems();
  const [tab, setTab] = useState<'heard' | 'rejected'>('heard');
  const connect = {
    icon: 'plus',
    label: t('connect.title'),
    onPress: () => go.to('ConnectSensors'),
  } as const;

  return (
    <Screen
      look="editing"
      title={t('sensors.title')}
      subtitle={site.name}
      action={connect}
      queries={[heard, rejected]}
    >
      <SegmentedTabs
        label={t('sensors.show')}
        value={tab}
        onChange={setTab}
        options={[
          { value: 'heard', label: counted(t('sensors.title'), heard.currentData?.sensors) },
          {
            value: 'rejected',
            label: counted(t('sensors.rejected'), rejected.currentData?.problems),
          },
        ]}
      />
      {tab === 'heard' ? (
        <QueryState query={heard}>{({ sensors }) => <SensorGroups sensors={sensors} />}</QueryState>
      ) : (
        <QueryState query={rejected}>
          {({ problems }) => <FeedProblems problems={problems} />}
        </QueryState>
      )}
      {heard.currentData?.sensors.length === 0 && <Pill {...connect} />}
    </Screen>
  );
}
