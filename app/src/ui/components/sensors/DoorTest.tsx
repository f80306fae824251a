import { View } from 'react-native';

import type { Sensor } from '@pennyfrost/domain/api';

import { t } from '~common/translations';
import { useChangeSensorMutation } from '~features/Sensors';
import { ListRow, SwitchRow } from '~ui/components';
import { useNotice, useTask } from '~ui/hooks';
import { Group } from '~ui/layouts';

const icons = {
  open: 'door-open',
  closed: 'door-closed',
  waiting: 'timer-sand',
} as const;

export function DoorTest({ sensor: { key, inverted, latest } }: { sensor: Sensor }) {
  const [change] = useChangeSensorMutation();
  const invert = useTask(
    (value: boolean) => change({ key, inverted: value }).unwrap(),
    useNotice(),
  );
  const isOpen = latest?.doorOpen ?? null;
  const state = isOpen === null ? 'waiting' : isOpen ? 'open' : 'closed';

  return (
    <Group title={t('doorTest.title')}>
      <View aria-live="polite">
        <ListRow icon={icons[state]} label={t(`doorTest.${state}`)} detail={t('doorTest.help')} />
      </View>
      <SwitchRow
        icon="swap-horizontal"
        label={t('doorTest.invert')}
        detail={t('doorTest.invertHelp')}
        value={inverted}
        busy={invert.busy}
        onChange={invert.run}
      />
    </Group>
  );
}
