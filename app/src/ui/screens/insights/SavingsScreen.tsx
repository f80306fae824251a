import { t } from '~common/translations';
import { useSite } from '~features/CurrentSite';
import { useGetSavingsQuery } from '~features/Insights';
import { EmptyState, ListScreen } from '~ui/components';
import { FindingCard } from '~ui/components/insights';
import { Panel } from '~ui/layouts';
import { Text } from '~ui/presentation';

const emptyLooks = {
  none: { icon: 'check-circle-outline', tone: 'cleared' },
  tooSoon: { icon: 'timer-sand', tone: 'info' },
} as const;

export function SavingsScreen() {
  const site = useSite();
  const savings = useGetSavingsQuery(site.id);
  const { findings, compared = 0, appliances = 0 } = savings.currentData ?? {};
  const verdict = compared > 0 ? 'none' : 'tooSoon';

  return (
    <ListScreen
      title={t('dashboard.links.Savings')}
      subtitle={site.name}
      queries={[savings]}
      items={findings}
      keyOf={({ applianceId, kind }) => `${applianceId}/${kind}`}
      columnWidth={340}
      renderItem={(finding) => <FindingCard finding={finding} />}
      empty={
        <Panel>
          <EmptyState
            {...emptyLooks[verdict]}
            title={t(`savings.${verdict}.title`)}
            message={t(`savings.${verdict}.message`)}
          />
        </Panel>
      }
      footer={
        compared > 0 && (
          <Text variant="caption" align="center">
            {t('savings.basis', { compared, appliances })}
          </Text>
        )
      }
    />
  );
}
