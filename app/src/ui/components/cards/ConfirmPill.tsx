import { useDisclosure } from '~ui/hooks';

import { Pill, type PillProps } from '../controls';
import { ConfirmCard, type Confirmation } from './ConfirmCard';

type ConfirmPillProps = Pick<PillProps, 'label' | 'spokenLabel'> & Omit<Confirmation, 'danger'>;

/** A button for a destructive action, which opens a confirmation card first. */
export function ConfirmPill({ label, spokenLabel, ...confirmation }: ConfirmPillProps) {
  const card = useDisclosure();

  return (
    <>
      <Pill kind="text" danger label={label} spokenLabel={spokenLabel} onPress={card.open} />
      {card.isOpen && <ConfirmCard {...confirmation} danger onClose={card.close} />}
    </>
  );
}
