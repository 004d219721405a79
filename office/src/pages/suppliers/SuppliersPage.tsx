import {Button, Card} from '@mantine/core';
import {profileRoutes, supplierQuerySchema} from '@seamlane/contract/profiles';
import {IconBuildingFactory2} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {useRouteQuery} from '../../api/hooks';
import {EmptyState} from '../../components/EmptyState';
import {Pager} from '../../components/list/Pager';
import {useListParams} from '../../components/list/useListParams';
import {Page} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {SupplierFilters} from './SupplierFilters';
import {SupplierTable} from './SupplierTable';

const DEFAULT_QUERY = supplierQuerySchema.parse({});

function EmptyDirectory({isFiltered}: {isFiltered: boolean}) {
  const {t} = useTranslation(['suppliers', 'common']);
  return (
    <EmptyState icon={IconBuildingFactory2} message={t(isFiltered ? 'noMatches' : 'empty')}>
      <Button variant="light" component={Link} to={isFiltered ? '/suppliers' : '/applications'}>
        {t(isFiltered ? 'clearFilters' : 'common:applications')}
      </Button>
    </EmptyState>
  );
}

export function SuppliersPage() {
  const {t} = useTranslation(['suppliers', 'common']);
  const {params} = useListParams();
  const query = supplierQuerySchema.safeParse(params).data ?? DEFAULT_QUERY;
  const suppliersQuery = useRouteQuery(
    profileRoutes.listSuppliers,
    {query},
    {keepsPreviousData: true},
  );

  return (
    <Page title={t('common:suppliers')} description={t('description')}>
      <SupplierFilters query={query} />
      <QueryView query={suppliersQuery}>
        {({items, nextCursor}) => (
          <>
            <Card>
              {items.length > 0 ? (
                <SupplierTable suppliers={items} />
              ) : (
                <EmptyDirectory isFiltered={Object.keys(params).length > 0} />
              )}
            </Card>
            <Pager nextCursor={nextCursor} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
