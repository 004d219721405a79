import {Card, Stack, Tabs} from '@mantine/core';
import {REQUEST_SECTION_FILTERS, type RequestSection} from '@seamlane/client/stock';
import {stockRequestRoutes} from '@seamlane/contract/stock-requests';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useRouteQuery} from '../../api/hooks';
import {Pager} from '../../components/list/Pager';
import {useListParams} from '../../components/list/useListParams';
import {Page} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {ItemSearch} from './ItemSearch';
import {RequestTable} from './RequestTable';

const VIEWS = ['items', 'open', 'held', 'answered'] as const;
const viewSchema = z.enum(VIEWS).catch('items');

function RequestList({section}: {section: RequestSection}) {
  const {cursor} = useListParams().params;
  const requestsQuery = useRouteQuery(stockRequestRoutes.listOfficeStockRequests, {
    query: {...REQUEST_SECTION_FILTERS[section], cursor},
  });
  return (
    <QueryView query={requestsQuery}>
      {({items, nextCursor}) => (
        <Stack>
          <RequestTable showsItem requests={items} />
          <Pager nextCursor={nextCursor} />
        </Stack>
      )}
    </QueryView>
  );
}

export function StockPage() {
  const {t} = useTranslation(['stock', 'common']);
  const {params, updateParams} = useListParams();
  const view = viewSchema.parse(params.view);
  return (
    <Page title={t('common:stock')} description={t('description')}>
      {/* A clipping card would keep the selection's button from sticking to the window. */}
      <Card style={{overflow: 'visible'}}>
        <Tabs value={view} onChange={value => updateParams({view: value})}>
          <Tabs.List mb="md">
            {VIEWS.map(value => (
              <Tabs.Tab key={value} value={value}>
                {t(`view.${value}`)}
              </Tabs.Tab>
            ))}
          </Tabs.List>
          <Tabs.Panel value={view}>
            {view === 'items' ? <ItemSearch /> : <RequestList section={view} />}
          </Tabs.Panel>
        </Tabs>
      </Card>
    </Page>
  );
}
