import { t } from '~common/translations';
import { Form, FormActions, Screen } from '~ui/components';
import {
  AccountGroup,
  JoiningGroup,
  OrganisationFields,
  StepHeading,
  useOrganisationForm,
} from '~ui/components/accounts';
import { FieldGroup } from '~ui/layouts';

export function CreateOrganisationScreen() {
  const form = useOrganisationForm();
  return (
    <Screen look="editing" title={t('organisation.create')}>
      <StepHeading title={t('organisation.welcome')} message={t('organisation.intro')} />
      <Form form={form} disposable>
        <FieldGroup title={t('organisation.group')}>
          <OrganisationFields />
        </FieldGroup>
        <FormActions label={t('organisation.create')} wide />
      </Form>
      <JoiningGroup />
      <AccountGroup />
    </Screen>
  );
}
