import { emailForm } from '@pennyfrost/domain/schemas';

import { t } from '~common/translations';
import { useSendCodeMutation } from '~features/SignIn';

import { Pill } from '../controls';
import { ErrorText } from '../feedback';
import { EmailField, Form, FormActions, useSaveForm } from '../form';
import { usePasskeySignIn, usePasskeySupport } from './usePasskeys';
import { StepHeading } from './Welcome';

export function EmailStep({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const [sendCode] = useSendCodeMutation();
  const hasPasskeys = usePasskeySupport();
  const passkey = usePasskeySignIn();
  const form = useSaveForm({
    initialValues: { email },
    schema: emailForm,
    async save(address) {
      await sendCode(address).unwrap();
      return address.email;
    },
    onSaved: onSent,
  });
  // A passkey knows whose it is, so the address may be left blank.
  const typedEmail = emailForm.isValidSync(form.values) ? form.values.email : undefined;

  return (
    <Form form={form} disposable>
      <StepHeading title={t('signIn.title')} message={t('signIn.intro')} />
      <EmailField autoComplete="email" />
      <FormActions label={t('signIn.sendCode')} wide>
        {hasPasskeys && (
          <Pill
            kind="outlined"
            icon="fingerprint"
            label={t('signIn.withPasskey')}
            busy={passkey.busy}
            onPress={() => passkey.run(typedEmail)}
          />
        )}
        <ErrorText message={passkey.error} />
      </FormActions>
    </Form>
  );
}
