import {Alert, Grid, Group, Stack} from '@mantine/core';
import {orderRoutes, type OfficeOrder} from '@seamlane/contract/orders';
import {IconSend} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {useParams} from 'react-router';
import {useRouteQuery} from '../../api/hooks';
import {EmptyState} from '../../components/EmptyState';
import {Page, Section} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {OrderHolds} from '../stock/OrderHolds';
import {TechPackSummary} from '../techPack/TechPackSummary';
import {OfferList} from './OfferList';
import {OrderActions} from './OrderActions';
import {OrderBadges} from './OrderBadges';
import {OrderDetails} from './OrderDetails';
import {OrderHistory} from './OrderHistory';
import {ThreadPanels} from './ThreadPanels';
import {useSelectedThread} from './useSelectedThread';

function OrderColumns({order}: {order: OfficeOrder}) {
  const {t} = useTranslation('orders');
  const thread = useSelectedThread(order.threads);
  return (
    <Grid>
      <Grid.Col span={{base: 12, lg: 7.5}}>
        {thread ? (
          <ThreadPanels key={thread.threadId} thread={thread} orderStatus={order.status} />
        ) : (
          <Stack>
            <OrderDetails order={order} />
            <Section title={t('offers')}>
              <EmptyState icon={IconSend} message={t('notOffered')} />
            </Section>
          </Stack>
        )}
      </Grid.Col>
      <Grid.Col span={{base: 12, lg: 4.5}}>
        <Stack>
          {thread && <OfferList threads={order.threads} selectedThreadId={thread.threadId} />}
          {thread && <OrderDetails order={order} />}
          <TechPackSummary orderId={order.orderId} />
          <OrderHistory orderId={order.orderId} />
        </Stack>
      </Grid.Col>
    </Grid>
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
