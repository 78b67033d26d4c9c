import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {FlashList} from '@shopify/flash-list';
import {Awaiting, type Fetching} from 'components/Awaiting';
import {EmptyState, type EmptyStateProps} from 'components/EmptyState';
import {ListCell} from 'components/ListCell';
import {useWide} from 'lib/useWide';
import {COLUMN, space} from 'theme';
import {ADD_CLEARANCE, Frame, type FrameProps} from './Frame';
import {usePullToRefresh} from './usePullToRefresh';

interface Paging {
  hasNextPage: boolean;
  fetchNextPage(): Promise<unknown>;
}

interface Props<Item> extends FrameProps {
  query?: Fetching & Partial<Paging>;
  /** Undefined while loading. */
  items: readonly Item[] | undefined;
  keyOf(item: Item): string;
  /** Rows are recycled, so a row must keep no state of its own. */
  renderItem(item: Item): ReactElement;
  empty: EmptyStateProps;
  /** Scrolls with the list, above its first row. */
  header?: ReactElement | null;
  /** Sheets that the screen has open. */
  children?: ReactNode;
}

const FROM_THE_TOP = {disabled: true};

/** A list of any length. Give it the result of `usePages` and it loads more near the end. */
export function ListScreen<Item>({
  items,
  keyOf,
  renderItem,
  empty,
  header,
  children,
  ...frame
}: Props<Item>): ReactNode {
  const {query} = frame;
  const wide = useWide();
  const refreshControl = usePullToRefresh(query);
  return (
    <Frame {...frame}>
      <FlashList
        data={items}
        keyExtractor={keyOf}
        CellRendererComponent={ListCell}
        renderItem={({item}) => renderItem(item)}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FROM_THE_TOP}
        onEndReached={() => query?.hasNextPage && !query.isFetching && query.fetchNextPage?.()}
        ListHeaderComponent={header}
        ListEmptyComponent={items ? <EmptyState {...empty} /> : <Awaiting query={query} />}
        ListFooterComponent={
          query?.hasNextPage ? (
            <Awaiting query={{...query, refetch: query.fetchNextPage ?? query.refetch}} />
          ) : null
        }
        contentContainerStyle={[
          !frame.fullWidth && styles.column,
          wide && !header && styles.apart,
          frame.add && styles.clear,
        ]}
      />
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  column: {width: '100%', maxWidth: COLUMN, alignSelf: 'center'},
  apart: {paddingTop: space(3)},
  clear: {paddingBottom: ADD_CLEARANCE},
});
