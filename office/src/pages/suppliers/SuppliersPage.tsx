import {Button} from '@mantine/core';
import {profileRoutes, supplierQuerySchema} from '@seamlane/contract/profiles';
import {IconBuildingFactory2} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {useRouteQuery} from '../../api/hooks';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/list/PagedList';
import {useListParams} from '../../components/list/useListParams';
import {Page} from '../../components/Page';
import {SupplierFilters} from './SupplierFilters';
import {SupplierTable} from './SupplierTable';

const DEFAULT_QUERY = supplierQuerySchema.parse({});

function EmptyDirectory({isFiltered}: {isFiltered: boolean}) {
  const {t} = useTranslation(['suppliers', 'common']);
  return (
    <EmptyState icon={IconBuildingFactory2} message={t(isFiltered ? 'noMatches' : 'empty')}>
      {!isFiltered && (
        <Button variant="light" component={Link} to="/applications">
          {t('common:applications')}
        </Button>
      )}
    </EmptyState>
  );
}

export function SuppliersPage() {
  const {t} = useTranslation(['suppliers', 'common']);
  const {params} = useListParams();
  const query = supplierQuerySchema.safeParse(params).data ?? DEFAULT_QUERY;
  const isFiltered = Object.keys(params).some(name => name !== 'cursor');
  const suppliersQuery = useRouteQuery(
    profileRoutes.listSuppliers,
    {query},
    {keepsPreviousData: true},
  );

  return (
    <Page title={t('common:suppliers')} description={t('description')}>
      <SupplierFilters isFiltered={isFiltered} />
      <PagedList query={suppliersQuery} emptyState={<EmptyDirectory isFiltered={isFiltered} />}>
        {suppliers => <SupplierTable suppliers={suppliers} />}
      </PagedList>
    </Page>
  );
}
