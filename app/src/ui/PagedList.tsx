import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../platform/queries';
import { Loaded, Spinner } from './Loaded';
import { space } from './theme';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactElement;
}

const Gap = (): ReactNode => <View style={styles.gap} />;

/** A list that fills its screen and loads more near its end. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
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
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && styles.header}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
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
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
  header: { paddingBottom: space.md },
  gap: { height: space.md },
});
