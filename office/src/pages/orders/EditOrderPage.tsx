import {orderFieldsSchema, orderRoutes} from '@seamlane/contract/orders';
import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {Navigate, useParams} from 'react-router';
import {useRouteMutation, useRouteQuery} from '../../api/hooks';
import {Page} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {OrderForm} from './OrderForm';

export function EditOrderPage() {
  const {t} = useTranslation(['orders', 'common']);
  const {orderId = ''} = useParams();
  const query = useRouteQuery(orderRoutes.getOfficeOrder, {params: {orderId}});
  const updateOrder = useRouteMutation(orderRoutes.updateOrder);
  const orderPath = `/orders/${orderId}`;

  if (updateOrder.isSuccess) {
    return <Navigate replace to={orderPath} />;
  }
  return (
    <Page
      title={t('editOrder')}
      description={
        query.data &&
        `${query.data.reference} · ${t(query.data.status === 'draft' ? 'draftHint' : 'editHint')}`
      }>
      <QueryView query={query}>
        {order => (
          <OrderForm
            defaultValues={pick(order, orderFieldsSchema.keyof().options)}
            submitLabel={t('common:save')}
            cancelPath={orderPath}
            onSubmit={body => updateOrder.mutateAsync({params: {orderId}, body})}
          />
        )}
      </QueryView>
    </Page>
  );
}
