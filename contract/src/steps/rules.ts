import type {CodedError} from '../values/issues';
import type {StepKind} from '../vocabulary/codes';
import type {PlannedDates, Step, Timeline} from './schemas';

/** A supplier can sample to win an order, but produces only once it has. */
const STEPS_BEFORE_ACCEPTANCE: StepKind[] = ['sample', 'sample_approval'];

export function listOpenSteps({steps}: Timeline): Step[] {
  return steps.filter(step => step.status !== 'done');
}

export function findCurrentStep(timeline: Timeline): Step | undefined {
  return listOpenSteps(timeline)[0];
}

export function findLastDoneStep({steps}: Timeline): Step | undefined {
  return steps.findLast(step => step.status === 'done');
}

/** Returns why `step` cannot be marked done, or undefined when it can. */
export function checkCompletion(timeline: Timeline, step: Step): CodedError | undefined {
  const currentStep = findCurrentStep(timeline);
  if (!currentStep || step.status === 'done') {
    return {code: 'step_already_done', values: {step: `step.${step.kind}`}};
  }
  if (currentStep.kind !== step.kind) {
    return {code: 'step_out_of_order', values: {step: `step.${currentStep.kind}`}};
  }
  if (timeline.offerState !== 'accepted' && !STEPS_BEFORE_ACCEPTANCE.includes(step.kind)) {
    return {code: 'step_needs_acceptance', values: {step: `step.${step.kind}`}};
  }
  return undefined;
}

/** A delay's date must be later than this one: the later of today and the step's expected date. */
export function getDelayLowerBound({today}: Timeline, {expectedDate}: Step): string {
  return expectedDate > today ? expectedDate : today;
}

export function checkDelayDate(
  timeline: Timeline,
  step: Step,
  newDate: string,
): CodedError | undefined {
  const date = getDelayLowerBound(timeline, step);
  return newDate > date ? undefined : {code: 'delay_date_too_early', values: {date}};
}

export interface PlannedStep {
  kind: StepKind;
  previousDate: string;
  newDate: string;
}

/** Applies `dates` to the steps that are not done. */
export function buildPlan(timeline: Timeline, dates: PlannedDates): PlannedStep[] {
  return listOpenSteps(timeline).map(({kind, expectedDate}) => ({
    kind,
    previousDate: expectedDate,
    newDate: dates[kind] ?? expectedDate,
  }));
}

/** Returns the first step of `plan` that moves into the past or comes before its predecessor. */
export function checkPlan(
  plan: PlannedStep[],
  today: string,
): (CodedError & {kind: StepKind}) | undefined {
  for (const [index, {kind, previousDate, newDate}] of plan.entries()) {
    const predecessor = plan[index - 1];
    if (newDate !== previousDate && newDate < today) {
      return {kind, code: 'planned_date_in_past', values: {date: today}};
    }
    if (predecessor && newDate < predecessor.newDate) {
      return {kind, code: 'planned_dates_out_of_order', values: {step: `step.${predecessor.kind}`}};
    }
  }
  return undefined;
}
