import type {OrderFilters} from '@seamlane/contract/orders';
import {useTranslation} from 'react-i18next';
import {CategoryFilter, FilterBar, MineFilter, SelectFilter} from '../../components/list/filters';
import {SupplierFilter} from '../../components/list/SupplierFilter';
import {useOrderOptions} from './useOrderOptions';

const SELECT_FILTERS = ['status', 'kind'] as const;

export function hasActiveFilter({sort, direction, ...filters}: OrderFilters): boolean {
  return Object.values(filters).some(Boolean);
}

export function OrderFilterBar({filters}: {filters: OrderFilters}) {
  const {t} = useTranslation('orders');
  const options = useOrderOptions();
  return (
    <FilterBar searchPlaceholder={t('searchOrders')} isFiltered={hasActiveFilter(filters)}>
      {SELECT_FILTERS.map(name => (
        <SelectFilter
          key={name}
          name={name}
          label={t(name)}
          defaultLabel={t(`any.${name}`)}
          options={options[name]}
        />
      ))}
      <CategoryFilter />
      {filters.businessId && <SupplierFilter />}
      <MineFilter />
    </FilterBar>
  );
}
