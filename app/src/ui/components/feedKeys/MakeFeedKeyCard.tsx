import type { NewFeedKey } from '@pennyfrost/domain/api';
import { feedKeyForm } from '@pennyfrost/domain/schemas';

import { t } from '~common/translations';
import { useSite } from '~features/CurrentSite';
import { useMakeFeedKeyMutation } from '~features/FeedKeys';
import { FormActions, FormCard, TextField, useSaveForm } from '~ui/components';

interface MakeFeedKeyCardProps {
  onMade: (made: NewFeedKey) => void;
  onClose: () => void;
}

export function MakeFeedKeyCard({ onMade, onClose }: MakeFeedKeyCardProps) {
  const siteId = useSite().id;
  const [makeFeedKey] = useMakeFeedKeyMutation();

  const form = useSaveForm({
    initialValues: { name: '' },
    schema: feedKeyForm,
    save: ({ name }) => makeFeedKey({ siteId, name }).unwrap(),
    onSaved(made) {
      onClose();
      onMade(made);
    },
  });

  return (
    <FormCard form={form} title={t('feedKeys.make')} onClose={onClose}>
      <TextField name="name" label={t('feedKeys.name')} hint={t('feedKeys.nameHint')} autoFocus />
      <FormActions label={t('feedKeys.confirm')} />
    </FormCard>
  );
}
