import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { space } from '~common/theme';
import { Block } from '~ui/presentation';

import { Row } from './Row';

interface HeaderLayoutProps extends PropsWithChildren {
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function HeaderLayout({ leading, trailing, children }: HeaderLayoutProps) {
  return (
    <Block fill="plain">
      <SafeAreaView edges={['top', 'left', 'right']}>
        <Row gap="xs" style={[styles.bar, !leading && styles.inset]}>
          {leading}
          <Row grow>{children}</Row>
          {trailing}
        </Row>
      </SafeAreaView>
    </Block>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 58, paddingHorizontal: 6 },
  inset: { paddingLeft: space.l },
});
