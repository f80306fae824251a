import { t } from '~common/translations';
import { useTask } from '~ui/hooks';
import { Row } from '~ui/layouts';
import { Text } from '~ui/presentation';

import { Pill } from '../controls';
import { ErrorText } from '../feedback';
import { BottomCard } from './BottomCard';

interface ConfirmCardProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The card closes once this has finished, and shows the error if it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export type Confirmation = Omit<ConfirmCardProps, 'onClose'>;

export function ConfirmCard(props: ConfirmCardProps) {
  const { title, message, confirmLabel, cancelLabel, danger, onConfirm, onClose } = props;
  const confirm = useTask(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <BottomCard title={title} onClose={onClose}>
      <Text tone="muted">{message}</Text>
      <ErrorText message={confirm.error} />
      <Row justify="flex-end" wrap>
        <Pill kind="outlined" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        <Pill label={confirmLabel} danger={danger} busy={confirm.busy} onPress={confirm.run} />
      </Row>
    </BottomCard>
  );
}
