import {useSchemaForm} from '@seamlane/client';
import type {StepKind} from '@seamlane/contract';
import {stepRoutes, undoInputSchema} from '@seamlane/contract/steps';
import {useTranslation} from 'react-i18next';
import {useRouteMutation} from '../../api/hooks';
import {TextareaField} from '../../components/form/fields';
import {FormModal} from '../../components/form/FormModal';

interface UndoModalProps {
  threadId: string;
  stepKind: StepKind;
  onClose: () => void;
}

export function UndoModal({threadId, stepKind, onClose}: UndoModalProps) {
  const {t} = useTranslation('steps');
  const undoStep = useRouteMutation(stepRoutes.undoOfficeStep);
  const form = useSchemaForm(undoInputSchema, {reason: ''});

  return (
    <FormModal
      form={form}
      title={t('undoTitle', {step: `step.${stepKind}`})}
      submitLabel={t('reopen')}
      onSubmit={body => undoStep.mutateAsync({params: {threadId, stepKind}, body})}
      onClose={onClose}>
      <TextareaField data-autofocus control={form.control} name="reason" label={t('reason')} />
    </FormModal>
  );
}
