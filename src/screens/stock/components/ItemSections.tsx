import {joinDetails, useStockText} from '@seamlane/client/stock';
import {formatQuantity} from '@seamlane/contract';
import type {StockItem, StockVariant} from '@seamlane/contract/stock';
import {getRequestTotal} from '@seamlane/contract/stock-requests';
import {sumBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Layout';
import {RowCard} from '../../../components/RowCard';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/themeContext';
import {useListStockRequestsInfiniteQuery} from '../../../services/stockApi';
import {MIN_WIDE_QTY, VariantGrid} from './VariantGrid';

function QuantityTile({variant: {qty, held}}: {variant: StockVariant}) {
  const {t} = useTranslation('stock');
  const {colors} = useTheme();
  return (
    <>
      <View style={[styles.tile, {backgroundColor: colors.raised}]}>
        <Text
          variant={qty === 0 ? 'small' : 'name'}
          tone={qty === 0 ? 'neutral' : 'text'}
          align="center">
          {formatQuantity(qty)}
        </Text>
      </View>
      {held > 0 && (
        <Text variant="captionStrong" tone={held > qty ? 'danger' : 'warning'} align="center">
          {t('heldQty', {qty: held})}
        </Text>
      )}
    </>
  );
}

export function ItemQuantities({item}: {item: StockItem}) {
  const {t} = useTranslation('stock');
  return (
    item.variants.length > 0 && (
      <>
        <SectionTitle title={t('quantities')} />
        <Card>
          <VariantGrid
            variants={item.variants}
            hasWideCells={item.onHand >= MIN_WIDE_QTY}
            renderCell={variant => <QuantityTile variant={variant} />}
            renderTotal={variants => formatQuantity(sumBy(variants, variant => variant.qty))}
          />
        </Card>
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

const styles = StyleSheet.create({
  tile: {minHeight: 38, borderRadius: 10, justifyContent: 'center'},
});
