import type { ComponentProps } from 'react';

import { useDisclosure } from '~ui/hooks';

import { ListRow, type ListRowProps } from '../rows';
import { ConfirmCard } from './ConfirmCard';

type ConfirmRowProps = Omit<ListRowProps, 'onPress'> &
  Pick<ComponentProps<typeof ConfirmCard>, 'title' | 'message' | 'confirmLabel' | 'onConfirm'>;

/** A row that asks before it acts. */
export function ConfirmRow({ title, message, confirmLabel, onConfirm, ...row }: ConfirmRowProps) {
  const card = useDisclosure();
  const question = { title, message, confirmLabel, onConfirm };
  return (
    <>
      <ListRow {...row} onPress={card.open} />
      {card.isOpen && <ConfirmCard {...question} danger={row.danger} onClose={card.close} />}
    </>
  );
}
