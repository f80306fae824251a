import { useEffect, useState, type PropsWithChildren } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours, maxContentWidth, radius } from '~common/theme';
import { Surface } from '~ui/presentation';

interface BottomCardLayoutProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
}

export function BottomCardLayout({ label, onClose, children }: BottomCardLayoutProps) {
  const { bottom } = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(80));

  // The modal's own animation is left off: iOS will not present one card while another slides out.
  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);

  return (
    <Modal transparent statusBarTranslucent aria-label={label} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Animated.View
          style={[styles.card, { paddingBottom: bottom, transform: [{ translateY }] }]}
        >
          <Surface value="paper">{children}</Surface>
        </Animated.View>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.outside} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colours.scrim },
  outside: { position: 'absolute', inset: 0 },
  card: {
    zIndex: 1,
    width: '100%',
    maxWidth: maxContentWidth.card,
    maxHeight: '88%',
    alignSelf: 'center',
    backgroundColor: colours.white,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
});
