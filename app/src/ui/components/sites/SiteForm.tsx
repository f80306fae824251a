import { useMemo } from 'react';

import type { Site } from '@pennyfrost/domain/api';
import { siteForm } from '@pennyfrost/domain/schemas';
import { DEFAULT_TIMEZONE } from '@pennyfrost/domain/time';

import { t } from '~common/translations';
import { useOpenSite, useSite } from '~features/CurrentSite';
import {
  listTimezones,
  timezonePlace,
  useAddSiteMutation,
  useChangeSiteMutation,
} from '~features/Sites';
import { ChoiceField, Form, FormActions, TextField, useSaveForm } from '~ui/components';
import { useGo } from '~ui/hooks';
import { FieldGroup } from '~ui/layouts';

const zoneOption = (zone: string) => ({ value: zone, label: timezonePlace(zone), detail: zone });

/** Changes the site or, given none, adds one and goes on to its tariff. */
export function SiteForm({ site }: { site?: Site }) {
  const go = useGo();
  const openSite = useOpenSite();
  const current = useSite();
  const { orgId, timezone } = site ?? current;
  const [add] = useAddSiteMutation();
  const [change] = useChangeSiteMutation();
  const zones = useMemo(
    () => listTimezones([timezone, DEFAULT_TIMEZONE]).map(zoneOption),
    [timezone],
  );

  const form = useSaveForm({
    initialValues: { name: site?.name ?? '', timezone },
    schema: siteForm,
    save: (fields) =>
      (site ? change({ ...fields, id: site.id }) : add({ ...fields, orgId })).unwrap(),
    onSaved({ id }) {
      go.back();
      if (!site) openSite(id, { name: 'Tariff', params: { firstRun: true } });
    },
  });

  return (
    <Form form={form}>
      <FieldGroup title={t('sites.group')}>
        <TextField name="name" label={t('sites.name')} autoCapitalize="words" />
        <ChoiceField
          name="timezone"
          label={t('sites.timezone')}
          hint={t(
            site && form.values.timezone !== timezone
              ? 'sites.timezoneChanged'
              : 'sites.timezoneHint',
          )}
          options={zones}
        />
      </FieldGroup>
      <FormActions />
    </Form>
  );
}
