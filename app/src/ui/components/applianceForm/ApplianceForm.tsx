import type { Appliance } from '@pennyfrost/domain/api';
import { applianceForm } from '@pennyfrost/domain/schemas';

import { t } from '~common/translations';
import { useAddApplianceMutation, useChangeApplianceMutation } from '~features/Appliances';
import { useSite } from '~features/CurrentSite';
import { Form, FormActions, TextField, useSaveForm } from '~ui/components';
import { SensorLinkRows } from '~ui/components/sensors';
import { useGo } from '~ui/hooks';
import { FieldGroup } from '~ui/layouts';

import { DeleteAppliance } from './DeleteAppliance';
import { RangeFields } from './RangeFields';

/** Changes the appliance or, given none, adds one to the current site. */
export function ApplianceForm({ appliance }: { appliance?: Appliance }) {
  const go = useGo();
  const siteId = useSite().id;
  const [add] = useAddApplianceMutation();
  const [change] = useChangeApplianceMutation();

  const form = useSaveForm({
    initialValues: {
      name: appliance?.name ?? '',
      type: appliance?.type ?? 'chilled_fridge',
      minC: String(appliance?.minC ?? ''),
      maxC: String(appliance?.maxC ?? ''),
      tempSensorId: appliance?.tempSensorId ?? null,
      doorSensorId: appliance?.doorSensorId ?? null,
      plugSensorId: appliance?.plugSensorId ?? null,
    },
    schema: applianceForm,
    save: (fields) =>
      (appliance ? change({ ...fields, id: appliance.id }) : add({ ...fields, siteId })).unwrap(),
    onSaved({ id }) {
      // Going back first leaves the form out of the history.
      go.back();
      go.to('ApplianceDetail', { applianceId: id });
    },
  });

  return (
    <Form form={form}>
      <FieldGroup title={t('applianceEdit.group')}>
        <TextField name="name" label={t('applianceEdit.name')} />
        <RangeFields />
      </FieldGroup>
      <SensorLinkRows applianceId={appliance?.id} />
      <FormActions>
        {appliance && <DeleteAppliance appliance={appliance} onDeleted={() => form.resetForm()} />}
      </FormActions>
    </Form>
  );
}
