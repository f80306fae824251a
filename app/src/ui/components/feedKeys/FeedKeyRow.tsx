import type { FeedKey } from '@pennyfrost/domain/api';
import { formatDate } from '@pennyfrost/domain/format';
import { localDate } from '@pennyfrost/domain/time';

import { t } from '~common/translations';
import { useSite } from '~features/CurrentSite';
import { useRevokeFeedKeyMutation } from '~features/FeedKeys';
import { ConfirmCard, ListRow, Pill } from '~ui/components';
import { useDisclosure } from '~ui/hooks';

interface FeedKeyRowProps {
  feedKey: FeedKey;
  onRevoked: () => void;
}

export function FeedKeyRow({ feedKey: { id, name, createdAt }, onRevoked }: FeedKeyRowProps) {
  const question = useDisclosure();
  const [revoke] = useRevokeFeedKeyMutation();
  const date = formatDate(localDate(Date.parse(createdAt), useSite().timezone));

  return (
    <>
      <ListRow
        icon="key-outline"
        label={name}
        detail={t('feedKeys.madeOn', { date })}
        trailing={
          <Pill
            kind="text"
            danger
            label={t('feedKeys.revoke.action')}
            spokenLabel={t('feedKeys.revoke.named', { name })}
            onPress={question.open}
          />
        }
      />
      {question.isOpen && (
        <ConfirmCard
          title={t('feedKeys.revoke.title', { name })}
          message={t('feedKeys.revoke.message')}
          confirmLabel={t('feedKeys.revoke.confirm')}
          danger
          onConfirm={() => revoke(id).unwrap().then(onRevoked)}
          onClose={question.close}
        />
      )}
    </>
  );
}
