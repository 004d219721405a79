import {countCalendarDays, formatTimestamp, isThreadWritable} from '@seamlane/contract';
import type {MeasuredValue, SampleRound} from '@seamlane/contract/samples';
import {
  findCurrentStep,
  type Attribution,
  type Step,
  type Timeline,
} from '@seamlane/contract/steps';
import {formatLength, isWithinTolerance, type LengthUnit} from '@seamlane/contract/tech-packs';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../useLanguage';

export interface StatusLabel {
  label: string;
  tone: 'primary' | 'success' | 'warning' | 'danger' | 'neutral';
}

const NO_BREAK_SPACE = '\u00a0';

const STEP_TONES: Record<Step['status'], StatusLabel['tone']> = {
  pending: 'neutral',
  in_progress: 'primary',
  done: 'success',
  delayed: 'warning',
};

const ROUND_TONES: Record<SampleRound['status'], StatusLabel['tone']> = {
  submitted: 'primary',
  approved: 'success',
  changes_requested: 'warning',
  withdrawn: 'neutral',
};

function formatDeviation({measuredCm, valueCm}: MeasuredValue, unit: LengthUnit): string {
  const magnitude = formatLength(Math.abs(measuredCm - valueCm), unit);
  const sign = measuredCm < valueCm ? '−' : '+';
  return magnitude === '0' ? '' : `${sign}${magnitude}`;
}

/** Words a timeline in the same way for the supplier and for head office. */
export function useTimelineText() {
  const {t} = useTranslation(['steps', 'labels']);
  const language = useLanguage();

  return {
    describeForecast: ({lateDays, shipment}: Timeline): StatusLabel =>
      lateDays === 0
        ? {label: t(shipment ? 'shippedOnTime' : 'onTrack'), tone: 'success'}
        : {
            label: t(shipment ? 'shippedLate' : 'labels:shipsLate', {count: lateDays}),
            tone: 'danger',
          },

    describeStatus: (timeline: Timeline, step: Step): StatusLabel => {
      const isCurrent = isThreadWritable(timeline) && findCurrentStep(timeline) === step;
      const overdueDays = countCalendarDays(step.expectedDate, timeline.today);
      if (isCurrent && step.kind === 'sample_approval') {
        return {label: t('withHeadOffice'), tone: overdueDays > 0 ? 'warning' : 'primary'};
      }
      if (isCurrent && overdueDays > 0) {
        return {label: t('overdue', {count: overdueDays}), tone: 'danger'};
      }
      return {label: t(`status.${step.status}`), tone: STEP_TONES[step.status]};
    },

    describePlan: ({expectedDate, firstPlannedDate}: Step): string[] =>
      compact([
        t('plannedFor', {date: expectedDate}),
        firstPlannedDate !== expectedDate && t('firstPlannedFor', {date: firstPlannedDate}),
      ]),

    describeAttribution: ({userName, isStaff, at}: Attribution): string => {
      const name = userName ?? t('labels:role.former_member');
      const time = formatTimestamp(at, language).replaceAll(' ', NO_BREAK_SPACE);
      return `${isStaff ? t('staffName', {name}) : name} · ${time}`;
    },

    describeShipment: ({shipment, quantity, unit}: Timeline) =>
      shipment && [
        {label: t('carrier'), value: shipment.carrier},
        {label: t('trackingNumber'), value: shipment.trackingNumber},
        {
          label: t('quantityShipped'),
          value: t('shippedOfOrdered', {
            shipped: shipment.quantity,
            ordered: quantity,
            unit: `unit.${unit}`,
          }),
        },
      ],

    describeRound: ({status}: SampleRound): StatusLabel => ({
      label: t(`round.${status}`),
      tone: ROUND_TONES[status],
    }),

    describeTolerance: (value: MeasuredValue, unit: LengthUnit): StatusLabel => {
      const isWithin = isWithinTolerance(value.measuredCm, value);
      const verdict = t(isWithin ? 'inTolerance' : 'outOfTolerance');
      const label = `${verdict} ${formatDeviation(value, unit)}`.trim();
      return {label, tone: isWithin ? 'success' : 'danger'};
    },

    summarizeTolerances: (values: MeasuredValue[]): StatusLabel => {
      const total = values.length;
      const outCount = values.filter(value => !isWithinTolerance(value.measuredCm, value)).length;
      return outCount === 0
        ? {label: t('allInTolerance', {total}), tone: 'success'}
        : {label: t('someOutOfTolerance', {outCount, total}), tone: 'danger'};
    },
  };
}
