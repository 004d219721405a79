import type {StepKind} from '@seamlane/contract';
import {stepRoutes, undoInputSchema} from '@seamlane/contract/steps';
import {useTranslation} from 'react-i18next';
import {useRouteMutation} from '../../api/hooks';
import {ReasonModal} from '../../components/form/ReasonModal';

interface UndoModalProps {
  threadId: string;
  stepKind: StepKind;
  onClose: () => void;
}

export function UndoModal({threadId, stepKind, onClose}: UndoModalProps) {
  const {t} = useTranslation('steps');
  const undoStep = useRouteMutation(stepRoutes.undoOfficeStep);
  return (
    <ReasonModal
      schema={undoInputSchema}
      title={t('undoTitle', {step: `step.${stepKind}`})}
      submitLabel={t('reopen')}
      onSubmit={body => undoStep.mutateAsync({params: {threadId, stepKind}, body})}
      onClose={onClose}
    />
  );
}
