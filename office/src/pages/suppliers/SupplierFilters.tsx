import {Group, Select} from '@mantine/core';
import {CATEGORIES, QUALITY_LEVELS, SERVICES, WORK_MODE_KINDS} from '@seamlane/contract';
import {supplierStatusSchema, type SupplierQuery} from '@seamlane/contract/profiles';
import {useTranslation} from 'react-i18next';
import {SearchInput} from '../../components/list/SearchInput';
import {useListParams} from '../../components/list/useListParams';

export function SupplierFilters({query}: {query: SupplierQuery}) {
  const {t} = useTranslation(['labels', 'suppliers', 'common']);
  const {updateParams} = useListParams();
  const filters = [
    {
      name: 'category',
      label: t('profileField.categories'),
      options: CATEGORIES.map(value => ({value, label: t(`category.${value}`)})),
    },
    {
      name: 'workMode',
      label: t('profileField.workModes'),
      options: WORK_MODE_KINDS.map(value => ({value, label: t(`workMode.${value}`)})),
    },
    {
      name: 'service',
      label: t('profileField.services'),
      options: SERVICES.map(value => ({value, label: t(`service.${value}`)})),
    },
    {
      name: 'qualityLevel',
      label: t('profileField.qualityLevel'),
      options: QUALITY_LEVELS.map(value => ({value, label: t(`qualityLevel.${value}`)})),
    },
  ] as const;

  return (
    <Group gap="xs">
      <SearchInput placeholder={t('suppliers:search')} />
      {filters.map(({name, label, options}) => (
        <Select
          key={name}
          clearable
          searchable
          w={name === 'category' || name === 'workMode' ? 175 : 135}
          aria-label={label}
          placeholder={label}
          clearButtonProps={{'aria-label': t('common:clear')}}
          data={options}
          value={query[name] ?? null}
          onChange={value => updateParams({[name]: value})}
        />
      ))}
      <Select
        w={135}
        allowDeselect={false}
        aria-label={t('suppliers:status')}
        data={supplierStatusSchema.options.map(value => ({
          value,
          label: t(`businessStatus.${value}`),
        }))}
        value={query.status}
        onChange={status => updateParams({status})}
      />
    </Group>
  );
}
