import {Checkbox, Divider, Group, ScrollArea, Stack, Text, TextInput} from '@mantine/core';
import {useDebouncedState} from '@mantine/hooks';
import {formatTime, isOfferLive, type OfferState} from '@seamlane/contract';
import type {OfficeOrder} from '@seamlane/contract/orders';
import {profileRoutes, type Supplier} from '@seamlane/contract/profiles';
import {IconBuildingFactory2, IconSearch} from '@tabler/icons-react';
import {compact, difference, isSubset, union, xor} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {getServerTime} from '../../api/callRoute';
import {useRouteQuery} from '../../api/hooks';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';

interface SupplierOptionProps {
  supplier: Supplier;
  /** The state of this order's earlier offer to the supplier. */
  offerState?: OfferState;
  isSelected: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

function SupplierOption({
  supplier,
  offerState,
  isSelected,
  isDisabled,
  onToggle,
}: SupplierOptionProps) {
  const {t} = useTranslation(['orders', 'labels']);
  const earlierOffer =
    offerState && t(isDisabled ? 'alreadyOffered' : `labels:offerState.${offerState}`);
  const localTime = t('localTime', {time: formatTime(getServerTime(), supplier.timeZone)});
  return (
    <Checkbox
      label={supplier.name}
      description={compact([supplier.profile.city, localTime, earlierOffer]).join(' · ')}
      styles={{label: {fontWeight: 600}}}
      checked={isSelected}
      disabled={isDisabled}
      onChange={onToggle}
    />
  );
}

interface SupplierChooserProps {
  order: OfficeOrder;
  selectedIds: string[];
  onChange: (businessIds: string[]) => void;
}

export function SupplierChooser({order, selectedIds, onChange}: SupplierChooserProps) {
  const {t} = useTranslation('orders');
  const [search, setSearch] = useDebouncedState('', 250);
  const query = useRouteQuery(
    profileRoutes.listSuppliers,
    {query: {search, limit: 100}},
    {keepsPreviousData: true},
  );
  const offerStates = new Map(order.threads.map(thread => [thread.businessId, thread.offerState]));
  const liveIds = order.threads
    .filter(thread => isOfferLive(thread.offerState))
    .map(thread => thread.businessId);
  const selectableIds = difference(query.data?.items.map(supplier => supplier.id) ?? [], liveIds);
  const areAllSelected = selectableIds.length > 0 && isSubset(selectedIds, selectableIds);

  return (
    <Stack gap="sm">
      <TextInput
        data-autofocus
        type="search"
        aria-label={t('searchSuppliers')}
        placeholder={t('searchSuppliers')}
        leftSection={<IconSearch aria-hidden size={16} />}
        maxLength={100}
        onChange={event => setSearch(event.target.value)}
        // Enter would otherwise submit the surrounding form and send the offer.
        onKeyDown={event => event.key === 'Enter' && event.preventDefault()}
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
          {t('selectedCount', {count: selectedIds.length})}
        </Text>
      </Group>
      <Divider />
      <QueryView query={query}>
        {({items, nextCursor}) => (
          <ScrollArea.Autosize mah="38vh" type="auto" m={-4}>
            <Stack gap="sm" p={4}>
              {items.map(supplier => (
                <SupplierOption
                  key={supplier.id}
                  supplier={supplier}
                  offerState={offerStates.get(supplier.id)}
                  isSelected={selectedIds.includes(supplier.id)}
                  isDisabled={liveIds.includes(supplier.id)}
                  onToggle={() => onChange(xor(selectedIds, [supplier.id]))}
                />
              ))}
              {items.length === 0 && (
                <EmptyState icon={IconBuildingFactory2} message={t('noSuppliers')} />
              )}
              {nextCursor && (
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
