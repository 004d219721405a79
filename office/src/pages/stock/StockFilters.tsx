import {Group, NativeSelect, Select, TextInput} from '@mantine/core';
import {useDebouncedCallback, useDebouncedState} from '@mantine/hooks';
import {allowBlank, CATEGORIES, quantitySchema} from '@seamlane/contract';
import {profileRoutes} from '@seamlane/contract/profiles';
import {compact, uniqBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteQuery} from '../../api/hooks';
import {SearchInput} from '../../components/list/SearchInput';
import {useListParams} from '../../components/list/useListParams';

const DEBOUNCE_MS = 250;
const SUPPLIER_OPTION_COUNT = 20;

function SupplierFilter() {
  const {t} = useTranslation(['stock', 'common']);
  const {params, updateParams} = useListParams();
  const {businessId = ''} = params;
  const [search, setSearch] = useDebouncedState('', DEBOUNCE_MS);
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
      w={240}
      aria-label={t('supplier')}
      placeholder={t('allSuppliers')}
      nothingFoundMessage={t('common:noMatches')}
      clearButtonProps={{'aria-label': t('common:clear')}}
      data={suppliers.map(supplier => ({value: supplier.id, label: supplier.name}))}
      value={businessId || null}
      onSearchChange={setSearch}
      onChange={value => updateParams({businessId: value})}
    />
  );
}

function MinAvailableFilter() {
  const {t} = useTranslation(['stock', 'errors']);
  const {params, updateParams} = useListParams();
  const [isInvalid, setIsInvalid] = useState(false);
  const applyText = useDebouncedCallback((text: string) => {
    const result = allowBlank(quantitySchema).safeParse(text);
    setIsInvalid(!result.success);
    updateParams({minAvailable: result.data ? String(result.data) : null});
  }, DEBOUNCE_MS);
  return (
    <TextInput
      w={170}
      inputMode="numeric"
      aria-label={t('minAvailable')}
      placeholder={t('minAvailable')}
      defaultValue={params.minAvailable}
      error={isInvalid && t('errors:invalid_integer')}
      onChange={event => applyText(event.target.value)}
    />
  );
}

export function StockFilters() {
  const {t} = useTranslation(['stock', 'labels']);
  const {params, updateParams} = useListParams();
  return (
    <Group gap="xs" align="flex-start">
      <SearchInput placeholder={t('searchPlaceholder')} />
      <NativeSelect
        aria-label={t('category')}
        value={params.category ?? ''}
        onChange={event => updateParams({category: event.target.value})}
        data={[
          {value: '', label: t('allCategories')},
          ...CATEGORIES.map(value => ({value, label: t(`labels:category.${value}`)})),
        ]}
      />
      <SupplierFilter />
      <MinAvailableFilter />
    </Group>
  );
}
