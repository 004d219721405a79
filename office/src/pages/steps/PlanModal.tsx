import {Text} from '@mantine/core';
import {useSchemaForm} from '@seamlane/client';
import {
  listOpenSteps,
  plannedDatesSchema,
  stepRoutes,
  type Timeline,
} from '@seamlane/contract/steps';
import {useTranslation} from 'react-i18next';
import {useRouteMutation} from '../../api/hooks';
import {TextField} from '../../components/form/fields';
import {FormModal} from '../../components/form/FormModal';

interface PlanModalProps {
  threadId: string;
  timeline: Timeline;
  onClose: () => void;
}

export function PlanModal({threadId, timeline, onClose}: PlanModalProps) {
  const {t} = useTranslation(['steps', 'labels', 'common']);
  const replanSteps = useRouteMutation(stepRoutes.replanSteps);
  const openSteps = listOpenSteps(timeline);
  const form = useSchemaForm(
    plannedDatesSchema,
    Object.fromEntries(openSteps.map(step => [step.kind, step.expectedDate])),
  );

  return (
    <FormModal
      form={form}
      title={t('editPlan')}
      submitLabel={t('common:save')}
      onSubmit={body => replanSteps.mutateAsync({params: {threadId}, body})}
      onClose={onClose}>
      <Text size="sm" c="dimmed">
        {t('planNotice', {date: timeline.dueDate})}
      </Text>
      {openSteps.map(({kind}) => (
        <TextField
          key={kind}
          control={form.control}
          name={kind}
          type="date"
          label={t(`labels:step.${kind}`)}
        />
      ))}
    </FormModal>
  );
}
