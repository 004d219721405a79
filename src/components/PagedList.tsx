import type {Page} from '@seamlane/contract';
import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {useMemo, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_GAP, GUTTER} from '../utils/theme';
import {QueryView, type QueryState} from './QueryView';
import {Spinner} from './Spinner';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  /** The result of an RTK Query infinite query. */
  query: QueryState<{pages: Page<Item>[]}> & {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => unknown;
  };
  skeleton?: ReactNode;
}

const Separator = () => <View style={styles.separator} />;

/** A virtualized list with loading and failed states, pull to refresh and paging. */
export function PagedList<Item>({query, skeleton, ...listProps}: PagedListProps<Item>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useMemo(
    () => query.currentData?.pages.flatMap(page => page.items),
    [query.currentData],
  );

  async function refreshList() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <QueryView query={query} skeleton={skeleton}>
      {() => (
        <FlashList
          data={items}
          refreshing={isRefreshing}
          onRefresh={refreshList}
          onEndReached={() => query.hasNextPage && query.fetchNextPage()}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={{disabled: true}}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ItemSeparatorComponent={Separator}
          ListFooterComponent={query.isFetchingNextPage ? <Spinner style={styles.content} /> : null}
          {...listProps}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({content: {padding: GUTTER}, separator: {height: CARD_GAP}});
