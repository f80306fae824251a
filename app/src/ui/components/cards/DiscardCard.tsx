import { t } from '~common/translations';

import { ConfirmCard } from './ConfirmCard';

export function DiscardCard({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}) {
  return (
    <ConfirmCard
      title={t('form.discard.title')}
      message={t('form.discard.message')}
      confirmLabel={t('form.discard.confirm')}
      cancelLabel={t('form.discard.keep')}
      danger
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
