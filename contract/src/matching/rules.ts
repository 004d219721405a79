import {partition, sumBy} from 'es-toolkit';
import type {OrderFields} from '../orders/schemas';
import {getCertificateStatus} from '../profiles/rules';
import type {Certificate, WorkMode} from '../profiles/schemas';
import {calculatePercentage} from '../scorecards/rules';
import type {Ratio} from '../scorecards/schemas';
import {countCalendarDays} from '../values/dates';
import type {Category} from '../vocabulary/codes';
import type {MatchReason} from './schemas';

const GOOD_ON_TIME_PERCENTAGE = 80;

/** Category outweighs all later reasons together, and so does work mode. The server's candidate query relies on both. */
const REASON_WEIGHTS: Record<MatchReason['code'], number> = {
  category_listed: 32,
  category_unlisted: -32,
  work_mode_listed: 8,
  work_mode_unlisted: -8,
  moq_met: 4,
  moq_unmet: -4,
  dispatch_in_time: 4,
  dispatch_too_slow: -4,
  record_good: 2,
  record_poor: -2,
  record_empty: 0,
  certificates_valid: 1,
  certificates_expired: -1,
};

export type OrderRequirements = Pick<OrderFields, 'category' | 'workMode' | 'quantity' | 'dueDate'>;

export interface SupplierFacts {
  /** The calendar date in the supplier's time zone. */
  today: string;
  categories: Category[];
  workModes: WorkMode[];
  certificates: Pick<Certificate, 'name' | 'expiresOn'>[];
  onTimeShipping: Ratio;
}

function assessCategory({category}: OrderRequirements, {categories}: SupplierFacts): MatchReason {
  return {
    code: categories.includes(category) ? 'category_listed' : 'category_unlisted',
    values: {category: `category.${category}`},
  };
}

function assessWorkMode(order: OrderRequirements, supplier: SupplierFacts): MatchReason[] {
  const values = {workMode: `workMode.${order.workMode}`};
  const workMode = supplier.workModes.find(({kind}) => kind === order.workMode);
  if (!workMode) {
    return [{code: 'work_mode_unlisted', values}];
  }
  const {moq, dispatchDays} = workMode;
  const isInTime = dispatchDays <= countCalendarDays(supplier.today, order.dueDate);
  return [
    {code: 'work_mode_listed', values},
    {code: moq <= order.quantity ? 'moq_met' : 'moq_unmet', values: {moq}},
    {code: isInTime ? 'dispatch_in_time' : 'dispatch_too_slow', values: {dispatchDays}},
  ];
}

function assessCertificates({certificates, today}: SupplierFacts): MatchReason[] {
  const [expired, valid] = partition(
    certificates,
    ({expiresOn}) => getCertificateStatus(expiresOn, today) === 'expired',
  );
  const groups = [
    {code: 'certificates_valid', members: valid},
    {code: 'certificates_expired', members: expired},
  ] as const;
  return groups
    .filter(({members}) => members.length > 0)
    .map(({code, members}) => ({code, values: {names: members.map(({name}) => name).join(', ')}}));
}

function assessRecord({onTimeShipping}: SupplierFacts): MatchReason {
  const percentage = calculatePercentage(onTimeShipping);
  if (percentage === null) {
    return {code: 'record_empty', values: {}};
  }
  return {
    code: percentage >= GOOD_ON_TIME_PERCENTAGE ? 'record_good' : 'record_poor',
    values: onTimeShipping,
  };
}

export function listMatchReasons(order: OrderRequirements, supplier: SupplierFacts): MatchReason[] {
  return [
    assessCategory(order, supplier),
    ...assessWorkMode(order, supplier),
    ...assessCertificates(supplier),
    assessRecord(supplier),
  ];
}

/** Positive for a reason in the supplier's favour, negative for one against it. */
export function getReasonWeight({code}: MatchReason): number {
  return REASON_WEIGHTS[code];
}

export function calculateMatchScore(reasons: MatchReason[]): number {
  return sumBy(reasons, getReasonWeight);
}
