import type { PasskeyList } from '@pennyfrost/domain/api';

import type { Query } from '~common/api';
import { t } from '~common/translations';
import { useRemovePasskeyMutation } from '~features/Passkeys';
import { useFormatMoment } from '~ui/hooks';
import { Group } from '~ui/layouts';

import { ConfirmRow } from '../cards';
import { ListRow } from '../rows';
import { PendingRow } from './PendingRow';
import { RowAction } from './RowAction';
import { useAddPasskey, usePasskeySupport } from './usePasskeys';

export function PasskeyGroup({ query }: { query: Query<PasskeyList> }) {
  const [remove] = useRemovePasskeyMutation();
  const isSupported = usePasskeySupport();
  const add = useAddPasskey();
  const formatMoment = useFormatMoment();

  return (
    <Group title={t('passkeys.title')} footer={t('passkeys.about')}>
      <PendingRow query={query} />
      {query.currentData?.passkeys.map(({ id, name, createdAt, lastUsedAt }) => (
        <ConfirmRow
          key={id}
          icon="fingerprint"
          label={name}
          detail={t(lastUsedAt ? 'passkeys.usedAt' : 'passkeys.addedAt', {
            time: formatMoment(lastUsedAt ?? createdAt),
          })}
          trailing={<RowAction label={t('common.remove')} />}
          title={t('passkeys.remove.title')}
          message={t('passkeys.remove.message', { name })}
          confirmLabel={t('common.remove')}
          onConfirm={() => remove(id).unwrap()}
        />
      ))}
      {isSupported && (
        <ListRow
          icon="plus"
          label={t('passkeys.add')}
          trailing={null}
          busy={add.busy}
          onPress={add.run}
        />
      )}
      {isSupported === false && (
        <ListRow
          icon="fingerprint-off"
          label={t('passkeys.unavailable')}
          detail={t('passkeys.codesWork')}
        />
      )}
    </Group>
  );
}
