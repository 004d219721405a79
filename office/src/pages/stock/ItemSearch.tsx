import {Button, Group, Stack} from '@mantine/core';
import {stockRoutes} from '@seamlane/contract/stock';
import {IconClipboardCheck, IconHanger} from '@tabler/icons-react';
import {intersection, pick} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteQuery} from '../../api/hooks';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/list/PagedList';
import {useListParams} from '../../components/list/useListParams';
import {CheckModal} from './CheckModal';
import {ItemTable} from './ItemTable';
import {StockFilters} from './StockFilters';

export function ItemSearch() {
  const {t} = useTranslation('stock');
  const {params} = useListParams();
  const filters = pick(params, ['search', 'category', 'businessId', 'minAvailable']);
  const itemsQuery = useRouteQuery(
    stockRoutes.searchOfficeStock,
    {query: {...filters, cursor: params.cursor}},
    {keepsPreviousData: true},
  );
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [isRequestingCheck, setIsRequestingCheck] = useState(false);
  // An item that a new search hides is not asked about.
  const selectedIds = intersection(checkedIds, itemsQuery.data?.items.map(item => item.id) ?? []);
  const isFiltered = Object.values(filters).some(Boolean);

  return (
    <Stack>
      <StockFilters isFiltered={isFiltered} />
      <PagedList
        query={itemsQuery}
        emptyState={
          <EmptyState icon={IconHanger} message={t(isFiltered ? 'noMatchingItems' : 'noItems')} />
        }>
        {items => (
          <ItemTable
            items={items}
            pricedQty={Number(filters.minAvailable ?? 0)}
            selectedIds={selectedIds}
            onSelect={setCheckedIds}
          />
        )}
      </PagedList>
      {selectedIds.length > 0 && (
        <Group pos="sticky" bottom={16} mx="auto" style={{zIndex: 2}}>
          <Button
            size="md"
            leftSection={<IconClipboardCheck aria-hidden size={18} />}
            onClick={() => setIsRequestingCheck(true)}>
            {t('askSelected', {itemCount: selectedIds.length})}
          </Button>
        </Group>
      )}
      {isRequestingCheck && (
        <CheckModal
          itemIds={selectedIds}
          onSent={() => setCheckedIds([])}
          onClose={() => setIsRequestingCheck(false)}
        />
      )}
    </Stack>
  );
}
