import {
  CATEGORIES,
  CURRENCIES,
  ORDER_KINDS,
  ORDER_STATUSES,
  PRICE_BASES,
  UNITS,
  WORK_MODE_KINDS,
} from '@seamlane/contract';
import {useTranslation} from 'react-i18next';

/** Returns the labelled options of each enumerated order field. */
export function useOrderOptions() {
  const {t} = useTranslation('labels');
  return {
    status: ORDER_STATUSES.map(value => ({value, label: t(`orderStatus.${value}`)})),
    kind: ORDER_KINDS.map(value => ({value, label: t(`orderKind.${value}`)})),
    category: CATEGORIES.map(value => ({value, label: t(`category.${value}`)})),
    workMode: WORK_MODE_KINDS.map(value => ({value, label: t(`workMode.${value}`)})),
    unit: UNITS.map(value => ({value, label: t(`unit.${value}`)})),
    currency: CURRENCIES.map(value => ({value, label: value})),
    priceBasis: PRICE_BASES.map(value => ({value, label: t(`priceBasis.${value}`)})),
  };
}
