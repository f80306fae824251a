import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colours, maxContentWidth, space } from '~common/theme';
import { Surface } from '~ui/presentation';

/** Dark for watching, light for editing. */
export type Look = 'watching' | 'editing';

const grounds = {
  watching: { surface: 'ground', gradient: [colours.groundTop, colours.groundBottom] },
  editing: { surface: 'paper', gradient: [colours.mist, colours.mist] },
} as const;

interface ScreenLayoutProps extends PropsWithChildren {
  look: Look;
  header?: ReactNode;
}

export function ScreenLayout({ look, header, children }: ScreenLayoutProps) {
  const { surface, gradient } = grounds[look];
  return (
    <LinearGradient colors={gradient} style={styles.fill}>
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
        {header}
        <SafeAreaView edges={header ? ['left', 'right'] : undefined} style={styles.fill}>
          <Surface value={surface}>{children}</Surface>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const content = { flexGrow: 1, width: '100%', alignSelf: 'center', padding: space.l } as const;

export const contentStyles = StyleSheet.create({
  watching: { ...content, maxWidth: maxContentWidth.watching, gap: space.m },
  editing: { ...content, maxWidth: maxContentWidth.editing, gap: space.l },
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
