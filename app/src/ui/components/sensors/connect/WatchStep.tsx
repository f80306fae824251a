import type { FeedProblem, Sensor } from '@pennyfrost/domain/api';
import { RECENT_FOR } from '@pennyfrost/domain/readings';

import { t } from '~common/translations';
import { ListRow } from '~ui/components';
import { useGo, useNow } from '~ui/hooks';
import { Group } from '~ui/layouts';

import { FeedProblemRow } from '../FeedProblems';

interface WatchStepProps {
  sensors: Sensor[];
  /** The newest problem with the source that is being connected. */
  problem: FeedProblem | undefined;
}

export function WatchStep({ sensors, problem }: WatchStepProps) {
  const go = useGo();
  const now = useNow();
  const count = sensors.filter(({ latest }) => latest).length;

  return (
    <Group title={t('connect.stepWatch')}>
      {count === 0 ? (
        <ListRow
          icon="access-point"
          label={t('connect.listening')}
          detail={t('connect.listeningHelp')}
        />
      ) : (
        <ListRow
          icon="access-point-check"
          label={t('connect.heard', { count })}
          detail={t('connect.linkThem')}
          onPress={() => go.to('Sensors')}
        />
      )}
      {problem && now - Date.parse(problem.lastAt) < RECENT_FOR && (
        <FeedProblemRow problem={problem} now={now} />
      )}
    </Group>
  );
}
