import { FormikProvider, type FormikContextType } from 'formik';
import type { PropsWithChildren } from 'react';

import { useDisclosure } from '~ui/hooks';

import { BottomCard, DiscardCard } from '../cards';

interface FormCardProps<Values> extends PropsWithChildren {
  form: FormikContextType<Values>;
  title: string;
  onClose: () => void;
}

/** A form on a bottom card. Closing the card with unsaved changes asks first. */
export function FormCard<Values>({ form, title, onClose, children }: FormCardProps<Values>) {
  const question = useDisclosure();
  const discard = () => {
    form.resetForm();
    onClose();
  };

  return (
    <BottomCard title={title} onClose={form.dirty ? question.open : onClose}>
      <FormikProvider value={form}>{children}</FormikProvider>
      {question.isOpen && <DiscardCard onDiscard={discard} onClose={question.close} />}
    </BottomCard>
  );
}
