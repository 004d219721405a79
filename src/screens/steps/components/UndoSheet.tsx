import {useSchemaForm} from '@seamlane/client';
import {undoInputSchema} from '@seamlane/contract/steps';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {useUndoStepMutation} from '../../../services/stepsApi';
import type {StepSheetProps} from './stepSheet';

export function UndoSheet({threadId, step, onClose}: StepSheetProps) {
  const {t} = useTranslation('steps');
  const [undoStep] = useUndoStepMutation();
  const form = useSchemaForm(undoInputSchema, {reason: ''});

  return (
    <FormSheet
      form={form}
      icon="undo-variant"
      tone="warning"
      title={t('undoTitle', {step: `step.${step.kind}`})}
      submitLabel={t('reopen')}
      onSubmit={body => undoStep({params: {threadId, stepKind: step.kind}, body}).unwrap()}
      onClose={onClose}>
      <TextField control={form.control} name="reason" kind="multiline" label={t('reason')} />
    </FormSheet>
  );
}
