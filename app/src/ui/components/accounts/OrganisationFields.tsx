import { organisationForm } from '@pennyfrost/domain/schemas';

import { t } from '~common/translations';
import { useCreateOrganisationMutation } from '~features/Account';
import { useOpenSite } from '~features/CurrentSite';
import { getMe } from '~features/Session';

import { TextField, useSaveForm } from '../form';

export function useOrganisationForm(onSaved?: () => void) {
  const [create] = useCreateOrganisationMutation();
  const [rereadAccount] = getMe.useLazyQuery();
  const openSite = useOpenSite();
  return useSaveForm({
    initialValues: { name: '', siteName: '' },
    schema: organisationForm,
    async save(names) {
      const { site } = await create(names).unwrap();
      openSite(site.id, { name: 'Tariff', params: { firstRun: true } });
      // The form stays busy until the app moves on, or a second tap would make a second one.
      await rereadAccount();
    },
    onSaved,
  });
}

export function OrganisationFields() {
  return (
    <>
      <TextField name="name" label={t('organisation.name')} autoCapitalize="words" />
      <TextField
        name="siteName"
        label={t('organisation.siteName')}
        hint={t('organisation.siteHint')}
        autoCapitalize="words"
      />
    </>
  );
}
