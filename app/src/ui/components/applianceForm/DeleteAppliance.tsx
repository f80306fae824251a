import type { Appliance } from '@pennyfrost/domain/api';

import { t } from '~common/translations';
import { useDeleteApplianceMutation } from '~features/Appliances';
import { ConfirmCard, Pill } from '~ui/components';
import { useDisclosure, useGo, useNotice } from '~ui/hooks';

interface DeleteApplianceProps {
  appliance: Appliance;
  onDeleted: () => void;
}

export function DeleteAppliance({ appliance: { id, name }, onDeleted }: DeleteApplianceProps) {
  const go = useGo();
  const notice = useNotice();
  const question = useDisclosure();
  const [deleteAppliance] = useDeleteApplianceMutation();

  async function confirm() {
    await deleteAppliance(id).unwrap();
    onDeleted();
    notice(t('applianceEdit.deleted', { name }));
    go.resetTo('Appliances');
  }

  return (
    <>
      <Pill kind="text" danger label={t('common.delete')} onPress={question.open} />
      {question.isOpen && (
        <ConfirmCard
          title={t('applianceEdit.delete.title', { name })}
          message={t('applianceEdit.delete.message')}
          confirmLabel={t('applianceEdit.delete.confirm')}
          danger
          onConfirm={confirm}
          onClose={question.close}
        />
      )}
    </>
  );
}
