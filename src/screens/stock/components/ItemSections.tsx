import {joinDetails} from '@seamlane/client';
import {useStockText} from '@seamlane/client/stock';
import type {StockItem, StockVariant} from '@seamlane/contract/stock';
import {getRequestTotal} from '@seamlane/contract/stock-requests';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Layout';
import {RowCard} from '../../../components/RowCard';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {QuantityCard} from '../../../components/variants/QuantityCard';
import {useListStockRequestsInfiniteQuery} from '../../../services/stockApi';

function HeldQuantity({variant: {qty, held}}: {variant: StockVariant}) {
  const {t} = useTranslation('stock');
  return (
    held > 0 && (
      <Text variant="captionStrong" tone={held > qty ? 'danger' : 'warning'} align="center">
        {t('heldQty', {qty: held})}
      </Text>
    )
  );
}

export function ItemQuantities({item}: {item: StockItem}) {
  const {t} = useTranslation('stock');
  return (
    item.variants.length > 0 && (
      <>
        <SectionTitle title={t('quantities')} />
        <QuantityCard
          variants={item.variants}
          renderNote={variant => <HeldQuantity variant={variant} />}
        />
      </>
    )
  );
}

export function ItemHolds({item}: {item: StockItem}) {
  const {t} = useTranslation('stock');
  const {formatUnits} = useStockText();
  const {currentData} = useListStockRequestsInfiniteQuery(
    {itemId: item.id, isActiveHold: true},
    {skip: item.held === 0},
  );
  const holds = currentData?.pages.flatMap(page => page.items) ?? [];
  return (
    holds.length > 0 && (
      <>
        <SectionTitle title={t('holds')} />
        {holds.map(hold => (
          <RowCard
            key={hold.id}
            icon="lock-clock"
            title={joinDetails(
              formatUnits(getRequestTotal(hold), item.unit),
              hold.order?.reference,
            )}
            detail={t('heldUntil', {day: hold.holdUntil})}
          />
        ))}
      </>
    )
  );
}

export function ItemPrices({item}: {item: StockItem}) {
  const {t} = useTranslation('stock');
  const {formatUnits, formatPrice} = useStockText();
  return (
    item.priceTiers.length > 0 && (
      <>
        <SectionTitle title={t('priceTiers')} />
        <Card>
          {item.priceTiers.map(({minQty, unitPrice}) => (
            <Row key={minQty} justify="space-between">
              <Text>{t('tierFrom', {amount: formatUnits(minQty, item.unit)})}</Text>
              <Text variant="price" tone="primary" align="right">
                {formatPrice(item, unitPrice)}
              </Text>
            </Row>
          ))}
        </Card>
      </>
    )
  );
}
