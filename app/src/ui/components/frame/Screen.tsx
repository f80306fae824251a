import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import type { Query } from '~common/api';
import { ScreenLayout, type Look } from '~ui/layouts';

import { Header, type HeaderProps } from './Header';
import { useScrolling } from './useScrolling';

export interface ScreenProps extends HeaderProps, PropsWithChildren {
  look?: Look;
  /** Read again on a pull, and whenever the screen comes back into view. */
  queries?: Query[];
}

export function Screen(props: ScreenProps & { headerless?: boolean }) {
  const { look = 'watching', queries, headerless, children, ...header } = props;
  const scrolling = useScrolling(look, queries);
  return (
    <ScreenLayout look={look} header={!headerless && <Header {...header} />}>
      <ScrollView {...scrolling}>{children}</ScrollView>
    </ScreenLayout>
  );
}
