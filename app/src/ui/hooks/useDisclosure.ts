import { useState } from 'react';

/** Whether a card is open. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
