import { form as formOf, nameField } from '@pennyfrost/domain/schemas';

import { t } from '~common/translations';
import { useCloseOrganisationMutation } from '~features/Account';
import { useMembership } from '~features/CurrentSite';
import { useNotice } from '~ui/hooks';
import { Text } from '~ui/presentation';

import { FormActions, FormCard, TextField, useSaveForm } from '../form';

/** Typing the name shows intent, so case, accents and the curl of an apostrophe do not matter. */
const loosely = { sensitivity: 'base', ignorePunctuation: true } as const;

export function CloseOrganisationCard({ onClose }: { onClose: () => void }) {
  const { id, name } = useMembership().organisation;
  const [closeOrganisation] = useCloseOrganisationMutation();
  const notify = useNotice();
  const form = useSaveForm({
    initialValues: { name: '' },
    schema: formOf({
      name: nameField().test(
        'same',
        () => t('organisation.close.mismatch', { name }),
        (typed) => typed.localeCompare(name, 'en', loosely) === 0,
      ),
    }),
    save: () => closeOrganisation(id).unwrap(),
    onSaved() {
      onClose();
      notify(t('organisation.close.done', { name }));
    },
  });

  return (
    <FormCard form={form} title={t('organisation.close.title', { name })} onClose={onClose}>
      <Text tone="muted">{t('organisation.close.message')}</Text>
      <TextField
        name="name"
        label={t('organisation.name')}
        hint={t('organisation.close.hint')}
        autoCorrect={false}
      />
      <FormActions label={t('organisation.close.confirm')} danger wide />
    </FormCard>
  );
}
