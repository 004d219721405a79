import {Button, Checkbox, Group, NativeSelect} from '@mantine/core';
import type {OrderFilters} from '@seamlane/contract/orders';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {SearchInput} from '../../components/list/SearchInput';
import {useListParams} from '../../components/list/useListParams';
import {useOrderOptions} from './useOrderOptions';

const SELECT_FILTERS = ['status', 'kind', 'category'] as const;

export function hasActiveFilter({sort, direction, ...filters}: OrderFilters): boolean {
  return Object.values(filters).some(Boolean);
}

export function OrderFilterBar({filters}: {filters: OrderFilters}) {
  const {t} = useTranslation('orders');
  const {updateParams} = useListParams();
  const options = useOrderOptions();
  return (
    <Group gap="sm">
      <SearchInput placeholder={t('searchOrders')} />
      {SELECT_FILTERS.map(name => (
        <NativeSelect
          key={name}
          aria-label={t(name)}
          value={filters[name] ?? ''}
          data={[{value: '', label: t(`any.${name}`)}, ...options[name]]}
          onChange={event => updateParams({[name]: event.target.value})}
        />
      ))}
      <Checkbox
        label={t('mine')}
        checked={filters.mine}
        onChange={event => updateParams({mine: event.target.checked ? 'true' : null})}
      />
      {hasActiveFilter(filters) && (
        <Button component={Link} to="/orders" variant="subtle" px="xs">
          {t('clearFilters')}
        </Button>
      )}
    </Group>
  );
}
