import {Button, Checkbox, Group, NativeSelect} from '@mantine/core';
import {CATEGORIES} from '@seamlane/contract';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {SearchInput} from '../SearchInput';
import {useListParams} from './useListParams';

/** Filters share their row equally, two to a row on a phone. */
export const FILTER_FLEX = '1 1 142px';

interface FilterBarProps extends PropsWithChildren {
  searchPlaceholder: string;
  isFiltered: boolean;
}

/** Edits the URL's `search` parameter. `children` are the list's other filters. */
export function FilterBar({searchPlaceholder, isFiltered, children}: FilterBarProps) {
  const {t} = useTranslation();
  const {params, updateParams} = useListParams();
  return (
    <Group role="search" gap="xs" align="flex-start">
      <SearchInput
        flex={{base: '1 1 100%', xs: '4 1 200px'}}
        placeholder={searchPlaceholder}
        value={params.search ?? ''}
        onSearch={search => updateParams({search})}
      />
      {children}
      {isFiltered && (
        <Button component={Link} to="." replace variant="subtle" px="xs">
          {t('clearFilters')}
        </Button>
      )}
    </Group>
  );
}

interface SelectFilterProps {
  /** The URL parameter that holds the selected value. */
  name: string;
  label: string;
  /** The label of the option that removes the parameter. */
  defaultLabel: string;
  options: {value: string; label: string}[];
}

export function SelectFilter({name, label, defaultLabel, options}: SelectFilterProps) {
  const {params, updateParams} = useListParams();
  return (
    <NativeSelect
      flex={FILTER_FLEX}
      miw={0}
      aria-label={label}
      value={params[name] ?? ''}
      data={[{value: '', label: defaultLabel}, ...options]}
      onChange={event => updateParams({[name]: event.target.value})}
    />
  );
}

export function CategoryFilter() {
  const {t} = useTranslation(['common', 'labels']);
  return (
    <SelectFilter
      name="category"
      label={t('category')}
      defaultLabel={t('anyCategory')}
      options={CATEGORIES.map(value => ({value, label: t(`labels:category.${value}`)}))}
    />
  );
}

/** Limits a list to the orders that the signed-in user owns. */
export function MineFilter() {
  const {t} = useTranslation();
  const {params, updateParams} = useListParams();
  return (
    <Checkbox
      py={8}
      label={t('mine')}
      checked={params.mine === 'true'}
      onChange={event => updateParams({mine: event.target.checked ? 'true' : null})}
    />
  );
}
