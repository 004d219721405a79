import {orderRoutes} from '@seamlane/contract/orders';
import {stockRoutes, type StockItem} from '@seamlane/contract/stock';
import {useTranslation} from 'react-i18next';
import {Navigate, useSearchParams} from 'react-router';
import {useRouteMutation, useRouteQuery} from '../../api/hooks';
import {Page} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {OrderForm, type OrderFormValues} from './OrderForm';

const BLANK_ORDER: OrderFormValues = {
  title: '',
  kind: 'custom',
  category: 't_shirts',
  workMode: 'custom',
  brief: '',
  quantity: '',
  unit: 'pcs',
  breakdown: [],
  dueDate: '',
  targetPrice: '',
  currency: 'USD',
  priceBasis: 1,
  pictureFileId: null,
};

function buildCatalogOrder(item: StockItem): OrderFormValues {
  const [firstTier] = item.priceTiers;
  return {
    ...BLANK_ORDER,
    title: `${item.name} ${item.styleNumber}`.trim(),
    kind: 'catalog',
    workMode: 'ready_stock',
    category: item.category ?? BLANK_ORDER.category,
    quantity: firstTier?.minQty ?? '',
    unit: item.unit,
    targetPrice: firstTier?.unitPrice ?? '',
    currency: item.currency,
    priceBasis: item.priceBasis,
    pictureFileId: item.photos[0]?.id ?? null,
  };
}

export function NewOrderPage() {
  const {t} = useTranslation('orders');
  const [searchParams] = useSearchParams();
  const stockItemId = searchParams.get('stockItemId') ?? '';
  const itemQuery = useRouteQuery(
    stockRoutes.getOfficeStockItem,
    {params: {itemId: stockItemId}},
    {enabled: stockItemId !== ''},
  );
  const createOrder = useRouteMutation(orderRoutes.createOrder);

  if (createOrder.data) {
    return <Navigate replace to={`/orders/${createOrder.data.orderId}`} />;
  }
  const renderForm = (item?: StockItem) => (
    <OrderForm
      defaultValues={item ? buildCatalogOrder(item) : BLANK_ORDER}
      priceTiers={item?.priceTiers}
      submitLabel={t('createOrder')}
      cancelPath="/orders"
      onSubmit={fields => createOrder.mutateAsync({body: {...fields, stockItemId: item?.id}})}
    />
  );
  return (
    <Page
      title={t('newOrder')}
      description={
        itemQuery.data ? t('exclusiveHint', {name: itemQuery.data.businessName}) : t('draftHint')
      }>
      {stockItemId ? <QueryView query={itemQuery}>{renderForm}</QueryView> : renderForm()}
    </Page>
  );
}
