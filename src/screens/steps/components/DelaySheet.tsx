import {useSchemaForm} from '@seamlane/client';
import {addCalendarDays, addIssue} from '@seamlane/contract';
import {checkDelayDate, delayInputSchema, getDelayLowerBound} from '@seamlane/contract/steps';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../../components/form/DateField';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {useDelayStepMutation} from '../../../services/stepsApi';
import type {StepSheetProps} from './stepSheet';

export function DelaySheet({threadId, timeline, step, onClose}: StepSheetProps) {
  const {t} = useTranslation(['steps', 'labels']);
  const [delayStep] = useDelayStepMutation();
  const lowerBound = getDelayLowerBound(timeline, step);
  const schema = delayInputSchema.superRefine(({newDate}, context) => {
    const refusal = checkDelayDate(timeline, step, newDate);
    if (refusal) {
      addIssue(context, {...refusal, path: ['newDate']});
    }
  });
  const form = useSchemaForm(schema, {newDate: addCalendarDays(lowerBound, 1), reason: ''});

  return (
    <FormSheet
      form={form}
      icon="clock-alert-outline"
      tone="warning"
      title={t('reportDelay')}
      subtitle={t(`labels:step.${step.kind}`)}
      submitLabel={t('reportDelay')}
      onSubmit={body => delayStep({params: {threadId, stepKind: step.kind}, body}).unwrap()}
      onClose={onClose}>
      <DateField
        control={form.control}
        name="newDate"
        label={t('newDate')}
        hint={t('newDateHint', {date: lowerBound})}
      />
      <TextField
        control={form.control}
        name="reason"
        kind="multiline"
        label={t('reason')}
        hint={t('delayNotice', {date: timeline.dueDate})}
      />
    </FormSheet>
  );
}
