import {Button, Card} from '@mantine/core';
import {useLanguage} from '@seamlane/client';
import {getCalendarDate} from '@seamlane/contract';
import {orderFiltersSchema, orderRoutes} from '@seamlane/contract/orders';
import {IconClipboardList, IconDownload, IconPlus} from '@tabler/icons-react';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {downloadRoute} from '../../api/callRoute';
import {useRouteQuery} from '../../api/hooks';
import {EmptyState} from '../../components/EmptyState';
import {Pager} from '../../components/list/Pager';
import {useListParams} from '../../components/list/useListParams';
import {Page} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {useShowFailure} from '../../components/toasts';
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
  const exportOrders = useMutation({
    mutationFn: () =>
      downloadRoute(
        orderRoutes.exportOrders,
        {query: {...filters, language}},
        `orders-${getCalendarDate(Date.now())}.xlsx`,
      ),
    onError: useShowFailure(),
  });

  return (
    <Page
      title={t('common:orders')}
      actions={
        <>
          <Button
            variant="default"
            leftSection={<IconDownload aria-hidden size={16} />}
            loading={exportOrders.isPending}
            onClick={() => exportOrders.mutate()}>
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
      <QueryView query={query}>
        {({items, nextCursor}) => (
          <>
            <Card padding={0}>
              {items.length > 0 ? (
                <OrdersTable orders={items} filters={filters} />
              ) : (
                <EmptyState
                  icon={IconClipboardList}
                  message={t(hasActiveFilter(filters) ? 'noMatchingOrders' : 'noOrders')}
                />
              )}
            </Card>
            <Pager nextCursor={nextCursor} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
