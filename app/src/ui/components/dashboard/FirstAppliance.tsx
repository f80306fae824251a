import { t } from '~common/translations';
import { useCan } from '~features/CurrentSite';
import { EmptyState } from '~ui/components';
import { useGo } from '~ui/hooks';
import { Panel } from '~ui/layouts';

export function FirstAppliance() {
  const go = useGo();
  const canAdd = useCan('configure');
  const add = { label: t('dashboard.empty.action'), onPress: () => go.to('ApplianceEdit') };

  return (
    <Panel>
      <EmptyState
        icon="fridge-outline"
        title={t('dashboard.empty.title')}
        message={t(canAdd ? 'dashboard.empty.message' : 'dashboard.empty.viewerMessage')}
        action={canAdd ? { ...add, icon: 'plus' } : undefined}
      />
    </Panel>
  );
}
