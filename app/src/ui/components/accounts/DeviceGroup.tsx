import type { Device, DeviceList } from '@pennyfrost/domain/api';

import type { Query } from '~common/api';
import { t } from '~common/translations';
import { useSignOutDeviceMutation } from '~features/Account';
import { useFormatMoment } from '~ui/hooks';
import { Group } from '~ui/layouts';

import { ConfirmRow } from '../cards';
import { ListRow } from '../rows';
import { PendingRow } from './PendingRow';
import { RowAction } from './RowAction';

function DeviceRow({ id, name, current, lastUsedAt, receivesPush }: Device) {
  const [signOut] = useSignOutDeviceMutation();
  const formatMoment = useFormatMoment();
  if (current)
    return <ListRow icon="devices" label={name} detail={t('settings.devices.current')} />;

  const status = t('settings.devices.activeAt', { time: formatMoment(lastUsedAt) });
  return (
    <ConfirmRow
      icon="devices"
      label={name}
      detail={receivesPush ? t('settings.devices.notified', { status }) : status}
      trailing={<RowAction label={t('common.remove')} />}
      title={t('settings.devices.question')}
      message={t('settings.devices.message', { name })}
      confirmLabel={t('common.remove')}
      onConfirm={() => signOut(id).unwrap()}
    />
  );
}

export function DeviceGroup({ query }: { query: Query<DeviceList> }) {
  return (
    <Group title={t('settings.devices.title')}>
      <PendingRow query={query} />
      {query.currentData?.devices.map((device) => (
        <DeviceRow key={device.id} {...device} />
      ))}
    </Group>
  );
}
