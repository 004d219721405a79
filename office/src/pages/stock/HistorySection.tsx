import {Text} from '@mantine/core';
import {useStockText} from '@seamlane/client/stock';
import {formatQuantity} from '@seamlane/contract';
import {stockRoutes, type LedgerEntry, type StockItem} from '@seamlane/contract/stock';
import {useTranslation} from 'react-i18next';
import {useRouteQuery} from '../../api/hooks';
import {CellText} from '../../components/list/CellText';
import {DataTable, type Column} from '../../components/list/DataTable';
import {Pager} from '../../components/list/Pager';
import {useListParams} from '../../components/list/useListParams';
import {Section} from '../../components/Page';
import {QueryView} from '../../components/QueryView';

const HISTORY_PAGE_SIZE = 20;

export function HistorySection({item}: {item: StockItem}) {
  const {t} = useTranslation(['stock', 'labels']);
  const {describeLedgerOrigin, listLedgerDetails} = useStockText();
  const {cursor} = useListParams().params;
  const historyQuery = useRouteQuery(stockRoutes.listOfficeStockHistory, {
    params: {itemId: item.id},
    query: {cursor, limit: HISTORY_PAGE_SIZE},
  });
  const columns: Column<LedgerEntry>[] = [
    {
      label: t('event'),
      renderCell: entry => (
        <CellText detail={describeLedgerOrigin(entry)}>
          <b>{t(`labels:ledgerReason.${entry.reason}`)}</b>
        </CellText>
      ),
    },
    {
      label: t('details'),
      renderCell: entry =>
        listLedgerDetails(entry, item.unit).map(detail => (
          <Text key={detail} size="xs">
            {detail}
          </Text>
        )),
    },
    {
      label: t('onHand'),
      width: 200,
      align: 'right',
      renderCell: entry =>
        `${formatQuantity(entry.onHandBefore)} → ${formatQuantity(entry.onHandAfter)}`,
    },
  ];
  return (
    <Section title={t('history')}>
      <QueryView query={historyQuery}>
        {({items: entries, nextCursor}) => (
          <>
            <DataTable rows={entries} columns={columns} getRowKey={entry => String(entry.id)} />
            <Pager nextCursor={nextCursor} />
          </>
        )}
      </QueryView>
    </Section>
  );
}
