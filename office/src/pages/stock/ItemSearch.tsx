import {Button, Group, Stack} from '@mantine/core';
import {stockRoutes} from '@seamlane/contract/stock';
import {IconClipboardCheck, IconHanger} from '@tabler/icons-react';
import {intersection, pick} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteQuery} from '../../api/hooks';
import {EmptyState} from '../../components/EmptyState';
import {Pager} from '../../components/list/Pager';
import {useListParams} from '../../components/list/useListParams';
import {QueryView} from '../../components/QueryView';
import {CheckModal} from './CheckModal';
import {ItemTable} from './ItemTable';
import {StockFilters} from './StockFilters';

export function ItemSearch() {
  const {t} = useTranslation('stock');
  const query = pick(useListParams().params, [
    'search',
    'category',
    'businessId',
    'minAvailable',
    'cursor',
  ]);
  const itemsQuery = useRouteQuery(
    stockRoutes.searchOfficeStock,
    {query},
    {keepsPreviousData: true},
  );
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [isAsking, setIsAsking] = useState(false);
  // An item that a new search hides is not asked about.
  const selectedIds = intersection(tickedIds, itemsQuery.data?.items.map(item => item.id) ?? []);
  const isFiltered = Object.values(query).some(Boolean);

  return (
    <Stack>
      <StockFilters />
      <QueryView query={itemsQuery}>
        {({items, nextCursor}) => (
          <>
            {items.length === 0 ? (
              <EmptyState
                icon={IconHanger}
                message={t(isFiltered ? 'noMatchingItems' : 'noItems')}
              />
            ) : (
              <ItemTable
                items={items}
                pricedQty={Number(query.minAvailable ?? 0)}
                selectedIds={selectedIds}
                onSelect={setTickedIds}
              />
            )}
            <Pager nextCursor={nextCursor} />
          </>
        )}
      </QueryView>
      {selectedIds.length > 0 && (
        <Group pos="sticky" bottom={16} justify="center">
          <Button
            size="md"
            leftSection={<IconClipboardCheck aria-hidden size={18} />}
            onClick={() => setIsAsking(true)}>
            {t('askSelected', {itemCount: selectedIds.length})}
          </Button>
        </Group>
      )}
      {isAsking && (
        <CheckModal
          itemIds={selectedIds}
          onSent={() => setTickedIds([])}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Stack>
  );
}
