import type { Appliance } from '@pennyfrost/domain/api';

import { t } from '~common/translations';
import { useDeleteApplianceMutation } from '~features/Appliances';
import { ConfirmPill } from '~ui/components';
import { useGo, useNotice } from '~ui/hooks';

interface DeleteApplianceProps {
  appliance: Appliance;
  onDeleted: () => void;
}

export function DeleteAppliance({ appliance: { id, name }, onDeleted }: DeleteApplianceProps) {
  const go = useGo();
  const notice = useNotice();
  const [deleteAppliance] = useDeleteApplianceMutation();

  async function confirm() {
    await deleteAppliance(id).unwrap();
    onDeleted();
    notice(t('applianceEdit.deleted', { name }));
    go.resetTo('Appliances');
  }

  return (
    <ConfirmPill
      label={t('common.delete')}
      title={t('applianceEdit.delete.title', { name })}
      message={t('applianceEdit.delete.message')}
      confirmLabel={t('applianceEdit.delete.confirm')}
      onConfirm={confirm}
    />
  );
}
