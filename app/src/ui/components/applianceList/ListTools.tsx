import { t } from '~common/translations';
import { useCan } from '~features/CurrentSite';
import type { Ranking } from '~features/Usage';
import { Pill } from '~ui/components';
import { useGo } from '~ui/hooks';
import { Row } from '~ui/layouts';

export function ListTools({
  ranking,
  onRank,
}: {
  ranking: Ranking;
  onRank: (next: Ranking) => void;
}) {
  const go = useGo();
  const canAdd = useCan('configure');
  return (
    <Row justify="space-between" wrap>
      <Pill
        kind="outlined"
        icon="sort-descending"
        label={t(`applianceList.sort.${ranking}`)}
        spokenLabel={t(`applianceList.sortSpoken.${ranking}`)}
        onPress={() => onRank(ranking === 'cost' ? 'energy' : 'cost')}
      />
      {canAdd && (
        <Pill
          kind="outlined"
          icon="plus"
          label={t('common.add')}
          spokenLabel={t('dashboard.empty.action')}
          onPress={() => go.to('ApplianceEdit')}
        />
      )}
    </Row>
  );
}
