import {useStockText} from '@seamlane/client/stock';
import {formatQuantity, type Unit} from '@seamlane/contract';
import type {LedgerEntry, LedgerReason, StockItem} from '@seamlane/contract/stock';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconTile, type IconName} from '../../../components/Icon';
import {Column, Divider, Row} from '../../../components/Layout';
import {QueryView} from '../../../components/QueryView';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {LIST_QUERY_OPTIONS} from '../../../services/api';
import {useListStockHistoryInfiniteQuery} from '../../../services/stockApi';

const REASON_ICONS: Record<LedgerReason, IconName> = {
  edit: 'pencil-outline',
  recount: 'clipboard-edit-outline',
  confirmation: 'check',
  import: 'file-excel-outline',
  check: 'clipboard-check-outline',
  hold_accepted: 'lock-clock',
  hold_declined: 'lock-off-outline',
  hold_ended: 'lock-open-variant-outline',
  shipment: 'truck-outline',
  shipment_undone: 'undo',
};

function HistoryRow({entry, unit}: {entry: LedgerEntry; unit: Unit}) {
  const {t} = useTranslation('labels');
  const {describeLedgerOrigin, listLedgerDetails} = useStockText();
  const difference = entry.onHandAfter - entry.onHandBefore;
  return (
    <Row gap={12} align="flex-start">
      <IconTile name={REASON_ICONS[entry.reason]} size={36} />
      <Column flex={1} gap={2}>
        <Text variant="strong">{t(`ledgerReason.${entry.reason}`)}</Text>
        {listLedgerDetails(entry, unit).map(detail => (
          <Text key={detail} variant="small">
            {detail}
          </Text>
        ))}
        <Text variant="caption" tone="muted">
          {describeLedgerOrigin(entry)}
        </Text>
      </Column>
      <Column gap={2} align="flex-end">
        <Text variant="strong">{formatQuantity(entry.onHandAfter)}</Text>
        {difference !== 0 && (
          <Text variant="captionStrong" tone={difference > 0 ? 'success' : 'danger'}>
            {`${difference > 0 ? '+' : '−'}${formatQuantity(Math.abs(difference))}`}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function ItemHistory({item}: {item: StockItem}) {
  const {t} = useTranslation('stock');
  const historyQuery = useListStockHistoryInfiniteQuery({itemId: item.id}, LIST_QUERY_OPTIONS);
  return (
    <>
      <SectionTitle title={t('history')} />
      <QueryView query={historyQuery}>
        {({pages}) => (
          <Card>
            {pages
              .flatMap(page => page.items)
              .map((entry, index) => (
                <Fragment key={entry.id}>
                  {index > 0 && <Divider />}
                  <HistoryRow entry={entry} unit={item.unit} />
                </Fragment>
              ))}
            {historyQuery.hasNextPage && (
              <Button
                variant="link"
                label={t('showEarlier')}
                isLoading={historyQuery.isFetchingNextPage}
                onPress={historyQuery.fetchNextPage}
              />
            )}
          </Card>
        )}
      </QueryView>
    </>
  );
}
