import {Group, Stack, Table, Text} from '@mantine/core';
import {useStockText} from '@seamlane/client/stock';
import {formatQuantity} from '@seamlane/contract';
import {stockRoutes, type StockItem} from '@seamlane/contract/stock';
import {stockRequestRoutes} from '@seamlane/contract/stock-requests';
import {sumBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {useRouteQuery} from '../../api/hooks';
import {Pager} from '../../components/list/Pager';
import {useListParams} from '../../components/list/useListParams';
import {Section} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {RequestTable} from './RequestTable';
import {VariantMatrix} from './VariantMatrix';

const HISTORY_PAGE_SIZE = 20;

export function QuantitySection({item}: {item: StockItem}) {
  const {t} = useTranslation('stock');
  return (
    <Section title={t('quantities')}>
      <VariantMatrix
        variants={item.variants}
        renderTotal={variants => formatQuantity(sumBy(variants, variant => variant.qty))}
        renderCell={({qty, held}) => (
          <>
            <Text size="sm" c={qty === 0 ? 'dimmed' : undefined}>
              {formatQuantity(qty)}
            </Text>
            {held > 0 && (
              <Text size="xs" fw={600} c={held > qty ? 'danger' : 'warning'}>
                {t('heldQty', {qty: held})}
              </Text>
            )}
          </>
        )}
      />
    </Section>
  );
}

export function PriceSection({item}: {item: StockItem}) {
  const {t} = useTranslation('stock');
  const {formatUnits, formatPrice} = useStockText();
  return (
    <Section title={t('priceTiers')}>
      <Stack gap="xs">
        {item.priceTiers.map(({minQty, unitPrice}) => (
          <Group key={minQty} justify="space-between">
            <Text size="sm">{t('tierFrom', {amount: formatUnits(minQty, item.unit)})}</Text>
            <Text size="sm" fw={700}>
              {formatPrice(item, unitPrice)}
            </Text>
          </Group>
        ))}
        {item.priceTiers.length === 0 && (
          <Text size="sm" c="dimmed">
            {t('noPrice')}
          </Text>
        )}
      </Stack>
    </Section>
  );
}

export function RequestSection({itemId}: {itemId: string}) {
  const {t} = useTranslation('stock');
  const requestsQuery = useRouteQuery(stockRequestRoutes.listOfficeStockRequests, {
    query: {itemId},
  });
  return (
    <Section title={t('requests')}>
      <QueryView query={requestsQuery}>{({items}) => <RequestTable requests={items} />}</QueryView>
    </Section>
  );
}

export function HistorySection({item}: {item: StockItem}) {
  const {t} = useTranslation(['stock', 'labels']);
  const {describeLedgerOrigin, listLedgerDetails} = useStockText();
  const {cursor} = useListParams().params;
  const historyQuery = useRouteQuery(stockRoutes.listOfficeStockHistory, {
    params: {itemId: item.id},
    query: {cursor, limit: HISTORY_PAGE_SIZE},
  });
  return (
    <Section title={t('history')}>
      <QueryView query={historyQuery}>
        {({items: entries, nextCursor}) => (
          <>
            <Table tabularNums>
              <Table.Thead>
                <Table.Tr>
                  <Table.Th>{t('event')}</Table.Th>
                  <Table.Th>{t('details')}</Table.Th>
                  <Table.Th ta="right">{t('before')}</Table.Th>
                  <Table.Th ta="right">{t('after')}</Table.Th>
                </Table.Tr>
              </Table.Thead>
              <Table.Tbody>
                {entries.map(entry => (
                  <Table.Tr key={entry.id}>
                    <Table.Td>
                      <Text size="sm" fw={600}>
                        {t(`labels:ledgerReason.${entry.reason}`)}
                      </Text>
                      <Text size="xs" c="dimmed">
                        {describeLedgerOrigin(entry)}
                      </Text>
                    </Table.Td>
                    <Table.Td>
                      {listLedgerDetails(entry, item.unit).map(detail => (
                        <Text key={detail} size="xs">
                          {detail}
                        </Text>
                      ))}
                    </Table.Td>
                    <Table.Td ta="right" c="dimmed">
                      {formatQuantity(entry.onHandBefore)}
                    </Table.Td>
                    <Table.Td ta="right" fw={700}>
                      {formatQuantity(entry.onHandAfter)}
                    </Table.Td>
                  </Table.Tr>
                ))}
              </Table.Tbody>
            </Table>
            <Pager nextCursor={nextCursor} />
          </>
        )}
      </QueryView>
    </Section>
  );
}
