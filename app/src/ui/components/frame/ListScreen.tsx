import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { space } from '~common/theme';
import { ScreenLayout, Stack, useLayout } from '~ui/layouts';

import { QueryPending } from '../feedback';
import { Header } from './Header';
import type { ScreenProps } from './Screen';
import { useScrolling } from './useScrolling';

interface ListScreenProps<Item> extends ScreenProps {
  /** Undefined until the first of `queries` has answered. */
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  empty?: ReactElement;
  footer?: ReactNode;
  /** Makes a grid with as many columns as fit at this width, and at least `minColumns`. */
  columnWidth?: number;
  minColumns?: number;
  onEndReached?: () => void;
}

/** A screen that draws only the items in view. Children go above the list. */
export function ListScreen<Item>(props: ListScreenProps<Item>) {
  const {
    look = 'watching',
    queries,
    items,
    renderItem,
    columnWidth = Infinity,
    minColumns = 1,
  } = props;
  const scrolling = useScrolling(look, queries);
  const span = useLayout().contentWidth + space.m;
  const columns = Math.max(minColumns, Math.floor(span / (columnWidth + space.m)));
  const cell = columns > 1 && { width: span / columns - space.m, flexShrink: 1 };

  return (
    <ScreenLayout
      look={look}
      header={<Header title={props.title} subtitle={props.subtitle} action={props.action} />}
    >
      <FlatList
        {...scrolling}
        key={columns}
        numColumns={columns}
        columnWrapperStyle={columns > 1 ? { gap: space.m } : undefined}
        initialNumToRender={6}
        windowSize={3}
        data={items}
        keyExtractor={props.keyOf}
        renderItem={({ item, index }) => <View style={cell}>{renderItem(item, index)}</View>}
        onEndReached={props.onEndReached}
        ListHeaderComponent={props.children ? <Stack>{props.children}</Stack> : null}
        ListFooterComponent={props.footer ? <Stack>{props.footer}</Stack> : null}
        ListEmptyComponent={items ? props.empty : <QueryPending query={queries?.[0]} />}
      />
    </ScreenLayout>
  );
}
