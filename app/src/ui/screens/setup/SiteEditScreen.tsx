import { t } from '~common/translations';
import { useMembership } from '~features/CurrentSite';
import { Screen } from '~ui/components';
import { SiteForm } from '~ui/components/sites';
import { useParams } from '~ui/hooks';

export function SiteEditScreen() {
  const siteId = useParams<'SiteEdit'>()?.siteId;
  const { organisation, sites } = useMembership();
  const site = sites.find(({ id }) => id === siteId);

  return (
    <Screen
      look="editing"
      title={t(site ? 'sites.edit' : 'sites.add')}
      subtitle={organisation.name}
    >
      <SiteForm key={site?.id} site={site} />
    </Screen>
  );
}
