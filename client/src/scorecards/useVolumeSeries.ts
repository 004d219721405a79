import {formatMoney} from '@seamlane/contract';
import {listVolumeCurrencies, sumVolume, type MonthlyVolume} from '@seamlane/contract/scorecards';
import {sumBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../useLanguage';

const ORDER_COUNT_MEASURE = 'orders';

export interface VolumePoint {
  month: string;
  monthName: string;
  /** For drawing only. `text` holds the exact amount. */
  value: number;
  text: string;
}

/** Holds the measure that the volume chart shows, either the order count or one currency. */
export function useVolumeSeries(months: MonthlyVolume[]) {
  const {t} = useTranslation('labels');
  const monthFormat = new Intl.DateTimeFormat(useLanguage(), {month: 'short', timeZone: 'UTC'});
  const [selectedMeasure, selectMeasure] = useState(ORDER_COUNT_MEASURE);
  const currencies = listVolumeCurrencies(months);
  const currency = currencies.find(candidate => candidate === selectedMeasure);
  const unpricedCount = sumBy(months, month => month.unpricedCount);

  function measureVolume(volumes: MonthlyVolume[]) {
    if (currency) {
      const amount = sumVolume(volumes, currency);
      return {value: Number(amount), text: formatMoney(amount, currency)};
    }
    const count = sumBy(volumes, volume => volume.orderCount);
    return {value: count, text: t('scorecard.orderCount', {count})};
  }

  const points: VolumePoint[] = months.map(volume => ({
    month: volume.month,
    monthName: monthFormat.format(new Date(`${volume.month}-01`)),
    ...measureVolume([volume]),
  }));

  return {
    measure: currency ?? ORDER_COUNT_MEASURE,
    measureOptions: [
      {value: ORDER_COUNT_MEASURE, label: t('scorecard.orders')},
      ...currencies.map(value => ({value, label: value})),
    ],
    selectMeasure,
    points,
    total: measureVolume(months),
    note: currency && unpricedCount > 0 ? t('scorecard.unpriced', {count: unpricedCount}) : null,
  };
}
