import { INVITATION_DAYS } from '@pennyfrost/domain/access';
import { invitationForm } from '@pennyfrost/domain/schemas';

import { t } from '~common/translations';
import { useMembership } from '~features/CurrentSite';
import { useInviteMutation } from '~features/Team';
import { EmailField, Form, FormActions, Screen, useSaveForm } from '~ui/components';
import { RoleRows } from '~ui/components/team';
import { useGo, useNotice } from '~ui/hooks';
import { FieldGroup, Group } from '~ui/layouts';

export function InviteScreen() {
  const { organisation } = useMembership();
  const [invite] = useInviteMutation();
  const go = useGo();
  const notify = useNotice();
  const form = useSaveForm({
    initialValues: { email: '', role: 'viewer' },
    schema: invitationForm,
    save: (invitation) => invite({ orgId: organisation.id, ...invitation }).unwrap(),
    onSaved({ email }) {
      notify(t('invite.sent', { email }));
      go.back();
    },
  });

  return (
    <Screen look="editing" title={t('invite.title')} subtitle={organisation.name}>
      <Form form={form}>
        <FieldGroup title={t('invite.who')}>
          <EmailField
            autoComplete="off"
            hint={t('invite.note', { days: INVITATION_DAYS })}
            returnKeyType="done"
            onSubmitEditing={undefined}
          />
        </FieldGroup>
        <Group title={t('role.label')}>
          <RoleRows
            value={form.values.role}
            onPick={(role) => void form.setFieldValue('role', role)}
          />
        </Group>
        <FormActions label={t('invite.send')} />
      </Form>
    </Screen>
  );
}
