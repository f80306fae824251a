import { space } from '~common/theme';
import { t } from '~common/translations';
import { useRelearnMutation, useSetLearningMutation } from '~features/Routine';
import { ConfirmRow, SwitchRow } from '~ui/components';
import { useNotice, useTask } from '~ui/hooks';
import { Stack } from '~ui/layouts';

export function LearningControls({
  applianceId,
  learning,
}: {
  applianceId: string;
  learning: boolean;
}) {
  const [setLearning] = useSetLearningMutation();
  const [relearn] = useRelearnMutation();
  const notice = useNotice();
  const toggle = useTask(
    (on: boolean) => setLearning({ applianceId, learning: on }).unwrap(),
    notice,
  );

  async function relearnRoutine() {
    await relearn(applianceId).unwrap();
    notice(t('routine.relearn.done'));
  }

  return (
    <Stack gap="none" style={{ marginBottom: -space.s }}>
      <SwitchRow
        label={t('routine.switch')}
        value={learning}
        busy={toggle.busy}
        onChange={toggle.run}
      />
      {learning && (
        <ConfirmRow
          label={t('routine.relearn.action')}
          detail={t('routine.relearn.detail')}
          title={t('routine.relearn.title')}
          message={t('routine.relearn.message')}
          confirmLabel={t('routine.relearn.action')}
          onConfirm={relearnRoutine}
        />
      )}
    </Stack>
  );
}
