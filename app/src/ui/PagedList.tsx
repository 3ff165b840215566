import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../platform/queries';
import { ListSkeleton } from './ListSkeleton';
import { Loaded, Spinner } from './Loaded';
import { space } from './theme';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactElement;
  columnCount?: number;
}

const CELL_PADDING = space.md / 2;

/** A list that fills its screen and loads more near its end. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  columnCount = 1,
}: PagedListProps<Item>): ReactNode {
  const [pulled, setPulled] = useState(false);

  function refresh(): void {
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  }

  async function loadMore(): Promise<void> {
    // Asking for a page cancels a refetch under way, so let that finish first.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      // FlashList would keep the row heights of the previous column count.
      key={columnCount}
      data={query.data}
      keyExtractor={(item) => item.id}
      numColumns={columnCount}
      renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && styles.header}
      ListEmptyComponent={
        <View style={styles.cell}>
          <Loaded query={query} placeholder={<ListSkeleton />}>
            {() => empty}
          </Loaded>
        </View>
      }
      ListFooterComponent={query.isFetchingNextPage ? Spinner : null}
      onEndReached={() => query.hasNextPage && void loadMore()}
      onEndReachedThreshold={1}
      refreshing={pulled && query.isFetching}
      onRefresh={refresh}
      // New items come at the top, where they should be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: space.lg - CELL_PADDING,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  header: { paddingHorizontal: CELL_PADDING, paddingBottom: space.md },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingBottom: space.md },
});
