import {Select} from '@mantine/core';
import {useDebouncedState} from '@mantine/hooks';
import {profileRoutes} from '@seamlane/contract/profiles';
import {compact, uniqBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {useRouteQuery} from '../../api/hooks';
import {SEARCH_DEBOUNCE_MS} from '../SearchInput';
import {FILTER_FLEX} from './filters';
import {useListParams} from './useListParams';

const SUPPLIER_OPTION_COUNT = 20;

/** Edits the URL's `businessId` parameter. */
export function SupplierFilter() {
  const {t} = useTranslation();
  const {params, updateParams} = useListParams();
  const {businessId = ''} = params;
  const [search, setSearch] = useDebouncedState('', SEARCH_DEBOUNCE_MS);
  const matches = useRouteQuery(
    profileRoutes.listSuppliers,
    {query: {search, limit: SUPPLIER_OPTION_COUNT}},
    {keepsPreviousData: true},
  );
  const selection = useRouteQuery(
    profileRoutes.getSupplier,
    {params: {businessId}},
    {enabled: businessId !== ''},
  );
  const suppliers = uniqBy(
    compact([selection.data, ...(matches.data?.items ?? [])]),
    supplier => supplier.id,
  );
  return (
    <Select
      searchable
      clearable
      flex={FILTER_FLEX}
      aria-label={t('supplier')}
      placeholder={t('anySupplier')}
      nothingFoundMessage={t('noMatches')}
      clearButtonProps={{'aria-label': t('clear')}}
      data={suppliers.map(supplier => ({value: supplier.id, label: supplier.name}))}
      value={businessId || null}
      onSearchChange={setSearch}
      onChange={value => updateParams({businessId: value})}
    />
  );
}
