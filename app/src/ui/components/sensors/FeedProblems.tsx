import type { FeedProblem } from '@pennyfrost/domain/api';

import { t } from '~common/translations';
import { formatAge } from '~features/Clock';
import { EmptyState, ListRow } from '~ui/components';
import { useNow } from '~ui/hooks';
import { Group } from '~ui/layouts';

export function FeedProblemRow({ problem, now }: { problem: FeedProblem; now: number }) {
  const source = t(`connect.sources.${problem.source}.name`);
  const times = t('feedProblems.times', {
    source,
    count: problem.count,
    age: formatAge(problem.lastAt, now),
  });
  return (
    <ListRow
      icon="message-alert-outline"
      label={problem.sender || source}
      detail={`${t('feedProblems.why', { reason: problem.reason })}\n${times}`}
    />
  );
}

export function FeedProblems({ problems }: { problems: FeedProblem[] }) {
  const now = useNow();
  return problems.length === 0 ? (
    <EmptyState
      icon="check-circle-outline"
      tone="cleared"
      title={t('feedProblems.empty')}
      message={t('feedProblems.emptyHelp')}
    />
  ) : (
    <Group title={t('feedProblems.title')}>
      {problems.map((problem) => (
        <FeedProblemRow
          key={`${problem.source} ${problem.sender} ${problem.reason}`}
          problem={problem}
          now={now}
        />
      ))}
    </Group>
  );
}
