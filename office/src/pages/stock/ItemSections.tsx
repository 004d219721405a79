import {Group, Stack, Text} from '@mantine/core';
import {useStockText} from '@seamlane/client/stock';
import {formatQuantity} from '@seamlane/contract';
import type {StockItem} from '@seamlane/contract/stock';
import {stockRequestRoutes} from '@seamlane/contract/stock-requests';
import {sumBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteQuery} from '../../api/hooks';
import {PageButtons} from '../../components/list/Pager';
import {Section} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {RequestTable} from './RequestTable';
import {VariantMatrix} from './VariantMatrix';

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
  const [cursors, setCursors] = useState<string[]>([]);
  const requestsQuery = useRouteQuery(
    stockRequestRoutes.listOfficeStockRequests,
    {query: {itemId, cursor: cursors.at(-1)}},
    {keepsPreviousData: true},
  );
  return (
    <Section title={t('requests')}>
      <QueryView query={requestsQuery}>
        {({items, nextCursor}) =>
          items.length > 0 ? (
            <>
              <RequestTable requests={items} />
              <PageButtons cursors={cursors} nextCursor={nextCursor} onChange={setCursors} />
            </>
          ) : (
            <Text size="sm" c="dimmed">
              {t('noRequests')}
            </Text>
          )
        }
      </QueryView>
    </Section>
  );
}
