import { codeForm } from '@pennyfrost/domain/schemas';

import { t } from '~common/translations';
import { useSession } from '~features/Session';
import { useSendCodeMutation, useVerifyMutation } from '~features/SignIn';
import { useNotice, useTask } from '~ui/hooks';
import { Row } from '~ui/layouts';

import { Pill } from '../controls';
import { ErrorText } from '../feedback';
import { Form, FormActions, TextField, useSaveForm } from '../form';
import { StepHeading } from './Welcome';

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const [sendCode] = useSendCodeMutation();
  const [verify] = useVerifyMutation();
  const notify = useNotice();
  const form = useSaveForm({
    initialValues: { email, code: '' },
    schema: codeForm,
    save: (proof) => verify(proof).unwrap(),
    onSaved: useSession().signIn,
  });
  const resend = useTask(async () => {
    await sendCode({ email }).unwrap();
    form.resetForm();
    notify(t('signIn.resent'));
  });

  return (
    <Form form={form} disposable>
      <StepHeading title={t('signIn.checkMail')} message={t('signIn.codeSent', { email })} />
      <TextField
        name="code"
        label={t('signIn.code')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        returnKeyType="done"
        autoFocus
      />
      <FormActions label={t('signIn.title')} wide>
        <Row justify="space-around" gap="none" wrap>
          <Pill kind="text" label={t('signIn.resend')} busy={resend.busy} onPress={resend.run} />
          <Pill kind="text" label={t('signIn.changeAddress')} onPress={onBack} />
        </Row>
        <ErrorText message={resend.error} />
      </FormActions>
    </Form>
  );
}
