import { form } from './form';
import { textField } from './textFields';

export const acknowledgementForm = form({
  note: textField('note', 500, { multiline: true }).required('Say what was done.'),
});
