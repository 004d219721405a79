import {QUALITY_LEVELS, SERVICES, WORK_MODE_KINDS} from '@seamlane/contract';
import {supplierStatusSchema} from '@seamlane/contract/profiles';
import {useTranslation} from 'react-i18next';
import {CategoryFilter, FilterBar, SelectFilter} from '../../components/list/filters';

const UNAPPROVED_STATUSES = supplierStatusSchema.exclude(['approved']).options;

export function SupplierFilters({isFiltered}: {isFiltered: boolean}) {
  const {t} = useTranslation(['labels', 'suppliers']);
  return (
    <FilterBar searchPlaceholder={t('suppliers:search')} isFiltered={isFiltered}>
      <SelectFilter
        name="status"
        label={t('suppliers:status')}
        defaultLabel={t('businessStatus.approved')}
        options={UNAPPROVED_STATUSES.map(value => ({value, label: t(`businessStatus.${value}`)}))}
      />
      <CategoryFilter />
      <SelectFilter
        name="workMode"
        label={t('profileField.workModes')}
        defaultLabel={t('suppliers:anyWorkMode')}
        options={WORK_MODE_KINDS.map(value => ({value, label: t(`workMode.${value}`)}))}
      />
      <SelectFilter
        name="service"
        label={t('profileField.services')}
        defaultLabel={t('suppliers:anyService')}
        options={SERVICES.map(value => ({value, label: t(`service.${value}`)}))}
      />
      <SelectFilter
        name="qualityLevel"
        label={t('profileField.qualityLevel')}
        defaultLabel={t('suppliers:anyQualityLevel')}
        options={QUALITY_LEVELS.map(value => ({value, label: t(`qualityLevel.${value}`)}))}
      />
    </FilterBar>
  );
}
