import {STALE_AFTER_DAYS, STOCK_FILTERS, type StockFilter} from '@seamlane/contract/stock';
import {xor} from 'es-toolkit';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/Button';
import {ChipTabs} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {FloatingActions} from '../../components/FloatingActions';
import {ListFilters} from '../../components/ListFilters';
import {SearchBar} from '../../components/SearchBar';
import type {Action} from '../../components/SwipeActions';
import {showToast} from '../../components/Toast';
import {usePermission} from '../../context/sessionContext';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import {useOpenScreen} from '../../hooks/useOpenScreen';
import {LIST_QUERY_OPTIONS} from '../../services/api';
import {useGetStockSummaryQuery, useListStockItemsInfiniteQuery} from '../../services/stockApi';
import {Screen} from '../layout/Screen';
import {useStockExport} from '../stockImport/useStockExport';
import {ConfirmStalePrompt, OpenRequestsPrompt} from './components/GridPrompts';
import {ItemGrid} from './components/ItemGrid';
import {SelectionBar} from './components/SelectionBar';

export function StockScreen() {
  const {t} = useTranslation(['stock', 'common']);
  const openScreen = useOpenScreen();
  const canEdit = usePermission('stock.edit');
  const {exportStock} = useStockExport();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<StockFilter>('all');
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const itemsQuery = useListStockItemsInfiniteQuery({search, filter}, LIST_QUERY_OPTIONS);
  const {itemCounts, openRequestCount = 0} = useGetStockSummaryQuery().data ?? {};
  useHardwareBack(selectedIds !== null, () => setSelectedIds(null));

  const importAction: Action = {
    label: t('importSheet'),
    icon: 'file-excel-outline',
    tone: 'success',
    onPress: () => openScreen('StockImport'),
  };

  const toggleItem = useCallback(
    (itemId: string) => setSelectedIds(currentIds => xor(currentIds ?? [], [itemId])),
    [],
  );

  function changeFilter(nextFilter: StockFilter) {
    setFilter(nextFilter);
    setSelectedIds(null);
  }

  function startSelection() {
    setFilter(filter === 'archived' ? 'all' : filter);
    setSelectedIds([]);
  }

  function startExport() {
    showToast('primary', t('exporting'));
    exportStock();
  }

  return (
    <Screen
      isTabRoot
      title={t('common:stock')}
      headerButtons={
        <IconButton
          icon="inbox-outline"
          tone="onPrimary"
          label={openRequestCount > 0 ? t('requestsLabel', {openRequestCount}) : t('requests')}
          badgeCount={openRequestCount}
          onPress={() => openScreen('StockRequests')}
        />
      }
      menuActions={[
        {label: t('confirmMany'), icon: 'check-all', onPress: startSelection},
        {label: t('exportSheet'), icon: 'tray-arrow-down', onPress: startExport},
      ]}>
      <ListFilters>
        <SearchBar placeholder={t('searchPlaceholder')} onSearch={setSearch} />
        <ChipTabs
          value={filter}
          onChange={changeFilter}
          options={STOCK_FILTERS.map(value => ({
            value,
            label: t(`filter.${value}`),
            count: itemCounts?.[value],
          }))}
        />
      </ListFilters>
      <ItemGrid
        key={`${filter} ${search}`}
        query={itemsQuery}
        selectedIds={selectedIds}
        onToggle={toggleItem}
        ListHeaderComponent={
          filter === 'stale' && search === '' ? (
            <ConfirmStalePrompt staleCount={itemCounts?.stale ?? 0} />
          ) : (
            <OpenRequestsPrompt requestCount={openRequestCount} />
          )
        }
        ListEmptyComponent={
          search === '' ? (
            <EmptyState
              icon="hanger"
              message={t(`empty.${filter}`, {dayCount: STALE_AFTER_DAYS})}
              action={canEdit && filter === 'all' ? importAction : undefined}
            />
          ) : (
            <EmptyState icon="magnify" message={t('common:noMatches')} />
          )
        }
      />
      {selectedIds && (
        <SelectionBar
          selectedIds={selectedIds}
          loadedIds={
            itemsQuery.currentData?.pages.flatMap(page => page.items.map(item => item.id)) ?? []
          }
          onChange={setSelectedIds}
        />
      )}
      {canEdit && !selectedIds && (
        <FloatingActions
          label={t('addStock')}
          actions={[
            {
              label: t('newItem'),
              icon: 'tshirt-crew-outline',
              onPress: () => openScreen('NewStockItem'),
            },
            importAction,
          ]}
        />
      )}
    </Screen>
  );
}
