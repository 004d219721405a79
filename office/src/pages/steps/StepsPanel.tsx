import {Button, Group, Stack, Text, Timeline as TimelineList} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {useLanguage} from '@seamlane/client';
import {useTimelineText} from '@seamlane/client/steps';
import {formatCalendarDate, isThreadWritable} from '@seamlane/contract';
import {stepRoutes, type Timeline} from '@seamlane/contract/steps';
import {IconCalendar, IconCheck} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {useRouteQuery} from '../../api/hooks';
import {QueryView} from '../../components/QueryView';
import {PlanModal} from './PlanModal';
import {StatusBadge} from './StatusBadge';
import {StepDetails} from './StepDetails';

function Forecast({threadId, timeline}: {threadId: string; timeline: Timeline}) {
  const {t} = useTranslation('steps');
  const language = useLanguage();
  const {describeForecast} = useTimelineText();
  const [isEditingPlan, planModal] = useDisclosure();

  return (
    <Group justify="space-between" p="md" bg="var(--seamlane-page)" bdrs="md">
      <div>
        <Text size="xs" fw={800} tt="uppercase" c="dimmed">
          {t(timeline.shipment ? 'shipDate' : 'projectedShipDate')}
        </Text>
        <Group gap="sm">
          <Text size="xl" fw={900}>
            {formatCalendarDate(timeline.projectedShipDate, language)}
          </Text>
          <StatusBadge {...describeForecast(timeline)} />
        </Group>
        <Text size="sm" c="dimmed">
          {t('dueOn', {date: timeline.dueDate})}
        </Text>
      </div>
      {!timeline.shipment && (
        <Button
          variant="default"
          leftSection={<IconCalendar aria-hidden size={16} />}
          onClick={planModal.open}>
          {t('editPlan')}
        </Button>
      )}
      {isEditingPlan && (
        <PlanModal threadId={threadId} timeline={timeline} onClose={planModal.close} />
      )}
    </Group>
  );
}

export function StepsPanel({threadId}: {threadId: string}) {
  const query = useRouteQuery(stepRoutes.getOfficeTimeline, {params: {threadId}});
  return (
    <QueryView query={query}>
      {timeline => (
        <Stack key={threadId} gap="lg">
          {(isThreadWritable(timeline) || timeline.shipment) && (
            <Forecast threadId={threadId} timeline={timeline} />
          )}
          <TimelineList
            active={timeline.steps.findLastIndex(step => step.status === 'done')}
            color="success"
            bulletSize={26}
            lineWidth={2}>
            {timeline.steps.map(step => (
              <TimelineList.Item
                key={step.kind}
                data-testid={`step-${step.kind}`}
                bullet={step.status === 'done' && <IconCheck aria-hidden size={16} stroke={3} />}>
                <StepDetails threadId={threadId} timeline={timeline} step={step} />
              </TimelineList.Item>
            ))}
          </TimelineList>
        </Stack>
      )}
    </QueryView>
  );
}
