import type { FeedKey } from '@pennyfrost/domain/api';
import { formatDate } from '@pennyfrost/domain/format';
import { localDate } from '@pennyfrost/domain/time';
import { t } from '~common/translations';
import { useSite } from '~features/CurrentSite';
import { useRevokeFeedKeyMutation } from '~features/FeedKeys';
import { ConfirmPill, ListRow } from '~ui/components';

interface FeedKeyRowProps {
  feedKey: FeedKey;
  onRevoked: () => void;
}

export function FeedKeyRow({ feedKey: { id, name, createdAt }, onRevoked }: FeedKeyRowProps) {
  const [revoke] = useRevokeFeedKeyMutation();
  const date = formatDate(localDate(Date.parse(createdAt), useSite().timezone));

  return (
    <ListRow
      icon="key-outline"
      label={name}
      detail={t('feedKeys.madeOn', { date })}
      trailing={
        <ConfirmPill
          label={t('feedKeys.revoke.action')}
          spokenLabel={t('feedKeys.revoke.named', { name })}
          title={t('feedKeys.revoke.title', { name })}
          message={t('feedKeys.revoke.message')}
          confirmLabel={t('feedKeys.revoke.confirm')}
          onConfirm={() => revoke(id).unwrap().then(onRevoked)}
        />
      }
    />
  );
}
