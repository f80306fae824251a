import { createContext, use } from 'react';

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

export const NoticeContext = createContext<(text: string, action?: NoticeAction) => void>(
  () => undefined,
);

/** Shows a line in the snackbar, which outlasts a change of screen. */
export const useNotice = () => use(NoticeContext);
