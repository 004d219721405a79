import {stockRequestRoutes} from '@seamlane/contract/stock-requests';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteQuery} from '../../api/hooks';
import {PageButtons} from '../../components/list/Pager';
import {Section} from '../../components/Page';
import {RequestTable} from './RequestTable';

/** The stock holds of an order. It renders nothing when the order has none. */
export function OrderHolds({orderId}: {orderId: string}) {
  const {t} = useTranslation('stock');
  const [cursors, setCursors] = useState<string[]>([]);
  const {data: page} = useRouteQuery(
    stockRequestRoutes.listOfficeStockRequests,
    {query: {orderId, cursor: cursors.at(-1)}},
    {keepsPreviousData: true},
  );
  if (!page || page.items.length === 0) {
    return null;
  }
  return (
    <Section title={t('orderHolds')}>
      <RequestTable showsItem requests={page.items} />
      <PageButtons cursors={cursors} nextCursor={page.nextCursor} onChange={setCursors} />
    </Section>
  );
}
