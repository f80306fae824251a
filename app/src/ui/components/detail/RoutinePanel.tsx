import type { Routine } from '@pennyfrost/domain/api';

import { t } from '~common/translations';
import { useCan } from '~features/CurrentSite';
import { Panel, Stack } from '~ui/layouts';
import { IconText, Text } from '~ui/presentation';

import { LearningControls } from './LearningControls';

const patternIcons = { rests: 'sleep', defrosts: 'snowflake-melt' } as const;

export function RoutinePanel({
  applianceId,
  routine: { learning, learned },
}: {
  applianceId: string;
  routine: Routine;
}) {
  const canConfigure = useCan('configure');
  const inForce = learning ? learned : [];

  return (
    <Panel title={t('routine.title')} gap="m">
      {inForce.map(({ pattern, explanation }) => (
        <Stack key={pattern} gap="xs">
          <IconText
            icon={patternIcons[pattern]}
            variant="label"
            tone="info"
            text={t(`routine.pattern.${pattern}`)}
          />
          <Text variant="detail" tone="muted">
            {explanation}
          </Text>
        </Stack>
      ))}
      {inForce.length === 0 && (
        <Text variant="detail" tone="muted">
          {t(learning ? 'routine.nothingYet' : 'routine.off')}
        </Text>
      )}
      {canConfigure && <LearningControls applianceId={applianceId} learning={learning} />}
    </Panel>
  );
}
