import {Alert, Group, Stack} from '@mantine/core';
import {orderRoutes, type OfficeOrder} from '@seamlane/contract/orders';
import {useTranslation} from 'react-i18next';
import {useParams} from 'react-router';
import {useRouteQuery} from '../../api/hooks';
import {Page} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {OrderHolds} from '../stock/OrderHolds';
import {TechPackSummary} from '../techPack/TechPackSummary';
import {OfferList} from './OfferList';
import {OrderActions} from './OrderActions';
import {OrderBadges} from './OrderBadges';
import {OrderDetails} from './OrderDetails';
import {OrderHistory} from './OrderHistory';
import classes from './OrderPage.module.css';
import {ThreadPanels} from './ThreadPanels';
import {useSelectedThread} from './useSelectedThread';

function OrderColumns({order}: {order: OfficeOrder}) {
  const {thread, pinThread} = useSelectedThread(order.threads);
  return (
    <div className={classes.columns}>
      {thread && <OfferList threads={order.threads} selectedThreadId={thread.threadId} />}
      <div className={classes.mainColumn} onChange={() => pinThread(thread?.threadId)}>
        {thread ? (
          <ThreadPanels key={thread.threadId} thread={thread} orderStatus={order.status} />
        ) : (
          <OrderDetails order={order} />
        )}
      </div>
      <Stack>
        {thread && <OrderDetails order={order} />}
        <TechPackSummary orderId={order.orderId} />
        <OrderHistory orderId={order.orderId} />
      </Stack>
    </div>
  );
}

export function OrderPage() {
  const {t} = useTranslation('orders');
  const {orderId = ''} = useParams();
  const query = useRouteQuery(orderRoutes.getOfficeOrder, {params: {orderId}});
  return (
    <QueryView query={query}>
      {order => (
        <Page
          key={orderId}
          title={order.title}
          description={
            <Group gap="xs">
              {order.reference}
              <OrderBadges order={order} />
              {order.status === 'draft' && t('draftHint')}
            </Group>
          }
          actions={<OrderActions order={order} />}>
          {order.cancelReason && (
            <Alert color="danger">{t('cancelledBecause', {reason: order.cancelReason})}</Alert>
          )}
          <OrderColumns order={order} />
          <OrderHolds orderId={orderId} />
        </Page>
      )}
    </QueryView>
  );
}
