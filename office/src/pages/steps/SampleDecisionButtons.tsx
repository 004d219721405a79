import {Button, Group} from '@mantine/core';
import {useSchemaForm} from '@seamlane/client';
import {
  sampleDecisionSchema,
  sampleRoutes,
  type SampleDecision,
  type SampleRound,
} from '@seamlane/contract/samples';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteMutation} from '../../api/hooks';
import {TextareaField} from '../../components/form/fields';
import {FormModal} from '../../components/form/FormModal';
import {useInitialFocus} from '../../components/useInitialFocus';

interface DecisionModalProps {
  threadId: string;
  roundId: string;
  status: SampleDecision['status'];
  onClose: () => void;
}

function DecisionModal({threadId, roundId, status, onClose}: DecisionModalProps) {
  const {t} = useTranslation('steps');
  const decideSample = useRouteMutation(sampleRoutes.decideSample);
  const form = useSchemaForm(sampleDecisionSchema, {status, comment: ''});

  return (
    <FormModal
      form={form}
      title={t(`decide.${status}`)}
      submitLabel={t(`decide.${status}`)}
      onSubmit={body => decideSample.mutateAsync({params: {threadId, roundId}, body})}
      onClose={onClose}>
      <TextareaField
        data-autofocus
        control={form.control}
        name="comment"
        label={t(`comment.${status}`)}
      />
    </FormModal>
  );
}

/** An open modal outlives the buttons, so that a round decided meanwhile does not discard its text. */
export function SampleDecisionButtons({threadId, round}: {threadId: string; round: SampleRound}) {
  const {t} = useTranslation(['steps', 'attention']);
  const [status, setStatus] = useState<SampleDecision['status']>();
  const buttonGroupRef = useInitialFocus('sampleDecision');

  return (
    <>
      {round.status === 'submitted' && (
        <Group
          ref={buttonGroupRef}
          role="group"
          aria-label={t('attention:kind.sample')}
          tabIndex={-1}
          className="mantine-focus-auto"
          bdrs="md"
          w="fit-content"
          gap="xs">
          <Button onClick={() => setStatus('approved')}>{t('decide.approved')}</Button>
          <Button variant="default" onClick={() => setStatus('changes_requested')}>
            {t('decide.changes_requested')}
          </Button>
        </Group>
      )}
      {status && (
        <DecisionModal
          threadId={threadId}
          roundId={round.id}
          status={status}
          onClose={() => setStatus(undefined)}
        />
      )}
    </>
  );
}
