import {Button} from '@mantine/core';
import {useLanguage} from '@seamlane/client';
import {getCalendarDate} from '@seamlane/contract';
import {orderFiltersSchema, orderRoutes} from '@seamlane/contract/orders';
import {IconClipboardList, IconDownload, IconPlus} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {useRouteQuery} from '../../api/hooks';
import {useRouteDownload} from '../../api/useRouteDownload';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/list/PagedList';
import {useListParams} from '../../components/list/useListParams';
import {Page} from '../../components/Page';
import {hasActiveFilter, OrderFilterBar} from './OrderFilterBar';
import {OrdersTable} from './OrdersTable';

const DEFAULT_FILTERS = orderFiltersSchema.parse({});

export function OrdersPage() {
  const {t} = useTranslation(['orders', 'common']);
  const language = useLanguage();
  const {params} = useListParams();
  const filters = orderFiltersSchema.safeParse(params).data ?? DEFAULT_FILTERS;
  const query = useRouteQuery(
    orderRoutes.listOfficeOrders,
    {query: {...filters, cursor: params.cursor}},
    {keepsPreviousData: true},
  );
  const exportOrders = useRouteDownload(
    orderRoutes.exportOrders,
    `orders-${getCalendarDate(Date.now())}.xlsx`,
  );
  const emptyMessage = t(hasActiveFilter(filters) ? 'noMatchingOrders' : 'noOrders');

  return (
    <Page
      title={t('common:orders')}
      actions={
        <>
          <Button
            variant="default"
            leftSection={<IconDownload aria-hidden size={16} />}
            disabled={query.data?.items.length === 0}
            loading={exportOrders.isPending}
            onClick={() => exportOrders.mutate({query: {...filters, language}})}>
            {t('exportOrders')}
          </Button>
          <Button
            component={Link}
            to="/orders/new"
            leftSection={<IconPlus aria-hidden size={16} />}>
            {t('newOrder')}
          </Button>
        </>
      }>
      <OrderFilterBar filters={filters} />
      <PagedList
        query={query}
        emptyState={<EmptyState icon={IconClipboardList} message={emptyMessage} />}>
        {orders => <OrdersTable orders={orders} filters={filters} />}
      </PagedList>
    </Page>
  );
}
