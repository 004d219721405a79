import {Card} from '@mantine/core';
import type {ReactNode} from 'react';
import {QueryView, type QueryState} from '../QueryView';
import {Pager} from './Pager';

interface PagedListProps<Item> {
  query: QueryState<{items: Item[]; nextCursor?: string | null}>;
  emptyState?: ReactNode;
  children: (items: Item[]) => ReactNode;
}

/** One page of a list in a card, with its loading, failed and empty states and its pager. */
export function PagedList<Item>({query, emptyState, children}: PagedListProps<Item>) {
  return (
    <QueryView query={query}>
      {({items, nextCursor = null}) => (
        <>
          <Card padding={0}>{items.length > 0 ? children(items) : emptyState}</Card>
          <Pager nextCursor={nextCursor} />
        </>
      )}
    </QueryView>
  );
}
