import {REQUEST_SECTION_FILTERS, type RequestSection} from '@seamlane/client/stock';
import {stockRequestRoutes} from '@seamlane/contract/stock-requests';
import {IconInbox} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useRouteQuery} from '../../api/hooks';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/list/PagedList';
import {useListParams} from '../../components/list/useListParams';
import {Page} from '../../components/Page';
import {ViewTabs} from '../../components/ViewTabs';
import {ItemSearch} from './ItemSearch';
import {RequestTable} from './RequestTable';

const VIEWS = ['items', 'open', 'held', 'answered'] as const;
const viewSchema = z.enum(VIEWS).catch('items');

function RequestList({section}: {section: RequestSection}) {
  const {t} = useTranslation('stock');
  const {cursor} = useListParams().params;
  const requestsQuery = useRouteQuery(stockRequestRoutes.listOfficeStockRequests, {
    query: {...REQUEST_SECTION_FILTERS[section], cursor},
  });
  return (
    <PagedList
      query={requestsQuery}
      emptyState={<EmptyState icon={IconInbox} message={t('noRequests')} />}>
      {requests => <RequestTable showsItem requests={requests} />}
    </PagedList>
  );
}

export function StockPage() {
  const {t} = useTranslation(['stock', 'common']);
  const {params, updateParams} = useListParams();
  const view = viewSchema.parse(params.view);
  return (
    <Page title={t('common:stock')} description={t('description')}>
      <ViewTabs
        value={view}
        options={VIEWS.map(value => ({value, label: t(`view.${value}`)}))}
        onChange={value => updateParams({view: value})}>
        {view === 'items' ? <ItemSearch /> : <RequestList section={view} />}
      </ViewTabs>
    </Page>
  );
}
