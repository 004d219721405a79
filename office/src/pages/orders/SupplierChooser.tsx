import {Checkbox, Divider, Group, ScrollArea, Stack, Text} from '@mantine/core';
import {useCallbackRef} from '@mantine/hooks';
import {joinDetails} from '@seamlane/client';
import {formatTime, isOfferLive, type OfferState} from '@seamlane/contract';
import {matchingRoutes, type Match} from '@seamlane/contract/matching';
import type {OfficeOrder} from '@seamlane/contract/orders';
import {IconBuildingFactory2} from '@tabler/icons-react';
import {difference, isSubset, union, xor} from 'es-toolkit';
import {memo, useId, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getServerTime} from '../../api/callRoute';
import {useRouteQuery} from '../../api/hooks';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {SearchInput} from '../../components/SearchInput';
import {MatchReasons} from '../matching/MatchReasons';

interface SupplierOptionProps {
  supplier: Match;
  /** The state of this order's earlier offer to the supplier. */
  offerState?: OfferState;
  isSelected: boolean;
  isDisabled: boolean;
  onToggle: (businessId: string) => void;
}

const SupplierOption = memo(function SupplierOption({
  supplier,
  offerState,
  isSelected,
  isDisabled,
  onToggle,
}: SupplierOptionProps) {
  const {t} = useTranslation(['orders', 'labels']);
  const reasonsId = useId();
  const earlierOffer =
    offerState && t(isDisabled ? 'alreadyOffered' : `labels:offerState.${offerState}`);
  const localTime = t('localTime', {time: formatTime(getServerTime(), supplier.timeZone)});
  return (
    <Stack gap={4}>
      <Group gap="0 12px" justify="space-between">
        <Checkbox
          label={supplier.name}
          aria-describedby={reasonsId}
          styles={{label: {fontWeight: 600}}}
          checked={isSelected}
          disabled={isDisabled}
          onChange={() => onToggle(supplier.businessId)}
        />
        <Text size="xs" c="dimmed" pl={32}>
          {joinDetails(earlierOffer, supplier.city, localTime)}
        </Text>
      </Group>
      <MatchReasons id={reasonsId} reasons={supplier.reasons} />
    </Stack>
  );
});

interface SupplierChooserProps {
  order: OfficeOrder;
  selectedIds: string[];
  onChange: (businessIds: string[]) => void;
}

export function SupplierChooser({order, selectedIds, onChange}: SupplierChooserProps) {
  const {t} = useTranslation(['orders', 'matching']);
  const [search, setSearch] = useState('');
  const query = useRouteQuery(
    matchingRoutes.listMatches,
    {params: {orderId: order.orderId}, query: {search}},
    {keepsPreviousData: true},
  );
  const offerStates = new Map(order.threads.map(thread => [thread.businessId, thread.offerState]));
  const liveIds = order.threads
    .filter(thread => isOfferLive(thread.offerState))
    .map(thread => thread.businessId);
  const selectableIds = difference(
    query.data?.items.map(supplier => supplier.businessId) ?? [],
    liveIds,
  );
  const areAllSelected = selectableIds.length > 0 && isSubset(selectedIds, selectableIds);
  const toggleSupplier = useCallbackRef((businessId: string) =>
    onChange(xor(selectedIds, [businessId])),
  );

  return (
    <Stack gap="sm">
      <SearchInput
        data-autofocus
        placeholder={t('searchSuppliers')}
        value={search}
        onSearch={setSearch}
      />
      <Group justify="space-between">
        <Checkbox
          label={t('selectAll')}
          checked={areAllSelected}
          onChange={() =>
            onChange(
              areAllSelected
                ? difference(selectedIds, selectableIds)
                : union(selectedIds, selectableIds),
            )
          }
        />
        <Text size="sm" c="dimmed">
          {t('matching:bestFirst')} · {t('selectedCount', {count: selectedIds.length})}
        </Text>
      </Group>
      <Divider />
      <QueryView query={query}>
        {({items, hasMore}) => (
          <ScrollArea.Autosize mah="44vh" type="auto" m={-4}>
            <Stack p={4} pr="md">
              {items.map(supplier => (
                <SupplierOption
                  key={supplier.businessId}
                  supplier={supplier}
                  offerState={offerStates.get(supplier.businessId)}
                  isSelected={selectedIds.includes(supplier.businessId)}
                  isDisabled={liveIds.includes(supplier.businessId)}
                  onToggle={toggleSupplier}
                />
              ))}
              {items.length === 0 && (
                <EmptyState
                  icon={IconBuildingFactory2}
                  message={t(search ? 'noSuppliers' : 'noApprovedSuppliers')}
                />
              )}
              {hasMore && (
                <Text size="sm" c="dimmed">
                  {t('moreSuppliers')}
                </Text>
              )}
            </Stack>
          </ScrollArea.Autosize>
        )}
      </QueryView>
      <Divider />
    </Stack>
  );
}
