import {formatQuantity} from '@seamlane/contract';
import {calculatePercentage, SCORECARD_MONTHS, type Scorecard} from '@seamlane/contract/scorecards';
import {STALE_AFTER_DAYS} from '@seamlane/contract/stock';
import {sumBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {useFormatDuration} from '../durations';

type RatioKey = 'onTimeShipping' | 'firstRoundApproval' | 'acceptance' | 'stockFreshness';

interface Measurement {
  value: string;
  /** Says how many records `value` rests on. */
  basis: string;
}

export interface Figure extends Measurement {
  key: RatioKey | 'responseTime' | 'volume';
  label: string;
  rule: string;
  hasData: boolean;
}

/** Returns the figures of `scorecard` as text in the user's language, in display order. */
export function useFigures(scorecard: Scorecard): Figure[] {
  const {t} = useTranslation('labels');
  const formatDuration = useFormatDuration();

  function buildFigure(key: Figure['key'], measurement?: Measurement): Figure {
    return {
      key,
      label: t(`figure.${key}`),
      rule: t(`figureRule.${key}`, {staleDays: STALE_AFTER_DAYS}),
      hasData: measurement !== undefined,
      ...(measurement ?? {value: t('scorecard.noData'), basis: t(`figureEmpty.${key}`)}),
    };
  }

  function describeRatio(key: RatioKey): Figure {
    const {count, total} = scorecard[key];
    const percentage = calculatePercentage({count, total});
    if (percentage === null) {
      return buildFigure(key);
    }
    const basis = t(`figureBasis.${key}`, {part: count, count: total});
    return buildFigure(key, {value: `${percentage}%`, basis});
  }

  function describeResponseTime(): Figure {
    const {medianSeconds, total} = scorecard.responseTime;
    if (medianSeconds === null) {
      return buildFigure('responseTime');
    }
    const basis = t('figureBasis.responseTime', {count: total});
    return buildFigure('responseTime', {value: formatDuration(medianSeconds), basis});
  }

  function describeVolume(): Figure {
    const orderCount = sumBy(scorecard.months, month => month.orderCount);
    if (orderCount === 0) {
      return buildFigure('volume');
    }
    const basis = t('figureBasis.volume', {months: SCORECARD_MONTHS});
    return buildFigure('volume', {value: formatQuantity(orderCount), basis});
  }

  return [
    describeRatio('onTimeShipping'),
    describeRatio('firstRoundApproval'),
    describeResponseTime(),
    describeRatio('acceptance'),
    describeRatio('stockFreshness'),
    describeVolume(),
  ];
}
