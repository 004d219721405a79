import {Radio, ScrollArea, Stack, Text} from '@mantine/core';
import {joinDetails} from '@seamlane/client';
import {useStockText} from '@seamlane/client/stock';
import {orderRoutes, type OfficeOrderSummary} from '@seamlane/contract/orders';
import {compact, uniqBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteQuery} from '../../api/hooks';
import {QueryView} from '../../components/QueryView';
import {SearchInput} from '../../components/SearchInput';

const ORDERS_PER_STATUS = 10;

interface ConfirmedOrderPickerProps {
  /** The supplier whose orders are listed until the user searches. */
  businessId: string;
  error?: string;
  onSelect: (orderId: string) => void;
}

export function ConfirmedOrderPicker({businessId, error, onSelect}: ConfirmedOrderPickerProps) {
  const {t} = useTranslation('stock');
  const {formatUnits} = useStockText();
  const [search, setSearch] = useState('');
  const [selection, setSelection] = useState<OfficeOrderSummary>();
  const query = {
    search,
    businessId: search === '' ? businessId : undefined,
    limit: ORDERS_PER_STATUS,
  };
  const options = {keepsPreviousData: true};
  const accepted = useRouteQuery(
    orderRoutes.listOfficeOrders,
    {query: {...query, status: 'accepted'}},
    options,
  );
  const started = useRouteQuery(
    orderRoutes.listOfficeOrders,
    {query: {...query, status: 'in_progress'}},
    options,
  );
  const matches = [accepted, started].flatMap(({data}) => data?.items ?? []);
  const orders = uniqBy(compact([...matches, selection]), order => order.orderId);

  function selectOrder(orderId: string) {
    setSelection(orders.find(order => order.orderId === orderId));
    onSelect(orderId);
  }

  return (
    <Stack gap="xs">
      <SearchInput
        data-autofocus
        label={t('order')}
        placeholder={t('searchOrders')}
        error={error}
        value={search}
        onSearch={setSearch}
      />
      <QueryView query={accepted}>
        {() => (
          <Radio.Group
            aria-label={t('order')}
            value={selection?.orderId ?? null}
            onChange={selectOrder}>
            <ScrollArea.Autosize mah={190} type="auto">
              <Stack gap="xs" p={4}>
                {orders.map(order => (
                  <Radio
                    key={order.orderId}
                    value={order.orderId}
                    label={joinDetails(order.reference, order.title)}
                    description={joinDetails(
                      formatUnits(order.quantity, order.unit),
                      order.winner?.name,
                    )}
                  />
                ))}
                {orders.length === 0 && (
                  <Text size="sm" c="dimmed">
                    {t('noConfirmedOrders')}
                  </Text>
                )}
              </Stack>
            </ScrollArea.Autosize>
          </Radio.Group>
        )}
      </QueryView>
    </Stack>
  );
}
