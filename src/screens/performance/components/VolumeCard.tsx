import {useVolumeSeries} from '@seamlane/client/scorecards';
import type {MonthlyVolume} from '@seamlane/contract/scorecards';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ChipTabs} from '../../../components/Chip';
import {EmptyState} from '../../../components/EmptyState';
import {Text} from '../../../components/Text';
import {VolumeChart} from './VolumeChart';

export function VolumeCard({months}: {months: MonthlyVolume[]}) {
  const {t} = useTranslation('performance');
  const {measure, measureOptions, selectMeasure, points, total, note} = useVolumeSeries(months);

  if (months.every(month => month.orderCount === 0)) {
    return (
      <Card>
        <EmptyState icon="chart-bar" message={t('noVolume')} />
      </Card>
    );
  }
  return (
    <Card testID="volume">
      {measureOptions.length > 1 && (
        <ChipTabs options={measureOptions} value={measure} onChange={selectMeasure} />
      )}
      <Text variant="section">{total.text}</Text>
      <VolumeChart points={points} />
      {note !== null && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </Card>
  );
}
