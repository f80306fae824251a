import { useCallback, useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { maxContentWidth } from '~common/theme';
import { NoticeContext, type NoticeAction } from '~ui/hooks';

interface Notice {
  id: number;
  text: string;
  action?: NoticeAction;
  visible: boolean;
}

export function NoticeContainer({ children }: PropsWithChildren) {
  const [notice, setNotice] = useState<Notice>({ id: 0, text: '', visible: false });
  const show = useCallback(
    (text: string, action?: NoticeAction) =>
      setNotice(({ id }) => ({ id: id + 1, text, action, visible: true })),
    [],
  );

  return (
    <NoticeContext value={show}>
      {children}
      {notice.visible && (
        <Snackbar
          key={notice.id}
          visible
          action={notice.action}
          duration={notice.action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
          onDismiss={() => setNotice((shown) => ({ ...shown, visible: false }))}
          wrapperStyle={[styles.aboveTabs, !notice.action && styles.untouchable]}
        >
          {notice.text}
        </Snackbar>
      )}
    </NoticeContext>
  );
}

const styles = StyleSheet.create({
  aboveTabs: { bottom: 60, maxWidth: maxContentWidth.card, alignSelf: 'center' },
  untouchable: { pointerEvents: 'none' },
});
