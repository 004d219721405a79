import {stockRequestRoutes} from '@seamlane/contract/stock-requests';
import {useTranslation} from 'react-i18next';
import {useRouteQuery} from '../../api/hooks';
import {Section} from '../../components/Page';
import {RequestTable} from './RequestTable';

/** The stock holds of an order. It renders nothing when the order has none. */
export function OrderHolds({orderId}: {orderId: string}) {
  const {t} = useTranslation('stock');
  const holds =
    useRouteQuery(stockRequestRoutes.listOfficeStockRequests, {query: {orderId}}).data?.items ?? [];
  return (
    holds.length > 0 && (
      <Section title={t('orderHolds')}>
        <RequestTable showsItem requests={holds} />
      </Section>
    )
  );
}
